import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createSampleCollection, writeCollection } from '#dev/sample-data/sample-collection.js'
import { createFakeBilling } from '#dev/stand-ins/billing.js'
import { BrowserDatePicker } from '#dev/stand-ins/browser-date-picker.jsx'
import { browserFileService } from '#dev/stand-ins/browser-files.js'
import { createFakeCamera } from '#dev/stand-ins/camera.jsx'
import { createLookupServices } from '#dev/stand-ins/lookup.js'
import { injectStorageFault } from '#dev/stand-ins/storage-faults.js'
import { ENTITY_SLICES } from '#src/storage/storage-layout.js'

/** AsyncStorage's own browser build, on IndexedDB. */
export const browserStorage = createAsyncStorage('sidecount')

/** Writes sample entries unless storage already holds a record, stylus or want item. */
export async function seedEmptyStorage ({ recordCount, wantItemCount }) {
  if (recordCount + wantItemCount === 0) return
  const keys = await browserStorage.getAllKeys()
  const isEntityKey = (key) => ENTITY_SLICES.some(({ keyPrefix }) => key.startsWith(keyPrefix))
  if (keys.some(isEntityKey)) return
  const collection = createSampleCollection({ recordCount, wantItemCount })
  await writeCollection({ storage: browserStorage, collection })
}

export function createPreviewServices (parameters) {
  const { storageResponse } = parameters
  return {
    storage: injectStorageFault({ storage: browserStorage, storageResponse }),
    billing: createFakeBilling(parameters),
    ...createLookupServices(parameters),
    camera: createFakeCamera(parameters),
    fileService: browserFileService,
    haptics: { triggerLightImpact () {} },
    locale: { getCurrencyCode: () => 'GBP' },
    DatePicker: BrowserDatePicker
  }
}
