import { memo } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { IconBadge } from '#src/components/common/icon-badge.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { ESTIMATE_CAPTION, formatCount } from '#src/domain/display-format.js'
import { useRecordActions } from '#src/hooks/use-record-actions.js'
import { selectCleanThresholdPlays, selectDueRecords } from '#src/store/care-selectors.js'

const DueRecordRow = memo(function DueRecordRow ({ record, playCountSinceCleaning }) {
  const { openDetail, logCleaning } = useRecordActions(record)
  return (
    <RecordRow
      record={record}
      subtitle={null}
      onPress={openDetail}
      action={
        <Button
          isSmall
          label='Log clean'
          aria-label={`Log clean of ${record.title}`}
          onPress={logCleaning}
        />
      }
    >
      <Caption color='dueForeground'>{formatCount(playCountSinceCleaning, 'play')}</Caption>
    </RecordRow>
  )
})

export function CleaningSchedule () {
  const dueRecords = useSelector(selectDueRecords)
  const cleanThresholdPlays = useSelector(selectCleanThresholdPlays)
  const hasDueRecords = dueRecords.length > 0
  return (
    <Section title='Cleaning due' count={dueRecords.length}>
      {hasDueRecords && (
        <ExpandableList
          items={dueRecords}
          renderItem={(dueRecord) => <DueRecordRow key={dueRecord.record.id} {...dueRecord} />}
        />
      )}
      {!hasDueRecords && (
        <Row
          leading={<IconBadge iconName='check' />}
          title='Nothing is due'
          subtitle={`A record is due a clean after ${formatCount(cleanThresholdPlays, 'play')}.`}
        />
      )}
      <SectionBody>
        {hasDueRecords && <Caption>Plays since the last clean</Caption>}
        <Caption>{ESTIMATE_CAPTION}</Caption>
      </SectionBody>
    </Section>
  )
}
