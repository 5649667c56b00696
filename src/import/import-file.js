import { parseBackup } from './backup-file.js'
import { createDefaultOptions } from './column-fields.js'
import { parseCsvTable } from './csv-table.js'
import { ImportError } from './import-error.js'

const BYTES_PER_MB = 1024 * 1024
const MAX_CSV_SIZE_MB = 20
const MAX_JSON_SIZE_MB = 100

const JSON_NAME_PATTERN = /\.json$/i
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i
const ARCHIVE_NAME_PATTERN = /\.zip$/i
// A bracket alone is not enough: a CSV file can start with "[unknown]".
const JSON_TEXT_PATTERN = /^\s*(\[\s*)?\{\s*"/
const DOCUMENT_TEXT_PATTERN = /^\s*(<\?xml|<!doctype|<html|%PDF|\{\\rtf)/i

const SAVE_AS_CSV_ADVICE = 'Open it in your spreadsheet app and save it as "CSV UTF-8".'

/** Throws ImportError when `size`, in bytes, exceeds the limit for the extension of `name`. */
export function assertFileSize ({ name, size }) {
  const isJson = JSON_NAME_PATTERN.test(name)
  if (isJson && size > MAX_JSON_SIZE_MB * BYTES_PER_MB) {
    throw new ImportError(
      `This file is over the ${MAX_JSON_SIZE_MB} MB limit for a backup. ` +
      'Check that it is the file made by Export JSON.'
    )
  }
  if (!isJson && size > MAX_CSV_SIZE_MB * BYTES_PER_MB) {
    throw new ImportError(
      `This file is over the ${MAX_CSV_SIZE_MB} MB limit for a CSV file. ` +
      'Split it into smaller files and import each one.'
    )
  }
}

function assertFileExtension (name) {
  if (WORKBOOK_NAME_PATTERN.test(name)) {
    throw new ImportError(`This file is a workbook, not a CSV file. ${SAVE_AS_CSV_ADVICE}`)
  }
  if (ARCHIVE_NAME_PATTERN.test(name)) {
    throw new ImportError('This is a zip file. Unzip it, then choose the file inside.')
  }
}

function decodeText (bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  try {
    return decoder.decode(bytes)
  } catch (cause) {
    throw new ImportError(`This file is not UTF-8 text. ${SAVE_AS_CSV_ADVICE}`, { cause })
  }
}

/**
 * Returns `{ kind: 'backup', backup }` or `{ kind: 'csv', table, options }` for the Uint8Array
 * `bytes`. Throws ImportError when the file is neither.
 */
export function parseImportFile ({ name, bytes, now }) {
  // A file picker may report no size, so the caller's check does not cover every file.
  assertFileSize({ name, size: bytes.length })
  assertFileExtension(name)

  const text = decodeText(bytes)
  if (text.trim() === '') {
    throw new ImportError('This file is empty. Export or save it again, then choose the new file.')
  }
  if (JSON_NAME_PATTERN.test(name) || JSON_TEXT_PATTERN.test(text)) {
    return { kind: 'backup', backup: parseBackup({ text, now }) }
  }
  if (text.includes('\0') || DOCUMENT_TEXT_PATTERN.test(text)) {
    throw new ImportError(`This file is not plain CSV text. ${SAVE_AS_CSV_ADVICE}`)
  }

  const table = parseCsvTable(text)
  return { kind: 'csv', table, options: createDefaultOptions({ table, fileName: name }) }
}
