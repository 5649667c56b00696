import { screen } from '@testing-library/react-native'

import { pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import { getControl, getSharedFiles } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

let app

beforeEach(async () => {
  app = await renderApp({ recordDocuments: buildShelf(26), subscriptionStatus: 'lapsed' })
  await pressControls('Settings')
})

test('Export CSV shares one file for each entity at once', async () => {
  await pressControls('Export CSV')

  expect(getSharedFiles(app.fileService).map(({ name }) => name)).toEqual([
    'sidecount-records-2026-06-15.csv',
    'sidecount-plays-2026-06-15.csv',
    'sidecount-cleanings-2026-06-15.csv',
    'sidecount-styluses-2026-06-15.csv',
    'sidecount-wants-2026-06-15.csv',
    'sidecount-settings-2026-06-15.csv'
  ])
})

test('Export JSON includes the records over the free limit', async () => {
  await pressControls('Export JSON')

  expect(JSON.parse(getSharedFiles(app.fileService)[0].content).records).toHaveLength(26)
})

test('a second export cannot start while the share sheet is open', async () => {
  app.fileService.shareFiles.mockReturnValue(new Promise(() => {}))

  await pressControls('Export JSON')

  expect(getControl('Export CSV')).toBeDisabled()
})

describe('"last made"', () => {
  test('has the date of a shared JSON export, also after a restart', async () => {
    await pressControls('Export JSON')
    await app.restartApp()
    await pressControls('Settings')

    expect(getControl('Export JSON')).toHaveTextContent(/last made 15 Jun 2026/)
  })

  test.each([
    ['Yes, it was', /last made 15 Jun 2026/],
    ['No', /none made yet/]
  ])('follows the answer "%s" when the result of the share is unknown', async (answer, text) => {
    app.fileService.shareFiles.mockResolvedValue('unknown')

    await pressControls('Export JSON', answer)

    expect(getControl('Export JSON')).toHaveTextContent(text)
  })

  test('is not set by a CSV export', async () => {
    await pressControls('Export CSV')

    expect(getControl('Export JSON')).toHaveTextContent(/none made yet/)
  })
})

test('a cancelled share is neither a backup nor an error', async () => {
  app.fileService.shareFiles.mockResolvedValue('cancelled')

  await pressControls('Export JSON')

  expect(getControl('Export JSON')).toHaveTextContent(/none made yet/)
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
})

describe('a failed write', () => {
  beforeEach(async () => {
    app.fileService.shareFiles.mockRejectedValueOnce(new Error('ENOSPC'))
    await pressControls('Export JSON')
  })

  test('is an error and not a backup', () => {
    expect(screen.getByText('Export failed.')).toBeOnTheScreen()
    expect(getControl('Export JSON')).toHaveTextContent(/none made yet/)
  })

  test('has its error cleared by a successful export', async () => {
    await pressControls('Export JSON')

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})
