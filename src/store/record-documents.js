// State: `{ record, plays, cleanings }` by record id, including records in their undo window.

import { createSelector, createSlice } from '@reduxjs/toolkit'

import { getBarcodeKey } from '#src/domain/barcode.js'
import { hydrateState, mergeCollection } from './shared-actions.js'

function putEntry (entries, entry) {
  const index = entries.findIndex(({ id }) => id === entry.id)
  entries[index === -1 ? entries.length : index] = entry
}

function deleteEntry (entries, entry) {
  const index = entries.findIndex(({ id }) => id === entry.id)
  if (index !== -1) entries.splice(index, 1)
}

/** An Undo can outlive its record, so an entry whose `recordId` is unknown is ignored. */
function createHistoryReducer (listName, changeEntries) {
  return (state, { payload: entry }) => {
    if (entry.recordId in state) changeEntries(state[entry.recordId][listName], entry)
  }
}

export const recordDocumentsSlice = createSlice({
  name: 'recordDocuments',
  initialState: {},
  reducers: {
    putRecordDocument (state, { payload: recordDocument }) {
      state[recordDocument.record.id] = recordDocument
    },
    updateRecord (state, { payload: { recordId, changes } }) {
      Object.assign(state[recordId].record, changes)
    },
    deleteRecordDocuments (state, { payload: recordIds }) {
      for (const recordId of recordIds) delete state[recordId]
    },
    linkPlays (state, { payload: { plays, stylusId } }) {
      const playIds = new Set(plays.map(({ id }) => id))
      for (const recordId of new Set(plays.map((play) => play.recordId))) {
        for (const play of state[recordId].plays) {
          if (playIds.has(play.id)) play.stylusId = stylusId
        }
      }
    },
    putPlay: createHistoryReducer('plays', putEntry),
    deletePlay: createHistoryReducer('plays', deleteEntry),
    putCleaning: createHistoryReducer('cleanings', putEntry),
    deleteCleaning: createHistoryReducer('cleanings', deleteEntry)
  },
  extraReducers: (builder) => {
    builder
      .addCase(hydrateState, (state, { payload }) => payload.slices.recordDocuments)
      .addCase(mergeCollection, (state, { payload }) => {
        for (const recordDocument of payload.recordDocuments) {
          state[recordDocument.record.id] = recordDocument
        }
      })
  }
})

export const {
  putRecordDocument,
  updateRecord,
  deleteRecordDocuments,
  linkPlays,
  putPlay,
  deletePlay,
  putCleaning,
  deleteCleaning
} = recordDocumentsSlice.actions

export const selectRecordDocument = (state, recordId) => state.recordDocuments[recordId]

/** Every record document that has not been removed. */
export const selectRecordDocuments = createSelector(
  [(state) => state.recordDocuments],
  (documentsById) => Object.values(documentsById).filter(({ record }) => record.deletedAt === null)
)

export const selectRecordCount = (state) => selectRecordDocuments(state).length

/** True when a record other than `excludedRecordId` has `barcode`. */
export const selectIsBarcodeOnShelf = createSelector(
  [
    selectRecordDocuments,
    (state, barcode) => getBarcodeKey(barcode),
    (state, barcode, excludedRecordId) => excludedRecordId
  ],
  (recordDocuments, barcodeKey, excludedRecordId) => recordDocuments.some(({ record }) =>
    record.barcode !== null &&
    record.id !== excludedRecordId &&
    getBarcodeKey(record.barcode) === barcodeKey
  )
)
