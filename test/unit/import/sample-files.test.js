import { readFileSync } from 'node:fs'

import { planFile } from './import-steps.js'

function readFixture (name) {
  return readFileSync(`test/fixtures/import/${name}`)
}

/**
 * In expected.json, `notesInclude` lists substrings of `notes` and `createdMonth` is the start of
 * `createdAt`. Omitted fields are unconstrained.
 */
const EXPECTED_RESULTS = JSON.parse(readFixture('expected.json'))

describe.each(Object.entries(EXPECTED_RESULTS))('%s', (name, { records, skippedRowCount }) => {
  const { entries, skippedRows } = planFile({ name, content: readFixture(name) })

  test('imports the expected records', () => {
    const importedRecords = entries.map(({ fields, createdAt }, index) => ({
      ...fields,
      createdMonth: createdAt?.slice(0, 7),
      notesInclude: records[index]?.notesInclude?.filter((text) => fields.notes?.includes(text))
    }))
    expect(importedRecords).toMatchObject(records)
  })

  test('skips the expected number of rows', () => {
    expect(skippedRows).toHaveLength(skippedRowCount)
  })
})
