import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { Sheet } from '#src/components/overlay/sheet.jsx'
import { RecordSleeve } from '#src/components/record/sleeve-with-disc.jsx'
import { formatDate, joinDetails } from '#src/domain/display-format.js'
import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { useRecordActions } from '#src/hooks/use-record-actions.js'
import { selectIsCleaningDue } from '#src/store/care-selectors.js'
import { selectRecordDocument } from '#src/store/record-documents.js'
import { pickShelfRecord, selectShelfRecordCount } from '#src/store/shelf-selectors.js'
import { SPACING } from '#src/styles/spacing.js'

function Suggestion ({ record }) {
  const isDue = useSelector((state) => selectIsCleaningDue(state, record.id))
  const recordDocument = useSelector((state) => selectRecordDocument(state, record.id))
  const { lastPlayedAt } = summarizeRecordDocument(recordDocument)
  const lastPlayText = lastPlayedAt ? `Last played ${formatDate(lastPlayedAt)}` : 'Never played'
  return (
    <View style={styles.suggestion}>
      <RecordSleeve record={record} isDue={isDue} />
      <View aria-live='polite' style={styles.details}>
        <Text><Text variant='bodyStrong'>{record.title}</Text> · {record.artist}</Text>
        <Caption>{joinDetails([lastPlayText, record.location, isDue && 'Cleaning due'])}</Caption>
      </View>
    </View>
  )
}

function SuggestionButtons ({ record, onAnother }) {
  const { closeOverlay } = useOverlay()
  const { logPlay } = useRecordActions(record)
  const candidateCount = useSelector(selectShelfRecordCount)

  function logSuggestedPlay () {
    closeOverlay()
    logPlay()
  }

  return (
    <Columns weights={[3, 2]}>
      <Button label='Log play' iconName='play' variant='primary' onPress={logSuggestedPlay} />
      <Button label='Another' disabled={candidateCount < 2} onPress={onAnother} />
    </Columns>
  )
}

/** Suggests a record from the Shelf's current results. */
export function PickSheet () {
  const dispatch = useDispatch()
  const [record, setRecord] = useState(() => dispatch(pickShelfRecord()))
  if (record === undefined) {
    return (
      <Sheet title='Pick a record'>
        <Text color='foregroundMuted' style={styles.suggestion}>
          There is nothing to pick from. Change your search or filters first.
        </Text>
      </Sheet>
    )
  }
  const pickAnotherRecord = () => setRecord(dispatch(pickShelfRecord(record.id)))
  return (
    <Sheet
      title='Pick a record'
      footer={<SuggestionButtons record={record} onAnother={pickAnotherRecord} />}
    >
      <Suggestion key={record.id} record={record} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  suggestion: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  details: { gap: SPACING.xs }
})
