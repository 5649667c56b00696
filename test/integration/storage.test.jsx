import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { buildShelf, buildWantlist } from '#test/support/app/collections.js'
import { setAppState } from '#test/support/app/device.js'
import { getShelfTitles, getStoredValues } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildStylus } from '#test/support/builders.js'

const STORAGE_ERROR = new Error('SQLITE_FULL')

let app

beforeEach(async () => {
  app = await renderApp({
    recordDocuments: buildShelf(2),
    styluses: [buildStylus()],
    wantItems: buildWantlist(1)
  })
})

test('a logged play survives a restart', async () => {
  await pressControls('Album 01', 'Log play')
  await app.restartApp()
  await pressControls('Care')

  expect(screen.getByLabelText('0.7 h used of 500')).toBeOnTheScreen()
})

test('a logged play writes one key', async () => {
  const setMany = jest.spyOn(app.storage, 'setMany')

  await pressControls('Album 01', 'Log play')

  const writtenKeys = setMany.mock.calls.flatMap(([jsonByKey]) => Object.keys(jsonByKey))
  expect(writtenKeys).toEqual([expect.stringMatching(/^record:/)])
})

describe('a failed write', () => {
  let setMany

  beforeEach(() => {
    setMany = jest.spyOn(app.storage, 'setMany').mockRejectedValue(STORAGE_ERROR)
  })

  test('keeps its banner and the change on screen while Retry fails', async () => {
    await pressControls('Album 01', 'Log play', 'Retry')

    expect(screen.getByText('Changes not saved yet.')).toBeOnTheScreen()
    expect(screen.getByText('1 play since last clean')).toBeOnTheScreen()
  })

  test('is stored, and its banner removed, when Retry succeeds', async () => {
    await pressControls('Album 01', 'Log play')
    setMany.mockRestore()
    await pressControls('Retry')

    expect(getStoredValues(app.storage, 'record:')[0].plays).toHaveLength(1)
    expect(screen.queryByText('Changes not saved yet.')).not.toBeOnTheScreen()
  })

  test('is retried when the app goes to the background', async () => {
    await pressControls('Album 01', 'Log play')
    setMany.mockRestore()
    await setAppState('background')

    expect(getStoredValues(app.storage, 'record:')[0].plays).toHaveLength(1)
  })

  test('of a record from Got it leaves the want stored', async () => {
    await pressControls('Wantlist', 'Got it', 'Save')

    expect(getStoredValues(app.storage, 'wantItem:')).toHaveLength(1)
  })
})

describe('a failed read', () => {
  let getMany

  beforeEach(async () => {
    getMany = jest.spyOn(app.storage, 'getMany').mockRejectedValue(STORAGE_ERROR)
    await app.restartApp()
  })

  test('shows an error instead of an empty shelf', () => {
    expect(screen.getByText('Could not open your shelf')).toBeOnTheScreen()
    expect(screen.queryByText('Your shelf is empty')).not.toBeOnTheScreen()
  })

  test('opens the Shelf when Retry succeeds', async () => {
    getMany.mockRestore()
    await pressControls('Retry')

    expect(getShelfTitles()).toEqual(['Album 01', 'Album 02'])
  })
})

describe('an unreadable value', () => {
  beforeEach(async () => {
    app.storage.values.set('record:truncated', '{"record":')
    await app.restartApp()
  })

  test('is reported while the rest loads', () => {
    expect(screen.getByText('1 saved item could not be read.')).toBeOnTheScreen()
    expect(getShelfTitles()).toEqual(['Album 01', 'Album 02'])
  })

  test('is left untouched after the report is dismissed', async () => {
    await pressControls('Dismiss', 'Album 01', 'Log play')

    expect(app.storage.values.get('record:truncated')).toBe('{"record":')
  })
})

describe('a newer schema version', () => {
  beforeEach(() => {
    app.storage.values.set('schemaVersion', '2')
  })

  test('asks for an update', async () => {
    await app.restartApp()

    expect(screen.getByText('Update Sidecount')).toBeOnTheScreen()
  })

  test('is never overwritten', async () => {
    const expectedValues = new Map(app.storage.values)

    await app.restartApp()
    await setAppState('background')
    await setAppState('active')

    expect(app.storage.values).toEqual(expectedValues)
  })
})
