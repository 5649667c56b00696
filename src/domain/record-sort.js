import { weakMapMemoize } from '@reduxjs/toolkit'

import { normalizeText } from './text.js'

export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#']

// Sort keys are strings. SEPARATOR precedes every character, and LAST follows digits and a-z.
const SEPARATOR = '\0'
const LAST = '~'
const IGNORED_PREFIX_PATTERN = /^["'([.¡¿]*(?:the\s+)?/

/** Names that do not start with a-z sort last, under the "#" of the A-Z index. */
function getNameKey (name) {
  const key = normalizeText(name).replace(IGNORED_PREFIX_PATTERN, '')
  return key[0] >= 'a' && key[0] <= 'z' ? key : LAST + key
}

function getLatestFirstKey (timestamp) {
  return timestamp === null ? LAST : String(Number.MAX_SAFE_INTEGER - Date.parse(timestamp))
}

/** Ends in the record's id, so that it is unique and breaks the ties of every sort. */
const getArtistKey = weakMapMemoize(({ artist, year, title, id }) =>
  [getNameKey(artist), year ?? LAST, getNameKey(title), id].join(SEPARATOR)
)

const PRIMARY_KEY_GETTERS = {
  artist: () => '',
  title: (record) => getNameKey(record.title),
  year: (record) => record.year ?? LAST,
  recentlyAdded: (record) => getLatestFirstKey(record.createdAt),
  recentlyPlayed: (record, getLastPlayedAt) => getLatestFirstKey(getLastPlayedAt(record))
}

/** `getLastPlayedAt(record)` is called only for the 'recentlyPlayed' sort. */
export function sortRecords ({ records, sortName, getLastPlayedAt }) {
  const getPrimaryKey = PRIMARY_KEY_GETTERS[sortName]
  const recordsByKey = new Map()
  for (const record of records) {
    const key = getPrimaryKey(record, getLastPlayedAt) + SEPARATOR + getArtistKey(record)
    recordsByKey.set(key, record)
  }
  // Without a comparator, `sort` compares in native code. Hermes would interpret a comparator.
  return [...recordsByKey.keys()].sort().map((key) => recordsByKey.get(key))
}

/**
 * Returns the index of the first record at or after `letter`, or the last index if there is none.
 * `records` must be sorted by `sortName`, which is 'artist' or 'title'.
 */
export function findLetterIndex ({ records, sortName, letter }) {
  const letterKey = getNameKey(letter)[0]
  let lowIndex = 0
  let highIndex = records.length - 1
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (getNameKey(records[middleIndex][sortName]) < letterKey) {
      lowIndex = middleIndex + 1
    } else {
      highIndex = middleIndex
    }
  }
  return lowIndex
}
