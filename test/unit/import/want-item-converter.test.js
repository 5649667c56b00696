import { importRow, planRow } from './import-steps.js'

const WANTLIST = { name: 'wantlist.csv' }

test('fills every field of a want item', () => {
  expect(importRow({ Format: 'LP', Price: '20', Currency: 'eur' }, WANTLIST)).toEqual({
    title: 'Low Tide',
    artist: 'Harbour',
    formatNote: 'LP',
    targetPrice: 20,
    currency: 'EUR'
  })
})

test.each([
  ['12.50', 12.5, 'GBP'],
  ['12,50', 12.5, 'GBP'],
  ['0', 0, 'GBP'],
  ['12,50 €', 12.5, 'EUR'],
  ['$1,200.50', 1200.5, 'USD'],
  ['R$ 1.200,50', 1200.5, 'BRL'],
  ['1 200 SEK', 1200, 'SEK'],
  ['', null, 'GBP']
])('reads the price %j as %s %s', (cell, targetPrice, currency) => {
  expect(importRow({ Price: cell }, WANTLIST)).toMatchObject({ targetPrice, currency })
})

test('reads a shared symbol as the currency of the device', () => {
  expect(importRow({ Price: '$20' }, { ...WANTLIST, currency: 'CAD' }).currency).toBe('CAD')
})

test('reads the currency from the name of the price column', () => {
  expect(importRow({ 'Max price (€)': '20' }, WANTLIST).currency).toBe('EUR')
})

test.each([
  [{ Price: '1,200' }, 'LP · Target price: 1,200', 'Target price “1,200” moved to the format note'],
  [{ Notes: 'Mono' }, 'LP · Notes: Mono', 'Notes “Mono” moved to the format note']
])('moves %j to the format note and lists it', (cells, formatNote, description) => {
  expect(planRow({ Format: 'LP', ...cells }, WANTLIST)).toMatchObject({
    entries: [{ fields: { formatNote, targetPrice: null } }],
    adjustedRows: [{ rowNumber: 2, description }]
  })
})

test.each([
  ['Title', 'title', 200, 'Title shortened to 200 characters, with the rest left out'],
  ['Format', 'formatNote', 500, 'Format note shortened to 500 characters']
])('truncates an overlong %s and lists it', (name, field, maxLength, description) => {
  expect(planRow({ [name]: 'a'.repeat(maxLength + 1) }, WANTLIST)).toMatchObject({
    entries: [{ fields: { [field]: 'a'.repeat(maxLength) } }],
    adjustedRows: [{ description }]
  })
})
