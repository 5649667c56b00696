// The Shelf's pipeline: sort, then filter, then search. Each stage is memoised, so a keystroke
// runs only the last one, and a logged play runs none unless the sort or a filter uses plays.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { filterRecords, getFilterOptions } from '#src/domain/record-filters.js'
import { pickRecord } from '#src/domain/record-picker.js'
import { createSearchIndex, searchRecords } from '#src/domain/record-search.js'
import { sortRecords, sortRecordsByArtist } from '#src/domain/record-sort.js'
import { selectNow } from './clock.js'
import { selectLastPlayedAtGetter, selectRecordDocuments } from './record-documents.js'
import { selectSettings } from './settings.js'
import { selectShelfFilters, selectShelfQuery } from './shelf.js'

function areArraysEqual (first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index])
}

/** Keeps its reference when only plays or cleanings change. */
const getRecords = lruMemoize(
  (recordDocuments) => recordDocuments.map(({ record }) => record),
  { resultEqualityCheck: areArraysEqual }
)

const getRecordsByArtist = lruMemoize(sortRecordsByArtist)

const getSortedRecords = lruMemoize((recordsByArtist, sortName, getLastPlayedAt) =>
  sortRecords({ recordsByArtist, sortName, getLastPlayedAt })
)

const getFilteredRecords = lruMemoize((records, filters, getLastPlayedAt, now) =>
  filterRecords({ records, filters, getLastPlayedAt, now })
)

const getSearchIndex = lruMemoize(createSearchIndex)

const getSearchResults = lruMemoize((searchIndex, query) => searchRecords({ searchIndex, query }))

const selectRecords = (state) => getRecords(selectRecordDocuments(state))

function selectSortedRecords (state) {
  const { shelfSort } = selectSettings(state)
  const getLastPlayedAt = shelfSort === 'recentlyPlayed' ? selectLastPlayedAtGetter(state) : null
  return getSortedRecords(getRecordsByArtist(selectRecords(state)), shelfSort, getLastPlayedAt)
}

function selectFilteredRecords (state) {
  const filters = selectShelfFilters(state)
  const getLastPlayedAt = filters.playStatus.length > 0 ? selectLastPlayedAtGetter(state) : null
  return getFilteredRecords(selectSortedRecords(state), filters, getLastPlayedAt, selectNow(state))
}

export const selectSearchIndex = (state) => getSearchIndex(selectFilteredRecords(state))

/** The records that the Shelf shows, in order. */
export function selectShelfRecords (state) {
  const query = selectShelfQuery(state).trim()
  if (query === '') return selectFilteredRecords(state)
  return getSearchResults(selectSearchIndex(state), query)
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
