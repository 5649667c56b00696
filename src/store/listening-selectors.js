import { createSelector } from '@reduxjs/toolkit'

import { getPlayHistory } from '#src/domain/play-history.js'
import { calculateStatistics } from '#src/domain/statistics.js'
import { selectNow } from './clock.js'
import { selectRecordDocuments } from './record-documents.js'

export const selectPlayCount = createSelector(
  [selectRecordDocuments],
  (recordDocuments) => recordDocuments.reduce((total, { plays }) => total + plays.length, 0)
)

export const selectPlayHistory = createSelector(
  [selectRecordDocuments, (state, minPlayCount) => minPlayCount],
  (recordDocuments, minPlayCount) => getPlayHistory({ recordDocuments, minPlayCount })
)

export const selectStatistics = createSelector(
  [selectRecordDocuments, selectNow],
  (recordDocuments, now) => calculateStatistics({ recordDocuments, now })
)
