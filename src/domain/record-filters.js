// A record must match one selected value of every filter that has any.

import { getTimestampDaysAgo } from './calendar.js'
import { MEDIA_GRADES } from './grades.js'
import { memoizeByValue } from './memoize.js'
import { parseFormat } from './record-format.js'
import { compareValues, normalizeText } from './text.js'

export const EMPTY_FILTERS = {
  playStatus: [],
  format: [],
  mediaGrade: [],
  decade: [],
  location: []
}

const PLAY_STATUSES = ['neverPlayed', 'notPlayedInYear']
const FORMAT_GROUPS = ['LP', '12"', '10"', '7"', 'Other']

/** Formats are free text, so "LP, Album, RE" and "2×LP" are both filtered as "LP". */
const getFormatGroup = memoizeByValue((format) => {
  if (format === null) return null
  return parseFormat(format).find(({ discType }) => discType !== null)?.discType ?? 'Other'
})

/** Pads numbers so that "Box 2" precedes "Box 10". */
function getLocationSortKey (location) {
  return normalizeText(location).replace(/\d+/g, (digits) => digits.padStart(10, '0'))
}

const FIELD_FILTERS = {
  format: {
    getValue: (record) => getFormatGroup(record.format),
    getSortKey: (formatGroup) => FORMAT_GROUPS.indexOf(formatGroup)
  },
  mediaGrade: {
    getValue: (record) => record.mediaGrade,
    getSortKey: (grade) => MEDIA_GRADES.indexOf(grade)
  },
  decade: {
    getValue: ({ year }) => year === null ? null : year - (year % 10),
    getSortKey: (decade) => decade
  },
  location: {
    getValue: (record) => record.location,
    getSortKey: getLocationSortKey
  }
}

function filterByPlayStatus ({ records, playStatuses, getLastPlayedAt, now }) {
  if (playStatuses.length === 0) return records
  const includesOldPlays = playStatuses.includes('notPlayedInYear')
  const yearAgo = getTimestampDaysAgo({ now, dayCount: 365 })
  return records.filter((record) => {
    const lastPlayedAt = getLastPlayedAt(record)
    return lastPlayedAt === null || (includesOldPlays && lastPlayedAt < yearAgo)
  })
}

/** `getLastPlayedAt(record)` is called only when `filters.playStatus` has a value. */
export function filterRecords ({ records, filters, getLastPlayedAt, now }) {
  const playStatuses = filters.playStatus
  let matches = filterByPlayStatus({ records, playStatuses, getLastPlayedAt, now })
  for (const [filterName, { getValue }] of Object.entries(FIELD_FILTERS)) {
    const values = filters[filterName]
    if (values.length > 0) matches = matches.filter((record) => values.includes(getValue(record)))
  }
  return matches
}

/** Returns each filter's values that occur in `records` or are selected in `filters`. */
export function getFilterOptions ({ records, filters }) {
  const options = { playStatus: PLAY_STATUSES }
  for (const [filterName, { getValue, getSortKey }] of Object.entries(FIELD_FILTERS)) {
    options[filterName] = [...new Set([...records.map(getValue), ...filters[filterName]])]
      .filter((value) => value !== null)
      .sort((first, second) => compareValues(getSortKey(first), getSortKey(second)))
  }
  return options
}
