import axiosRetry from 'axios-retry'
import pThrottle from 'p-throttle'

import { APP_NAME, APP_VERSION, MUSICBRAINZ_CONTACT } from '#src/config.js'
import { getVinylMinutes, mapSearchResponse } from './release-mapping.js'
import { buildSearchQuery } from './search-query.js'

const BASE_URL = 'https://musicbrainz.org/ws/2'
const REQUEST_INTERVAL_MS = 1000
const DEADLINE_MS = 10_000
const MAX_RETRY_COUNT = 2
// The largest page that the service allows. Ranking is ours, so a large page finds more vinyl.
const PAGE_SIZE = 100

export class OfflineError extends Error {}

function rejectOnAbort (signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('MusicBrainz request aborted')))
  })
}

/**
 * Returns the app's one MusicBrainz client. All its requests, retries included, share the limit of
 * one a second. Each method rejects when its `signal` aborts or after DEADLINE_MS.
 */
export function createMusicBrainzClient ({
  httpClient,
  networkStatus,
  contact = MUSICBRAINZ_CONTACT
}) {
  const product = `${APP_NAME}/${APP_VERSION}`
  const api = httpClient.create({
    baseURL: BASE_URL,
    headers: { 'User-Agent': contact === null ? product : `${product} ( ${contact} )` }
  })
  const throttle = pThrottle({ limit: 1, interval: REQUEST_INTERVAL_MS, strict: true })
  api.interceptors.request.use(throttle((config) => config))
  axiosRetry(api, {
    retries: MAX_RETRY_COUNT,
    retryCondition: (error) => error.response?.status === 503
  })

  async function sendRequest ({ path, params, signal }) {
    if (await networkStatus.isOffline()) throw new OfflineError('networkStatus is offline')
    const response = await api.get(path, { params: { ...params, fmt: 'json' }, signal })
    return response.data
  }

  async function fetchJson ({ path, params, signal }) {
    if (signal.aborted) throw new Error('signal is already aborted')
    const controller = new AbortController()
    const abortRequest = () => controller.abort()
    // On iOS, axios's `timeout` is an idle timeout, so the deadline is a timer.
    const deadlineTimer = setTimeout(abortRequest, DEADLINE_MS)
    signal.addEventListener('abort', abortRequest)
    try {
      // Neither the network check nor the throttle's queue observes the signal.
      return await Promise.race([
        sendRequest({ path, params, signal: controller.signal }),
        rejectOnAbort(controller.signal)
      ])
    } finally {
      clearTimeout(deadlineTimer)
      signal.removeEventListener('abort', abortRequest)
    }
  }

  /** Resolves to `{ releases, totalCount }`, starting at the result with index `offset`. */
  async function searchReleases ({ criteria, offset = 0, signal }) {
    const params = { query: buildSearchQuery(criteria), limit: PAGE_SIZE, offset }
    return mapSearchResponse(await fetchJson({ path: '/release/', params, signal }), criteria)
  }

  /** Resolves to the playing time of the release's vinyl in minutes, or null when it is unknown. */
  async function fetchVinylMinutes ({ releaseId, signal }) {
    const path = `/release/${encodeURIComponent(releaseId)}`
    return getVinylMinutes(await fetchJson({ path, params: { inc: 'recordings' }, signal }))
  }

  return { searchReleases, fetchVinylMinutes }
}
