import { screen } from '@testing-library/react-native'

import { pressControls, saveForm } from '#test/support/app/actions.js'
import {
  getControl,
  getFieldError,
  getFieldValues,
  getShelfTitles
} from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildWantItem } from '#test/support/builders.js'

const REQUIRED_FIELDS = { Title: 'Pulse', Artist: 'Unit Nine' }

describe('a new want', () => {
  beforeEach(async () => {
    const { locale } = await renderApp()
    locale.getCurrencyCode.mockReturnValue('EUR')
    await pressControls('Wantlist', 'Add a want')
  })

  test('is listed with its format note and counted', async () => {
    await saveForm({ ...REQUIRED_FIELDS, 'Format note': 'First press' })

    expect(getControl('Pulse')).toHaveTextContent(/Unit Nine.*First press/)
    expect(screen.getByText('1 of 5')).toBeOnTheScreen()
  })

  test.each([
    ['12,50', 'Your target €12.50'],
    ['12.50', 'Your target €12.50'],
    ['0', 'Your target €0.00']
  ])("reads the price %s in the region's currency", async (priceText, expectedText) => {
    await saveForm({ ...REQUIRED_FIELDS, 'Target price': priceText })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  test.each([
    ['Title', '', 'Enter a title'],
    ['Target price', '-1', 'Target price must be zero or more'],
    ['Currency', '£', 'Enter a three-letter code, such as GBP']
  ])('refuses %s "%s" under its field', async (label, text, message) => {
    await saveForm({ ...REQUIRED_FIELDS, [label]: text })

    expect(getFieldError(label)).toHaveTextContent(message)
  })
})

describe('a saved want', () => {
  beforeEach(async () => {
    await renderApp({ wantItems: [buildWantItem({ formatNote: '12", clear', targetPrice: 20 })] })
    await pressControls('Wantlist')
  })

  test('shows an edited price and currency', async () => {
    await pressControls('Pulse')
    await saveForm({ 'Target price': '25', Currency: 'eur' })

    expect(screen.getByText('Your target €25.00')).toBeOnTheScreen()
  })

  test('can be deleted', async () => {
    await pressControls('Pulse', 'Delete want')

    expect(screen.getByText('No wants yet')).toBeOnTheScreen()
  })

  test('returns on Undo', async () => {
    await pressControls('Pulse', 'Delete want', 'Undo')

    expect(screen.getByText('Your target £20.00')).toBeOnTheScreen()
  })

  test('carries its title, artist and format note into the form on Got it', async () => {
    await pressControls('Got it')

    expect(getFieldValues(['Title', 'Artist', 'Format'])).toEqual({
      Title: 'Pulse',
      Artist: 'Unit Nine',
      Format: '12", clear'
    })
  })

  test('stays when the form from Got it is closed', async () => {
    await pressControls('Got it', 'Close')

    expect(screen.getByText('1 of 5')).toBeOnTheScreen()
  })

  test('moves to the Shelf when the form from Got it is saved', async () => {
    await pressControls('Got it', 'Save', 'Back')
    expect(screen.getByText('No wants yet')).toBeOnTheScreen()

    await pressControls('Shelf')
    expect(getShelfTitles()).toEqual(['Pulse'])
  })
})
