import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { planRestore } from '#src/import/restore-plan.js'

import {
  buildCollection,
  buildList,
  buildRecordDocument,
  buildStylus,
  buildWantItem
} from '#test/support/builders.js'

const EARLIER = '2026-01-01T00:00:00.000Z'
const LATER = '2026-02-01T00:00:00.000Z'

function createPlan ({ restored, saved, isPro = false }) {
  const backup = { exportedAt: LATER, collection: buildCollection(restored) }
  return planRestore({ backup, collection: buildCollection(saved), isPro })
}

/** Plans the restore of one record that is on both sides, from each side's overrides. */
function planMerge ({ restored, saved }) {
  return createPlan({
    restored: { recordDocuments: [buildRecordDocument({ id: 'record-1', ...restored })] },
    saved: { recordDocuments: [buildRecordDocument({ id: 'record-1', ...saved })] }
  })
}

test('counts what an empty device gains', () => {
  const restored = {
    recordDocuments: [buildRecordDocument({ plays: [{}, {}, {}], cleanings: [{}, {}] })],
    styluses: [buildStylus()],
    wantItems: buildList(4, buildWantItem)
  }
  expect(createPlan({ restored }).counts).toEqual({
    addedRecords: 1,
    updatedRecords: 0,
    plays: 3,
    cleanings: 2,
    styluses: 1,
    wantItems: 4,
    overLimitRecords: 0,
    overLimitWantItems: 0
  })
})

describe('a record on both sides', () => {
  test.each([
    ['backup', LATER, EARLIER],
    ['device', EARLIER, LATER],
    ['device', LATER, LATER]
  ])('has the fields of the %s when updated at %s and %s', (expected, restoredAt, savedAt) => {
    const { changes } = planMerge({
      restored: { notes: 'backup', updatedAt: restoredAt, plays: [{}] },
      saved: { notes: 'device', updatedAt: savedAt }
    })
    expect(changes.recordDocuments[0].record.notes).toBe(expected)
  })

  test.each(['plays', 'cleanings'])('has the union of its %s', (arrayName) => {
    const { changes } = planMerge({
      restored: { [arrayName]: [{ id: 'both' }, { id: 'backup' }] },
      saved: { [arrayName]: [{ id: 'both' }, { id: 'device' }] }
    })
    expect(changes.recordDocuments[0][arrayName].map(({ id }) => id))
      .toEqual(['both', 'device', 'backup'])
  })

  test('keeps a play as it was edited on the device', () => {
    const { changes } = planMerge({
      restored: { updatedAt: LATER, plays: [{ id: 'both', minutes: 40 }] },
      saved: { updatedAt: EARLIER, plays: [{ id: 'both', minutes: 20 }] }
    })
    expect(changes.recordDocuments[0].plays).toMatchObject([{ minutes: 20 }])
  })

  test('counts as updated, with only its new plays', () => {
    const { counts } = planMerge({
      restored: { plays: [{ id: 'both' }, { id: 'backup' }] },
      saved: { plays: [{ id: 'both' }] }
    })
    expect(counts).toMatchObject({ addedRecords: 0, updatedRecords: 1, plays: 1 })
  })
})

test.each([
  ['styluses', buildStylus(), { name: 'Renamed' }],
  ['wantItems', buildWantItem(), { title: 'Renamed' }]
])('keeps the %s that are on both sides as they are', (arrayName, entity, edit) => {
  const { changes } = createPlan({
    restored: { [arrayName]: [entity] },
    saved: { [arrayName]: [{ ...entity, ...edit }] }
  })
  expect(changes[arrayName]).toEqual([])
})

test.each([
  { saved: [true], restored: [true], expected: [false] },
  { saved: [false], restored: [false, true], expected: [false, true] },
  { saved: [], restored: [true, true], expected: [true, false] }
])('sets active to $expected for styluses $restored on a device with $saved', (flags) => {
  const { changes } = createPlan({
    restored: { styluses: flags.restored.map((active) => buildStylus({ active })) },
    saved: { styluses: flags.saved.map((active) => buildStylus({ active })) }
  })
  expect(changes.styluses.map(({ active }) => active)).toEqual(flags.expected)
})

describe('settings', () => {
  const settings = { ...DEFAULT_SETTINGS, defaultMinutesPerPlay: 45 }

  test('are restored on a device with no records', () => {
    expect(createPlan({ restored: { settings } }).changes.settings).toEqual(settings)
  })

  test.each([
    ['has a record', { recordDocuments: [buildRecordDocument()] }],
    ['already has them', { settings }]
  ])('are not restored on a device that %s', (description, saved) => {
    expect(createPlan({ restored: { settings }, saved }).changes.settings).toBeNull()
  })
})

describe('a backup over the free limits', () => {
  const recordDocuments = buildList(40, buildRecordDocument)
  const restored = { recordDocuments, wantItems: buildList(8, buildWantItem) }

  test('is restored whole on an empty device', () => {
    expect(createPlan({ restored }).counts).toMatchObject({ addedRecords: 40, wantItems: 8 })
  })

  test('is completed after an interruption', () => {
    const saved = { recordDocuments: recordDocuments.slice(0, 30) }
    expect(createPlan({ restored, saved }).changes.recordDocuments)
      .toEqual(recordDocuments.slice(30))
  })

  test('is limited when the device has a record of its own', () => {
    const saved = { recordDocuments: [buildRecordDocument()] }
    expect(createPlan({ restored, saved }).counts).toMatchObject({
      addedRecords: 24,
      overLimitRecords: 16,
      wantItems: 5,
      overLimitWantItems: 3
    })
  })

  test('is limited when the device has a want item of its own', () => {
    const saved = { wantItems: [buildWantItem()] }
    expect(createPlan({ restored, saved }).counts).toMatchObject({ addedRecords: 25, wantItems: 4 })
  })

  test('is not limited for a subscriber', () => {
    const saved = { recordDocuments: [buildRecordDocument()] }
    expect(createPlan({ restored, saved, isPro: true }).counts)
      .toMatchObject({ addedRecords: 40, wantItems: 8 })
  })
})
