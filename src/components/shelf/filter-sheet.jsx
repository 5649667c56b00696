import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { Button } from '#src/components/common/button.jsx'
import { Chip, ChipGroup } from '#src/components/common/chip.jsx'
import { ExpandableList } from '#src/components/common/expandable-list.jsx'
import { Label } from '#src/components/common/text.jsx'
import { Columns } from '#src/components/layout/columns.jsx'
import { Sheet } from '#src/components/overlay/sheet.jsx'
import { formatCount, formatNumber } from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { selectFilterOptions, selectShelfRecordCount } from '#src/store/shelf-selectors.js'
import {
  clearShelfFilters,
  selectShelfFilterCount,
  selectShelfFilters,
  toggleShelfFilter
} from '#src/store/shelf.js'
import { SPACING } from '#src/styles/spacing.js'

// Locations are free text, so a collection can have hundreds.
const INITIAL_CHIP_COUNT = 20

const PLAY_STATUS_LABELS = { neverPlayed: 'Never played', notPlayedInYear: 'Not played in a year' }

const FILTER_GROUPS = [
  { filterName: 'playStatus', title: 'Plays', getLabel: (status) => PLAY_STATUS_LABELS[status] },
  { filterName: 'format', title: 'Format', getLabel: String },
  { filterName: 'mediaGrade', title: 'Media grade', getLabel: String },
  { filterName: 'decade', title: 'Decade', getLabel: (decade) => `${decade}s` },
  { filterName: 'location', title: 'Location', getLabel: String }
]

function FilterGroup ({ filterName, title, getLabel }) {
  const dispatch = useDispatch()
  const values = useSelector((state) => selectFilterOptions(state)[filterName], shallowEqual)
  const selectedValues = useSelector((state) => selectShelfFilters(state)[filterName])
  if (values.length === 0) return null
  return (
    <View style={styles.group}>
      <Label role='heading'>{title}</Label>
      <ExpandableList
        Container={ChipGroup}
        items={values}
        initialRowCount={INITIAL_CHIP_COUNT}
        renderItem={(value) => (
          <Chip
            key={value}
            role='checkbox'
            label={getLabel(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => dispatch(toggleShelfFilter({ filterName, value }))}
          />
        )}
      />
    </View>
  )
}

function FilterButtons () {
  const dispatch = useDispatch()
  const { closeOverlay } = useOverlay()
  const filterCount = useSelector(selectShelfFilterCount)
  const matchCount = useSelector(selectShelfRecordCount)
  return (
    <Columns weights={[1, 2]}>
      <Button
        label='Clear'
        disabled={filterCount === 0}
        onPress={() => dispatch(clearShelfFilters())}
      />
      <Button
        label={`Show ${formatNumber(matchCount)}`}
        aria-label={`Show ${formatCount(matchCount, 'record')}`}
        variant='primary'
        onPress={closeOverlay}
      />
    </Columns>
  )
}

export function FilterSheet () {
  return (
    <Sheet title='Filter' footer={<FilterButtons />}>
      {FILTER_GROUPS.map((group) => <FilterGroup key={group.filterName} {...group} />)}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  group: { paddingVertical: 6, gap: SPACING.xs }
})
