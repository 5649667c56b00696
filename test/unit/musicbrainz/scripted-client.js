// The real client over a scripted axios adapter. Needs Jest's fake timers.

import axios from 'axios'

import { createMusicBrainzClient } from '#src/musicbrainz/client.js'

const EMPTY_RESULTS = { count: 0, releases: [] }

function createResponse (config, { status = 200, data = EMPTY_RESULTS, headers = {} }) {
  const response = { config, status, data, headers }
  if (status === 200) return response
  throw new axios.AxiosError(`HTTP ${status}`, 'ERR_BAD_RESPONSE', config, null, response)
}

function waitForDelay ({ delayMs, signal }) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs)
    signal.addEventListener('abort', () => reject(new axios.CanceledError()))
  })
}

/**
 * Request n receives `responses[n]`: `{ status, data, headers, delayMs, isNetworkError }`, which
 * defaults to empty results after 100 ms. `requests` lists `{ url, headers, signal, sentAt }`.
 */
export function createScriptedClient ({ responses = [], isOffline = async () => false, contact }) {
  const requests = []

  async function respondToRequest (config) {
    const { delayMs = 100, isNetworkError, ...response } = responses[requests.length] ?? {}
    const { headers, signal } = config
    requests.push({ url: axios.getUri(config), headers, signal, sentAt: Date.now() })
    await waitForDelay({ delayMs, signal })
    if (isNetworkError) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config)
    return createResponse(config, response)
  }

  const httpClient = axios.create({ adapter: respondToRequest })
  const client = createMusicBrainzClient({ httpClient, networkStatus: { isOffline }, contact })

  /** Returns an object that receives `settledAt`, and `value` or `error`, when the call settles. */
  function startCall (methodName, parameters) {
    const outcome = {}
    client[methodName]({ signal: new AbortController().signal, ...parameters }).then(
      (value) => Object.assign(outcome, { value, settledAt: Date.now() }),
      (error) => Object.assign(outcome, { error, settledAt: Date.now() })
    )
    return outcome
  }

  return {
    requests,
    getRequestTimes: () => requests.map(({ sentAt }) => sentAt),
    startSearch: (parameters) =>
      startCall('searchReleases', { criteria: { barcode: '042282852212' }, ...parameters }),
    startMinutesLookup: () => startCall('fetchVinylMinutes', { releaseId: 'b1c2' })
  }
}
