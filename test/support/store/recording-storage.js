import { createMemoryStorage } from '#dev/stand-ins/memory-storage.js'

export const WRITE_METHOD_NAMES = ['setMany', 'removeMany']

/**
 * Returns in-memory storage that lists each write call in `writes`, as `{ methodName, keys }`.
 * A method rejects, and changes nothing, while `failingMethodNames` includes its name.
 */
export function createRecordingStorage (initialValues) {
  const { values, ...memoryMethods } = createMemoryStorage(initialValues)
  const pausedWriteResolvers = []
  let isPaused = false

  const storage = {
    writes: [],
    failingMethodNames: [],
    getSnapshot: () => Object.fromEntries(values),
    getValue: (key) => JSON.parse(values.get(key) ?? 'null'),
    /** Keeps every write in flight until `resumeWrites` is called. */
    pauseWrites () {
      isPaused = true
    },
    resumeWrites () {
      isPaused = false
      for (const resolve of pausedWriteResolvers.splice(0)) resolve()
    }
  }

  for (const [methodName, callMemoryMethod] of Object.entries(memoryMethods)) {
    storage[methodName] = async (argument) => {
      if (WRITE_METHOD_NAMES.includes(methodName)) {
        const keys = Array.isArray(argument) ? argument : Object.keys(argument)
        storage.writes.push({ methodName, keys })
        if (isPaused) await new Promise((resolve) => pausedWriteResolvers.push(resolve))
      }
      if (storage.failingMethodNames.includes(methodName)) {
        throw new Error(`Simulated failure of storage.${methodName}`)
      }
      return callMemoryMethod(argument)
    }
  }
  return storage
}
