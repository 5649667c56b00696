import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

import { BackCamera } from './back-camera.jsx'

const BARCODE_FORMATS = ['ean-13', 'upc-a']

export function ScannerView ({ onBarcodeScanned, onError, ...cameraProps }) {
  function reportFirstBarcode (barcodes) {
    const barcode = barcodes.find(({ rawValue }) => rawValue)
    if (barcode) onBarcodeScanned(barcode.rawValue)
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: reportFirstBarcode,
    onError: () => onError('cameraError')
  })
  return <BackCamera output={output} onError={onError} {...cameraProps} />
}
