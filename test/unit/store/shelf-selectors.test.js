import { handleAppStateChange } from '#src/store/lifecycle.js'
import { editRecord } from '#src/store/record-editing.js'
import { logPlay } from '#src/store/record-history.js'
import { selectSettings, updateSettings } from '#src/store/settings.js'
import { pickShelfRecord, selectShelfRecords } from '#src/store/shelf-selectors.js'
import {
  clearShelfFilters,
  selectShelfFilterCount,
  setShelfQuery,
  toggleShelfFilter
} from '#src/store/shelf.js'
import { buildId, buildRecordDocument } from '#test/support/builders.js'
import { installFakeClock, launchStore, restartStore } from '#test/support/store/launch-store.js'

const LOW_ID = buildId()
const RECORD_DOCUMENTS = [
  { title: 'Blue', artist: 'Joni Mitchell', year: 1971 },
  { title: 'Low', artist: 'David Bowie', year: 1977, id: LOW_ID },
  {
    title: 'Blue Train',
    artist: 'John Coltrane',
    year: 1958,
    plays: [{ playedAt: '2025-05-20T20:00:00.000Z' }]
  }
].map((fields) => buildRecordDocument(fields))

let store

const getShelfTitles = () => store.select(selectShelfRecords).map(({ title }) => title)
const toggleDecade = (value) => toggleShelfFilter({ filterName: 'decade', value })
const togglePlayStatus = (value) => toggleShelfFilter({ filterName: 'playStatus', value })

/** Returns the Shelf's titles before and after `action`, which exposes a stale memoised result. */
function getTitlesAround (action) {
  const before = getShelfTitles()
  store.dispatch(action)
  return { before, after: getShelfTitles() }
}

installFakeClock('2026-05-17T10:00:00.000Z')

beforeEach(async () => {
  store = await launchStore({ recordDocuments: RECORD_DOCUMENTS })
})

test.each(['', '  '])('the query %j shows every record, by artist', (query) => {
  store.dispatch(setShelfQuery(query))

  expect(getShelfTitles()).toEqual(['Low', 'Blue Train', 'Blue'])
})

test('search results follow the chosen sort', () => {
  store.dispatch(setShelfQuery('blue'))

  expect(getTitlesAround(updateSettings({ shelfSort: 'title' })))
    .toEqual({ before: ['Blue Train', 'Blue'], after: ['Blue', 'Blue Train'] })
})

test('shortening the query widens the results', () => {
  store.dispatch(setShelfQuery('blue train'))

  expect(getTitlesAround(setShelfQuery('blue')))
    .toEqual({ before: ['Blue Train'], after: ['Blue Train', 'Blue'] })
})

test('an edit changes the search results', () => {
  store.dispatch(setShelfQuery('heroes'))

  expect(getTitlesAround(editRecord({ recordId: LOW_ID, fields: { title: 'Heroes' } })))
    .toEqual({ before: [], after: ['Heroes'] })
})

test('clearing the filters keeps the search', () => {
  store.dispatch(setShelfQuery('blue'))
  store.dispatch(toggleDecade(1970))

  expect(getTitlesAround(clearShelfFilters()))
    .toEqual({ before: ['Blue'], after: ['Blue Train', 'Blue'] })
})

test('toggling a selected filter value deselects only that value', () => {
  store.dispatch(toggleDecade(1950))
  store.dispatch(toggleDecade(1970))

  expect(getTitlesAround(toggleDecade(1970)))
    .toEqual({ before: ['Low', 'Blue Train', 'Blue'], after: ['Blue Train'] })
})

test('counts the selected values of all filters', () => {
  store.dispatch(toggleDecade(1950))
  store.dispatch(toggleDecade(1970))
  store.dispatch(togglePlayStatus('neverPlayed'))

  expect(store.select(selectShelfFilterCount)).toBe(3)
})

test('"not played in a year" is recalculated in the foreground', () => {
  store.dispatch(togglePlayStatus('notPlayedInYear'))
  jest.setSystemTime(new Date('2026-05-21T10:00:00.000Z'))

  expect(getTitlesAround(handleAppStateChange('active')))
    .toEqual({ before: ['Low', 'Blue'], after: ['Low', 'Blue Train', 'Blue'] })
})

test('the sort and the view survive a restart', async () => {
  store.dispatch(updateSettings({ shelfSort: 'year', shelfView: 'list' }))

  const { select } = await restartStore(store)
  expect(select(selectSettings)).toMatchObject({ shelfSort: 'year', shelfView: 'list' })
})

describe('logging a play', () => {
  test.each([
    ['the artist sort', updateSettings({ shelfSort: 'artist' })],
    ['the title sort', updateSettings({ shelfSort: 'title' })],
    ['the year sort', updateSettings({ shelfSort: 'year' })],
    ['the recently added sort', updateSettings({ shelfSort: 'recentlyAdded' })],
    ['a decade filter', toggleDecade(1970)],
    ['a search', setShelfQuery('low')]
  ])('keeps the same array of records with %s', (_, action) => {
    store.dispatch(action)
    const records = store.select(selectShelfRecords)

    store.dispatch(logPlay({ recordId: LOW_ID }))

    expect(store.select(selectShelfRecords)).toBe(records)
  })

  test('moves the record to the start of the recently played sort', () => {
    store.dispatch(updateSettings({ shelfSort: 'recentlyPlayed' }))

    expect(getTitlesAround(logPlay({ recordId: LOW_ID })))
      .toEqual({ before: ['Blue Train', 'Low', 'Blue'], after: ['Low', 'Blue Train', 'Blue'] })
  })

  test.each(['neverPlayed', 'notPlayedInYear'])('takes the record out of %s', (playStatus) => {
    store.dispatch(togglePlayStatus(playStatus))

    expect(getTitlesAround(logPlay({ recordId: LOW_ID })))
      .toEqual({ before: ['Low', 'Blue'], after: ['Blue'] })
  })
})

describe('picking a record', () => {
  test('chooses from the current results, other than the previous pick', () => {
    store.dispatch(toggleDecade(1970))

    expect(store.dispatch(pickShelfRecord(LOW_ID)).title).toBe('Blue')
  })

  test('gives none when the previous pick is the only result', () => {
    store.dispatch(setShelfQuery('bowie'))

    expect(store.dispatch(pickShelfRecord(LOW_ID))).toBeUndefined()
  })
})
