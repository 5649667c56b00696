import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { pickDate, pressControls, saveForm } from '#test/support/app/actions.js'
import { buildPlays } from '#test/support/app/collections.js'
import {
  getControl,
  getFieldError,
  getHeading,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'

test('shows every field and both grades', async () => {
  const recordDocument = buildRecordDocument({
    year: 1974,
    label: 'Northlight',
    catalogNumber: 'HB-101',
    matrix: 'HB-101-A1',
    barcode: '012345678905',
    mediaGrade: 'NM',
    sleeveGrade: 'VG+',
    format: '2×LP',
    location: 'Hall',
    notes: 'Insert included'
  })
  await renderApp({ recordDocuments: [recordDocument] })

  await pressControls('Low Tide')

  expect(getHeading('Low Tide')).toBeOnTheScreen()
  expect(screen.queryAllByText(/Harbour/)).not.toHaveLength(0)
  expect(screen.queryAllByText(/1974/)).not.toHaveLength(0)
  expect(screen.getByText('Northlight')).toBeOnTheScreen()
  expect(screen.getByText('HB-101')).toBeOnTheScreen()
  expect(screen.getByText('HB-101-A1')).toBeOnTheScreen()
  expect(screen.getByText('012345678905')).toBeOnTheScreen()
  expect(screen.getByText('Near Mint')).toBeOnTheScreen()
  expect(screen.getByText('Very Good Plus')).toBeOnTheScreen()
  expect(screen.getByText('2×LP')).toBeOnTheScreen()
  expect(screen.getByText('40 min')).toBeOnTheScreen()
  expect(screen.getByText('Hall')).toBeOnTheScreen()
  expect(screen.getByText('Insert included')).toBeOnTheScreen()
})

test('shows the rest of a long history on request', async () => {
  await renderApp({ recordDocuments: [buildRecordDocument({ plays: buildPlays(8) })] })

  await pressControls('Low Tide', 'Show 3 more')

  expect(screen.getAllByText('Played')).toHaveLength(8)
})

describe('logging', () => {
  const stylus = buildStylus()
  let app

  beforeEach(async () => {
    const recordDocuments = [buildRecordDocument({ minutesPerPlay: 46 })]
    app = await renderApp({ recordDocuments, styluses: [stylus] })
    await pressControls('Low Tide')
  })

  test("a play copies the record's minutes and is linked to the active stylus", async () => {
    await pressControls('Log play')

    const [{ plays }] = getStoredValues(app.storage, 'record:')
    expect(plays).toMatchObject([{ minutes: 46, stylusId: stylus.id }])
  })

  test('a play triggers one haptic', async () => {
    await pressControls('Log play')

    expect(app.haptics.triggerLightImpact).toHaveBeenCalledTimes(1)
  })

  test('Undo takes back only the latest play', async () => {
    await pressControls('Log play', 'Log play', 'Log play', 'Undo')

    expect(screen.getByText('2 plays since last clean')).toBeOnTheScreen()
  })

  test('a clean restarts the estimated count', async () => {
    await pressControls('Log play', 'Log play', 'Log clean', 'Log play')

    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
    expect(screen.getByText('Estimate from your logged plays')).toBeOnTheScreen()
  })

  test('Undo takes back a clean', async () => {
    await pressControls('Log play', 'Log clean', 'Undo')

    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
  })

  test('the toast is announced to screen readers', async () => {
    await pressControls('Log play')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Play logged. 46 min · Low Tide. Undo available'
    )
  })
})

describe('editing the history', () => {
  beforeEach(async () => {
    const recordDocument = buildRecordDocument({
      format: '2×LP',
      minutesPerPlay: 80,
      plays: [{ playedAt: '2026-06-05T19:00:00.000Z' }],
      cleanings: [
        { cleanedAt: '2026-06-01T09:00:00.000Z' },
        { cleanedAt: '2026-06-10T09:00:00.000Z' }
      ]
    })
    await renderApp({ recordDocuments: [recordDocument], styluses: [buildStylus()] })
    await pressControls('Low Tide')
  })

  test("a play's stylus and minutes change the stylus hours", async () => {
    await pressControls('Played', 'Elliptical')
    await saveForm({ Minutes: '90' })
    await pressControls('Back', 'Care')

    expect(screen.getByLabelText('1.5 h used of 500')).toBeOnTheScreen()
  })

  test('One side is a quarter of a double album', async () => {
    await pressControls('Played', 'One side', 'Save')

    expect(getControl('Played')).toHaveTextContent(/20 min/)
  })

  test('a play of 0 minutes is refused', async () => {
    await pressControls('Played')
    await saveForm({ Minutes: '0' })

    expect(getFieldError('Minutes')).toHaveTextContent('Enter whole minutes from 1 to 120')
  })

  test.each([
    ['a play after the latest clean', 'Played', '2026-06-12T20:00'],
    ['the latest clean before a play', '10 Jun 2026, 10:00', '2026-06-03T10:00']
  ])('moving %s counts that play', async (name, rowName, dateTime) => {
    await pressControls(rowName)
    await pickDate(/Jun 2026/, dateTime)
    await pressControls('Save')

    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
  })

  test.each([
    ['play', 'Played'],
    ['clean', '10 Jun 2026, 10:00']
  ])('a future time is refused for a %s', async (name, rowName) => {
    await pressControls(rowName)
    await pickDate(/Jun 2026/, '2026-06-15T12:01')
    await pressControls('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that is not in the future')
  })

  test('deleting the latest clean counts plays from the one before it', async () => {
    await pressControls('10 Jun 2026, 10:00', 'Delete clean')

    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
  })

  test('Undo restores a deleted clean', async () => {
    await pressControls('10 Jun 2026, 10:00', 'Delete clean', 'Undo')

    expect(screen.getByText('0 plays since last clean')).toBeOnTheScreen()
  })

  test('a deleted play leaves the history', async () => {
    await pressControls('Played', 'Delete play')

    expect(screen.getAllByText(/^(Played|Cleaned)$/)).toHaveLength(2)
  })

  test('Undo restores a deleted play', async () => {
    await pressControls('Played', 'Delete play', 'Undo')

    expect(getControl('Played')).toHaveTextContent(/5 Jun 2026, 20:00/)
  })
})
