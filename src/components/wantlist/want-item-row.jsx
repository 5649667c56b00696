import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/button.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { Thumbnail } from '#src/components/record/thumbnail.jsx'
import { formatPrice } from '#src/domain/display-format.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { ROUTES } from '#src/navigation/routes.js'
import { MIN_TARGET_SIZE } from '#src/styles/spacing.js'

const LARGE_THUMBNAIL_SIZE = 76
const LARGE_THUMBNAIL_MIN_WIDTH = 340

export function WantItemRow ({ wantItem, onAcquire }) {
  const { title, artist, formatNote, targetPrice, currency } = wantItem
  const navigation = useNavigation()
  const isWide = useLayout().contentWidth >= LARGE_THUMBNAIL_MIN_WIDTH
  return (
    <View style={styles.row}>
      <Row
        leading={<Thumbnail title={title} size={isWide ? LARGE_THUMBNAIL_SIZE : MIN_TARGET_SIZE} />}
        title={title}
        subtitle={artist}
        maxLineCount={2}
        onPress={() => navigation.navigate(ROUTES.wantItemForm, { wantItem })}
        action={
          <Button isSmall label='Got it' aria-label={`Got it: ${title}`} onPress={onAcquire} />
        }
      >
        {formatNote !== null && <Caption numberOfLines={2}>{formatNote}</Caption>}
        {targetPrice !== null && (
          <Text variant='secondary'>
            Your target{' '}
            <Text variant='secondaryStrong'>{formatPrice({ amount: targetPrice, currency })}</Text>
          </Text>
        )}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7 }
})
