import dayjs from 'dayjs'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { refreshClock, selectNow } from '#src/store/clock.js'
import { refreshEntitlement } from '#src/store/entitlement.js'
import { handleAppStateChange, warmCaches } from '#src/store/lifecycle.js'
import { useServices } from './use-services.js'

/** Connects the loaded store to app state changes, app store updates and the change of day. */
export function useAppLifecycle () {
  const dispatch = useDispatch()
  const { billing } = useServices()
  const now = useSelector(selectNow)

  useEffect(() => {
    dispatch(warmCaches())
  }, [dispatch])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      dispatch(handleAppStateChange(appState))
    })
    return () => subscription.remove()
  }, [dispatch])

  useEffect(() => {
    dispatch(refreshEntitlement())
    return billing.addUpdateListener(() => dispatch(refreshEntitlement()))
  }, [billing, dispatch])

  useEffect(() => {
    const msUntilMidnight = dayjs(now).add(1, 'day').startOf('day').diff(Date.now())
    const timer = setTimeout(() => dispatch(refreshClock()), msUntilMidnight)
    return () => clearTimeout(timer)
  }, [dispatch, now])
}
