import { createId } from './id.js'

/** A record document is the unit of storage: one record with its plays and cleanings. */
export function createRecordDocument ({ fields, now, createdAt = now.toISOString() }) {
  const record = {
    ...fields,
    id: createId(),
    createdAt,
    updatedAt: now.toISOString(),
    deletedAt: null
  }
  return { record, plays: [], cleanings: [] }
}

export function createPlay ({ recordId, stylusId, minutes, now }) {
  return { id: createId(), recordId, stylusId, playedAt: now.toISOString(), minutes }
}

export function createCleaning ({ recordId, now }) {
  return { id: createId(), recordId, cleanedAt: now.toISOString() }
}

export function createStylus ({ fields }) {
  return { ...fields, id: createId(), retiredAt: null }
}

export function createWantItem ({ fields, now, createdAt = now.toISOString() }) {
  return { ...fields, id: createId(), createdAt }
}
