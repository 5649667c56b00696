import Papa from 'papaparse'

import { formatNumber } from '#src/domain/display-format.js'

import { HEADER_SEARCH_ROW_COUNT, isKnownHeader } from './csv-header.js'
import { ImportError } from './import-error.js'

const MAX_ROW_COUNT = 50_000
/** From the rarest inside a cell to the most common, which is the order that breaks a tie. */
const DELIMITERS = ['\t', '|', ';', ',']
const SAMPLE_LENGTH = 8192
// Excel does not show this line, so it has no row number.
const DELIMITER_HINT_PATTERN = /^"?sep=([\t|;,])"?[\t;,]*(?:\r\n?|\n)/i

export function assertRowCount (rowCount) {
  if (rowCount <= MAX_ROW_COUNT) return
  throw new ImportError(
    `This file is over the limit of ${formatNumber(MAX_ROW_COUNT)} rows. ` +
    'Split it into smaller files and import each one.'
  )
}

/** Title rows mislead papaparse's own detection, so the header decides where there is one. */
function detectDelimiter (text) {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/\r/g, '\n')
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse(sample, { delimiter, newline: '\n' }).data
    const splitRows = rows.filter((cells) => cells.length > 1)
    const hasHeader = splitRows.slice(0, HEADER_SEARCH_ROW_COUNT).some(isKnownHeader)
    return hasHeader ? Infinity : splitRows.length
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))]
}

/**
 * Rewrites three forms that papaparse misreads: mixed line endings, spaces before an opening quote,
 * and an unquoted cell that starts with a quotation, such as `"Heroes" (Remastered)`.
 */
function normalizeSyntax ({ text, delimiter }) {
  const boundary = `${delimiter}\\r\\n`
  const quotationCell = `"[^"${boundary}]+" *[^"\\s${delimiter}][^${boundary}]*`
  const quotedCell = '"[^"]*(?:""[^"]*)*"'
  const pattern = new RegExp(
    `(?<![^${boundary}]) *(?:(${quotationCell})|(${quotedCell}))|\\r\\n?`,
    'g'
  )
  return text.replace(pattern, (match, quotation, quoted) => {
    if (quotation !== undefined) return `"${quotation.replace(/"/g, '""')}"`
    return quoted ?? '\n'
  })
}

/**
 * Returns the non-blank rows of `text` as `{ rowNumber, cells, rawCells }`. `cells` are trimmed,
 * and `rowNumber` is the row that a spreadsheet shows. Throws ImportError for unbalanced quotes.
 */
export function parseCsvRows (text) {
  const delimiter = DELIMITER_HINT_PATTERN.exec(text)?.[1] ?? detectDelimiter(text)
  // The final newline lets papaparse accept spaces after the last closing quote.
  const body = `${text.replace(DELIMITER_HINT_PATTERN, '')}\n`
  const rows = []
  let rowNumber = 0

  function addRow ({ data, errors }) {
    rowNumber += 1
    if (errors.length > 0) {
      throw new ImportError(
        `Row ${formatNumber(rowNumber)} opens a quotation mark (") and does not close it, so ` +
        'the file may be cut short. Correct that row, or export the file again.'
      )
    }
    const cells = data.map((cell) => cell.trim())
    if (cells.some(Boolean)) rows.push({ rowNumber, cells, rawCells: data })
    // Bounds memory use. The exact check follows once the header is known.
    assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT)
  }

  Papa.parse(normalizeSyntax({ text: body, delimiter }), { delimiter, newline: '\n', step: addRow })
  return rows
}
