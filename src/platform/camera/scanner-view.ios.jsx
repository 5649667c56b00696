import { isScannedCode, useObjectOutput } from 'react-native-vision-camera'

import { BackCamera } from './back-camera.jsx'

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const OBJECT_TYPES = ['ean-13']

export function ScannerView ({ onBarcodeScanned, ...cameraProps }) {
  function reportFirstBarcode (objects) {
    const barcode = objects.find((object) => isScannedCode(object) && object.value)
    if (barcode) onBarcodeScanned(barcode.value)
  }

  const output = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: reportFirstBarcode })
  return <BackCamera output={output} {...cameraProps} />
}
