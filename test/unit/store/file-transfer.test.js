import { saveImportedEntries, selectCollection } from '#src/store/collection.js'
import { exportCollection, pickImportFile } from '#src/store/file-transfer.js'
import { selectSettings } from '#src/store/settings.js'
import { buildRecordDocument, buildRecordFields } from '#test/support/builders.js'
import { installFakeClock, launchStore, restartStore } from '#test/support/store/launch-store.js'

const NOW = '2026-05-17T10:00:00.000Z'

installFakeClock(NOW)

test.each([
  { format: 'json', shareStatus: 'shared', lastExportedAt: NOW },
  { format: 'json', shareStatus: 'cancelled', lastExportedAt: null },
  { format: 'csv', shareStatus: 'shared', lastExportedAt: null }
])('a $shareStatus $format export sets lastExportedAt $lastExportedAt', async (row) => {
  const fileService = { shareFiles: async () => row.shareStatus }
  const store = await launchStore({ fileService, recordDocuments: [buildRecordDocument()] })

  await Promise.all([store.dispatch(exportCollection(row.format)), jest.runAllTimersAsync()])

  expect(store.select(selectSettings).lastExportedAt).toBe(row.lastExportedAt)
})

test('cancelling the file picker gives no file', async () => {
  const store = await launchStore({ fileService: { pickFile: async () => null } })

  expect(await store.dispatch(pickImportFile())).toBeNull()
})

test('a CSV file over 20 MB is refused before it is read', async () => {
  const file = { name: 'collection.csv', size: 25_000_000, readBytes: jest.fn() }
  const store = await launchStore({ fileService: { pickFile: async () => file } })

  await expect(store.dispatch(pickImportFile())).rejects.toThrow('20 MB')
  expect(file.readBytes).not.toHaveBeenCalled()
})

test.each([
  ['its date added', '2019-03-04T00:00:00.000Z', '2019-03-04T00:00:00.000Z'],
  ['the import time', undefined, NOW]
])('an imported record is stored with %s as createdAt', async (_, createdAt, expectedTimestamp) => {
  const store = await launchStore()
  const entries = [{ fields: buildRecordFields(), createdAt }]

  await store.dispatch(saveImportedEntries({ entries, destination: 'records' }))

  const { select } = await restartStore(store)
  expect(select(selectCollection)).toMatchObject({
    recordDocuments: [{ record: { createdAt: expectedTimestamp } }],
    wantItems: []
  })
})

test('an import to the wantlist stores want items only', async () => {
  const store = await launchStore()
  const fields = { title: 'Blue Train', artist: 'John Coltrane', currency: 'GBP' }

  await store.dispatch(saveImportedEntries({ entries: [{ fields }], destination: 'wantItems' }))

  const { select } = await restartStore(store)
  expect(select(selectCollection)).toMatchObject({ recordDocuments: [], wantItems: [fields] })
})
