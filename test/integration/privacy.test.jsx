import { chooseImportFile, pressControls, saveForm } from '#test/support/app/actions.js'
import { advanceTime, setAppState } from '#test/support/app/device.js'
import { renderApp } from '#test/support/app/render-app.jsx'

const fetch = jest.fn()
const XMLHttpRequest = jest.fn()
const WebSocket = jest.fn()

// Jest gives each test file its own global object, so these need no clean-up.
Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket })

test('a journey through every tab makes no network request except the lookup', async () => {
  const { fileService, httpAdapter, restartApp } = await renderApp()

  await pressControls('Scan', 'Read In Rainbows', /XLLP 324/)
  await advanceTime(1000)
  await pressControls('Save', 'Log clean', 'Log play', 'Add a stylus')
  await saveForm({ Name: 'Elliptical', 'Rated hours': '500' })
  await pressControls('Count 1 play', 'Back', 'Wantlist', 'Add')
  await saveForm({ Title: 'Pulse', Artist: 'Unit Nine' })
  await pressControls('Care', 'Stats', 'Upgrade to Pro', 'Start 7-day free trial', 'Back')
  await pressControls('Settings', 'Export CSV', 'Export JSON', 'Privacy', 'Back')
  await chooseImportFile({ fileService, name: 'records.csv', content: 'Artist,Title\nAir,Talkie' })
  await pressControls('Import 1 record', 'Go to your shelf', 'Talkie', 'Remove')
  await setAppState('background')
  await restartApp()
  await advanceTime(60_000)

  expect(httpAdapter.mock.calls.map(([{ baseURL, url }]) => baseURL + url)).toEqual([
    'https://musicbrainz.org/ws/2/release/',
    'https://musicbrainz.org/ws/2/release/00000000-0000-4000-8000-000000000004'
  ])
  expect(fetch).not.toHaveBeenCalled()
  expect(XMLHttpRequest).not.toHaveBeenCalled()
  expect(WebSocket).not.toHaveBeenCalled()
})
