import { APP_VERSION } from '#src/config.js'
import { OfflineError } from '#src/musicbrainz/client.js'
import { createScriptedClient } from './scripted-client.js'

async function runSearch ({ parameters, ...options } = {}) {
  const { requests, startSearch } = createScriptedClient(options)
  const outcome = startSearch(parameters)
  await jest.runAllTimersAsync()
  return { ...outcome, requests }
}

async function runMinutesLookup (options = {}) {
  const { requests, startMinutesLookup } = createScriptedClient(options)
  const outcome = startMinutesLookup()
  await jest.runAllTimersAsync()
  return { ...outcome, requests }
}

beforeEach(() => {
  jest.useFakeTimers()
})

test('requests the largest page of releases with a barcode, as JSON', async () => {
  const { requests } = await runSearch()

  expect(requests[0].url).toBe(
    'https://musicbrainz.org/ws/2/release/?query=barcode:042282852212&limit=100&offset=0&fmt=json'
  )
})

test('requests a later page by its offset', async () => {
  const { requests } = await runSearch({ parameters: { offset: 100 } })

  expect(new URL(requests[0].url).searchParams.get('offset')).toBe('100')
})

test('URL-encodes an escaped query', async () => {
  const { requests } = await runSearch({ parameters: { criteria: { title: 'Ö + #1 & 5%' } } })

  expect(new URL(requests[0].url).searchParams.get('query')).toBe('release:"Ö \\+ #1 \\& 5%"')
})

test.each([
  [null, `Sidecount/${APP_VERSION}`],
  ['help@example.com', `Sidecount/${APP_VERSION} ( help@example.com )`]
])('with the contact %j, sends the User-Agent "%s"', async (contact, expectedHeader) => {
  const { requests } = await runSearch({ contact })

  expect(requests[0].headers['User-Agent']).toBe(expectedHeader)
})

test('resolves to the mapped releases', async () => {
  const data = '{"count":1,"releases":[{"id":"b1c2","title":"Dummy"}]}'

  const { value } = await runSearch({ responses: [{ data }] })

  expect(value).toMatchObject({ totalCount: 1, releases: [{ fields: { title: 'Dummy' } }] })
})

test('resolves to no releases when nothing matches', async () => {
  const { value } = await runSearch({ responses: [{ data: '{"count":0,"releases":[]}' }] })

  expect(value).toEqual({ totalCount: 0, releases: [] })
})

test.each([
  ['the page of a captive portal', '<html>Sign in</html>'],
  ['truncated JSON', '{"count":1,"releases":[{"id"']
])('rejects a 200 with %s', async (_, data) => {
  const { error } = await runSearch({ responses: [{ data }] })

  expect(error.message).toBe('MusicBrainz search response has no "releases" array')
})

test('rejects with OfflineError and sends nothing when offline', async () => {
  const outcome = await runSearch({ isOffline: async () => true })

  expect(outcome).toMatchObject({ error: expect.any(OfflineError), requests: [] })
})

describe('the minutes lookup', () => {
  test('requests the release with its recordings', async () => {
    const { requests } = await runMinutesLookup()

    expect(requests[0].url)
      .toBe('https://musicbrainz.org/ws/2/release/b1c2?inc=recordings&fmt=json')
  })

  test.each([
    ['{"media":[{"format":"Vinyl","tracks":[{"length":2700000}]}]}', 45],
    ['<html>Sign in</html>', null]
  ])('resolves the body %s to %j', async (data, expectedMinutes) => {
    const { value } = await runMinutesLookup({ responses: [{ data }] })

    expect(value).toBe(expectedMinutes)
  })
})

test('a catalogue number search gives the entry that was searched for', async () => {
  const labelInfo = [
    { label: { name: 'Argo' }, 'catalog-number': 'LP-628' },
    { label: { name: 'Argo' }, 'catalog-number': 'LPS-628' }
  ]
  const data = { count: 1, releases: [{ id: 'b1c2', 'label-info': labelInfo }] }
  const client = createScriptedClient({ responses: [{ data }] })

  const outcome = client.startSearch({ criteria: { catalogNumber: 'lps 628' } })
  await jest.runAllTimersAsync()

  expect(outcome.value.releases[0].fields.catalogNumber).toBe('LPS-628')
})
