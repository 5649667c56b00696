import { screen } from '@testing-library/react-native'

import { pressControls, saveForm, sendEvent } from '#test/support/app/actions.js'
import { buildPlays, buildShelf } from '#test/support/app/collections.js'
import { advanceTime, setAppState } from '#test/support/app/device.js'
import {
  getSharedFiles,
  getShelfTitles,
  getStoredValues,
  queryControl
} from '#test/support/app/queries.js'
import { getControl } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'

describe('a removed record', () => {
  let app

  beforeEach(async () => {
    const stylus = buildStylus()
    const recordDocuments = [
      buildRecordDocument({ title: 'Low Tide', plays: buildPlays(3, { stylusId: stylus.id }) }),
      buildRecordDocument({ title: 'Pulse' })
    ]
    app = await renderApp({ recordDocuments, styluses: [stylus] })
    await pressControls('Low Tide', 'Remove')
  })

  function getStoredTitles () {
    return getStoredValues(app.storage, 'record:').map(({ record }) => record.title)
  }

  async function pressUndo (toastIndex) {
    await sendEvent(screen.getAllByRole('button', { name: 'Undo' })[toastIndex], 'press')
  }

  test('leaves the Shelf and its count at once', () => {
    expect(getShelfTitles()).toEqual(['Pulse'])
    expect(screen.getByText('1 of 25')).toBeOnTheScreen()
  })

  test('has a toast that reads "Record removed · Undo"', () => {
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Record removed · Undo/)
  })

  test('has a second toast line with the stylus hours that it takes away', () => {
    expect(screen.getByText('Estimated stylus hours down 2.0 h')).toBeOnTheScreen()
  })

  test('leaves the stylus hours at once', async () => {
    await pressControls('Care')

    expect(screen.getByLabelText('0.0 h used of 500')).toBeOnTheScreen()
  })

  test('leaves the export at once', async () => {
    await pressControls('Settings', 'Export JSON')

    const backup = JSON.parse(getSharedFiles(app.fileService)[0].content)
    expect(backup).toMatchObject({ records: [{ title: 'Pulse' }], plays: [] })
  })

  test.each([
    [0, 'Low Tide'],
    [1, 'Pulse']
  ])('has its own Undo after a second removal: toast %i restores %s', async (toastIndex, title) => {
    await pressControls('Pulse', 'Remove')
    await pressUndo(toastIndex)
    await advanceTime(7000)

    expect(getShelfTitles()).toEqual([title])
  })

  test('is deleted after its own 6 s, while a later removal is still pending', async () => {
    await advanceTime(4000)
    await pressControls('Pulse', 'Remove')
    await advanceTime(2000)

    expect(getStoredTitles()).toEqual(['Pulse'])
  })

  test('keeps its Undo when a later toast appears', async () => {
    await pressControls('Pulse', 'Log play', 'Back')
    await pressUndo(0)

    expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
  })

  test('has a full 6 s again when it is restored and removed', async () => {
    await advanceTime(4000)
    await pressControls('Undo', 'Low Tide', 'Remove')
    await advanceTime(5000)
    await pressControls('Undo')

    expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
  })

  test('is deleted when the app goes to the background', async () => {
    await setAppState('background')

    expect(getStoredTitles()).toEqual(['Pulse'])
    expect(queryControl('Undo')).not.toBeOnTheScreen()
  })

  test('can still be restored after the app was inactive', async () => {
    await setAppState('inactive')
    await setAppState('active')
    await pressControls('Undo')

    expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
  })

  test('is deleted at the next launch when the app is killed within 6 s', async () => {
    await app.restartApp()

    expect(getStoredTitles()).toEqual(['Pulse'])
  })

  test('survives a kill after Undo', async () => {
    await pressControls('Undo')
    await app.restartApp()

    expect(getShelfTitles()).toEqual(['Low Tide', 'Pulse'])
  })
})

test('the toast mentions no hours when no play was linked to a stylus', async () => {
  const recordDocuments = [buildRecordDocument({ plays: buildPlays(3) })]
  await renderApp({ recordDocuments, styluses: [buildStylus()] })

  await pressControls('Low Tide', 'Remove')

  expect(screen.getByTestId('toast')).toHaveTextContent('Record removed · Undo')
})

test('Undo succeeds at the free limit', async () => {
  await renderApp({ recordDocuments: buildShelf(25) })

  await pressControls('Album 01', 'Remove', 'Add', 'Enter by hand')
  await saveForm({ Title: 'Kind of Blue', Artist: 'Miles Davis' })
  await pressControls('Back', 'Undo')

  expect(screen.getByText('26 of 25')).toBeOnTheScreen()
})

test('Remove returns to the Shelf when the record was opened from Care', async () => {
  const recordDocuments = [buildRecordDocument({ plays: buildPlays(10) })]
  await renderApp({ recordDocuments, subscriptionStatus: 'subscribed' })

  await pressControls('Care', 'Low Tide', 'Remove')

  expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
})

test("a removal's Undo stays reachable while a sheet is open", async () => {
  await renderApp({ recordDocuments: buildShelf(2) })

  await pressControls('Album 01', 'Remove', 'Add')

  expect(getControl('Undo')).toBeOnTheScreen()
})
