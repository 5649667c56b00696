import { selectIsBarcodeOnShelf, selectRecordDocuments } from '#src/store/record-documents.js'
import { addRecord, editRecord } from '#src/store/record-editing.js'
import { selectShelfRecordCount } from '#src/store/shelf-selectors.js'
import { setShelfQuery, toggleShelfFilter } from '#src/store/shelf.js'
import { buildRecordDocument, buildRecordFields } from '#test/support/builders.js'
import { installFakeClock, launchStore, restartStore } from '#test/support/store/launch-store.js'

const NOW = '2026-05-17T10:00:00.000Z'
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

installFakeClock(NOW)

test('stores a new record with an id, its timestamps and no history', async () => {
  const store = await launchStore()
  const fields = buildRecordFields({ year: 1959, mediaGrade: 'VG+' })

  store.dispatch(addRecord({ fields }))

  const id = expect.stringMatching(UUID_PATTERN)
  const restartedStore = await restartStore(store)
  expect(restartedStore.select(selectRecordDocuments)).toEqual([{
    record: { ...fields, id, createdAt: NOW, updatedAt: NOW, deletedAt: null },
    plays: [],
    cleanings: []
  }])
})

test('shows a new record despite an earlier search and filter', async () => {
  const store = await launchStore()
  store.dispatch(setShelfQuery('coltrane'))
  store.dispatch(toggleShelfFilter({ filterName: 'decade', value: 1950 }))

  store.dispatch(addRecord({ fields: buildRecordFields() }))

  expect(store.select(selectShelfRecordCount)).toBe(1)
})

test('an edit stores its fields and updatedAt, and changes nothing else', async () => {
  const recordDocument = buildRecordDocument({ notes: 'Crackle', plays: [{}], cleanings: [{}] })
  const { record } = recordDocument
  const store = await launchStore({ recordDocuments: [recordDocument] })

  store.dispatch(editRecord({ recordId: record.id, fields: { title: 'High Tide', notes: null } }))

  const restartedStore = await restartStore(store)
  expect(restartedStore.select(selectRecordDocuments)).toEqual([
    { ...recordDocument, record: { ...record, title: 'High Tide', notes: null, updatedAt: NOW } }
  ])
})

describe('with barcode 042282852212 on the shelf', () => {
  const recordDocument = buildRecordDocument({ barcode: '042282852212' })
  const recordDocuments = [buildRecordDocument({ barcode: null }), recordDocument]

  test.each([
    ['042282852212', true],
    ['0042282852212', true],
    ['42282852212', true],
    ['0 42282-85221 2', true],
    ['0422828522120', false],
    ['00000000', false]
  ])('%s is a duplicate: %s', async (barcode, isDuplicate) => {
    const store = await launchStore({ recordDocuments })

    expect(store.select(selectIsBarcodeOnShelf, barcode)).toBe(isDuplicate)
  })

  test('the record being edited is not its own duplicate', async () => {
    const { select } = await launchStore({ recordDocuments })

    expect(select(selectIsBarcodeOnShelf, '042282852212', recordDocument.record.id)).toBe(false)
  })
})
