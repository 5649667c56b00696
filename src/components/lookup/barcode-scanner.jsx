import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { barcodeSchema } from '#src/domain/barcode.js'
import { useIsForeground } from '#src/hooks/use-is-foreground.js'
import { useServices } from '#src/hooks/use-services.js'
import { ROUTES } from '#src/navigation/routes.js'
import { Viewfinder } from './viewfinder.jsx'

/** The camera with its viewfinder. A valid read opens the lookup. Props go to `ScannerView`. */
export function BarcodeScanner (scannerProps) {
  const { camera: { ScannerView }, haptics } = useServices()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  // The camera reports a barcode on every frame, and only the first starts a lookup.
  const hasReadRef = useRef(false)

  useFocusEffect(useCallback(() => {
    hasReadRef.current = false
  }, []))

  function lookUpBarcode (text) {
    const { success, data: barcode } = barcodeSchema.safeParse(text)
    if (!success || hasReadRef.current || !navigation.isFocused()) return
    hasReadRef.current = true
    haptics.triggerLightImpact()
    navigation.navigate(ROUTES.lookupResult, { criteria: { barcode } })
  }

  return (
    <View style={styles.scanner}>
      <ScannerView
        isActive={isFocused && isForeground}
        onBarcodeScanned={lookUpBarcode}
        {...scannerProps}
      />
      <Viewfinder />
    </View>
  )
}

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden' }
})
