import { screen } from '@testing-library/react-native'

import { fillFields, pressControls } from '#test/support/app/actions.js'
import { advanceTime } from '#test/support/app/device.js'
import { getFieldValues, getHeading, getStoredValues } from '#test/support/app/queries.js'
import { renderApp } from '#test/support/app/render-app.jsx'

// The request for the track lengths waits this long, because of the rate limit.
const REQUEST_INTERVAL_MS = 1000

let app

beforeEach(async () => {
  app = await renderApp()
  await pressControls('Scan', 'Read In Rainbows', /XLLP 324/)
})

test('the form opens at once with the default minutes', () => {
  expect(screen.getByLabelText('Minutes per play')).toHaveDisplayValue('40')
})

test('the track lengths fill the minutes while the user edits another field', async () => {
  await fillFields({ Matrix: 'XLLP324A' })
  await advanceTime(REQUEST_INTERVAL_MS)

  expect(getFieldValues(['Matrix', 'Minutes per play'])).toEqual({
    Matrix: 'XLLP324A',
    'Minutes per play': '45'
  })
})

test('the filled minutes are saved with the release id and format', async () => {
  await advanceTime(REQUEST_INTERVAL_MS)
  await pressControls('Save')

  expect(getStoredValues(app.storage, 'record:')[0].record).toMatchObject({
    minutesPerPlay: 45,
    format: 'LP',
    musicbrainzReleaseId: '00000000-0000-4000-8000-000000000004'
  })
})

test('minutes that the user has edited stay', async () => {
  await fillFields({ 'Minutes per play': '38' })
  await advanceTime(REQUEST_INTERVAL_MS)

  expect(screen.getByLabelText('Minutes per play')).toHaveDisplayValue('38')
})

test('the default stays when the request fails', async () => {
  app.httpAdapter.mockRejectedValue(new Error('Network Error'))
  await advanceTime(REQUEST_INTERVAL_MS)

  expect(screen.getByLabelText('Minutes per play')).toHaveDisplayValue('40')
})

test('the form still asks about a change that was made before the minutes arrived', async () => {
  await fillFields({ Matrix: 'XLLP324A' })
  await advanceTime(REQUEST_INTERVAL_MS)
  await pressControls('Close')

  expect(getHeading('Discard changes?')).toBeOnTheScreen()
})

test('the form closes without a question when only the minutes arrived', async () => {
  await renderApp()
  await pressControls('Scan', 'Read In Rainbows', /XLLP 324/)

  await advanceTime(1000)
  await pressControls('Close')

  expect(getHeading('Pick a release')).toBeOnTheScreen()
})
