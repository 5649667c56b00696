import { screen } from '@testing-library/react-native'

import { fillFields, pressControls } from '#test/support/app/actions.js'
import { buildShelf } from '#test/support/app/collections.js'
import { pressHardwareBack } from '#test/support/app/device.js'
import { getHeading, getShelfTitles } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildStylus } from '#test/support/builders.js'

describe("Android's back button", () => {
  beforeEach(() => renderApp({ recordDocuments: buildShelf(1), styluses: [buildStylus()] }))

  test('closes a sheet and stays on its tab', async () => {
    await pressControls('Care', /switch stylus/)
    await pressHardwareBack()

    expect(getHeading('Care')).toBeOnTheScreen()
  })

  test('returns from a page that a sheet opened', async () => {
    await pressControls('Add', 'Enter by hand')
    await pressHardwareBack()

    expect(getHeading('Shelf')).toBeOnTheScreen()
  })

  test('asks before it discards changes', async () => {
    await pressControls('Wantlist', 'Add')
    await fillFields({ Title: 'Pulse' })
    await pressHardwareBack()

    expect(getHeading('Discard changes?')).toBeOnTheScreen()
  })

  test('closes the discard question and keeps the changes', async () => {
    await pressControls('Wantlist', 'Add')
    await fillFields({ Title: 'Pulse' })
    await pressHardwareBack()
    await pressHardwareBack()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pulse')
  })
})

describe('an open sheet', () => {
  beforeEach(async () => {
    await renderApp()
    await pressControls('Add')
  })

  test('hides the page from screen readers', () => {
    expect(screen.queryByText('Your shelf is empty')).not.toBeOnTheScreen()
  })

  test('closes on a tap outside it', async () => {
    await pressControls('Dismiss')

    expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen()
  })
})

describe('a page that throws while it renders', () => {
  beforeEach(async () => {
    const { locale } = await renderApp({ recordDocuments: buildShelf(1) })
    locale.getCurrencyCode.mockImplementation(() => {
      throw new Error('getCurrencyCode failed')
    })
    // React logs every error that a boundary catches.
    console.error.mockImplementationOnce(() => {})
    await pressControls('Wantlist', 'Add')
    console.error.mockClear()
  })

  test('is replaced by a message without the raw error', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
    expect(screen.queryByText(/getCurrencyCode/)).not.toBeOnTheScreen()
  })

  test('returns to the intact Shelf on Retry', async () => {
    await pressControls('Retry')

    expect(getShelfTitles()).toEqual(['Album 01'])
  })
})
