import Papa from 'papaparse'

import { planCsvImport } from '#src/import/csv-plan.js'
import { parseImportFile } from '#src/import/import-file.js'

import { buildCollection, NOW } from '#test/support/builders.js'

/** `content` is a string or a Buffer. */
export function parseFile ({ name = 'collection.csv', content }) {
  return parseImportFile({ name, bytes: Buffer.from(content), now: NOW })
}

/** Plans the import of a CSV file. `options` override its default options. */
export function planFile ({ name, content, options, ...device }) {
  const { table, options: defaultOptions } = parseFile({ name, content })
  return planCsvImport({
    table,
    options: { ...defaultOptions, ...options },
    collection: buildCollection(),
    isPro: true,
    currency: 'GBP',
    now: NOW,
    ...device
  })
}

/** Plans one row with a title, an artist and `cells`, an object keyed by column name. */
export function planRow (cells, parameters) {
  const content = Papa.unparse([{ Artist: 'Harbour', Title: 'Low Tide', ...cells }])
  return planFile({ content, ...parameters })
}

/** Returns the imported fields of the row that `planRow` plans. */
export function importRow (cells, parameters) {
  return planRow(cells, parameters).entries[0].fields
}

/** Returns `[artist, title]` for each entry of `plan`. */
export function getEntryNames (plan) {
  return plan.entries.map(({ fields }) => [fields.artist, fields.title])
}
