import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import axios from 'axios'

import { createBilling } from './billing/billing.js'
import { camera } from './camera/camera.js'
// Without an extension, Metro selects the .ios or .android file.
import { DatePicker } from './date-picker/date-picker'
import { fileService } from './file-service.js'
import { haptics } from './haptics.js'
import { locale } from './locale.js'
import { createNetworkStatus } from './network-status.js'

const DATABASE_NAME = 'sidecount'

/** Returns the device's services, for an entry point to pass to the root component. */
export function createPlatformServices () {
  return {
    billing: createBilling(),
    camera,
    DatePicker,
    fileService,
    haptics,
    // React Native stores and sends cookies unless withCredentials is false.
    httpClient: axios.create({ withCredentials: false }),
    locale,
    networkStatus: createNetworkStatus(),
    storage: createAsyncStorage(DATABASE_NAME)
  }
}
