import { useMemo } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Notice } from '#src/components/common/notice.jsx'
import { formatCount } from '#src/domain/display-format.js'
import { SPACING } from '#src/styles/spacing.js'
import {
  clearUnreadableCount,
  flushWrites,
  selectStorageStatus
} from '#src/store/storage-status.js'

function describeStorageProblem ({ hasWriteFailed, unreadableCount }) {
  if (hasWriteFailed) {
    return {
      title: 'Changes not saved yet.',
      message: 'This phone may be full. Free some space and retry before you close Sidecount.',
      buttonLabel: 'Retry',
      createAction: flushWrites
    }
  }
  if (unreadableCount > 0) {
    return {
      title: `${formatCount(unreadableCount, 'saved item')} could not be read.`,
      message: 'Nothing was deleted, and the rest is here. A backup can restore what is missing.',
      buttonLabel: 'Dismiss',
      createAction: clearUnreadableCount
    }
  }
  return null
}

/** Shows any storage problem above `children`. The banner then takes over the top safe area. */
export function StorageBanner ({ children }) {
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets])
  const problem = useSelector(
    (state) => describeStorageProblem(selectStorageStatus(state)),
    shallowEqual
  )
  return (
    <>
      {problem !== null && (
        <ScrollView style={styles.banner}>
          <Notice
            isError
            title={problem.title}
            message={problem.message}
            style={{ paddingTop: insets.top + SPACING.md }}
          >
            <Button
              isSmall
              variant='inverse'
              label={problem.buttonLabel}
              onPress={() => dispatch(problem.createAction())}
            />
          </Notice>
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={problem === null ? insets : insetsBelowBanner}>
        {children}
      </SafeAreaInsetsContext>
    </>
  )
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, maxHeight: '35%' }
})
