import { selectStylusWear, selectUnlinkedPlaysSince } from '#src/store/care-selectors.js'
import { linkPlays } from '#src/store/record-documents.js'
import {
  deleteStylus,
  putStylus,
  retireStylus,
  selectStylus,
  selectStyluses
} from '#src/store/styluses.js'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'
import { installFakeClock, launchStore, restartStore } from '#test/support/store/launch-store.js'

const ACTIVE_STYLUS = buildStylus({ name: 'Active', installedAt: '2026-03-01' })
const RETIRED_STYLUS = buildStylus({
  name: 'Retired',
  installedAt: '2025-01-01',
  active: false,
  retiredAt: '2026-03-01'
})

// The unlinked plays are either side of local midnight at the start of 10 May.
const RECORD_DOCUMENT = buildRecordDocument({
  plays: [
    { stylusId: null, minutes: 6, playedAt: '2026-05-09T22:59:59.999Z' },
    { stylusId: null, minutes: 30, playedAt: '2026-05-09T23:00:00.000Z' },
    { stylusId: ACTIVE_STYLUS.id, minutes: 120, playedAt: '2026-05-12T20:00:00.000Z' }
  ]
})

let store

const getUsedHours = (stylus) => store.select(selectStylusWear, stylus).usedHours
const getUnlinkedPlays = () => store.select(selectUnlinkedPlaysSince, '2026-05-10')

installFakeClock('2026-05-17T23:30:00.000Z')

beforeEach(async () => {
  const styluses = [RETIRED_STYLUS, ACTIVE_STYLUS]
  store = await launchStore({ recordDocuments: [RECORD_DOCUMENT], styluses })
})

test('lists the most recently installed stylus first', () => {
  expect(store.select(selectStyluses).map(({ name }) => name)).toEqual(['Active', 'Retired'])
})

test.each([
  ['adding an active stylus', ['New'], putStylus(buildStylus({ name: 'New' }))],
  ['adding an inactive stylus', ['Active'], putStylus(buildStylus({ active: false }))],
  ['activating another stylus', ['Retired'], putStylus({ ...RETIRED_STYLUS, active: true })],
  ['renaming the active stylus', ['Renamed'], putStylus({ ...ACTIVE_STYLUS, name: 'Renamed' })],
  ['retiring the active stylus', [], retireStylus(ACTIVE_STYLUS)],
  ['deleting the active stylus', [], deleteStylus(ACTIVE_STYLUS.id)]
])('%s leaves %j stored as active', async (_, expectedNames, action) => {
  store.dispatch(action)

  const styluses = (await restartStore(store)).select(selectStyluses)
  expect(styluses.filter(({ active }) => active).map(({ name }) => name)).toEqual(expectedNames)
})

test('retiring sets retiredAt to the local date', () => {
  store.dispatch(retireStylus(ACTIVE_STYLUS))

  expect(store.select(selectStylus, ACTIVE_STYLUS.id).retiredAt).toBe('2026-05-18')
})

test('a retired stylus keeps its hours', () => {
  store.dispatch(retireStylus(ACTIVE_STYLUS))

  expect(getUsedHours(store.select(selectStylus, ACTIVE_STYLUS.id))).toBe(2)
})

test('activating a retired stylus clears retiredAt', () => {
  store.dispatch(putStylus({ ...RETIRED_STYLUS, active: true }))

  expect(store.select(selectStylus, RETIRED_STYLUS.id).retiredAt).toBeNull()
})

test('finds the unlinked plays on or after a local install date', () => {
  expect(getUnlinkedPlays().map(({ minutes }) => minutes)).toEqual([30])
})

test('the plays of a deleted stylus read as unlinked after a restart', async () => {
  store.dispatch(deleteStylus(ACTIVE_STYLUS.id))

  store = await restartStore(store)
  expect(getUnlinkedPlays().map(({ minutes }) => minutes)).toEqual([30, 120])
})

test('linking stores only the offered plays under the new stylus', async () => {
  const newStylus = buildStylus({ installedAt: '2026-05-10' })
  store.dispatch(putStylus(newStylus))

  store.dispatch(linkPlays({ plays: getUnlinkedPlays(), stylusId: newStylus.id }))

  store = await restartStore(store)
  expect([getUsedHours(newStylus), getUsedHours(ACTIVE_STYLUS)]).toEqual([0.5, 2])
})
