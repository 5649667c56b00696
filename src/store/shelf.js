// The Shelf's search text and filters. Neither is persisted.

import { createSlice } from '@reduxjs/toolkit'

import { EMPTY_FILTERS } from '#src/domain/record-filters.js'

const INITIAL_STATE = { query: '', filters: EMPTY_FILTERS }

export const shelfSlice = createSlice({
  name: 'shelf',
  initialState: INITIAL_STATE,
  reducers: {
    setShelfQuery (state, { payload: query }) {
      state.query = query
    },
    toggleShelfFilter (state, { payload: { filterName, value } }) {
      const values = state.filters[filterName]
      state.filters[filterName] = values.includes(value)
        ? values.filter((otherValue) => otherValue !== value)
        : [...values, value]
    },
    clearShelfFilters (state) {
      state.filters = EMPTY_FILTERS
    },
    resetShelfCriteria: () => INITIAL_STATE
  }
})

export const {
  setShelfQuery,
  toggleShelfFilter,
  clearShelfFilters,
  resetShelfCriteria
} = shelfSlice.actions

export const selectShelfQuery = (state) => state.shelf.query
export const selectShelfFilters = (state) => state.shelf.filters
export const selectShelfFilterCount = (state) => Object.values(state.shelf.filters).flat().length
