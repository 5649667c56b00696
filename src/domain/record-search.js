import { memoizeByReference } from './memoize.js'
import { normalizeText, removePunctuation } from './text.js'

const EAN_13_LENGTH = 13
// Not punctuation and not typeable, so a word never matches across two codes.
const CODE_SEPARATOR = '\0'

/** Returns the record's fields, then a last line with its codes without punctuation. */
export const getSearchText = memoizeByReference((record) => {
  const { title, artist, label, location, catalogNumber, matrix } = record
  // Zero padding lets a UPC-A match its EAN-13 form.
  const barcode = record.barcode?.padStart(EAN_13_LENGTH, '0')
  const codes = normalizeText([catalogNumber, matrix, barcode].join(CODE_SEPARATOR))
  const names = normalizeText([title, artist, label, location].join('\n'))
  return [names, codes, removePunctuation(codes)].join('\n')
})

/** Pairs `records` with their normalised text. `searchRecords` caches its last result here. */
export function createSearchIndex (records) {
  const entries = records.map((record) => ({ record, text: getSearchText(record) }))
  return { entries, lastSearch: { query: '', matches: entries } }
}

function filterByWord (entries, word) {
  const compactWord = removePunctuation(word)
  if (compactWord === word || compactWord === '') {
    return entries.filter(({ text }) => text.includes(word))
  }
  return entries.filter(({ text }) =>
    text.includes(word) || text.includes(compactWord, text.lastIndexOf('\n'))
  )
}

/** Returns the records in which every word of `query` occurs, in the order of `searchIndex`. */
export function searchRecords ({ searchIndex, query }) {
  const normalizedQuery = normalizeText(query).trim()
  const words = normalizedQuery.split(/\s+/)
  const { entries, lastSearch } = searchIndex
  // Typing one more character can only narrow the previous matches.
  const candidates = normalizedQuery.startsWith(lastSearch.query) ? lastSearch.matches : entries
  const matches = words.reduce(filterByWord, candidates)
  // The exception is a word of punctuation alone: "-1" matches more codes than "-".
  if (removePunctuation(words.at(-1)) !== '') {
    searchIndex.lastSearch = { query: normalizedQuery, matches }
  }
  return matches.map(({ record }) => record)
}
