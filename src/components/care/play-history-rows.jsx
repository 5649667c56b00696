import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Divider } from '#src/components/common/divider.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import {
  formatCount,
  formatDay,
  formatDuration,
  formatTime,
  joinDetails
} from '#src/domain/display-format.js'
import { ROUTES } from '#src/navigation/routes.js'
import { selectNow } from '#src/store/clock.js'
import { selectRecordDocument } from '#src/store/record-documents.js'
import { SPACING } from '#src/styles/spacing.js'

export function DayHeader ({ day: { startedAt, plays, minutes } }) {
  const now = useSelector(selectNow)
  return (
    <>
      <View accessible role='heading' style={styles.dayHeader}>
        <Text variant='buttonSmall'>{formatDay({ time: startedAt, now })}</Text>
        <Caption>{formatCount(plays.length, 'play')} · {formatDuration(minutes)}</Caption>
      </View>
      <Divider color='outline' />
    </>
  )
}

export const LoggedPlay = memo(function LoggedPlay ({ play }) {
  const navigation = useNavigation()
  const record = useSelector((state) => selectRecordDocument(state, play.recordId).record)
  return (
    <RecordRow
      record={record}
      subtitle={joinDetails([formatTime(play.playedAt), record.artist])}
      maxLineCount={1}
      value={`${play.minutes} min`}
      iconName='chevron-right'
      onPress={() => navigation.navigate(ROUTES.playForm, { play })}
    />
  )
})

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm
  }
})
