import { useSelector } from 'react-redux'

import { ActionSheet } from '#src/components/overlay/action-sheet.jsx'
import { getSideMinutes } from '#src/domain/record-format.js'
import { selectIsCleaningDue } from '#src/store/care-selectors.js'
import { useOverlay } from './use-overlay.js'
import { useRecordActions } from './use-record-actions.js'

/** Each `name` is a key of `useRecordActions`. */
const QUICK_ACTIONS = [
  { name: 'logPlay', label: 'Log play', iconName: 'play' },
  { name: 'logSide', label: 'Log one side', iconName: 'contrast' },
  { name: 'logCleaning', label: 'Log clean', iconName: 'droplet' },
  { name: 'openForm', label: 'Edit', iconName: 'pencil', opensPage: true }
]

const ACCESSIBILITY_ACTIONS = QUICK_ACTIONS.map(({ name, label }) => ({ name, label }))

/** Returns the state and the Touchable props that the Shelf's tile and row for `record` share. */
export function useShelfItem (record) {
  const { openOverlay } = useOverlay()
  const recordActions = useRecordActions(record)
  const isDue = useSelector((state) => selectIsCleaningDue(state, record.id))

  function openQuickActions () {
    const descriptions = {
      logPlay: `${record.minutesPerPlay} min`,
      logSide: `${getSideMinutes(record)} min`,
      logCleaning: 'Restarts the count of plays',
      openForm: 'Details, grades and notes'
    }
    const actions = QUICK_ACTIONS.map((action) => ({
      ...action,
      description: descriptions[action.name],
      onPress: recordActions[action.name]
    }))
    openOverlay(<ActionSheet title={record.title} subtitle={record.artist} actions={actions} />)
  }

  const labelParts = [record.title, record.artist, record.year, isDue && 'cleaning due']
  const touchableProps = {
    'aria-label': labelParts.filter(Boolean).join(', '),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => recordActions[nativeEvent.actionName](),
    onPress: recordActions.openDetail,
    onLongPress: openQuickActions
  }
  return { isDue, recordActions, touchableProps }
}
