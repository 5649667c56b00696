import { MAX_BATCH_SIZE } from './storage-layout.js'

const isDelete = ([, value]) => value === null

/**
 * Returns a serial queue of writes to `storage`. A failed write stays queued until the next
 * `enqueue` or `flush`. `onStatusChange({ pendingWriteCount, hasWriteFailed })` reports progress.
 */
export function createWriteQueue ({ storage, onStatusChange }) {
  const pendingValues = new Map()
  let activeFlush = null
  let hasWriteFailed = false

  function reportStatus () {
    onStatusChange({ pendingWriteCount: pendingValues.size, hasWriteFailed })
  }

  /** Returns the oldest pending entries, which are either all sets or all deletes. */
  function getNextBatch () {
    const batch = []
    for (const entry of pendingValues) {
      const changesKind = batch.length > 0 && isDelete(entry) !== isDelete(batch[0])
      if (changesKind || batch.length === MAX_BATCH_SIZE) break
      batch.push(entry)
    }
    return batch
  }

  async function writeBatch (batch) {
    if (isDelete(batch[0])) return storage.removeMany(batch.map(([key]) => key))
    const jsonEntries = batch.map(([key, value]) => [key, JSON.stringify(value)])
    return storage.setMany(Object.fromEntries(jsonEntries))
  }

  async function writeAllBatches () {
    try {
      while (pendingValues.size > 0) {
        const batch = getNextBatch()
        await writeBatch(batch)
        for (const [key, value] of batch) {
          // A key that changed again during the write stays queued.
          if (pendingValues.get(key) === value) pendingValues.delete(key)
        }
        hasWriteFailed = false
        reportStatus()
      }
    } catch {
      hasWriteFailed = true
      reportStatus()
    }
    activeFlush = null
  }

  /** Resolves when the queue is empty or a write has failed. */
  async function flush () {
    if (activeFlush === null && pendingValues.size > 0) activeFlush = writeAllBatches()
    await activeFlush
  }

  /** Queues `[key, value]` pairs and starts writing. A null value deletes its key. */
  function enqueue (changes) {
    if (changes.length === 0) return
    for (const [key, value] of changes) {
      // A delete goes to the end, so a want item is deleted only after its record is stored.
      if (value === null) pendingValues.delete(key)
      pendingValues.set(key, value)
    }
    reportStatus()
    flush()
  }

  return { enqueue, flush }
}
