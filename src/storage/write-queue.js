import { MAX_BATCH_SIZE } from './storage-layout.js'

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

  function getBatch (matchesValue) {
    const batch = []
    for (const entry of pendingValues) {
      if (matchesValue(entry[1])) batch.push(entry)
      if (batch.length === MAX_BATCH_SIZE) break
    }
    return batch
  }

  // Sets precede deletes, so a want item is deleted only after its record is stored.
  async function writeNextBatch () {
    const setBatch = getBatch((value) => value !== null)
    if (setBatch.length > 0) {
      const jsonEntries = setBatch.map(([key, value]) => [key, JSON.stringify(value)])
      await storage.setMany(Object.fromEntries(jsonEntries))
      return setBatch
    }
    const deleteBatch = getBatch((value) => value === null)
    await storage.removeMany(deleteBatch.map(([key]) => key))
    return deleteBatch
  }

  async function writeAllBatches () {
    try {
      while (pendingValues.size > 0) {
        for (const [key, value] of await writeNextBatch()) {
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
    for (const [key, value] of changes) pendingValues.set(key, value)
    reportStatus()
    flush()
  }

  return { enqueue, flush }
}
