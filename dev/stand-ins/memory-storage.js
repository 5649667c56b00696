/** Returns an in-memory implementation of the AsyncStorage methods that the app uses. */
export function createMemoryStorage (initialValues = {}) {
  const values = new Map(Object.entries(initialValues))
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany (entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    },
    async removeMany (keys) {
      for (const key of keys) values.delete(key)
    }
  }
}
