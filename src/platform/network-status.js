import NetInfo from '@react-native-community/netinfo'

/** Resolves false when connectivity is unknown (`isConnected` is null). */
async function isOffline () {
  const { isConnected } = await NetInfo.refresh()
  return isConnected === false
}

export function createNetworkStatus () {
  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return { isOffline }
}
