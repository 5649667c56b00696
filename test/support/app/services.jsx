import axios from 'axios'
import { View } from 'react-native'

import { createFakeBilling } from '#dev/stand-ins/billing.js'
import { createFakeCamera } from '#dev/stand-ins/camera.jsx'
import { createLookupServices } from '#dev/stand-ins/lookup.js'
import { createMemoryStorage } from '#dev/stand-ins/memory-storage.js'

function DatePicker ({ onChange }) {
  return <View testID='date-picker' onChange={onChange} />
}

/** Returns a stand-in for every service, and `httpAdapter`, the mock behind `httpClient`. */
export function createTestServices (parameters) {
  const { httpClient, networkStatus } = createLookupServices(parameters)
  const httpAdapter = jest.fn(httpClient.defaults.adapter)

  return {
    billing: createFakeBilling(parameters),
    camera: createFakeCamera(parameters),
    DatePicker,
    fileService: {
      shareFiles: jest.fn(async () => 'shared'),
      pickFile: jest.fn(async () => null)
    },
    haptics: { triggerLightImpact: jest.fn() },
    httpAdapter,
    httpClient: axios.create({ adapter: httpAdapter }),
    locale: { getCurrencyCode: jest.fn(() => 'GBP') },
    networkStatus,
    storage: createMemoryStorage()
  }
}
