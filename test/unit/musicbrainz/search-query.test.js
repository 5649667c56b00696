import {
  barcodeCriteriaSchema,
  buildSearchQuery,
  textCriteriaSchema
} from '#src/musicbrainz/search-query.js'

const buildTextQuery = (input) => buildSearchQuery(textCriteriaSchema.parse(input))

test('searches for the digits of a typed barcode', () => {
  const criteria = barcodeCriteriaSchema.parse({ barcode: '0 42282-85221 2' })
  expect(buildSearchQuery(criteria)).toBe('barcode:042282852212')
})

test.each([undefined, '', '1234567', '12345678 OR 1'])('rejects the barcode %j', (barcode) => {
  expect(barcodeCriteriaSchema.safeParse({ barcode }).error.issues)
    .toMatchObject([{ path: ['barcode'], message: 'A barcode has 8 to 14 digits' }])
})

test.each([
  [{ catalogNumber: ' CL 1355 ', artist: '', title: '' }, 'catno:"CL 1355"'],
  [{ artist: 'Miles Davis', title: 'Milestones' }, 'artist:"Miles Davis" AND release:"Milestones"'],
  [{ catalogNumber: '73', artist: 'New Order' }, 'catno:"73" AND artist:"New Order"'],
  [{ title: '"Heroes"' }, 'release:"\\"Heroes\\""']
])('searches for %j with %s', (input, expectedQuery) => {
  expect(buildTextQuery(input)).toBe(expectedQuery)
})

test.each([...'+-&|!(){}[]^"~*?:\\/'])('escapes the Lucene operator %s', (character) => {
  expect(buildTextQuery({ artist: `AC${character}DC` })).toBe(`artist:"AC\\${character}DC"`)
})

test('rejects a search whose fields are all blank', () => {
  expect(textCriteriaSchema.safeParse({ catalogNumber: ' ', artist: '' }).error.issues)
    .toMatchObject([{ message: 'Enter a catalogue number, or an artist and title' }])
})
