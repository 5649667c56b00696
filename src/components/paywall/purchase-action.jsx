import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/button.jsx'
import { TextLink } from '#src/components/common/text-link.jsx'
import { Text } from '#src/components/common/text.jsx'
import { LEGAL_DOCUMENTS } from '#src/content/legal-documents.js'
import { formatPlanPrice, STORE_NAME } from '#src/content/subscription-text.js'
import { ROUTES } from '#src/navigation/routes.js'
import { SPACING } from '#src/styles/spacing.js'

export function LegalLinks () {
  const navigation = useNavigation()
  return (
    <View style={styles.links}>
      {Object.entries(LEGAL_DOCUMENTS).map(([documentName, { title }]) => (
        <TextLink
          key={documentName}
          role='link'
          label={title}
          variant='secondary'
          color='foregroundMuted'
          onPress={() => navigation.navigate(ROUTES.legalDocument, { documentName })}
        />
      ))}
    </View>
  )
}

/** The purchase button for `plan`, with the renewal terms that both app stores require. */
export function PurchaseAction ({ plan, ...buttonProps }) {
  const hasTrial = plan.trialDays !== null
  const priceText = hasTrial ? `Then ${formatPlanPrice(plan)}` : formatPlanPrice(plan)
  return (
    <>
      <Button
        label={hasTrial ? `Start ${plan.trialDays}-day free trial` : 'Subscribe'}
        variant='primary'
        {...buttonProps}
      />
      <Text variant='small' color='foregroundMuted' style={styles.terms}>
        {priceText}. Renews automatically until you cancel in {STORE_NAME}.
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm
  }
})
