import { StyleSheet, View } from 'react-native'

import { Caption, Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { formatPlanPrice, PLAN_NAMES } from '#src/content/subscription-text.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'

function PlanOption ({ plan, isSelected, disabled, onPress }) {
  const theme = useTheme()
  const colorStyle = {
    borderColor: isSelected ? theme.foreground : theme.controlOutline,
    outlineColor: theme.foreground,
    outlineWidth: isSelected ? 1 : 0,
    backgroundColor: theme.backgroundElevated
  }
  return (
    <Touchable role='radio' aria-checked={isSelected} disabled={disabled} onPress={onPress}>
      <View style={[styles.option, colorStyle]}>
        <View style={styles.summary}>
          <Text variant='bodyStrong'>{PLAN_NAMES[plan.period]}</Text>
          <Text variant={isSelected ? 'bodyStrong' : 'body'}>{formatPlanPrice(plan)}</Text>
        </View>
        {plan.trialDays !== null && <Caption>{plan.trialDays}-day free trial</Caption>}
      </View>
    </Touchable>
  )
}

export function PlanPicker ({ plans, selectedPlan, disabled, onSelect }) {
  return (
    <View role='radiogroup' aria-label='Plan' style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: {
    justifyContent: 'center',
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    outlineStyle: 'solid'
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg
  }
})
