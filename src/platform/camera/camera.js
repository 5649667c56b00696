import { Linking } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

// Without an extension, Metro selects the .ios or .android file.
import { ScannerView } from './scanner-view'

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied'
}

/** On Android, the status stays 'undetermined' after a refusal while the app may ask again. */
function getPermissionStatus () {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]
}

function requestPermission () {
  return VisionCamera.requestCameraPermission()
}

function openPermissionSettings () {
  return Linking.openSettings()
}

export const camera = {
  getPermissionStatus,
  requestPermission,
  openPermissionSettings,
  ScannerView
}
