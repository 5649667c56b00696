import { act, renderAsync, screen } from '@testing-library/react-native'
import { Camera, useObjectOutput, VisionCamera } from 'react-native-vision-camera'
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

import { ScannerView as AndroidScannerView } from '#src/platform/camera/scanner-view.android.jsx'
import { ScannerView as IosScannerView } from '#src/platform/camera/scanner-view.ios.jsx'

const mockController = { setTorchMode: jest.fn() }

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(function Camera ({ ref }) {
    require('react').useImperativeHandle(ref, () => ({ controller: mockController }))
    return null
  }),
  VisionCamera: { createDeviceFactory: jest.fn() },
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(() => 'objectOutput')
}))
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'barcodeOutput')
}))

const props = {
  isActive: true,
  isTorchOn: false,
  onBarcodeScanned: jest.fn(),
  onTorchAvailabilityChange: jest.fn(),
  onError: jest.fn()
}

function setDevices (devicesByPosition) {
  const getDefaultCamera = (position) => devicesByPosition[position]
  VisionCamera.createDeviceFactory.mockResolvedValue({ getDefaultCamera })
}

function getLastArgument (mockFunction) {
  return mockFunction.mock.lastCall[0]
}

function emitCameraEvent (callbackName) {
  return act(async () => getLastArgument(Camera)[callbackName]())
}

beforeEach(() => {
  jest.clearAllMocks()
  mockController.setTorchMode.mockResolvedValue()
  setDevices({ back: { hasTorch: true } })
})

describe.each([
  { platform: 'iOS', ScannerView: IosScannerView, expectedOutput: 'objectOutput' },
  { platform: 'Android', ScannerView: AndroidScannerView, expectedOutput: 'barcodeOutput' }
])('$platform camera', ({ ScannerView, expectedOutput }) => {
  test("streams to the platform's detector", async () => {
    await renderAsync(<ScannerView {...props} />)
    expect(getLastArgument(Camera).outputs).toEqual([expectedOutput])
  })

  test('stops when isActive becomes false', async () => {
    await renderAsync(<ScannerView {...props} />)
    await screen.rerenderAsync(<ScannerView {...props} isActive={false} />)
    expect(getLastArgument(Camera).isActive).toBe(false)
  })

  test('reports no error while the devices load', async () => {
    VisionCamera.createDeviceFactory.mockReturnValue(new Promise(() => {}))
    await renderAsync(<ScannerView {...props} />)
    expect(props.onError).not.toHaveBeenCalled()
  })

  test('reports noCamera when there is no back camera', async () => {
    setDevices({ front: { hasTorch: false } })
    await renderAsync(<ScannerView {...props} />)
    expect(props.onError.mock.calls).toEqual([['noCamera']])
  })

  test('reports cameraError when the devices fail to load', async () => {
    VisionCamera.createDeviceFactory.mockRejectedValue(new Error('Camera service unavailable'))
    await renderAsync(<ScannerView {...props} />)
    expect(props.onError.mock.calls).toEqual([['cameraError']])
  })

  test('reports cameraError when the session fails', async () => {
    await renderAsync(<ScannerView {...props} />)
    await emitCameraEvent('onError')
    expect(props.onError.mock.calls).toEqual([['cameraError']])
  })

  test.each([true, false])('reports torch availability %s', async (hasTorch) => {
    setDevices({ back: { hasTorch } })
    await renderAsync(<ScannerView {...props} />)
    expect(props.onTorchAvailabilityChange.mock.calls).toEqual([[hasTorch]])
  })

  test('follows isTorchOn while the session runs', async () => {
    await renderAsync(<ScannerView {...props} isTorchOn />)
    await emitCameraEvent('onStarted')
    await screen.rerenderAsync(<ScannerView {...props} isTorchOn={false} />)
    expect(mockController.setTorchMode.mock.calls).toEqual([['on'], ['off']])
  })

  test('turns the torch on again when the session restarts', async () => {
    await renderAsync(<ScannerView {...props} isTorchOn />)
    await emitCameraEvent('onStarted')
    await emitCameraEvent('onStopped')
    await emitCameraEvent('onStarted')
    expect(mockController.setTorchMode.mock.calls).toEqual([['on'], ['on']])
  })

  test('does not set the torch before the session starts', async () => {
    await renderAsync(<ScannerView {...props} isTorchOn />)
    expect(mockController.setTorchMode).not.toHaveBeenCalled()
  })

  test('does not set the torch of a camera that has none', async () => {
    setDevices({ back: { hasTorch: false } })
    await renderAsync(<ScannerView {...props} />)
    await emitCameraEvent('onStarted')
    expect(mockController.setTorchMode).not.toHaveBeenCalled()
  })

  test('reports no error when a torch request fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    mockController.setTorchMode.mockRejectedValue(new Error('Camera is not active'))
    await renderAsync(<ScannerView {...props} isTorchOn />)
    await emitCameraEvent('onStarted')
    expect(props.onError).not.toHaveBeenCalled()
  })
})

describe('iOS detector', () => {
  beforeEach(() => renderAsync(<IosScannerView {...props} />))

  test('detects EAN-13, which includes UPC-A', () => {
    expect(getLastArgument(useObjectOutput).types).toEqual(['ean-13'])
  })

  test('reports the first decoded barcode of a frame', () => {
    const objects = [{}, { value: undefined }, { value: '0074646493526' }, { value: '1' }]
    getLastArgument(useObjectOutput).onObjectsScanned(objects)
    expect(props.onBarcodeScanned.mock.calls).toEqual([['0074646493526']])
  })

  test('ignores a frame without a barcode', () => {
    getLastArgument(useObjectOutput).onObjectsScanned([])
    expect(props.onBarcodeScanned).not.toHaveBeenCalled()
  })
})

describe('Android detector', () => {
  beforeEach(() => renderAsync(<AndroidScannerView {...props} />))

  test('detects EAN-13 and UPC-A', () => {
    expect(getLastArgument(useBarcodeScannerOutput).barcodeFormats).toEqual(['ean-13', 'upc-a'])
  })

  test('reports the first decoded barcode of a frame', () => {
    const barcodes = [{ rawValue: undefined }, { rawValue: '074646493526' }, { rawValue: '1' }]
    getLastArgument(useBarcodeScannerOutput).onBarcodeScanned(barcodes)
    expect(props.onBarcodeScanned.mock.calls).toEqual([['074646493526']])
  })

  test('ignores a frame without a barcode', () => {
    getLastArgument(useBarcodeScannerOutput).onBarcodeScanned([])
    expect(props.onBarcodeScanned).not.toHaveBeenCalled()
  })

  test('reports cameraError when detection fails', () => {
    getLastArgument(useBarcodeScannerOutput).onError(new Error('Failed to load the model'))
    expect(props.onError.mock.calls).toEqual([['cameraError']])
  })
})
