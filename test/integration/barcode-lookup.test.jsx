import { screen } from '@testing-library/react-native'

import { RELEASES } from '#dev/sample-data/releases.js'
import { fillFields, lookUpBarcode, pressControls } from '#test/support/app/actions.js'
import { advanceTime, runAndSettle } from '#test/support/app/device.js'
import { getFieldError, getHeading } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'
import { buildRecordDocument } from '#test/support/builders.js'

const DUMMY_BARCODE = '042282852212'
const IN_RAINBOWS_BARCODE = '634904032418'

test('requests the digits of a typed barcode and names the app', async () => {
  const { httpAdapter } = await renderApp()

  await lookUpBarcode('6 34904-03241 8')

  expect(httpAdapter.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://musicbrainz.org/ws/2',
    url: '/release/',
    params: { query: 'barcode:634904032418', fmt: 'json' },
    headers: { 'User-Agent': expect.stringMatching(/^Sidecount\/\d/) }
  })
})

test('refuses a 7-digit barcode under its field', async () => {
  await renderApp()

  await lookUpBarcode('1234567')

  expect(getFieldError('Barcode')).toHaveTextContent('A barcode has 8 to 14 digits')
})

test('lists vinyl first, with format, country and disambiguation', async () => {
  await renderApp()

  await lookUpBarcode(DUMMY_BARCODE)

  const [first, second, third] = screen.getAllByRole('button', { name: 'Dummy · Portishead' })
  expect(first).toHaveTextContent(/1994 · Go! Beat · 828 522-1/)
  expect(second).toHaveTextContent(/12" Vinyl · Europe · reissue/)
  expect(third).toHaveTextContent(/Format not listed/)
})

test('keeps the barcode for Enter by hand after "No release found"', async () => {
  await renderApp({ lookupResponse: 'empty' })

  await lookUpBarcode(DUMMY_BARCODE)
  expect(getHeading('No release found')).toBeOnTheScreen()

  await pressControls('Enter by hand')
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('042282852212')
})

describe('"Lookup unavailable"', () => {
  test('follows the third 503 in a row', async () => {
    const { httpAdapter } = await renderApp({ lookupResponse: '503' })

    await lookUpBarcode(DUMMY_BARCODE)
    await advanceTime(5000)

    expect(getHeading('Lookup unavailable')).toBeOnTheScreen()
    expect(httpAdapter).toHaveBeenCalledTimes(3)
  })

  test('replaces the loading state after 10 s without a response', async () => {
    await renderApp({ lookupResponse: 'timeout' })
    await lookUpBarcode(DUMMY_BARCODE)

    await advanceTime(9900)
    expect(screen.getByLabelText('Looking up releases')).toBeOnTheScreen()

    await advanceTime(100)
    expect(getHeading('Lookup unavailable')).toBeOnTheScreen()
  })

  test('follows a network check that has not answered in 10 s', async () => {
    const { networkStatus } = await renderApp()
    jest.spyOn(networkStatus, 'isOffline').mockReturnValue(new Promise(() => {}))

    await lookUpBarcode('634904032418')
    await advanceTime(10_000)

    expect(getHeading('Lookup unavailable')).toBeOnTheScreen()
  })

  test('follows a 200 response that is not JSON', async () => {
    const { httpAdapter } = await renderApp()
    httpAdapter.mockResolvedValue({ status: 200, headers: {}, data: '<html>Sign in</html>' })

    await lookUpBarcode(DUMMY_BARCODE)

    expect(getHeading('Lookup unavailable')).toBeOnTheScreen()
  })

  test('gives way to the results when Retry finds the network', async () => {
    const { networkStatus } = await renderApp()
    jest.spyOn(networkStatus, 'isOffline').mockResolvedValueOnce(true)

    await lookUpBarcode(IN_RAINBOWS_BARCODE)
    await pressControls('Retry')

    expect(screen.getByText('In Rainbows · Radiohead')).toBeOnTheScreen()
  })
})

describe('an abandoned lookup', () => {
  let app
  let resolveRequest

  beforeEach(async () => {
    app = await renderApp()
    app.httpAdapter.mockReturnValueOnce(new Promise((resolve) => { resolveRequest = resolve }))
    await lookUpBarcode(DUMMY_BARCODE)
    await pressControls('Back')
  })

  test('is aborted', () => {
    expect(app.httpAdapter.mock.lastCall[0].signal.aborted).toBe(true)
  })

  test('does not replace the next results with its late response', async () => {
    await fillFields({ Barcode: IN_RAINBOWS_BARCODE })
    await pressControls('Look up')
    await advanceTime(1000)

    const data = { count: 1, releases: [RELEASES[0]] }
    await runAndSettle(() => resolveRequest({ status: 200, headers: {}, data }))

    expect(screen.getByText('In Rainbows · Radiohead')).toBeOnTheScreen()
    expect(screen.queryByText(/Dummy/)).not.toBeOnTheScreen()
  })
})

describe('a barcode that is on the shelf with another leading zero', () => {
  beforeEach(async () => {
    await renderApp({ recordDocuments: [buildRecordDocument({ barcode: '0634904032418' })] })
    await lookUpBarcode(IN_RAINBOWS_BARCODE)
  })

  test('has a warning in the results', () => {
    expect(screen.getByText('Already on your shelf.')).toBeOnTheScreen()
  })

  test('has a warning on the form', async () => {
    await pressControls(/XLLP 324/)

    expect(screen.getByText('Already on your shelf.')).toBeOnTheScreen()
  })

  test('can be saved as another copy', async () => {
    await pressControls(/XLLP 324/, 'Save', 'Back')

    expect(screen.getByText('2 of 25')).toBeOnTheScreen()
  })
})
