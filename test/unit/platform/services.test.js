import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { NativeModules } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'

import { createPlatformServices } from '#src/platform/services.js'

jest.mock('@dr.pogodin/react-native-fs', () => ({}))
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }))
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({}))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-localize', () => ({ getCurrencies: () => ['EUR', 'GBP'] }))
jest.mock('react-native-share', () => ({}))
jest.mock('react-native-vision-camera', () => ({}))

NativeModules.SidecountBilling = { addListener: jest.fn(), removeListeners: jest.fn() }

test('opens the database that installed apps already use', () => {
  createPlatformServices()
  expect(createAsyncStorage).toHaveBeenCalledWith('sidecount')
})

test('disables cookies in the HTTP client', () => {
  expect(createPlatformServices().httpClient.defaults.withCredentials).toBe(false)
})

test('triggers a light impact', () => {
  createPlatformServices().haptics.triggerLightImpact()
  expect(trigger).toHaveBeenCalledWith('impactLight')
})

test("returns the first of the device's currencies", () => {
  expect(createPlatformServices().locale.getCurrencyCode()).toBe('EUR')
})
