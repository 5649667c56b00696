import fc from 'fast-check'

import { createCsvExport } from '#src/export/csv-export.js'
import { createJsonExport } from '#src/export/json-export.js'
import { planRestore } from '#src/import/restore-plan.js'
import { collectionArbitrary, PROPERTY_OPTIONS } from '#test/support/arbitraries.js'
import { buildCollection, NOW } from '#test/support/builders.js'
import { parseFile, planFile } from '#test/unit/import/import-steps.js'

function assertForAllCollections (assertion) {
  fc.assert(fc.property(collectionArbitrary, assertion), PROPERTY_OPTIONS)
}

function restoreExport ({ exported, saved }) {
  const { backup } = parseFile(createJsonExport({ collection: exported, now: NOW })[0])
  return planRestore({ backup, collection: saved, isPro: false }).changes
}

function importExport ({ subject, exported, saved = buildCollection() }) {
  const file = createCsvExport({ collection: exported, now: NOW })
    .find(({ name }) => name.includes(subject))
  const { entries } = planFile({ ...file, collection: saved })
  return entries.map(({ fields, createdAt }) => ({ ...fields, createdAt }))
}

function omitGeneratedFields ({ id, updatedAt, deletedAt, ...fields }) {
  return fields
}

test('a JSON export restores into an empty app with equal data', () => {
  assertForAllCollections((exported) => {
    const saved = buildCollection()
    const changes = restoreExport({ exported, saved })
    expect({ ...changes, settings: changes.settings ?? saved.settings }).toEqual(exported)
  })
})

test('a JSON export changes nothing on the device that made it', () => {
  assertForAllCollections((exported) => {
    expect(restoreExport({ exported, saved: exported }))
      .toEqual({ recordDocuments: [], styluses: [], wantItems: [], settings: null })
  })
})

test('the records CSV imports with equal fields', () => {
  assertForAllCollections((exported) => {
    expect(importExport({ subject: 'records', exported }))
      .toEqual(exported.recordDocuments.map(({ record }) => omitGeneratedFields(record)))
  })
})

test('the wants CSV imports with equal fields', () => {
  assertForAllCollections((exported) => {
    expect(importExport({ subject: 'wants', exported }))
      .toEqual(exported.wantItems.map(omitGeneratedFields))
  })
})

test.each(['records', 'wants'])('the %s CSV adds nothing on the device that made it', (subject) => {
  assertForAllCollections((exported) => {
    expect(importExport({ subject, exported, saved: exported })).toEqual([])
  })
})
