import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { formatCount } from '#src/domain/display-format.js'
import { useRecordActions } from '#src/hooks/use-record-actions.js'

function MostPlayedRow ({ record, playCount }) {
  const { openDetail } = useRecordActions(record)
  return (
    <RecordRow
      record={record}
      subtitle={record.artist}
      maxLineCount={undefined}
      value={formatCount(playCount, 'play')}
      onPress={openDetail}
    />
  )
}

export function MostPlayed ({ entries }) {
  return (
    <Section title='Most played'>
      {entries.length === 0 && (
        <SectionBody><Caption>Log a play and your favourites appear here.</Caption></SectionBody>
      )}
      {entries.length > 0 && (
        <ExpandableList
          items={entries}
          initialRowCount={3}
          renderItem={(entry) => <MostPlayedRow key={entry.record.id} {...entry} />}
        />
      )}
    </Section>
  )
}
