import { joinDetails } from '#src/domain/display-format.js'
import { memoizeByValue } from '#src/domain/memoize.js'
import { parseFormat } from '#src/domain/record-format.js'
import { getRemainingCapacity } from '#src/domain/tier-limits.js'

import { findDuplicateRows } from './duplicate-rows.js'
import { createRecordConverter } from './record-converter.js'
import { createExcerpt } from './row-text.js'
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

/** Returns the reason to skip a row whatever the device holds, or null. */
function getRowProblem ({ row, fields, isExcludedFormat }) {
  if (row.hasExtraCells) return 'extraCells'
  if (fields.title === null) return 'missingTitle'
  if (fields.artist === null) return 'missingArtist'
  return isExcludedFormat ? 'notVinyl' : null
}

function convertRows ({ table, options, convertRow }) {
  const isVinylOnly = !options.includeNonVinyl && table.source !== 'sidecount'
  const isNonVinyl = memoizeByValue(isNonVinylFormat)
  return table.rows.map((row) => {
    const { fields, createdAt, format, adjustments } = convertRow(row.cells)
    const isExcludedFormat = isVinylOnly && isNonVinyl(format)
    const problem = getRowProblem({ row, fields, isExcludedFormat })
    return { row, fields, createdAt, format, adjustments, problem }
  })
}

function describeSkippedRow ({ row, fields, format, problem }) {
  const hasReliableNames = !row.hasExtraCells && (fields.artist !== null || fields.title !== null)
  if (!hasReliableNames) return createExcerpt(row.cells.filter(Boolean).join(', '))
  const details = [fields.artist, fields.title, problem === 'notVinyl' ? format : null]
  return joinDetails(details.filter(Boolean).map(createExcerpt))
}

/**
 * Returns `{ entries, skippedRows, adjustedRows }` for importing `table` into `collection`.
 * Every row is in either `entries` or `skippedRows`. `adjustedRows` is a subset of `entries`.
 */
export function planCsvImport ({ table, options, collection, isPro, currency, now }) {
  const { createConverter, getSavedEntries } = DESTINATIONS[options.destination]
  const convertRow = createConverter({ table, options, collection, currency, now })
  const convertedRows = convertRows({ table, options, convertRow })
  const savedEntries = getSavedEntries(collection)
  const duplicateRows = findDuplicateRows({
    convertedRows: convertedRows.filter(({ problem }) => problem === null),
    savedEntries
  })
  const capacity = getRemainingCapacity({
    collectionName: options.destination,
    savedCount: savedEntries.length,
    isPro
  })
  const entries = []
  const skippedRows = []
  const adjustedRows = []

  function getSkipReason (convertedRow) {
    if (convertedRow.problem !== null) return convertedRow.problem
    if (duplicateRows.has(convertedRow)) return 'duplicate'
    return entries.length < capacity ? null : 'overLimit'
  }

  for (const convertedRow of convertedRows) {
    const { row: { rowNumber }, fields, createdAt, adjustments } = convertedRow
    const reason = getSkipReason(convertedRow)
    if (reason !== null) {
      skippedRows.push({ rowNumber, reason, description: describeSkippedRow(convertedRow) })
      continue
    }
    entries.push({ rowNumber, fields, createdAt })
    if (adjustments.length > 0) {
      adjustedRows.push({ rowNumber, description: adjustments.join('. ') })
    }
  }
  return { entries, skippedRows, adjustedRows }
}
