// The Shelf's pipeline: sort, then filter, then search. Each stage is memoised, so a keystroke
// runs only the last one, and a logged play runs none unless the sort or a filter uses plays.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { filterRecords, getFilterOptions } from '#src/domain/record-filters.js'
import { pickRecord } from '#src/domain/record-picker.js'
import { createSearchIndex, searchRecords } from '#src/domain/record-search.js'
import { sortRecords, sortRecordsByArtist } from '#src/domain/record-sort.js'
import { selectNow } from './clock.js'
import { selectLastPlayedAtGetter, selectRecordDocuments } from './record-documents.js'
import { selectShelfFilters, selectShelfQuery } from './shelf.js'

const selectShelfSort = (state) => state.settings.shelfSort

function areArraysEqual (first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index])
}

/** Keeps its reference when only plays or cleanings change. */
const selectRecords = createSelector(
  [selectRecordDocuments],
  (recordDocuments) => recordDocuments.map(({ record }) => record),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areArraysEqual } }
)

function selectSortPlayInput (state) {
  return selectShelfSort(state) === 'recentlyPlayed' ? selectLastPlayedAtGetter(state) : null
}

function selectFilterPlayInput (state) {
  return selectShelfFilters(state).playStatus.length > 0 ? selectLastPlayedAtGetter(state) : null
}

const selectRecordsByArtist = createSelector([selectRecords], sortRecordsByArtist)

const selectSortedRecords = createSelector(
  [selectRecordsByArtist, selectShelfSort, selectSortPlayInput],
  (recordsByArtist, sortName, getLastPlayedAt) =>
    sortRecords({ recordsByArtist, sortName, getLastPlayedAt })
)

const selectFilteredRecords = createSelector(
  [selectSortedRecords, selectShelfFilters, selectFilterPlayInput, selectNow],
  (records, filters, getLastPlayedAt, now) =>
    filterRecords({ records, filters, getLastPlayedAt, now })
)

const selectSearchIndex = createSelector([selectFilteredRecords], createSearchIndex)

const selectSearchResults = createSelector(
  [selectSearchIndex, selectShelfQuery],
  (searchIndex, query) => searchRecords({ searchIndex, query }),
  // The default memoiser would retain the result of every query ever typed.
  { memoize: lruMemoize }
)

/** The records that the Shelf shows, in order. */
export function selectShelfRecords (state) {
  const hasQuery = selectShelfQuery(state).trim() !== ''
  return hasQuery ? selectSearchResults(state) : selectFilteredRecords(state)
}

export const selectShelfRecordCount = (state) => selectShelfRecords(state).length

export const selectFilterOptions = createSelector(
  [selectRecords, selectShelfFilters],
  (records, filters) => getFilterOptions({ records, filters })
)

/** Returns a random record from the Shelf's results, other than `excludedRecordId`. */
export const pickShelfRecord = (excludedRecordId) => (dispatch, getState) => pickRecord({
  records: selectShelfRecords(getState()).filter(({ id }) => id !== excludedRecordId),
  getLastPlayedAt: selectLastPlayedAtGetter(getState()),
  now: new Date(),
  randomValue: Math.random()
})
