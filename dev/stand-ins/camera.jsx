import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { SAMPLE_BARCODES } from '#dev/sample-data/releases.js'
import { Chip, ChipGroup } from '#src/components/common/chip.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { SPACING } from '#src/styles/spacing.js'

export const CAMERA_PERMISSIONS = ['granted', 'denied', 'unanswered']
export const CAMERA_RESPONSES = ['available', 'noCamera', 'cameraError']

/** Returns a camera service whose view has a button for each sample barcode. */
export function createFakeCamera ({
  cameraPermission = 'granted',
  cameraResponse = 'available'
} = {}) {
  let permissionStatus = 'undetermined'

  async function requestPermission () {
    if (cameraPermission === 'unanswered') return new Promise(() => {})
    permissionStatus = cameraPermission
    return permissionStatus === 'granted'
  }

  function ScannerView (props) {
    const { isActive, isTorchOn, onBarcodeScanned, onTorchAvailabilityChange, onError } = props
    const theme = useTheme()
    const backgroundColor = isTorchOn ? theme.controlOutline : theme.divider

    useEffect(() => {
      if (cameraResponse === 'available') onTorchAvailabilityChange(true)
      else onError(cameraResponse)
    }, [onError, onTorchAvailabilityChange])

    if (!isActive) return null
    return (
      <View style={[styles.view, { backgroundColor }]}>
        <ChipGroup>
          {[...SAMPLE_BARCODES].map(([barcode, title]) => (
            <Chip key={barcode} label={`Read ${title}`} onPress={() => onBarcodeScanned(barcode)} />
          ))}
        </ChipGroup>
      </View>
    )
  }

  return {
    ScannerView,
    requestPermission,
    getPermissionStatus: () => permissionStatus,
    // Acts as a user who allows the camera in the system settings.
    openPermissionSettings: () => { permissionStatus = 'granted' }
  }
}

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, alignItems: 'center', padding: SPACING.md }
})
