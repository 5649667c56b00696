import { SCHEMA_VERSION } from '#src/storage/storage-layout.js'

const rejectOperation = () => Promise.reject(new Error('Simulated storage failure'))

const FAULT_FACTORIES = {
  available: () => ({}),
  readFailure: () => ({ getAllKeys: rejectOperation }),
  writeFailure: () => ({ setMany: rejectOperation, removeMany: rejectOperation }),
  unreadableValue: (storage) => ({
    getAllKeys: async () => [...await storage.getAllKeys(), 'record:missing']
  }),
  newerVersion: () => ({ getItem: async () => String(SCHEMA_VERSION + 1) })
}

export const STORAGE_RESPONSES = Object.keys(FAULT_FACTORIES)

/** Returns `storage` with the fault that `storageResponse` names. Stored data is not changed. */
export function injectStorageFault ({ storage, storageResponse }) {
  return Object.assign(Object.create(storage), FAULT_FACTORIES[storageResponse](storage))
}
