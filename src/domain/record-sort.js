import { memoizeByReference } from './memoize.js'
import { normalizeText } from './text.js'

export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#']

// Sort keys compare as strings. SEPARATOR precedes every character, and LAST follows 0-9 and a-z.
const SEPARATOR = '\0'
const LAST = '~'
const IGNORED_PREFIX_PATTERN = /^["'([.¡¿]*(?:the\s+["'([.¡¿]*)?/

/** Names that do not start with a-z sort last, under the "#" of the A-Z index. */
function getNameKey (name) {
  const key = normalizeText(name).replace(IGNORED_PREFIX_PATTERN, '')
  return key[0] >= 'a' && key[0] <= 'z' ? key : LAST + key
}

const getYearKey = (record) => record.year ?? LAST
const getTitleKey = memoizeByReference((record) => getNameKey(record.title))
const getArtistKey = memoizeByReference((record) =>
  [getNameKey(record.artist), getYearKey(record), getTitleKey(record)].join(SEPARATOR)
)

/** A stable sort that orders only the distinct keys, natively: Hermes interprets a comparator. */
function sortByKey ({ records, getKey, isDescending = false }) {
  const recordsByKey = new Map()
  records.forEach((record) => {
    const key = getKey(record)
    const group = recordsByKey.get(key)
    if (group === undefined) recordsByKey.set(key, [record])
    else group.push(record)
  })
  const keys = [...recordsByKey.keys()].sort()
  if (isDescending) keys.reverse()
  return keys.flatMap((key) => recordsByKey.get(key))
}

/** Sorts by artist, then year, then title. */
export function sortRecordsByArtist (records) {
  return sortByKey({ records, getKey: getArtistKey })
}

/**
 * Applies `sortName` to the output of `sortRecordsByArtist`, whose order breaks the ties.
 * `getLastPlayedAt(record)` is called only for 'recentlyPlayed'.
 */
export function sortRecords ({ recordsByArtist: records, sortName, getLastPlayedAt }) {
  if (sortName === 'artist') return records
  const sortOptions = {
    title: { getKey: getTitleKey },
    year: { getKey: getYearKey },
    recentlyAdded: { getKey: (record) => record.createdAt, isDescending: true },
    recentlyPlayed: { getKey: (record) => getLastPlayedAt(record) ?? '', isDescending: true }
  }
  return sortByKey({ records, ...sortOptions[sortName] })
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
