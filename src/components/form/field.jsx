import { StyleSheet, View } from 'react-native'

import { Caption, Label } from '#src/components/common/text.jsx'

/** A form control with its label above, and its `error` or else its `hint` below. */
export function Field ({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Label>{label}</Label>
      {children}
      {error && <Caption role='alert' color='errorForeground'>{error.message}</Caption>}
      {!error && hint && <Caption>{hint}</Caption>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 }
})
