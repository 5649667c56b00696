import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Spines } from '#src/components/record/spines.jsx'
import { useLayout } from '#src/hooks/use-layout.js'
import { SPACING } from '#src/styles/spacing.js'

const BENEFITS = ['Unlimited records and wants', 'The care schedule', 'Collection statistics']

export function ProBenefits ({ headline, introduction }) {
  const { isLargeText } = useLayout()
  return (
    <>
      <Spines />
      <Text role='heading' variant='title'>{headline}</Text>
      <Text color='foregroundMuted'>{introduction}</Text>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            {!isLargeText && <Icon name='check' size={18} />}
            <Text>{benefit}</Text>
          </View>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm }
})
