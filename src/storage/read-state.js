import {
  ENTITY_SLICES,
  MAX_BATCH_SIZE,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  SINGLE_KEY_SLICES
} from './storage-layout.js'

export class UnsupportedSchemaVersionError extends Error {}

function parseEntryInto ({ slices, key, json }) {
  const entitySlice = ENTITY_SLICES.find(({ keyPrefix }) => key.startsWith(keyPrefix))
  if (entitySlice !== undefined) {
    slices[entitySlice.sliceName].push(entitySlice.parseValue(JSON.parse(json)))
    return
  }
  const singleKeySlice = SINGLE_KEY_SLICES.find(({ sliceName }) => sliceName === key)
  if (singleKeySlice !== undefined) slices[key] = singleKeySlice.parseValue(JSON.parse(json))
}

/** One unreadable row rejects its whole batch, so a rejected batch is read again key by key. */
async function readBatch ({ storage, keys }) {
  try {
    return await storage.getMany(keys)
  } catch (error) {
    const results = await Promise.all(keys.map((key) => storage.getMany([key]).catch(() => null)))
    if (results.every((result) => result === null)) throw error
    return Object.assign({}, ...results)
  }
}

/**
 * Returns `{ slices, unreadableCount, hasSchemaVersion }`. An unreadable value is counted and left
 * in `storage`. Rejects when a read fails or a newer release wrote the data.
 */
export async function readState (storage) {
  const schemaVersion = await storage.getItem(SCHEMA_VERSION_KEY)
  if (Number(schemaVersion) > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(
      `Unsupported schemaVersion ${schemaVersion}: expected at most ${SCHEMA_VERSION}`
    )
  }

  const keys = await storage.getAllKeys()
  const slices = Object.fromEntries(ENTITY_SLICES.map(({ sliceName }) => [sliceName, []]))
  let unreadableCount = 0
  for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_BATCH_SIZE) {
    const batchKeys = keys.slice(startIndex, startIndex + MAX_BATCH_SIZE)
    const jsonByKey = await readBatch({ storage, keys: batchKeys })
    for (const key of batchKeys) {
      try {
        parseEntryInto({ slices, key, json: jsonByKey[key] })
      } catch {
        unreadableCount += 1
      }
    }
  }
  return { slices, unreadableCount, hasSchemaVersion: schemaVersion !== null }
}
