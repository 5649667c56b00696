import fc from 'fast-check'
import Papa from 'papaparse'

import { createRecordFieldsSchema } from '#src/domain/record-schema.js'
import { wantItemFieldsSchema } from '#src/domain/want-item-schema.js'
import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'

import {
  buildCollection,
  buildList,
  buildRecordDocument,
  buildWantItem,
  NOW
} from '#test/support/builders.js'
import { planFile, planRow } from './import-steps.js'

function getRowNumbers (rows) {
  return rows.map(({ rowNumber }) => rowNumber)
}

function buildShelf (recordFields) {
  return buildCollection({ recordDocuments: recordFields.map(buildRecordDocument) })
}

test.each([
  ['Harbour,,LP', 'missingTitle', 'Harbour'],
  [',Low Tide,LP', 'missingArtist', 'Low Tide'],
  [',,LP', 'missingTitle', 'LP'],
  ['Harbour,Low Tide,CD', 'notVinyl', 'Harbour · Low Tide · CD'],
  ['Roe, Marr,Voices,LP', 'extraCells', 'Roe, Marr, Voices, LP']
])('skips the row %s as %s', (row, reason, description) => {
  const content = `Artist,Title,Format\nUnit Nine,Pulse,LP\n${row}\n`
  expect(planFile({ content }).skippedRows).toEqual([{ rowNumber: 3, reason, description }])
})

describe('formats', () => {
  test.each(['2xCD, Album', 'Cass', 'DVD-V + CD', '12xFile, FLAC'])('skips %s', (format) => {
    expect(planRow({ Format: format }).skippedRows).toMatchObject([{ reason: 'notVinyl' }])
  })

  test.each(['LP + CD', 'CD + 7"', 'Box Set', ''])('imports %j', (format) => {
    expect(planRow({ Format: format }).entries).toHaveLength(1)
  })

  test('imports a CD when the user includes other media', () => {
    const options = { includeNonVinyl: true }
    expect(planRow({ Format: 'CD' }, { options }).entries).toHaveLength(1)
  })
})

describe('copies', () => {
  const content = `Artist,Title,Cat No\n${'Harbour,Low Tide,HB-101\n'.repeat(3)}`

  test('imports identical rows separately', () => {
    expect(planFile({ content }).entries).toHaveLength(3)
  })

  test('skips one row for each saved copy, whatever its case or spacing', () => {
    const collection = buildShelf([
      { catalogNumber: 'HB-101' },
      { artist: 'HARBOUR', catalogNumber: 'hb 101' }
    ])
    expect(planFile({ content, collection }).skippedRows)
      .toMatchObject([{ rowNumber: 2, reason: 'duplicate' }, { rowNumber: 3, reason: 'duplicate' }])
  })

  test('imports a pressing with another catalogue number', () => {
    const collection = buildShelf([{ catalogNumber: 'HB-102' }])
    expect(planFile({ content, collection }).entries).toHaveLength(3)
  })

  test('skips the row in the format of the saved copy', () => {
    const { entries } = planFile({
      content: 'Artist,Title,Format\nHarbour,Low Tide,CD\nHarbour,Low Tide,LP\n',
      options: { includeNonVinyl: true },
      collection: buildShelf([{ format: 'LP' }])
    })
    expect(entries).toMatchObject([{ fields: { format: 'CD' } }])
  })

  test('matches a want item by artist and title', () => {
    const wantItems = [buildWantItem({ artist: 'Harbour', title: 'Low Tide' })]
    const collection = buildCollection({ wantItems })
    expect(planFile({ name: 'wantlist.csv', content, collection }).entries).toHaveLength(2)
  })
})

describe('the free tier', () => {
  const content = `Artist,Title\n${'The Pilots,Long Haul\n'.repeat(3)}`

  test.each([
    ['records.csv', { recordDocuments: buildList(23, buildRecordDocument) }],
    ['wantlist.csv', { wantItems: buildList(3, buildWantItem) }]
  ])('skips the rows of %s that do not fit', (name, saved) => {
    const plan = planFile({ name, content, collection: buildCollection(saved), isPro: false })
    expect(plan.skippedRows).toMatchObject([{ rowNumber: 4, reason: 'overLimit' }])
  })

  test('adds nothing to a lapsed subscriber over the limit', () => {
    const collection = buildCollection({ recordDocuments: buildList(40, buildRecordDocument) })
    expect(planFile({ content, collection, isPro: false }).entries).toEqual([])
  })
})

describe('for any cells', () => {
  const header = [
    'Artist', 'Title', 'Year', 'Label', 'Cat No', 'Barcode', 'Condition', 'Format', 'Length',
    'Date Added', 'Notes', 'Price', 'Currency'
  ]
  const cell = fc.oneof(
    fc.constantFrom('', 'Harbour', 'none', '0', 'CD', '99xLP', 'EX', '0:01', '£', 'a '.repeat(300)),
    fc.string()
  )
  const row = fc.array(cell, { minLength: header.length, maxLength: header.length })
  const rowsArbitrary = fc.array(row, { minLength: 1, maxLength: 8 })

  function assertForAllFiles (assertion) {
    const property = fc.property(rowsArbitrary, (rows) => {
      assertion({ rowCount: rows.length, content: Papa.unparse([header, ...rows]) })
    })
    fc.assert(property, PROPERTY_OPTIONS)
  }

  test('each row is either an entry or skipped', () => {
    assertForAllFiles(({ rowCount, content }) => {
      const { entries, skippedRows } = planFile({ content })
      expect(getRowNumbers([...entries, ...skippedRows]).sort())
        .toEqual([2, 3, 4, 5, 6, 7, 8, 9].slice(0, rowCount))
    })
  })

  test.each([
    ['records.csv', createRecordFieldsSchema({ now: NOW })],
    ['wantlist.csv', wantItemFieldsSchema]
  ])('the entries of %s equal the output of the form schema', (name, schema) => {
    assertForAllFiles(({ content }) => {
      const entryFields = planFile({ name, content }).entries.map(({ fields }) => fields)
      expect(entryFields).toEqual(schema.array().parse(entryFields))
    })
  })

  test('an import interrupted after two entries adds only the rest when repeated', () => {
    assertForAllFiles(({ content }) => {
      const { entries } = planFile({ content })
      const collection = buildShelf(entries.slice(0, 2).map(({ fields }) => fields))
      expect(planFile({ content, collection }).entries).toEqual(entries.slice(2))
    })
  })
})
