import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Divider } from '#src/components/common/divider.jsx'
import { DueDot } from '#src/components/common/due-dot.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Panel, PanelCaption, PanelFigure, PanelFigures } from '#src/components/common/panel.jsx'
import { Caption, Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import {
  ESTIMATE_CAPTION,
  formatHours,
  formatNumber,
  roundHours
} from '#src/domain/display-format.js'
import { useOverlay } from '#src/hooks/use-overlay.js'
import { selectStylusWear } from '#src/store/care-selectors.js'
import { selectIsPro } from '#src/store/entitlement.js'
import { SPACING } from '#src/styles/spacing.js'
import { StylusProjection } from './stylus-projection.jsx'
import { StylusSwitchSheet } from './stylus-switch-sheet.jsx'

function StylusSwitch ({ name, isDue }) {
  const { openOverlay } = useOverlay()
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${name}, switch stylus`}
        onPress={() => openOverlay(<StylusSwitchSheet />)}
        style={styles.switch}
      >
        <PanelCaption text={name} />
        <Icon name='chevron-down' size={16} color='panelForegroundMuted' />
      </Touchable>
      {isDue && (
        <View accessible aria-label='Stylus due' style={styles.dueBadge}>
          <DueDot />
          <Text variant='panelCaption' color='panelDueForeground'>Due</Text>
        </View>
      )}
    </View>
  )
}

/** The hours of the active `stylus`. The projected date is a paid feature. */
export function StylusPanel ({ stylus }) {
  const isPro = useSelector(selectIsPro)
  const wear = useSelector((state) => selectStylusWear(state, stylus))
  const hasHoursLeft = wear.remainingHours > 0
  // Rounded separately, 0.25 and 499.75 would show as 0.3 and 499.8, which exceed 500.
  const shownRemainingHours = Math.max(0, stylus.ratedHours - roundHours(wear.usedHours))
  return (
    <Panel>
      <StylusSwitch name={stylus.name} isDue={wear.isDue} />
      <PanelFigures>
        <PanelFigure
          value={formatHours(wear.usedHours)}
          unit='h'
          label={`used of ${formatNumber(stylus.ratedHours)}`}
        />
        <PanelFigure
          value={formatHours(shownRemainingHours)}
          unit='h'
          label='remaining'
          isDue={wear.isDue}
        />
      </PanelFigures>
      <Divider color='panelDivider' />
      <View>
        {!hasHoursLeft && (
          <Text variant='bodyStrong' color='panelDueForeground'>Rated life reached</Text>
        )}
        {hasHoursLeft && isPro && <StylusProjection stylus={stylus} />}
        <Caption color='panelForegroundMuted'>{ESTIMATE_CAPTION}</Caption>
        {stylus.initialHours > 0 && (
          <Caption color='panelForegroundMuted'>
            Includes {formatNumber(stylus.initialHours)} h entered by you
          </Caption>
        )}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm
  },
  switch: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dueBadge: { flexDirection: 'row', alignItems: 'center', gap: 6 }
})
