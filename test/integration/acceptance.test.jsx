import { screen } from '@testing-library/react-native'

import { fillFields, lookUpBarcode, pressControls, saveForm } from '#test/support/app/actions.js'
import { buildPlays, buildShelf, buildWantlist } from '#test/support/app/collections.js'
import { advanceTime } from '#test/support/app/device.js'
import {
  getControl,
  getFieldValues,
  getSharedFiles,
  getShelfTitles,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'

test('1. a record added by hand shows as one tile and "1 of 25"', async () => {
  await renderApp()

  await pressControls('Add by hand')
  await saveForm({ Title: 'Kind of Blue', Artist: 'Miles Davis' })
  await pressControls('Back')

  expect(getShelfTitles()).toEqual(['Kind of Blue'])
  expect(screen.getByText('1 of 25')).toBeOnTheScreen()
})

test('2. picking the release of a scanned barcode pre-fills the form', async () => {
  await renderApp()

  await pressControls('Add', 'Scan barcode', 'Read In Rainbows', /XLLP 324/)

  expect(getFieldValues(['Title', 'Artist', 'Year', 'Label', 'Catalogue number'])).toEqual({
    Title: 'In Rainbows',
    Artist: 'Radiohead',
    Year: '2007',
    Label: 'XL Recordings',
    'Catalogue number': 'XLLP 324'
  })
})

test('3. an offline lookup is unavailable, and Enter by hand keeps the barcode', async () => {
  await renderApp({ lookupResponse: 'offline' })

  await lookUpBarcode('634904032418')
  expect(screen.getByText('Lookup unavailable')).toBeOnTheScreen()

  await pressControls('Enter by hand')
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('634904032418')
})

test('4. a refused camera shows an explanation and offers Type barcode', async () => {
  await renderApp({ cameraPermission: 'denied' })

  await pressControls('Scan')
  expect(screen.getByText(/needs the camera to read a barcode/)).toBeOnTheScreen()

  await pressControls('Type barcode')
  expect(screen.getByLabelText('Barcode')).toBeOnTheScreen()
})

test('5. three 40-minute plays use 2.0 h of a 500 h stylus', async () => {
  await renderApp({ recordDocuments: [buildRecordDocument({ minutesPerPlay: 40 })] })
  await pressControls('Care', 'Add a stylus')
  await saveForm({ Name: 'Elliptical', 'Rated hours': '500' })

  await pressControls('Shelf', 'Low Tide', 'Log play', 'Log play', 'Log play', 'Back', 'Care')

  expect(screen.getByLabelText('2.0 h used of 500')).toBeOnTheScreen()
  expect(screen.getByLabelText('498.0 h remaining')).toBeOnTheScreen()
  expect(screen.getByText('Estimate from your logged plays')).toBeOnTheScreen()
})

test('6. a rated life of zero is refused', async () => {
  const { storage } = await renderApp()

  await pressControls('Settings', 'Styluses', 'Add a stylus')
  await saveForm({ Name: 'Elliptical', 'Rated hours': '0' })

  expect(screen.getByText('Rated life must be more than zero')).toBeOnTheScreen()
  expect(getStoredValues(storage, 'stylus:')).toEqual([])
})

test('7. the tenth play since a clean marks the record due, and a clean clears it', async () => {
  const cleanings = [{ cleanedAt: '2026-01-01T18:00:00.000Z' }]
  await renderApp({
    recordDocuments: [buildRecordDocument({ plays: buildPlays(9), cleanings })],
    styluses: [buildStylus({ cleanThresholdPlays: 20 })]
  })
  await pressControls('Settings', 'Styluses', 'Elliptical')
  await saveForm({ 'Cleaning threshold': '10' })
  await pressControls('Back', 'Shelf')
  expect(screen.queryByTestId('due-dot')).not.toBeOnTheScreen()

  await pressControls('Low Tide', 'Log play', 'Back')
  expect(getControl(/cleaning due/)).toContainElement(screen.getByTestId('due-dot'))

  await pressControls('Low Tide', 'Log clean', 'Back')
  expect(screen.queryByTestId('due-dot')).not.toBeOnTheScreen()
})

test('8. a removal is undone within 6 s, and is permanent after 7 s', async () => {
  const recordDocuments = [buildRecordDocument({ plays: buildPlays(3) })]
  const { storage } = await renderApp({ recordDocuments })

  await pressControls('Low Tide', 'Remove')
  await advanceTime(5900)
  await pressControls('Undo', 'Low Tide')
  expect(screen.getAllByText('Played')).toHaveLength(3)

  await pressControls('Remove')
  await advanceTime(7000)
  expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen()
  expect(getStoredValues(storage, 'record:')).toEqual([])
})

test('9. Add opens the paywall for a free user with 25 records, which are unchanged', async () => {
  const recordDocuments = buildShelf(25)
  const { storage } = await renderApp({ recordDocuments })

  await pressControls('Add')
  expect(getControl('Start 7-day free trial')).toBeOnTheScreen()

  await pressControls('Close')
  expect(screen.getByText('25 of 25')).toBeOnTheScreen()
  expect(getStoredValues(storage, 'record:')).toEqual(recordDocuments)
})

test('10. Add opens the paywall for a free user with 5 wants', async () => {
  await renderApp({ wantItems: buildWantlist(5) })

  await pressControls('Wantlist', 'Add')

  expect(getControl('Start 7-day free trial')).toBeOnTheScreen()
})

describe('11. a lapsed subscriber with 40 records', () => {
  beforeEach(() => renderApp({ recordDocuments: buildShelf(40), subscriptionStatus: 'lapsed' }))

  test('finds all 40', async () => {
    await fillFields({ 'Search your shelf': 'Album' })

    expect(screen.getByText('40 records found')).toBeOnTheScreen()
  })

  test('can play the 40th', async () => {
    await fillFields({ 'Search your shelf': '40' })
    await pressControls('Album 40', 'Log play')

    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
  })

  test('cannot add another', async () => {
    await pressControls('Add')

    expect(getControl('Subscribe')).toBeOnTheScreen()
  })

  test('has the care schedule locked', async () => {
    await pressControls('Care')

    expect(getControl('Upgrade to Pro')).toBeOnTheScreen()
    expect(screen.queryByText('Cleaning due')).not.toBeOnTheScreen()
  })
})

test('12. the JSON export has every field, the notes and the derived stylus hours', async () => {
  const stylus = buildStylus()
  const plays = buildPlays(3, { stylusId: stylus.id })
  const first = buildRecordDocument({ notes: 'Signed', matrix: 'A1', mediaGrade: 'NM', plays })
  const second = buildRecordDocument({ title: 'Pulse', notes: 'Warped', year: 1996, plays })
  const { fileService } = await renderApp({ recordDocuments: [first, second], styluses: [stylus] })

  await pressControls('Settings', 'Export JSON')

  expect(JSON.parse(getSharedFiles(fileService)[0].content)).toMatchObject({
    records: [
      { ...first.record, notes: 'Signed', lastCleanedAt: null, estimatedStylusHours: 2 },
      { ...second.record, notes: 'Warped', lastCleanedAt: null, estimatedStylusHours: 2 }
    ],
    plays: [...first.plays, ...second.plays],
    styluses: [{ ...stylus, estimatedHoursUsed: 4, estimatedHoursRemaining: 496 }]
  })
})
