import { screen } from '@testing-library/react-native'

import BACKUP from '#test/fixtures/backup-v1.json'
import { chooseImportFile, pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import {
  getControl,
  getSharedFiles,
  getShelfTitles,
  getStoredValues
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildStylus } from '#test/support/builders.js'

async function chooseBackup ({ fileService, content = JSON.stringify(BACKUP) }) {
  await chooseImportFile({ fileService, name: 'backup.json', content })
}

describe('on a fresh install', () => {
  let app

  beforeEach(async () => {
    app = await renderApp()
    await chooseBackup({ fileService: app.fileService })
  })

  test('the preview counts what will be added and writes nothing', () => {
    expect(screen.getByLabelText('2 new records · 2 in the backup')).toBeOnTheScreen()
    expect(getStoredValues(app.storage, 'record:')).toEqual([])
  })

  test('the records, stylus hours, wants and settings are there after a restart', async () => {
    await pressControls('Restore backup')

    await app.restartApp()
    expect(getShelfTitles()).toEqual(['Low Tide', '+Années'])

    await pressControls('Care')
    expect(screen.getByLabelText('0.4 h used of 500')).toBeOnTheScreen()

    await pressControls('Wantlist')
    expect(screen.getByText('Your target €12.50')).toBeOnTheScreen()

    await pressControls('Settings')
    expect(getControl('Default minutes per play')).toHaveTextContent(/45/)
  })

  test('a second restore has nothing to add', async () => {
    await pressControls('Restore backup', 'Go to your shelf')

    await chooseBackup({ fileService: app.fileService })

    expect(screen.getByText('This backup adds nothing new.')).toBeOnTheScreen()
    expect(getControl('Restore backup')).toBeDisabled()
  })
})

test("a restore keeps the device's own records and active stylus", async () => {
  const styluses = [buildStylus({ name: 'Shibata' })]
  const { fileService } = await renderApp({ recordDocuments: buildShelf(1), styluses })

  await chooseBackup({ fileService })
  await pressControls('Restore backup', 'Close')

  expect(screen.getByText(/^3 of 25 records/)).toBeOnTheScreen()
  expect(screen.getByText('Shibata is active')).toBeOnTheScreen()
})

test('an export of 30 records is restored in full on an empty free install', async () => {
  const { fileService, storage, restartApp } = await renderApp({ recordDocuments: buildShelf(30) })
  await pressControls('Settings', 'Export JSON')
  storage.values.clear()
  await restartApp()

  await chooseBackup({ fileService, content: getSharedFiles(fileService)[0].content })
  await pressControls('Restore backup', 'Go to your shelf')

  expect(screen.getByText('30 of 25')).toBeOnTheScreen()
})

test('the free limit applies when the device has records that the backup lacks', async () => {
  const { fileService } = await renderApp({ recordDocuments: buildShelf(24) })

  await chooseBackup({ fileService })
  expect(screen.getByRole('alert')).toHaveTextContent(/1 record will be left out/)

  await pressControls('Restore backup', 'Go to your shelf')
  expect(screen.getByText('25 of 25')).toBeOnTheScreen()
})

test.each([
  ['from a newer version', JSON.stringify({ ...BACKUP, formatVersion: 2 }), /Update the app/],
  ['that is truncated', JSON.stringify(BACKUP).slice(0, 500), /incomplete or damaged/]
])('a backup %s is refused and changes nothing', async (name, content, expectedPattern) => {
  const { fileService, storage } = await renderApp()

  await chooseBackup({ fileService, content })

  expect(screen.getByRole('alert')).toHaveTextContent(expectedPattern)
  expect(getStoredValues(storage, 'record:')).toEqual([])
})
