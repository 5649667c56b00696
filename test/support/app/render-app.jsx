import { renderAsync, screen } from '@testing-library/react-native'

import { writeCollection } from '#dev/sample-data/sample-collection.js'
import { App } from '#src/app.jsx'

import { resetDevice, settleApp } from './device.js'
import { createTestServices } from './services.jsx'

async function launchApp (services) {
  await renderAsync(<App services={services} />)
  await settleApp()
}

/** Ends the app as a killed process does: no app state event, and no pending timer runs. */
async function killApp () {
  const now = Date.now()
  await screen.unmountAsync()
  jest.clearAllTimers()
  // Clearing the timers also rewinds the fake clock.
  jest.setSystemTime(now)
}

/**
 * Launches the app on a storage that holds the given entities. `parameters` are named as in the
 * preview's URL. Returns the services, and `restartApp`, which kills and relaunches the app.
 */
export async function renderApp ({ recordDocuments, styluses, wantItems, ...parameters } = {}) {
  resetDevice(parameters)
  const services = createTestServices(parameters)
  const collection = { recordDocuments, styluses, wantItems }
  await writeCollection({ storage: services.storage, collection })
  await launchApp(services)

  async function restartApp () {
    await killApp()
    await launchApp(services)
  }

  return { ...services, restartApp }
}
