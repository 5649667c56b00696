import { Linking } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

import { camera } from '#src/platform/camera/camera.js'

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() }
}))

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied']
])('reports the permission status %s as %s', (libraryStatus, expected) => {
  VisionCamera.cameraPermissionStatus = libraryStatus
  expect(camera.getPermissionStatus()).toBe(expected)
})

test.each([true, false])('resolves the permission result %s', async (isGranted) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted)
  expect(await camera.requestPermission()).toBe(isGranted)
})

test("opens the app's system settings", () => {
  camera.openPermissionSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
