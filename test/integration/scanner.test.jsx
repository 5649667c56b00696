import { screen } from '@testing-library/react-native'

import { doublePressControl, pressControls } from '#test/support/app/actions.js'
import { advanceTime, runAndSettle, setAppState } from '#test/support/app/device.js'
import { getControl, getHeading, getShelfTitles } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

async function openScanner (parameters) {
  const app = await renderApp(parameters)
  await pressControls('Scan')
  return app
}

/** Returns the props that the app passes to the camera, also while another page covers it. */
function getScannerProps (camera) {
  return screen.UNSAFE_getByType(camera.ScannerView).props
}

test('a barcode that is read on two frames gives one haptic and one lookup', async () => {
  const { haptics, httpAdapter } = await openScanner()

  await doublePressControl('Read Dummy')
  await advanceTime(5000)

  expect(haptics.triggerLightImpact).toHaveBeenCalledTimes(1)
  expect(httpAdapter).toHaveBeenCalledTimes(1)
})

test('a read that is not 8 to 14 digits is ignored', async () => {
  const { camera } = await openScanner()

  await runAndSettle(() => getScannerProps(camera).onBarcodeScanned('12345'))

  expect(screen.getByText('Line up the barcode')).toBeOnTheScreen()
})

test('the camera stops when the results cover it', async () => {
  const { camera } = await openScanner()

  await pressControls('Read Dummy')

  expect(getScannerProps(camera).isActive).toBe(false)
})

test('another barcode is read after a return from the results', async () => {
  await openScanner()

  await pressControls('Read Dummy', 'Back', 'Read In Rainbows')
  await advanceTime(1000)

  expect(screen.getByText('In Rainbows · Radiohead')).toBeOnTheScreen()
})

test('the camera runs only in the foreground', async () => {
  const { camera } = await openScanner()

  await setAppState('background')
  expect(getScannerProps(camera).isActive).toBe(false)

  await setAppState('active')
  expect(getScannerProps(camera).isActive).toBe(true)
})

test('the torch button turns the torch on', async () => {
  const { camera } = await openScanner()

  await pressControls('Turn torch on')

  expect(getScannerProps(camera).isTorchOn).toBe(true)
})

test('Back from a scanned and saved record leads to the Shelf', async () => {
  await openScanner()

  await pressControls('Read In Rainbows', /XLLP 324/, 'Save', 'Back')

  expect(getShelfTitles()).toEqual(['In Rainbows'])
})

test('the use of the camera is explained while the system asks for permission', async () => {
  await openScanner({ cameraPermission: 'unanswered' })

  expect(screen.getByText('Allow the camera')).toBeOnTheScreen()
})

test('a permission that is granted in the system settings applies on return', async () => {
  await openScanner({ cameraPermission: 'denied' })

  await pressControls('Open Settings')
  await setAppState('background')
  await setAppState('active')

  expect(screen.getByText('Line up the barcode')).toBeOnTheScreen()
})

test.each([
  ['noCamera', 'No camera found'],
  ['cameraError', 'The camera stopped']
])('%s shows "%s" and offers Type barcode', async (cameraResponse, expectedTitle) => {
  await openScanner({ cameraResponse })

  expect(getHeading(expectedTitle)).toBeOnTheScreen()
  expect(getControl('Type barcode')).toBeOnTheScreen()
})

test('Retry restarts the camera after an error', async () => {
  const { camera } = await openScanner()
  await runAndSettle(() => getScannerProps(camera).onError('cameraError'))

  await pressControls('Retry')

  expect(getScannerProps(camera).isActive).toBe(true)
})

test('a camera frame that arrives after the scanner has closed is ignored', async () => {
  const { camera } = await renderApp()
  await pressControls('Scan')
  const { onBarcodeScanned } = screen.UNSAFE_getByType(camera.ScannerView).props
  await pressControls('Close')

  await runAndSettle(() => onBarcodeScanned('634904032418'))

  expect(getHeading('Shelf')).toBeOnTheScreen()
})
