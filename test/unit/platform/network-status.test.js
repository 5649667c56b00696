import NetInfo from '@react-native-community/netinfo'

import { createNetworkStatus } from '#src/platform/network-status.js'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }))

test("turns off NetInfo's reachability request", () => {
  createNetworkStatus()
  const [configuration] = NetInfo.configure.mock.lastCall
  expect(configuration.reachabilityShouldRun()).toBe(false)
})

test.each([
  { isConnected: false, expected: true },
  { isConnected: true, expected: false },
  { isConnected: null, expected: false }
])('isOffline is $expected when isConnected is $isConnected', async ({ isConnected, expected }) => {
  // Without the reachability request, isInternetReachable is always false on iOS.
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false })
  expect(await createNetworkStatus().isOffline()).toBe(expected)
})
