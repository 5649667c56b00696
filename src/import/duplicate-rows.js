import { normalizeText, removePunctuation } from '#src/domain/text.js'

/** Punctuation is significant in a title, which may consist of nothing else. */
function getCopyKey ({ artist, title, catalogNumber }) {
  return normalizeText(`${artist}\0${title}\0${removePunctuation(catalogNumber ?? '')}`)
}

/** `fields` is a record's, with `format`, or a want item's, with `formatNote`. */
function getKeys (fields) {
  const copyKey = getCopyKey(fields)
  return { copyKey, formatKey: `${copyKey}\0${fields.format ?? fields.formatNote ?? ''}` }
}

/** Returns a function that is true as many times for a key as that key occurs in `keys`. */
function createKeyConsumer (keys) {
  const countsByKey = new Map()
  for (const key of keys) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1)
  return function consumeKey (key) {
    const count = countsByKey.get(key) ?? 0
    if (count > 0) countsByKey.set(key, count - 1)
    return count > 0
  }
}

/**
 * Returns the set of `convertedRows` that are already saved: one row for each of `savedEntries`
 * with the same artist, title and catalogue number. A row whose format matches too is chosen first.
 */
export function findDuplicateRows ({ convertedRows, savedEntries }) {
  if (savedEntries.length === 0) return new Set()
  const savedKeys = savedEntries.map(getKeys)
  const consumeCopyKey = createKeyConsumer(savedKeys.map(({ copyKey }) => copyKey))
  const consumeFormatKey = createKeyConsumer(savedKeys.map(({ formatKey }) => formatKey))

  const keysByRow = new Map(convertedRows.map((row) => [row, getKeys(row.fields)]))
  const exactRows = convertedRows.filter((row) => consumeFormatKey(keysByRow.get(row).formatKey))
  const orderedRows = [...new Set([...exactRows, ...convertedRows])]
  return new Set(orderedRows.filter((row) => consumeCopyKey(keysByRow.get(row).copyKey)))
}
