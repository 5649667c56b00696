import { screen } from '@testing-library/react-native'

import { chooseImportFile, pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import { getControl, getShelfTitles, getStoredValues } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

const COLLECTION_CSV = [
  'Artist,Title,Format,Media Condition,Bought from',
  'Harbour (2),Low Tide,LP,Near Mint (NM or M-),Market',
  'Unit Nine,Pulse,LP,EX,',
  'Harbour (2),High Tide,CD,,',
  'Ada Roe,,LP,,'
].join('\n')

async function openPreview ({ name = 'records.csv', content = COLLECTION_CSV, ...options } = {}) {
  const app = await renderApp(options)
  await chooseImportFile({ fileService: app.fileService, name, content })
  return app
}

test('the preview counts the rows and writes nothing', async () => {
  const { storage } = await openPreview()

  expect(screen.getByLabelText('2 records ready · 4 rows read')).toBeOnTheScreen()
  expect(getStoredValues(storage, 'record:')).toEqual([])
})

test.each([
  ['Values that do not fit', 'Row 3'],
  ['Not vinyl', 'Row 4'],
  ['Needs a title', 'Row 5']
])('the preview lists "%s" with %s', async (reason, expectedText) => {
  await openPreview()

  await pressControls(reason)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a confirmed import puts the records on the Shelf', async () => {
  await openPreview()

  await pressControls('Import 2 records', 'Go to your shelf')

  expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
})

test('Include adds the rows that are not vinyl', async () => {
  await openPreview()

  await pressControls('Include', 'Import 3 records', 'Go to your shelf')

  expect(getShelfTitles()).toEqual(['High Tide', 'Low Tide', 'Pulse'])
})

test('the preview can send the rows to the Wantlist', async () => {
  await openPreview()

  await pressControls('Wantlist', 'Import 2 wants', 'Go to your wantlist')

  expect(screen.getByText('2 of 5')).toBeOnTheScreen()
})

test('an unmatched column can be appended to the notes', async () => {
  const { storage } = await openPreview()

  await pressControls(/columns matched/, 'Bought from: Not imported', /notes/, 'Import 2 records')

  expect(getStoredValues(storage, 'record:')[0].record.notes).toBe('Bought from: Market')
})

describe('a file without a header', () => {
  beforeEach(() => openPreview({ content: 'Harbour,Low Tide\nUnit Nine,Pulse' }))

  test('cannot be imported before its columns are assigned', () => {
    expect(screen.getByText('Choose the columns.')).toBeOnTheScreen()
    expect(getControl('Nothing to import')).toBeDisabled()
  })

  test('is imported with the assigned columns', async () => {
    await pressControls('Column 1: Not imported', 'Artist', 'Column 2: Not imported', 'Title')
    await pressControls('Import 2 records', 'Go to your shelf')

    expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
  })
})

describe('with room for one more free record', () => {
  beforeEach(() => openPreview({ recordDocuments: buildShelf(24) }))

  test('only one row is imported', async () => {
    await pressControls('Import 1 record', 'Go to your shelf')

    expect(screen.getByText('25 of 25')).toBeOnTheScreen()
  })

  test('an upgrade returns to the preview with its choices and room for every row', async () => {
    await pressControls('Include', 'Upgrade', 'Start 7-day free trial')

    expect(getControl('Import 3 records')).toBeEnabled()
  })
})

test('a repeated import adds nothing', async () => {
  const { fileService } = await openPreview()
  await pressControls('Import 2 records', 'Go to your shelf')

  await chooseImportFile({ fileService, name: 'records.csv', content: COLLECTION_CSV })

  expect(screen.getByText('Already on your shelf')).toBeOnTheScreen()
  expect(getControl('Nothing to import')).toBeDisabled()
})

test('the summary appears only once the records are stored', async () => {
  const { storage } = await openPreview()
  const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'))

  await pressControls('Import 2 records')
  expect(screen.queryByText('2 records imported')).not.toBeOnTheScreen()

  setMany.mockRestore()
  await pressControls('Retry')
  expect(screen.getByText('2 records imported')).toBeOnTheScreen()
})

test.each([
  ['an empty file', 'records.csv', '', /empty/],
  ['a Latin-1 file', 'records.csv', Buffer.from('Artist,Title\nBjörk,Post', 'latin1'), /CSV UTF-8/],
  ['a workbook', 'records.xlsx', 'PK', /CSV UTF-8/]
])('%s is refused with its cause and changes nothing', async (label, name, content, pattern) => {
  const { storage } = await openPreview({ name, content })

  expect(screen.getByRole('alert')).toHaveTextContent(pattern)
  expect(getStoredValues(storage, 'record:')).toEqual([])
})

test('a file over 20 MB is refused before it is read', async () => {
  const { fileService } = await renderApp()
  const readBytes = jest.fn()
  fileService.pickFile.mockResolvedValue({ name: 'records.csv', size: 30_000_000, readBytes })

  await pressControls('Import a collection', 'Choose a file')

  expect(screen.getByRole('alert')).toHaveTextContent(/20 MB/)
  expect(readBytes).not.toHaveBeenCalled()
})

test('a cancelled file picker is not an error', async () => {
  const { fileService } = await renderApp()
  fileService.pickFile.mockResolvedValue(null)

  await pressControls('Import a collection', 'Choose a file')

  expect(getControl('Choose a file')).toBeEnabled()
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
})
