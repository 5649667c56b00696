import { useScrollToTop } from '@react-navigation/native'
import { useCallback, useEffect, useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { Divider } from '#src/components/common/divider.jsx'
import { PageList } from '#src/components/layout/page-list.jsx'
import { findLetterIndex } from '#src/domain/record-sort.js'
import { useDelayedValue } from '#src/hooks/use-delayed-value.js'
import { useLayout } from '#src/hooks/use-layout.js'
import { selectSettings } from '#src/store/settings.js'
import { selectShelfRecords } from '#src/store/shelf-selectors.js'
import { selectShelfFilters, selectShelfQuery } from '#src/store/shelf.js'
import { SCREEN_MARGIN } from '#src/styles/spacing.js'
import { LetterIndex } from './letter-index.jsx'
import { NoMatches } from './no-matches.jsx'
import { ShelfRow, ShelfTile, TILE_MARGIN } from './shelf-items.jsx'
import { ShelfToolbar } from './shelf-toolbar.jsx'

const TARGET_COLUMN_WIDTH = 180
const MIN_INDEXED_RECORD_COUNT = 30
const INDEXED_SORTS = ['artist', 'title']
const GRID_PADDING = SCREEN_MARGIN - TILE_MARGIN

function useGridLayout () {
  const { width, fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const gridWidth = width - insets.left - insets.right - 2 * GRID_PADDING
  const columnWidth = TARGET_COLUMN_WIDTH * Math.max(1, fontScale)
  const columnCount = Math.max(1, Math.round(gridWidth / columnWidth))
  return { columnCount, tileSize: Math.floor(gridWidth / columnCount) - 2 * TILE_MARGIN }
}

/** The Shelf's toolbar and its virtualised grid or list. */
export function ShelfList () {
  const listRef = useRef(null)
  const { isLargeText } = useLayout()
  const { columnCount, tileSize } = useGridLayout()
  const query = useSelector(selectShelfQuery)
  const filters = useSelector(selectShelfFilters)
  // Deferred, so that a tap or a typed character paints before its results render.
  const { shelfSort, shelfView } = useDelayedValue(useSelector(selectSettings))
  const records = useDelayedValue(useSelector(selectShelfRecords))
  useScrollToTop(listRef)

  const isGrid = shelfView === 'grid'
  const hasLetterIndex =
    !isGrid && INDEXED_SORTS.includes(shelfSort) && records.length >= MIN_INDEXED_RECORD_COUNT
  const listPadding = isGrid ? GRID_PADDING : SCREEN_MARGIN
  const insetStyle = isGrid ? styles.gridInset : undefined

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters, shelfSort])

  const renderRecord = useCallback(
    ({ item }) => isGrid ? <ShelfTile record={item} size={tileSize} /> : <ShelfRow record={item} />,
    [isGrid, tileSize]
  )

  function scrollToLetter (letter) {
    const index = findLetterIndex({ records, sortName: shelfSort, letter })
    listRef.current.scrollToIndex({ index, animated: false })
  }

  return (
    <>
      {!isLargeText && <View style={styles.fixedToolbar}><ShelfToolbar /></View>}
      <View style={styles.body}>
        <PageList
          key={shelfView}
          ref={listRef}
          data={records}
          renderItem={renderRecord}
          numColumns={isGrid ? columnCount : 1}
          paddingLeft={listPadding}
          paddingRight={hasLetterIndex ? 0 : listPadding}
          keyboardDismissMode='on-drag'
          ItemSeparatorComponent={isGrid ? undefined : Divider}
          // At large text sizes a fixed toolbar would leave no room for the records.
          ListHeaderComponent={isLargeText ? <ShelfToolbar /> : undefined}
          ListHeaderComponentStyle={insetStyle}
          ListEmptyComponent={NoMatches}
          ListEmptyComponentStyle={insetStyle}
        />
        {hasLetterIndex && <LetterIndex onSelect={scrollToLetter} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fixedToolbar: { paddingHorizontal: SCREEN_MARGIN },
  body: { flex: 1, flexDirection: 'row' },
  gridInset: { paddingHorizontal: TILE_MARGIN }
})
