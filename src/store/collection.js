// The collection as a whole, for export, import and restore.

import { createSelector } from '@reduxjs/toolkit'

import { createRecordDocument, createWantItem } from '#src/domain/entities.js'
import { selectRecordDocuments } from './record-documents.js'
import { selectSettings } from './settings.js'
import { mergeCollection } from './shared-actions.js'
import { resetShelfCriteria } from './shelf.js'
import { flushWrites } from './storage-status.js'
import { selectStyluses } from './styluses.js'
import { selectWantItems } from './want-items.js'

export const selectCollection = createSelector(
  [selectRecordDocuments, selectStyluses, selectWantItems, selectSettings],
  (recordDocuments, styluses, wantItems, settings) =>
    ({ recordDocuments, styluses, wantItems, settings })
)

/** Applies `changes` and resolves when they are stored or a write has failed. */
export const saveCollectionChanges = (changes) => async (dispatch) => {
  dispatch(resetShelfCriteria())
  dispatch(mergeCollection(changes))
  await dispatch(flushWrites())
}

/** Saves the `entries` of a CSV import plan to `destination`: 'records' or 'wantItems'. */
export const saveImportedEntries = ({ entries, destination }) => (dispatch) => {
  const now = new Date()
  const parameters = entries.map(({ fields, createdAt }) => ({ fields, createdAt, now }))
  return dispatch(saveCollectionChanges({
    recordDocuments: destination === 'records' ? parameters.map(createRecordDocument) : [],
    wantItems: destination === 'wantItems' ? parameters.map(createWantItem) : [],
    styluses: [],
    settings: null
  }))
}
