// Runs a sequence of steps on the real store and on the reference model, and compares them.

import fc from 'fast-check'

import { selectIsCleaningDue, selectStylusWear } from '#src/store/care-selectors.js'
import { selectPlayCount } from '#src/store/listening-selectors.js'
import { selectRecordDocument } from '#src/store/record-documents.js'
import { selectShelfRecords } from '#src/store/shelf-selectors.js'
import { flushWrites, selectStorageStatus } from '#src/store/storage-status.js'
import { selectStyluses } from '#src/store/styluses.js'
import { selectToasts } from '#src/store/toasts.js'
import { selectWantItems } from '#src/store/want-items.js'
import { launchStore, restartStore, waitForWrites } from './launch-store.js'
import { GENERAL_COMMANDS, ROW_COMMANDS_BY_TABLE } from './model-commands.js'
import {
  createModel,
  describeModel,
  expireUndoWindows,
  getVisibleRows,
  purgeRemovedRecords
} from './reference-model.js'
import { WRITE_METHOD_NAMES } from './recording-storage.js'

const DEVICE_COMMANDS = {
  failWrites ({ store }) {
    store.storage.failingMethodNames = WRITE_METHOD_NAMES
    store.storage.resumeWrites()
  },
  pauseWrites ({ store }) {
    store.storage.pauseWrites()
  },
  async retryWrites ({ store, model }) {
    store.storage.failingMethodNames = []
    store.storage.resumeWrites()
    await store.dispatch(flushWrites())
    model.storedTables = model.tables
  },
  async restartApp ({ store, model }) {
    Object.assign(store, await restartStore(store))
    Object.assign(model, { tables: model.storedTables, undoEntries: [] })
    purgeRemovedRecords(model)
  }
}

// Other commands have a weight of 1.
const COMMAND_WEIGHTS = { addRecord: 3, logPlay: 5, removeRecord: 2, retryWrites: 2, undoChange: 4 }

const COMMAND_NAMES = [GENERAL_COMMANDS, DEVICE_COMMANDS, ...Object.values(ROW_COMMANDS_BY_TABLE)]
  .flatMap((commands) => Object.keys(commands))
  .flatMap((commandName) => Array(COMMAND_WEIGHTS[commandName] ?? 1).fill(commandName))

/** `delayMs` passes before the command. Its multiples land on the end of an undo window. */
export const stepArbitrary = fc.record({
  delayMs: fc.constantFrom(0, 0, 1000, 1000, 1000, 3000),
  commandName: fc.constantFrom(...COMMAND_NAMES),
  value: fc.integer({ min: 1, max: 120 })
}, { noNullPrototype: true })

function runCommand ({ commandName, ...context }) {
  for (const [tableName, commands] of Object.entries(ROW_COMMANDS_BY_TABLE)) {
    if (!(commandName in commands)) continue
    const rows = getVisibleRows(context.model, tableName)
    if (rows.length === 0) return
    return commands[commandName]({ ...context, row: rows[context.value % rows.length] })
  }
  return (GENERAL_COMMANDS[commandName] ?? DEVICE_COMMANDS[commandName])(context)
}

function describeRecord ({ select }, { id, minutesPerPlay }) {
  const { plays, cleanings } = select(selectRecordDocument, id)
  return {
    minutesPerPlay,
    minutesByPlayId: Object.fromEntries(plays.map((play) => [play.id, play.minutes])),
    cleaningIds: cleanings.map((cleaning) => cleaning.id).sort(),
    isCleaningDue: select(selectIsCleaningDue, id)
  }
}

function describeStylus ({ select }, stylus) {
  const usedMinutes = Math.round(select(selectStylusWear, stylus).usedHours * 60)
  return { active: stylus.active, usedMinutes }
}

/** An orphaned id is the `recordId` of a stored play or cleaning whose record is not stored. */
function describeStorage ({ storage }) {
  const storedText = Object.entries(storage.getSnapshot()).join()
  const storedRecordIds = storedText.match(/(?<=record:)[\w-]+/g) ?? []
  const referencedIds = storedText.match(/(?<="recordId":")[\w-]+/g) ?? []
  return {
    storedRecordIds: [...storedRecordIds].sort(),
    orphanedRecordIds: referencedIds.filter((id) => !storedRecordIds.includes(id))
  }
}

function describeStore (store) {
  const records = store.select(selectShelfRecords)
  const styluses = store.select(selectStyluses)
  return {
    records: Object.fromEntries(records.map((row) => [row.id, describeRecord(store, row)])),
    styluses: Object.fromEntries(styluses.map((row) => [row.id, describeStylus(store, row)])),
    wantItemIds: store.select(selectWantItems).map(({ id }) => id).sort(),
    playCount: store.select(selectPlayCount),
    undoCount: store.select(selectToasts).length,
    ...describeStorage(store)
  }
}

/** Once the store reports no pending write, everything so far must survive a restart. */
async function recordCompletedWrites ({ store, model }) {
  await waitForWrites()
  if (store.select(selectStorageStatus).pendingWriteCount === 0) model.storedTables = model.tables
}

/** Calls `checkStates({ actualState, expectedState })` after each of `steps`. */
export async function runSteps (steps, checkStates) {
  const store = await launchStore()
  const model = createModel()
  for (const { delayMs = 0, commandName, value } of steps) {
    jest.advanceTimersByTime(delayMs)
    expireUndoWindows(model)
    await recordCompletedWrites({ store, model })
    await runCommand({ commandName, store, model, value })
    await recordCompletedWrites({ store, model })
    checkStates({ actualState: describeStore(store), expectedState: describeModel(model) })
  }
}
