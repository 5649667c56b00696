import { settingsSchema } from '#src/domain/settings-schema.js'
import { getFieldErrors } from './schema-errors.js'

test('defaults to the artist sort, the grid view and no export', () => {
  expect(settingsSchema.parse({ defaultMinutesPerPlay: '45' })).toStrictEqual({
    defaultMinutesPerPlay: 45,
    lastExportedAt: null,
    shelfSort: 'artist',
    shelfView: 'grid'
  })
})

test.each(['', '0', '121'])('rejects defaultMinutesPerPlay %j', (defaultMinutesPerPlay) => {
  expect(getFieldErrors(settingsSchema, { defaultMinutesPerPlay })).toEqual({
    defaultMinutesPerPlay: 'Enter whole minutes from 1 to 120'
  })
})
