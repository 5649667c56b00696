import { screen } from '@testing-library/react-native'

import { pickDate, pressControls, saveForm } from '#test/support/app/actions.js'
import { buildPlays, buildShelf } from '#test/support/app/collections.js'
import {
  getControl,
  getFieldError,
  getSharedFiles,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument, buildStylus } from '#test/support/builders.js'

const REQUIRED_FIELDS = { Name: 'Shibata', 'Rated hours': '800' }

describe('a new stylus', () => {
  let app

  beforeEach(async () => {
    app = await renderApp()
    await pressControls('Care', 'Add a stylus')
  })

  test('is active, installed today and has a threshold of 10 by default', async () => {
    await saveForm(REQUIRED_FIELDS)

    expect(getStoredValues(app.storage, 'stylus:')).toMatchObject([
      { active: true, installedAt: '2026-06-15', cleanThresholdPlays: 10, initialHours: 0 }
    ])
  })

  test.each([
    ['Name', '', 'Enter a name'],
    ['Rated hours', '-5', 'Rated life must be more than zero'],
    ['Rated hours', '5001', 'Enter a rated life from 1 to 5000 hours'],
    ['Hours already used', '-1', 'Enter hours from 0 to 5000'],
    ['Cleaning threshold', '0', 'Enter a whole number from 1 to 1000']
  ])('refuses %s "%s" under its field', async (label, text, message) => {
    await saveForm({ ...REQUIRED_FIELDS, [label]: text })

    expect(getFieldError(label)).toHaveTextContent(message)
  })

  test('counts the hours already used, and says that the user entered them', async () => {
    await saveForm({ ...REQUIRED_FIELDS, 'Hours already used': '120,5' })

    expect(screen.getByLabelText('679.5 h remaining')).toBeOnTheScreen()
    expect(screen.getByText('Includes 120.5 h entered by you')).toBeOnTheScreen()
  })
})

describe('with an active and a retired stylus', () => {
  let app

  beforeEach(async () => {
    const stylus = buildStylus({ name: 'Elliptical' })
    const retiredStylus = buildStylus({ name: 'Conical', active: false, retiredAt: '2026-02-01' })
    app = await renderApp({
      recordDocuments: [buildRecordDocument({ plays: buildPlays(3, { stylusId: stylus.id }) })],
      styluses: [stylus, retiredStylus]
    })
    await pressControls('Settings', 'Styluses')
  })

  test('a new active stylus is the only active one', async () => {
    await pressControls('Add a stylus')
    await saveForm(REQUIRED_FIELDS)

    expect(getStoredValues(app.storage, 'stylus:')).toMatchObject([
      { name: 'Elliptical', active: false },
      { name: 'Conical', active: false },
      { name: 'Shibata', active: true }
    ])
  })

  test('activating the retired one ends its retirement and deactivates the other', async () => {
    await pressControls('Conical', 'Active', 'Save')

    expect(getStoredValues(app.storage, 'stylus:')).toMatchObject([
      { name: 'Elliptical', active: false, retiredAt: null },
      { name: 'Conical', active: true, retiredAt: null }
    ])
  })

  test('Retire keeps the hours and records the date', async () => {
    await pressControls('Elliptical', 'Retire')

    expect(getControl('Elliptical')).toHaveTextContent(/2\.0 h used of 500/)
    expect(getControl('Elliptical')).toHaveTextContent(/1 Jan 2026 to 15 Jun 2026/)
  })

  test('Retire leaves no stylus active', async () => {
    await pressControls('Elliptical', 'Retire', 'Back')

    expect(screen.getByText('No active stylus')).toBeOnTheScreen()
  })

  test('Delete keeps the stylus when its question is cancelled', async () => {
    await pressControls('Elliptical', 'Delete', 'Cancel', 'Close')

    expect(getControl('Elliptical')).toBeOnTheScreen()
  })

  test('Delete removes the stylus and leaves its plays unlinked', async () => {
    await pressControls('Elliptical', 'Delete', 'Delete stylus', 'Back', 'Export JSON')

    expect(JSON.parse(getSharedFiles(app.fileService)[0].content)).toMatchObject({
      styluses: [{ name: 'Conical' }],
      plays: [{ stylusId: null }, { stylusId: null }, { stylusId: null }]
    })
  })
})

describe('unlinked plays', () => {
  beforeEach(async () => {
    // London is an hour ahead of UTC in June, so the second play is the first on 10 June.
    const plays = [
      { playedAt: '2026-06-09T22:59:00.000Z', minutes: 120 },
      { playedAt: '2026-06-09T23:00:00.000Z', minutes: 60 },
      { playedAt: '2026-06-12T19:00:00.000Z', minutes: 30 }
    ]
    await renderApp({ recordDocuments: [buildRecordDocument({ plays })] })
    await pressControls('Care', 'Add a stylus')
    await pickDate(/Install date/, '2026-06-10T00:00')
    await saveForm(REQUIRED_FIELDS)
  })

  test('are linked to a new stylus from its install date when the user agrees', async () => {
    await pressControls('Count 2 plays')

    expect(screen.getByLabelText('1.5 h used of 800')).toBeOnTheScreen()
  })

  test('stay unlinked when the user declines', async () => {
    await pressControls('Leave out')

    expect(screen.getByLabelText('0.0 h used of 800')).toBeOnTheScreen()
  })
})

describe('logging a play with no active stylus', () => {
  beforeEach(async () => {
    await renderApp({ recordDocuments: [buildRecordDocument({ plays: buildPlays(9) })] })
    await pressControls('Low Tide', 'Log play')
  })

  test('prompts for a stylus, which can then count that play', async () => {
    await pressControls('Add a stylus')
    await saveForm(REQUIRED_FIELDS)
    await pressControls('Count 1 play', 'Back', 'Care')

    expect(screen.getByLabelText('0.7 h used of 800')).toBeOnTheScreen()
  })

  test('does not block the next play', async () => {
    await pressControls('Log play')

    expect(screen.getByText('11 plays since last clean')).toBeOnTheScreen()
  })

  test('uses a cleaning threshold of 10', () => {
    expect(screen.getByLabelText(/^Cleaning due\. 10 plays/)).toBeOnTheScreen()
  })
})

test('the stylus prompt opens an empty form while another stylus is being edited', async () => {
  await renderApp({ recordDocuments: buildShelf(1), styluses: [buildStylus({ active: false })] })
  await pressControls('Show as list', 'Log play of Album 01')

  await pressControls('Settings', 'Styluses', 'Elliptical', 'Add a stylus')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('')
})

test('a retired stylus cannot be installed after its retirement', async () => {
  await renderApp({ styluses: [buildStylus({ active: false, retiredAt: '2026-02-01' })] })
  await pressControls('Settings', 'Styluses', 'Elliptical')

  await pickDate(/Install date/, '2026-06-10T00:00')
  await pressControls('Save')

  expect(screen.getByText('Choose a date before this stylus was retired')).toBeOnTheScreen()
})
