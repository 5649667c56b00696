import { createRecordFieldsSchema, createRecordSchema } from '#src/domain/record-schema.js'
import { buildRecord } from '#test/support/builders.js'
import { getFieldErrors } from './schema-errors.js'

const NOW = new Date('2026-05-17T10:00:00.000Z')
const REQUIRED_INPUT = { title: 'Kind of Blue', artist: 'Miles Davis', minutesPerPlay: '40' }

const schema = createRecordFieldsSchema({ now: NOW })

const parseFields = (input) => schema.parse({ ...REQUIRED_INPUT, ...input })
const getErrors = (input) => getFieldErrors(schema, { ...REQUIRED_INPUT, ...input })

test('outputs null for every optional field that is missing', () => {
  expect(parseFields({})).toStrictEqual({
    title: 'Kind of Blue',
    artist: 'Miles Davis',
    year: null,
    label: null,
    catalogNumber: null,
    barcode: null,
    matrix: null,
    mediaGrade: null,
    sleeveGrade: null,
    format: null,
    minutesPerPlay: 40,
    location: null,
    notes: null,
    musicbrainzReleaseId: null
  })
})

test.each([
  ['title', '  Blue  ', 'Blue'],
  ['title', '4', '4'],
  ['label', '   ', null],
  ['notes', ' Side one\nSide two ', 'Side one\nSide two'],
  ['year', '', null],
  ['year', ' 1900 ', 1900],
  ['year', '2027', 2027],
  ['year', 1959, 1959],
  ['barcode', '', null],
  ['barcode', '01234567', '01234567'],
  ['barcode', '01234567890123', '01234567890123'],
  ['barcode', '0 42282-85221 2', '042282852212'],
  ['minutesPerPlay', '1', 1],
  ['minutesPerPlay', '120', 120],
  ['sleeveGrade', 'Generic', 'Generic'],
  ['sleeveGrade', 'None', 'None']
])('reads %s %j as %j', (fieldName, value, expectedValue) => {
  expect(parseFields({ [fieldName]: value })[fieldName]).toBe(expectedValue)
})

test.each([
  ['title', undefined, 'Enter a title'],
  ['title', '', 'Enter a title'],
  ['title', ' \t ', 'Enter a title'],
  ['artist', '', 'Enter an artist'],
  ['year', '1899', 'Enter a year from 1900 to 2027'],
  ['year', '2028', 'Enter a year from 1900 to 2027'],
  ['year', '0', 'Enter a year from 1900 to 2027'],
  ['year', '1959.5', 'Enter a year from 1900 to 2027'],
  ['year', '2e3', 'Enter a year from 1900 to 2027'],
  ['year', '1970s', 'Enter a year from 1900 to 2027'],
  ['barcode', '1234567', 'A barcode has 8 to 14 digits'],
  ['barcode', '123 4567', 'A barcode has 8 to 14 digits'],
  ['barcode', '123456789012345', 'A barcode has 8 to 14 digits'],
  ['barcode', '12345678X', 'A barcode has 8 to 14 digits'],
  ['barcode', '--', 'A barcode has 8 to 14 digits'],
  ['minutesPerPlay', '', 'Enter whole minutes from 1 to 120'],
  ['minutesPerPlay', '0', 'Enter whole minutes from 1 to 120'],
  ['minutesPerPlay', '-5', 'Enter whole minutes from 1 to 120'],
  ['minutesPerPlay', '121', 'Enter whole minutes from 1 to 120'],
  ['minutesPerPlay', '40.5', 'Enter whole minutes from 1 to 120'],
  ['minutesPerPlay', '42:30', 'Enter whole minutes from 1 to 120']
])('rejects %s %j with "%s"', (fieldName, value, expectedMessage) => {
  expect(getErrors({ [fieldName]: value })).toEqual({ [fieldName]: expectedMessage })
})

describe.each([
  ['title', 200, 'Use 200 characters or fewer'],
  ['artist', 200, 'Use 200 characters or fewer'],
  ['label', 500, 'Use 500 characters or fewer'],
  ['catalogNumber', 500, 'Use 500 characters or fewer'],
  ['format', 500, 'Use 500 characters or fewer'],
  ['location', 500, 'Use 500 characters or fewer'],
  ['matrix', 2000, 'Use 2,000 characters or fewer'],
  ['notes', 10_000, 'Use 10,000 characters or fewer']
])('%s', (fieldName, maxLength, expectedMessage) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(getErrors({ [fieldName]: 'x'.repeat(maxLength) })).toEqual({})
  })

  test(`rejects ${maxLength + 1} characters`, () => {
    const errors = getErrors({ [fieldName]: 'x'.repeat(maxLength + 1) })
    expect(errors).toEqual({ [fieldName]: expectedMessage })
  })
})

test.each(['M', 'NM', 'VG+', 'VG', 'G+', 'G', 'F', 'P'])('accepts %s for both grades', (grade) => {
  expect(getErrors({ mediaGrade: grade, sleeveGrade: grade })).toEqual({})
})

test.each([
  ['mediaGrade', 'Generic'],
  ['mediaGrade', 'None'],
  ['sleeveGrade', 'EX']
])('rejects %s %s', (fieldName, grade) => {
  expect(Object.keys(getErrors({ [fieldName]: grade }))).toEqual([fieldName])
})

test('reports every invalid field at once', () => {
  const errors = getErrors({ title: '', artist: '', year: '59' })
  expect(Object.keys(errors)).toEqual(['title', 'artist', 'year'])
})

test('leaves a stored record unchanged', () => {
  const record = buildRecord({ year: 1959, barcode: '042282852212', mediaGrade: 'VG+' })
  expect(createRecordSchema({ now: NOW }).parse(record)).toStrictEqual(record)
})
