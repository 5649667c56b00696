import { screen } from '@testing-library/react-native'

import { RELEASES } from '#dev/sample-data/releases.js'
import { fillFields, pressControls } from '#test/support/app/actions.js'
import { advanceTime } from '#test/support/app/device.js'
import { getControl, getFieldValues, queryControl } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

let app

beforeEach(async () => {
  app = await renderApp()
  await pressControls('Add', 'Search by name or number')
})

async function submitSearch (textByLabel) {
  await fillFields(textByLabel)
  await pressControls('Search')
}

test.each([
  ['a catalogue number', { 'Catalogue number': 'XLLP 324' }],
  ['an artist and a title', { Artist: 'Radiohead', Title: 'Rainbows' }]
])('finds a release by %s', async (name, textByLabel) => {
  await submitSearch(textByLabel)

  expect(screen.getByText('In Rainbows · Radiohead')).toBeOnTheScreen()
})

test('sends no request while the user types', async () => {
  await fillFields({ Artist: 'Radiohead' })
  await advanceTime(2000)

  expect(app.httpAdapter).not.toHaveBeenCalled()
})

test('refuses an empty search', async () => {
  await pressControls('Search')

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a catalogue number, or an artist and title'
  )
})

test('fills the form with the barcode of the picked release', async () => {
  await submitSearch({ Artist: 'Radiohead' })
  await pressControls(/XLLP 324/)

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('634904032418')
})

test('keeps the typed names for Enter by hand', async () => {
  await submitSearch({ Artist: 'Harbour', Title: 'Low Tide' })
  await pressControls('Enter by hand')

  expect(getFieldValues(['Title', 'Artist'])).toEqual({ Title: 'Low Tide', Artist: 'Harbour' })
})

describe('with a second page of results', () => {
  const getReleaseRows = () => screen.getAllByRole('button', { name: 'Dummy · Portishead' })

  beforeEach(async () => {
    const data = { count: 3, releases: RELEASES.slice(0, 2) }
    app.httpAdapter.mockResolvedValueOnce({ status: 200, headers: {}, data })
    await submitSearch({ Artist: 'Portishead' })
    await advanceTime(1000)
  })

  test('Load more adds the last page', async () => {
    await pressControls('Load more')

    expect(getReleaseRows()).toHaveLength(3)
    expect(queryControl('Load more')).not.toBeOnTheScreen()
  })

  test('a failed Load more keeps the first page and offers Retry', async () => {
    app.httpAdapter.mockRejectedValueOnce(new Error('Network Error'))

    await pressControls('Load more')

    expect(getReleaseRows()).toHaveLength(2)
    expect(getControl('Retry')).toBeOnTheScreen()
  })
})
