// Every `{ record, plays, cleanings }`, including those pending deletion. They are an array with
// an index by id, because each play copies the container and arrays copy far faster.

import { createSelector, createSlice, original } from '@reduxjs/toolkit'

import { getBarcodeKey } from '#src/domain/barcode.js'
import { summarizeRecordDocument } from '#src/domain/record-summary.js'
import { isCollectionAction } from './shared-actions.js'

function putEntry (entries, entry) {
  const index = entries.findIndex(({ id }) => id === entry.id)
  entries[index === -1 ? entries.length : index] = entry
}

function deleteEntry (entries, entry) {
  const index = entries.findIndex(({ id }) => id === entry.id)
  if (index !== -1) entries.splice(index, 1)
}

function createState (documents) {
  const indexById = {}
  documents.forEach(({ record }, index) => { indexById[record.id] = index })
  return { documents, indexById }
}

function getDocument (state, recordId) {
  return state.documents[state.indexById[recordId]]
}

/** Replaces the documents that have the same record id as one of `newDocuments`. Adds the rest. */
function putDocuments (state, newDocuments) {
  const { documents: oldDocuments, indexById } = original(state)
  const documents = [...oldDocuments]
  for (const newDocument of newDocuments) {
    documents[indexById[newDocument.record.id] ?? documents.length] = newDocument
  }
  return createState(documents)
}

/** An Undo can outlive its record, so an entry whose `recordId` is unknown is ignored. */
function createHistoryReducer (listName, changeEntries) {
  return (state, { payload: entry }) => {
    const recordDocument = getDocument(state, entry.recordId)
    if (recordDocument !== undefined) changeEntries(recordDocument[listName], entry)
  }
}

export const recordDocumentsSlice = createSlice({
  name: 'recordDocuments',
  initialState: createState([]),
  reducers: {
    putRecordDocument: (state, { payload }) => putDocuments(state, [payload]),
    updateRecord (state, { payload: { recordId, changes } }) {
      Object.assign(getDocument(state, recordId).record, changes)
    },
    deleteRecordDocuments (state, { payload: recordIds }) {
      const { documents } = original(state)
      return createState(documents.filter(({ record }) => !recordIds.includes(record.id)))
    },
    linkPlays (state, { payload: { plays, stylusId } }) {
      const playIds = new Set(plays.map(({ id }) => id))
      for (const recordId of new Set(plays.map((play) => play.recordId))) {
        for (const play of getDocument(state, recordId).plays) {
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
    builder.addMatcher(isCollectionAction, (state, { payload }) =>
      putDocuments(state, payload.recordDocuments)
    )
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

export const selectRecordDocument = (state, recordId) =>
  getDocument(state.recordDocuments, recordId)

export const selectAllRecordDocuments = (state) => state.recordDocuments.documents

/** Every record document that has not been removed. */
export const selectRecordDocuments = createSelector(
  [selectAllRecordDocuments],
  (recordDocuments) => recordDocuments.filter(({ record }) => record.deletedAt === null)
)

export const selectRecordCount = (state) => selectRecordDocuments(state).length

/** Returns a function from a record to its `lastPlayedAt`, for the Shelf's sorts and filters. */
export const selectLastPlayedAtGetter = createSelector(
  [(state) => state.recordDocuments],
  (slice) => (record) => summarizeRecordDocument(getDocument(slice, record.id)).lastPlayedAt
)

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
