// Each command makes one user action on both `store` and `model`. A row command also receives a
// visible `row` of its table. `value` is an integer from 1 to 120.

import { handleAppStateChange } from '#src/store/lifecycle.js'
import { putPlay, selectRecordDocument } from '#src/store/record-documents.js'
import { addRecord, editRecord } from '#src/store/record-editing.js'
import {
  deleteCleaningWithUndo,
  deletePlayWithUndo,
  logCleaning,
  logPlay
} from '#src/store/record-history.js'
import { removeRecord } from '#src/store/record-removal.js'
import { deleteStylus, putStylus, retireStylus } from '#src/store/styluses.js'
import { deleteWantItemWithUndo, putWantItem } from '#src/store/want-items.js'
import { buildRecordFields, buildStylus, buildWantItem } from '#test/support/builders.js'
import { undoToast } from './launch-store.js'
import {
  activateStylus,
  deleteRow,
  insertRow,
  offerUndo,
  purgeRemovedRecords,
  updateRow
} from './reference-model.js'

// Log play and Log clean share one toast.
const LOG_UNDO_KEY = 'log'

function saveRecord ({ store, model, value, wantItemId }) {
  const fields = buildRecordFields({ minutesPerPlay: value })
  const id = store.dispatch(addRecord({ fields, wantItemId }))
  insertRow(model, 'records', { id, minutesPerPlay: value, removedAt: null })
}

/** Takes only the generated id from the store. */
function insertLoggedRow ({ store, model, row: record }, tableName, fields) {
  const { id } = store.select(selectRecordDocument, record.id)[tableName]
    .find((entry) => !model.tables[tableName].some((row) => row.id === entry.id))
  insertRow(model, tableName, { id, recordId: record.id, time: Date.now(), ...fields })
  offerUndo(model, LOG_UNDO_KEY, () => deleteRow(model, tableName, { id }))
}

function findHistoryEntry ({ store, row }, tableName) {
  return store.select(selectRecordDocument, row.recordId)[tableName].find(({ id }) => id === row.id)
}

function deleteRowWithUndo ({ model, row }, tableName) {
  deleteRow(model, tableName, row)
  offerUndo(model, row.id, () => insertRow(model, tableName, row))
}

export const GENERAL_COMMANDS = {
  addRecord: saveRecord,
  addStylus ({ store, model, value }) {
    const stylus = buildStylus({ cleanThresholdPlays: 1 + value % 2 })
    store.dispatch(putStylus(stylus))
    insertRow(model, 'styluses', stylus)
    activateStylus(model, stylus.id)
  },
  addWantItem ({ store, model }) {
    const wantItem = buildWantItem()
    store.dispatch(putWantItem(wantItem))
    insertRow(model, 'wantItems', wantItem)
  },
  enterBackground ({ store, model }) {
    store.dispatch(handleAppStateChange('background'))
    store.dispatch(handleAppStateChange('active'))
    purgeRemovedRecords(model)
  },
  undoChange ({ store, model, value }) {
    if (model.undoEntries.length === 0) return
    const index = value % model.undoEntries.length
    undoToast(store, index)
    const [entry] = model.undoEntries.splice(index, 1)
    entry.undoChange()
  }
}

export const ROW_COMMANDS_BY_TABLE = {
  records: {
    editRecord ({ store, model, row, value }) {
      store.dispatch(editRecord({ recordId: row.id, fields: { minutesPerPlay: value } }))
      updateRow(model, 'records', { id: row.id, minutesPerPlay: value })
    },
    removeRecord ({ store, model, row: { id } }) {
      store.dispatch(removeRecord(id))
      updateRow(model, 'records', { id, removedAt: Date.now() })
      offerUndo(model, id, () => updateRow(model, 'records', { id, removedAt: null }))
    },
    logPlay (context) {
      const { store, model, row } = context
      const stylusId = model.tables.styluses.find(({ active }) => active)?.id
      store.dispatch(logPlay({ recordId: row.id }))
      insertLoggedRow(context, 'plays', { stylusId, minutes: row.minutesPerPlay })
    },
    logCleaning (context) {
      context.store.dispatch(logCleaning({ recordId: context.row.id }))
      insertLoggedRow(context, 'cleanings')
    }
  },
  plays: {
    editPlay (context) {
      const { store, model, row, value } = context
      store.dispatch(putPlay({ ...findHistoryEntry(context, 'plays'), minutes: value }))
      updateRow(model, 'plays', { id: row.id, minutes: value })
    },
    deletePlay (context) {
      context.store.dispatch(deletePlayWithUndo(findHistoryEntry(context, 'plays')))
      deleteRowWithUndo(context, 'plays')
    }
  },
  cleanings: {
    deleteCleaning (context) {
      context.store.dispatch(deleteCleaningWithUndo(findHistoryEntry(context, 'cleanings')))
      deleteRowWithUndo(context, 'cleanings')
    }
  },
  styluses: {
    switchStylus ({ store, model, row }) {
      store.dispatch(putStylus({ ...row, active: true }))
      activateStylus(model, row.id)
    },
    retireStylus ({ store, model, row }) {
      store.dispatch(retireStylus(row))
      updateRow(model, 'styluses', { id: row.id, active: false })
    },
    deleteStylus ({ store, model, row }) {
      store.dispatch(deleteStylus(row.id))
      deleteRow(model, 'styluses', row)
    }
  },
  wantItems: {
    deleteWantItem (context) {
      context.store.dispatch(deleteWantItemWithUndo(context.row))
      deleteRowWithUndo(context, 'wantItems')
    },
    fulfilWantItem (context) {
      saveRecord({ ...context, wantItemId: context.row.id })
      deleteRow(context.model, 'wantItems', context.row)
    }
  }
}
