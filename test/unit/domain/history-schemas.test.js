import { createEditedCleaningSchema, createEditedPlaySchema } from '#src/domain/history-schemas.js'
import { buildCleaning, buildPlay } from '#test/support/builders.js'
import { getFieldErrors } from './schema-errors.js'

const NOW = new Date('2026-05-17T10:00:00.000Z')

const playSchema = createEditedPlaySchema({ now: NOW })
const cleaningSchema = createEditedCleaningSchema({ now: NOW })

describe.each([
  ['playedAt', playSchema, buildPlay],
  ['cleanedAt', cleaningSchema, buildCleaning]
])('%s', (fieldName, schema, buildEntry) => {
  test('accepts the current time', () => {
    const entry = buildEntry({ [fieldName]: '2026-05-17T10:00:00.000Z' })
    expect(schema.parse(entry)).toStrictEqual(entry)
  })

  test('converts a time with an offset to UTC', () => {
    const entry = buildEntry({ [fieldName]: '2026-05-17T10:30:00+01:00' })
    expect(schema.parse(entry)[fieldName]).toBe('2026-05-17T09:30:00.000Z')
  })

  test.each([
    '2026-05-17T10:00:00.001Z',
    '2026-05-17T09:30:00-01:00'
  ])('rejects the future time %s', (timestamp) => {
    expect(getFieldErrors(schema, buildEntry({ [fieldName]: timestamp }))).toEqual({
      [fieldName]: 'Choose a time that is not in the future'
    })
  })
})

test.each(['', '0', '121'])('rejects a play of %j minutes', (minutes) => {
  expect(getFieldErrors(playSchema, buildPlay({ minutes }))).toEqual({
    minutes: 'Enter whole minutes from 1 to 120'
  })
})
