import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useSelector } from 'react-redux'

import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { LinkRow } from '#src/components/common/row.jsx'
import { Section, SectionBody } from '#src/components/common/section.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { formatDay, formatTime } from '#src/domain/display-format.js'
import { getRecordHistory } from '#src/domain/play-history.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectNow } from '#src/store/clock.js'

const HistoryEntry = memo(function HistoryEntry ({ timestamp, play, cleaning }) {
  const navigation = useNavigation()
  const now = useSelector(selectNow)
  const subtitle = `${formatDay({ time: timestamp, now })}, ${formatTime(timestamp)}`
  if (cleaning !== undefined) {
    return (
      <LinkRow
        leading={<Icon name='droplet' size={18} />}
        title='Cleaned'
        subtitle={subtitle}
        onPress={() => navigation.navigate(ROUTES.cleaningForm, { cleaning })}
      />
    )
  }
  return (
    <LinkRow
      leading={<Icon name='play' size={18} />}
      title='Played'
      subtitle={subtitle}
      value={`${play.minutes} min`}
      onPress={() => navigation.navigate(ROUTES.playForm, { play })}
    />
  )
})

export const RecordHistory = memo(function RecordHistory ({ recordDocument }) {
  const entries = getRecordHistory(recordDocument)
  if (entries.length === 0) {
    return (
      <Section title='History'>
        <SectionBody><Caption>Plays and cleans that you log appear here.</Caption></SectionBody>
      </Section>
    )
  }
  return (
    <Section title='History' count={entries.length}>
      <ExpandableList
        items={entries}
        renderItem={(entry) => <HistoryEntry key={entry.id} {...entry} />}
      />
    </Section>
  )
})
