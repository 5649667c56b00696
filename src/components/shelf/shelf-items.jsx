import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { DueDot } from '#src/components/common/due-dot.jsx'
import { IconButton } from '#src/components/common/icon-button.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { RecordRow } from '#src/components/record/record-row.jsx'
import { RecordTile } from '#src/components/record/record-tile.jsx'
import { useShelfItem } from '#src/hooks/use-shelf-item.jsx'
import { SPACING } from '#src/styles/spacing.js'

export const TILE_MARGIN = SPACING.xs

export const ShelfTile = memo(function ShelfTile ({ record, size }) {
  const { isDue, touchableProps } = useShelfItem(record)
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <RecordTile record={record} size={size} isDue={isDue} />
    </Touchable>
  )
})

export const ShelfRow = memo(function ShelfRow ({ record }) {
  const { isDue, recordActions, touchableProps } = useShelfItem(record)
  return (
    <RecordRow
      record={record}
      maxLineCount={1}
      trailing={isDue && <DueDot />}
      action={
        <IconButton
          isOutlined
          label={`Log play of ${record.title}`}
          iconName='play'
          iconSize={16}
          onPress={recordActions.logPlay}
        />
      }
      {...touchableProps}
    />
  )
})

const styles = StyleSheet.create({
  tile: { padding: TILE_MARGIN }
})
