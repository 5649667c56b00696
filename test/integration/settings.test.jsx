import { screen } from '@testing-library/react-native'

import { pressControls, saveForm } from '#test/support/app/actions.js'
import { getControl, getFieldError, getHeading } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

describe('default minutes per play', () => {
  let app

  beforeEach(async () => {
    app = await renderApp({ recordDocuments: [buildRecordDocument({ minutesPerPlay: 40 })] })
    await pressControls('Settings', 'Default minutes per play')
  })

  test('is 40 on a fresh install', () => {
    expect(screen.getByLabelText('Default minutes per play')).toHaveDisplayValue('40')
  })

  test('pre-fills a new record, also after a restart', async () => {
    await saveForm({ 'Default minutes per play': '22' })
    await app.restartApp()
    await pressControls('Add', 'Enter by hand')

    expect(screen.getByLabelText('Minutes per play')).toHaveDisplayValue('22')
  })

  test('does not change a saved record', async () => {
    await saveForm({ 'Default minutes per play': '22' })
    await pressControls('Shelf', 'Low Tide', 'Log play')

    expect(getControl('Played')).toHaveTextContent(/40 min/)
  })

  test('refuses 0', async () => {
    await saveForm({ 'Default minutes per play': '0' })

    expect(getFieldError('Default minutes per play')).toHaveTextContent(
      'Enter whole minutes from 1 to 120'
    )
  })
})

test.each(['Privacy', 'Terms', 'Licences'])('opens the %s page', async (title) => {
  await renderApp()

  await pressControls('Settings', title)

  expect(getHeading(title)).toBeOnTheScreen()
})
