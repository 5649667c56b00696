import { View } from 'react-native'

import { Text } from '#src/components/common/text.jsx'
import { joinDetails } from '#src/domain/display-format.js'

/** The full title and artist, which a tile may truncate. */
export function RecordHeading ({ record }) {
  return (
    <View>
      <Text role='heading' variant='bodyStrong'>{record.title}</Text>
      <Text color='foregroundMuted'>{joinDetails([record.artist, record.year])}</Text>
    </View>
  )
}
