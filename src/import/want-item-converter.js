import { z } from 'zod'

import { joinDetails } from '#src/domain/display-format.js'
import { NAME_MAX_LENGTH, TEXT_MAX_LENGTH } from '#src/domain/field-schemas.js'
import { wantItemFieldsSchema } from '#src/domain/want-item-schema.js'

import { findCurrency } from './price-parsers.js'
import { createRowReader } from './row-reader.js'
import { describeCell, describeTruncation, formatNoteLine, truncateText } from './row-text.js'

// The length of the format note is limited below, once the other cells are appended.
const FIELD_SCHEMAS = { ...wantItemFieldsSchema.shape, format: z.string() }

function describeAdjustment ({ label, cell, isTruncated }) {
  if (!isTruncated) return `${describeCell({ label, cell })} moved to the format note`
  return `${describeTruncation({ label, maxLength: NAME_MAX_LENGTH })}, with the rest left out`
}

/**
 * Returns a function from a row's cells to `{ fields, createdAt, format, adjustments }`.
 * `currency` applies to a row that names none.
 */
export function createWantItemConverter ({ table, options, currency, now }) {
  const readRow = createRowReader({ table, options, fieldSchemas: FIELD_SCHEMAS, now })
  const priceColumn = table.columns[options.columnFields.indexOf('targetPrice')]

  function getPriceCurrency (cells) {
    if (priceColumn === undefined) return currency
    const texts = [cells[priceColumn.cellIndex], priceColumn.name].filter(Boolean)
    const currencies = texts.map((text) => findCurrency({ text, deviceCurrency: currency }))
    return currencies.find(Boolean) ?? currency
  }

  return function convertRow (cells) {
    const { values, invalidCells, appendedCells } = readRow(cells)
    const { title = null, artist = null, format = null, targetPrice = null, createdAt } = values

    const extraCells = [...invalidCells, ...appendedCells]
    const adjustments = extraCells.map(describeAdjustment)
    const addedLines = extraCells.filter(({ isTruncated }) => !isTruncated).map(formatNoteLine)
    let formatNote = joinDetails([format, ...addedLines]) || null
    if (formatNote?.length > TEXT_MAX_LENGTH) {
      formatNote = truncateText({ text: formatNote, maxLength: TEXT_MAX_LENGTH })
      adjustments.push(describeTruncation({ label: 'Format note', maxLength: TEXT_MAX_LENGTH }))
    }

    const fields = {
      title,
      artist,
      formatNote,
      targetPrice,
      currency: values.currency ?? getPriceCurrency(cells)
    }
    return { fields, createdAt, format, adjustments }
  }
}
