import { stylusFieldsSchema, stylusSchema } from '#src/domain/stylus-schema.js'
import { buildStylus } from '#test/support/builders.js'
import { getFieldErrors } from './schema-errors.js'

const getErrors = (input) => getFieldErrors(stylusFieldsSchema, buildStylus(input))

test.each([
  ['name', ' Ortofon 2M Blue ', 'Ortofon 2M Blue'],
  ['ratedHours', '1', 1],
  ['ratedHours', '5000', 5000],
  ['ratedHours', '750.5', 750.5],
  ['ratedHours', '750,5', 750.5],
  ['initialHours', undefined, 0],
  ['initialHours', '', 0],
  ['initialHours', '12.25', 12.25],
  ['initialHours', '5000', 5000],
  ['cleanThresholdPlays', '1', 1],
  ['cleanThresholdPlays', '1000', 1000]
])('reads %s %j as %j', (fieldName, value, expectedValue) => {
  const fields = stylusFieldsSchema.parse(buildStylus({ [fieldName]: value }))
  expect(fields[fieldName]).toBe(expectedValue)
})

test.each([
  ['name', ' ', 'Enter a name'],
  ['ratedHours', '0', 'Rated life must be more than zero'],
  ['ratedHours', '0.0', 'Rated life must be more than zero'],
  ['ratedHours', 0, 'Rated life must be more than zero'],
  ['ratedHours', '-500', 'Rated life must be more than zero'],
  ['ratedHours', '0.5', 'Enter a rated life from 1 to 5000 hours'],
  ['ratedHours', '5000.1', 'Enter a rated life from 1 to 5000 hours'],
  ['ratedHours', '1,000', 'Enter a rated life from 1 to 5000 hours'],
  ['ratedHours', '', 'Enter a rated life from 1 to 5000 hours'],
  ['ratedHours', undefined, 'Enter a rated life from 1 to 5000 hours'],
  ['initialHours', '-1', 'Enter hours from 0 to 5000'],
  ['initialHours', '5001', 'Enter hours from 0 to 5000'],
  ['initialHours', 'some', 'Enter hours from 0 to 5000'],
  ['cleanThresholdPlays', '', 'Enter a whole number from 1 to 1000'],
  ['cleanThresholdPlays', '0', 'Enter a whole number from 1 to 1000'],
  ['cleanThresholdPlays', '2.5', 'Enter a whole number from 1 to 1000'],
  ['cleanThresholdPlays', '1001', 'Enter a whole number from 1 to 1000']
])('rejects %s %j with "%s"', (fieldName, value, expectedMessage) => {
  expect(getErrors({ [fieldName]: value })).toEqual({ [fieldName]: expectedMessage })
})

test.each([
  '2026-02-30',
  '2026-01-01T00:00:00.000Z'
])('rejects installedAt %s, which is not a calendar date', (installedAt) => {
  expect(Object.keys(getErrors({ installedAt }))).toEqual(['installedAt'])
})

test('leaves a stored stylus unchanged', () => {
  const stylus = buildStylus({ initialHours: 12.5, active: false, retiredAt: '2026-06-30' })
  expect(stylusSchema.parse(stylus)).toStrictEqual(stylus)
})
