// An axios adapter in place of MusicBrainz, so that the real client, limiter and mapping run.

import axios from 'axios'

import { RELEASES } from '#dev/sample-data/releases.js'
import { getBarcodeKey } from '#src/domain/barcode.js'
import { normalizeText, removePunctuation } from '#src/domain/text.js'

export const LOOKUP_RESPONSES = ['results', 'empty', 'timeout', '503', 'offline', 'live']

const FIELD_GETTERS = {
  artist: (release) => release['artist-credit'][0].name,
  catno: (release) => release['label-info'][0]['catalog-number'],
  release: (release) => release.title
}

const simplifyText = (text) => removePunctuation(normalizeText(text))

function matchesClause (release, clause) {
  const [field, value] = clause.split(/:(.*)/)
  if (field === 'barcode') return getBarcodeKey(release.barcode) === getBarcodeKey(value)
  return simplifyText(FIELD_GETTERS[field](release)).includes(simplifyText(value))
}

function createResponseBody ({ url, params }, releases) {
  if (params.query === undefined) return releases.find(({ id }) => url.endsWith(id))
  const clauses = params.query.split(' AND ')
  const matches = releases.filter((release) =>
    clauses.every((clause) => matchesClause(release, clause))
  )
  const page = matches.slice(params.offset, params.offset + params.limit)
  return { count: matches.length, releases: page }
}

function waitForAbort (signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new axios.CanceledError()))
  })
}

/** Returns the `httpClient` and `networkStatus` services for one of LOOKUP_RESPONSES. */
export function createLookupServices ({ lookupResponse = 'results', releases = RELEASES } = {}) {
  async function respondToRequest (config) {
    if (lookupResponse === 'timeout') return waitForAbort(config.signal)
    if (lookupResponse === '503') {
      const response = { config, status: 503, headers: {} }
      throw new axios.AxiosError('HTTP 503', 'ERR_BAD_RESPONSE', config, null, response)
    }
    const data = createResponseBody(config, lookupResponse === 'empty' ? [] : releases)
    return { config, status: 200, headers: {}, data }
  }

  return {
    httpClient: axios.create(lookupResponse === 'live' ? {} : { adapter: respondToRequest }),
    networkStatus: { isOffline: async () => lookupResponse === 'offline' }
  }
}
