import { importRow, planRow } from './import-steps.js'

function importDateAdded (cell) {
  return planRow({ 'Date Added': cell }).entries[0]
}

describe('year', () => {
  test.each([
    '1998-03-02',
    '1998-03',
    '1998-00-00',
    '1998.0',
    '02/03/1998',
    '3/2/1998 0:00',
    '25.03.1998',
    'Mar 02, 1998',
    'March 1998',
    '2 de marzo de 1998'
  ])('is 1998 for %s', (cell) => {
    expect(importRow({ Released: cell }).year).toBe(1998)
  })

  test.each([
    [{ 'Original Release Year': '1971', 'Recording Year': '1970', 'Release Year': '1989' }, 1989],
    [{ 'Original Year': '1971', Year: '1989' }, 1989],
    [{ Year: '1971', 'Year (pressing)': '1989' }, 1989],
    [{ 'Original Year': '1971' }, 1971]
  ])('of %j is %i', (cells, expected) => {
    expect(importRow(cells).year).toBe(expected)
  })
})

describe('date added', () => {
  test.each([
    ['2021-03-04 10:00:00', '2021-03-04T10:00:00.000Z'],
    ['2021-07-04 10:00:00', '2021-07-04T09:00:00.000Z'],
    ['2021-07-04T10:00:00.123456Z', '2021-07-04T10:00:00.123Z'],
    ['2021-07-04T10:00:00-0700', '2021-07-04T17:00:00.000Z'],
    ['2021/3/4', '2021-03-04T12:00:00.000Z'],
    ['Sep 24, 2025', '2025-09-24T11:00:00.000Z'],
    ['4-Mar-2021', '2021-03-04T12:00:00.000Z'],
    ['Thursday, March 4th, 2021 9:05 PM', '2021-03-04T21:05:00.000Z'],
    ['4. März 2021', '2021-03-04T12:00:00.000Z'],
    ['1er février 2021', '2021-02-01T12:00:00.000Z']
  ])('%s is %s', (cell, expected) => {
    expect(importDateAdded(cell).createdAt).toBe(expected)
  })

  test.each([
    '2026-05-17',
    '2026-05-17 18:00:00'
  ])('%s, later today, is the import time', (cell) => {
    expect(importDateAdded(cell).createdAt).toBe('2026-05-17T10:00:00.000Z')
  })

  test.each([
    '04/03/2021',
    '25/03/2021',
    'March 2021',
    '2021-02-30',
    '44259',
    '2026-06-01'
  ])('%s is not used and stays in notes', (cell) => {
    expect(importDateAdded(cell))
      .toMatchObject({ createdAt: undefined, fields: { notes: `Date added: ${cell}` } })
  })

  test('0000-00-00 is no value', () => {
    expect(importDateAdded('0000-00-00'))
      .toMatchObject({ createdAt: undefined, fields: { notes: null } })
  })
})
