import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Chip, ChipGroup } from '#src/components/common/chip.jsx'
import { IconButton } from '#src/components/common/icon-button.jsx'
import { Caption } from '#src/components/common/text.jsx'
import { ChoiceSheet } from '#src/components/overlay/choice-sheet.jsx'
import { formatCount, joinDetails } from '#src/domain/display-format.js'
import { SHELF_SORTS } from '#src/domain/settings-schema.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { selectSettings, updateSettings } from '#src/store/settings.js'
import { selectShelfRecordCount } from '#src/store/shelf-selectors.js'
import { selectShelfFilterCount, selectShelfQuery } from '#src/store/shelf.js'
import { SPACING } from '#src/styles/spacing.js'
import { FilterSheet } from './filter-sheet.jsx'
import { PickSheet } from './pick-sheet.jsx'
import { ShelfSearch } from './shelf-search.jsx'

const SORT_LABELS = {
  artist: { label: 'Artist', shortLabel: 'Artist' },
  title: { label: 'Title', shortLabel: 'Title' },
  year: { label: 'Year', shortLabel: 'Year' },
  recentlyAdded: { label: 'Recently added', shortLabel: 'Added' },
  recentlyPlayed: { label: 'Recently played', shortLabel: 'Played' }
}
const SORT_CHOICES = SHELF_SORTS.map((value) => ({ value, label: SORT_LABELS[value].label }))

const VIEW_SWITCHES = {
  grid: { label: 'Show as list', iconName: 'menu', nextView: 'list' },
  list: { label: 'Show as grid', iconName: 'layout-grid', nextView: 'grid' }
}

function MatchCount () {
  const query = useSelector(selectShelfQuery)
  const filterCount = useSelector(selectShelfFilterCount)
  const matchCount = useSelector(selectShelfRecordCount)
  if (matchCount === 0 || (query.trim() === '' && filterCount === 0)) return null
  return (
    <Caption aria-live='polite' style={styles.matchCount}>
      {formatCount(matchCount, 'record')} found
    </Caption>
  )
}

export const ShelfToolbar = memo(function ShelfToolbar () {
  const dispatch = useDispatch()
  const { openOverlay } = useOverlay()
  const { shelfSort, shelfView } = useSelector(selectSettings)
  const filterCount = useSelector(selectShelfFilterCount)
  const viewSwitch = VIEW_SWITCHES[shelfView]

  function openSortSheet () {
    openOverlay(
      <ChoiceSheet
        title='Sort by'
        choices={SORT_CHOICES}
        selectedValue={shelfSort}
        onSelect={(value) => dispatch(updateSettings({ shelfSort: value }))}
      />
    )
  }

  return (
    <View style={styles.toolbar}>
      <ShelfSearch />
      <ChipGroup style={styles.controls}>
        <Chip
          label={SORT_LABELS[shelfSort].shortLabel}
          aria-label={`Sort by ${SORT_LABELS[shelfSort].label}`}
          iconName='chevron-down'
          onPress={openSortSheet}
        />
        <Chip
          label={joinDetails(['Filter', filterCount])}
          iconName={filterCount === 0 ? 'chevron-down' : undefined}
          isSelected={filterCount > 0}
          onPress={() => openOverlay(<FilterSheet />)}
        />
        <View style={styles.buttons}>
          <IconButton
            label='Pick a record'
            iconName='dice-3'
            onPress={() => openOverlay(<PickSheet />)}
          />
          <IconButton
            label={viewSwitch.label}
            iconName={viewSwitch.iconName}
            onPress={() => dispatch(updateSettings({ shelfView: viewSwitch.nextView }))}
          />
        </View>
      </ChipGroup>
      <MatchCount />
    </View>
  )
})

const styles = StyleSheet.create({
  toolbar: { paddingTop: 6, paddingBottom: 2 },
  controls: { paddingTop: 6 },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACING.sm },
  matchCount: { paddingVertical: SPACING.xs }
})
