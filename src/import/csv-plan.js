import { joinDetails } from '#src/domain/display-format.js'
import { parseFormat } from '#src/domain/record-format.js'
import { normalizeText, removePunctuation } from '#src/domain/text.js'
import { getRemainingCapacity } from '#src/domain/tier-limits.js'

import { createRecordConverter } from './record-converter.js'
import { memoizeByValue } from './row-reader.js'
import { createExcerpt } from './truncate-text.js'
import { createWantItemConverter } from './want-item-converter.js'

const DESTINATIONS = {
  records: {
    createConverter: createRecordConverter,
    getSavedEntries: (collection) => collection.recordDocuments.map(({ record }) => record)
  },
  wantItems: {
    createConverter: createWantItemConverter,
    getSavedEntries: (collection) => collection.wantItems
  }
}

function isNonVinylFormat (format) {
  const media = parseFormat(format)
  return media.some((medium) => medium.isOtherMedium) && !media.some((medium) => medium.isVinyl)
}

/** Punctuation is significant in a title, which may consist of nothing else. */
function getCopyKey ({ artist, title, catalogNumber }) {
  return normalizeText(`${artist}\0${title}\0${removePunctuation(catalogNumber ?? '')}`)
}

/** Returns a function that is true once for each of `savedEntries` that its argument matches. */
function createSavedCopyMatcher (savedEntries) {
  const countsByKey = new Map()
  for (const key of savedEntries.map(getCopyKey)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1)
  }
  return function consumeSavedCopy (fields) {
    const key = getCopyKey(fields)
    const count = countsByKey.get(key) ?? 0
    if (count > 0) countsByKey.set(key, count - 1)
    return count > 0
  }
}

function describeSkippedRow ({ row, fields, format, reason }) {
  const hasReliableNames = reason !== 'extraCells' && (fields.artist || fields.title)
  if (!hasReliableNames) return createExcerpt(row.cells.filter(Boolean).join(', '))
  const details = [fields.artist, fields.title, reason === 'notVinyl' ? format : null]
  return joinDetails(details.filter(Boolean).map(createExcerpt))
}

/**
 * Returns `{ entries, skippedRows, adjustedRows }` for importing `table` into `collection`.
 * Every row is in either `entries` or `skippedRows`. `adjustedRows` is a subset of `entries`.
 */
export function planCsvImport ({ table, options, collection, isPro, currency, now }) {
  const { createConverter, getSavedEntries } = DESTINATIONS[options.destination]
  const convertRow = createConverter({ table, options, collection, currency, now })
  const savedEntries = getSavedEntries(collection)
  const consumeSavedCopy = createSavedCopyMatcher(savedEntries)
  const isVinylOnly = !options.includeNonVinyl && table.source !== 'sidecount'
  const isNonVinyl = memoizeByValue(isNonVinylFormat)
  const capacity = getRemainingCapacity({
    collectionName: options.destination,
    savedCount: savedEntries.length,
    isPro
  })
  const entries = []
  const skippedRows = []
  const adjustedRows = []

  function getSkipReason ({ row, fields, format }) {
    if (row.hasExtraCells) return 'extraCells'
    if (!fields.title) return 'missingTitle'
    if (!fields.artist) return 'missingArtist'
    if (isVinylOnly && isNonVinyl(format)) return 'notVinyl'
    if (consumeSavedCopy(fields)) return 'duplicate'
    return entries.length < capacity ? null : 'overLimit'
  }

  for (const row of table.rows) {
    const { rowNumber } = row
    const { fields, createdAt, format, adjustments } = convertRow(row.cells)
    const reason = getSkipReason({ row, fields, format })
    if (reason !== null) {
      const description = describeSkippedRow({ row, fields, format, reason })
      skippedRows.push({ rowNumber, reason, description })
      continue
    }
    entries.push({ rowNumber, fields, createdAt })
    if (adjustments.length > 0) {
      adjustedRows.push({ rowNumber, description: adjustments.join('. ') })
    }
  }
  return { entries, skippedRows, adjustedRows }
}
