import { wantItemFieldsSchema, wantItemSchema } from '#src/domain/want-item-schema.js'
import { buildWantItem } from '#test/support/builders.js'
import { getFieldErrors } from './schema-errors.js'

test.each([
  ['targetPrice', '12.50', 12.5],
  ['targetPrice', '12,50', 12.5],
  ['targetPrice', '12.', 12],
  ['targetPrice', '.5', 0.5],
  ['targetPrice', '0', 0],
  ['targetPrice', '999999999', 999_999_999],
  ['targetPrice', '', null],
  ['targetPrice', undefined, null],
  ['currency', ' eur ', 'EUR'],
  ['formatNote', ' ', null]
])('reads %s %j as %j', (fieldName, value, expectedValue) => {
  const fields = wantItemFieldsSchema.parse(buildWantItem({ [fieldName]: value }))
  expect(fields[fieldName]).toBe(expectedValue)
})

test.each([
  ['title', '', 'Enter a title'],
  ['artist', '', 'Enter an artist'],
  ['targetPrice', '-0.01', 'Target price must be zero or more'],
  ['targetPrice', '1,200', 'Enter a price such as 12.50 or 1200'],
  ['targetPrice', '1.200,50', 'Enter a price such as 12.50 or 1200'],
  ['targetPrice', '£12', 'Enter a price such as 12.50 or 1200'],
  ['targetPrice', '1000000000', 'Enter a price of nine digits or fewer'],
  ['currency', '', 'Enter a three-letter code, such as GBP'],
  ['currency', 'US$', 'Enter a three-letter code, such as GBP'],
  ['currency', 'EURO', 'Enter a three-letter code, such as GBP']
])('rejects %s %j with "%s"', (fieldName, value, expectedMessage) => {
  const errors = getFieldErrors(wantItemFieldsSchema, buildWantItem({ [fieldName]: value }))
  expect(errors).toEqual({ [fieldName]: expectedMessage })
})

test('leaves a stored want item unchanged', () => {
  const wantItem = buildWantItem({ formatNote: 'Mono', targetPrice: 24.99 })
  expect(wantItemSchema.parse(wantItem)).toStrictEqual(wantItem)
})
