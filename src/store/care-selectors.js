import { createSelector } from '@reduxjs/toolkit'

import { getStartOfDayTimestamp } from '#src/domain/calendar.js'
import {
  getPlaysSince,
  isCleaningDue,
  summarizeRecordDocument
} from '#src/domain/record-summary.js'
import { DEFAULT_CLEAN_THRESHOLD_PLAYS } from '#src/domain/stylus-schema.js'
import {
  calculatePlayRate,
  calculateStylusWear,
  projectStylusEnd
} from '#src/domain/stylus-wear.js'
import { compareValues } from '#src/domain/text.js'
import { selectNow } from './clock.js'
import { selectRecordDocument, selectRecordDocuments } from './record-documents.js'
import { selectActiveStylus, selectStylus } from './styluses.js'

const getStylusArgument = (state, stylus) => stylus

export function selectCleanThresholdPlays (state) {
  return selectActiveStylus(state)?.cleanThresholdPlays ?? DEFAULT_CLEAN_THRESHOLD_PLAYS
}

export function selectIsCleaningDue (state, recordId) {
  const recordDocument = selectRecordDocument(state, recordId)
  if (recordDocument === undefined) return false
  return isCleaningDue({ recordDocument, cleanThresholdPlays: selectCleanThresholdPlays(state) })
}

/** `{ record, playCountSinceCleaning }` for each record that is due, most overdue first. */
export const selectDueRecords = createSelector(
  [selectRecordDocuments, selectCleanThresholdPlays],
  (recordDocuments, cleanThresholdPlays) => recordDocuments
    .filter((recordDocument) => isCleaningDue({ recordDocument, cleanThresholdPlays }))
    .map((recordDocument) => ({
      record: recordDocument.record,
      playCountSinceCleaning: summarizeRecordDocument(recordDocument).playCountSinceCleaning
    }))
    .sort((first, second) =>
      second.playCountSinceCleaning - first.playCountSinceCleaning ||
      compareValues(first.record.title, second.record.title)
    )
)

export const selectStylusWear = createSelector(
  [getStylusArgument, selectRecordDocuments],
  (stylus, recordDocuments) => calculateStylusWear({ stylus, recordDocuments })
)

export const selectStylusProjection = createSelector(
  [getStylusArgument, selectRecordDocuments, selectStylusWear, selectNow],
  (stylus, recordDocuments, { remainingHours }, now) => {
    const hoursPerDay = calculatePlayRate({ stylus, recordDocuments, now })
    return projectStylusEnd({ remainingHours, hoursPerDay, now })
  }
)

/** The plays on or after `calendarDate` whose `stylusId` is null or names a deleted stylus. */
export function selectUnlinkedPlaysSince (state, calendarDate) {
  const plays = getPlaysSince({
    recordDocuments: selectRecordDocuments(state),
    timestamp: getStartOfDayTimestamp(calendarDate)
  })
  return plays.filter((play) => selectStylus(state, play.stylusId) === undefined)
}
