import { useEffect } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useTheme } from '#src/hooks/use-theme.js'
import { loadCollection } from '#src/store/lifecycle.js'
import { selectLoadStatus } from '#src/store/storage-status.js'
import { ErrorPage } from './error-page.jsx'

/** Renders `children` only once storage is read, so a failed read never looks like no records. */
export function CollectionLoader ({ children }) {
  const theme = useTheme()
  const dispatch = useDispatch()
  const loadStatus = useSelector(selectLoadStatus)

  useEffect(() => {
    dispatch(loadCollection())
  }, [dispatch])

  if (loadStatus === 'ready') return children
  if (loadStatus === 'failed') {
    return (
      <ErrorPage
        title='Could not open your shelf'
        message='Your collection could not be read from this phone. Nothing has been changed.'
        onRetry={() => dispatch(loadCollection())}
      />
    )
  }
  if (loadStatus === 'unsupportedVersion') {
    return (
      <ErrorPage
        title='Update Sidecount'
        message='Your collection was saved by a newer version. Update the app to open it.'
      />
    )
  }
  return (
    <ActivityIndicator
      aria-label='Opening your shelf'
      color={theme.foregroundMuted}
      style={StyleSheet.absoluteFill}
    />
  )
}
