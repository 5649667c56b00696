// Usage: node cli/inspect-import.js FILE
// Prints what the app would import from the CSV file FILE under the default choices.

import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { DEFAULT_SETTINGS } from '#src/domain/settings-schema.js'
import { hasRequiredColumns } from '#src/import/column-fields.js'
import { planCsvImport } from '#src/import/csv-plan.js'
import { parseImportFile } from '#src/import/import-file.js'

const EMPTY_DEVICE = {
  collection: { recordDocuments: [], styluses: [], wantItems: [], settings: DEFAULT_SETTINGS },
  isPro: true,
  currency: 'GBP'
}

function inspectFile (path) {
  if (path === undefined) throw new Error('Usage: node cli/inspect-import.js FILE')
  const now = new Date()
  const bytes = readFileSync(path)
  const { kind, table, options } = parseImportFile({ name: basename(path), bytes, now })
  if (kind !== 'csv') throw new Error('FILE is a valid JSON backup: expected a CSV file')
  if (!hasRequiredColumns(options)) {
    throw new Error('The title and artist columns were not both matched: assign them in the app')
  }

  const { entries, skippedRows } = planCsvImport({ ...EMPTY_DEVICE, table, options, now })
  const items = entries.map(({ fields, createdAt }) => ({ ...fields, createdAt }))
  return { records: [], wantItems: [], [options.destination]: items, skippedRows }
}

try {
  console.log(JSON.stringify(inspectFile(process.argv[2]), null, 2))
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
