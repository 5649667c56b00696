// The product rules on flat tables, sharing no code with the app. Times are epoch milliseconds.

const UNDO_WINDOW_MS = 6000
const DEFAULT_THRESHOLD_PLAYS = 10
const EMPTY_TABLES = { records: [], plays: [], cleanings: [], styluses: [], wantItems: [] }

/** `tables` is what the user sees, and `storedTables` is what a kill would leave. */
export function createModel () {
  return { tables: EMPTY_TABLES, storedTables: EMPTY_TABLES, undoEntries: [] }
}

function setRows (model, tableName, rows) {
  model.tables = { ...model.tables, [tableName]: rows }
}

export function insertRow (model, tableName, row) {
  setRows(model, tableName, [...model.tables[tableName], row])
}

export function updateRow (model, tableName, { id, ...changes }) {
  const rows = model.tables[tableName].map((row) => row.id === id ? { ...row, ...changes } : row)
  setRows(model, tableName, rows)
}

export function deleteRow (model, tableName, { id }) {
  setRows(model, tableName, model.tables[tableName].filter((row) => row.id !== id))
}

/** Returns the rows that the user can see. Plays and cleanings are hidden with their record. */
export function getVisibleRows (model, tableName) {
  const records = model.tables.records.filter(({ removedAt }) => removedAt === null)
  if (tableName === 'records') return records
  return model.tables[tableName].filter(({ recordId }) =>
    recordId === undefined || records.some(({ id }) => id === recordId)
  )
}

export function activateStylus (model, stylusId) {
  const styluses = model.tables.styluses.map((row) => ({ ...row, active: row.id === stylusId }))
  setRows(model, 'styluses', styluses)
}

/** Offers `undoChange` for UNDO_WINDOW_MS, in place of an earlier entry with the same `key`. */
export function offerUndo (model, key, undoChange) {
  const otherEntries = model.undoEntries.filter((entry) => entry.key !== key)
  model.undoEntries = [...otherEntries, { key, undoChange, offeredAt: Date.now() }]
}

/** Permanently deletes the records that were removed at or before `cutoffTime`. */
export function purgeRemovedRecords (model, cutoffTime = Date.now()) {
  for (const record of model.tables.records) {
    if (record.removedAt === null || record.removedAt > cutoffTime) continue
    deleteRow(model, 'records', record)
    model.undoEntries = model.undoEntries.filter(({ key }) => key !== record.id)
  }
}

export function expireUndoWindows (model) {
  const cutoffTime = Date.now() - UNDO_WINDOW_MS
  model.undoEntries = model.undoEntries.filter(({ offeredAt }) => offeredAt > cutoffTime)
  purgeRemovedRecords(model, cutoffTime)
}

function describeRecord (model, { id, minutesPerPlay }) {
  const plays = model.tables.plays.filter(({ recordId }) => recordId === id)
  const cleanings = model.tables.cleanings.filter(({ recordId }) => recordId === id)
  const lastCleanedAt = Math.max(...cleanings.map(({ time }) => time))
  const activeStylus = model.tables.styluses.find(({ active }) => active)
  const threshold = activeStylus?.cleanThresholdPlays ?? DEFAULT_THRESHOLD_PLAYS
  return {
    minutesPerPlay,
    minutesByPlayId: Object.fromEntries(plays.map((play) => [play.id, play.minutes])),
    cleaningIds: cleanings.map((cleaning) => cleaning.id).sort(),
    isCleaningDue: plays.filter(({ time }) => time > lastCleanedAt).length >= threshold
  }
}

function describeStylus (model, { id, active }) {
  const plays = getVisibleRows(model, 'plays').filter(({ stylusId }) => stylusId === id)
  return { active, usedMinutes: plays.reduce((total, { minutes }) => total + minutes, 0) }
}

/** Returns what the store must report, in the shape that `describeStore` returns. */
export function describeModel (model) {
  const records = getVisibleRows(model, 'records')
  const { styluses, wantItems } = model.tables
  return {
    records: Object.fromEntries(records.map((row) => [row.id, describeRecord(model, row)])),
    styluses: Object.fromEntries(styluses.map((row) => [row.id, describeStylus(model, row)])),
    wantItemIds: wantItems.map(({ id }) => id).sort(),
    playCount: getVisibleRows(model, 'plays').length,
    undoCount: model.undoEntries.length,
    storedRecordIds: model.storedTables.records.map(({ id }) => id).sort(),
    orphanedRecordIds: []
  }
}
