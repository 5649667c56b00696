import { getSideMinutes, parseFormat } from '#src/domain/record-format.js'

test.each([
  ['LP, Album, RE', 1, 'LP'],
  ['2xLP', 2, 'LP'],
  ['2×LP', 2, 'LP'],
  ['3LP', 3, 'LP'],
  ['Vinyl 2-LP', 2, 'LP'],
  ['LP x2', 2, 'LP'],
  ['Double LP', 2, 'LP'],
  ['Triple LP', 3, 'LP'],
  ['12" LP', 1, 'LP'],
  ['33 1/3 LP', 1, 'LP'],
  ['1972 LP', 1, 'LP'],
  ['10", LP', 1, '10"'],
  ['2x12", 45 RPM', 2, '12"'],
  ['12-inch', 1, '12"'],
  ['12', 1, '12"'],
  ['7”, Double A-side', 1, '7"'],
  ['45 rpm', 1, '7"'],
  ['2 × Vinyl', 2, null],
  ['Vinilo', 1, null]
])('reads %s as %i vinyl of type %s', (format, count, discType) => {
  expect(parseFormat(format)).toMatchObject([{ count, discType, isVinyl: true }])
})

test.each([
  'CD, Album', '2xCD', 'CDr', 'SACD', 'Cass', 'Kassette', 'Casete', 'K7', '8-Trk', 'DVD-V',
  '12xFile, MP3', 'Reel-To-Reel'
])('reads %s as another medium', (format) => {
  expect(parseFormat(format)).toMatchObject([{ isVinyl: false, isOtherMedium: true }])
})

test('reads an unknown format as neither vinyl nor another medium', () => {
  expect(parseFormat('Box, Ltd')).toMatchObject([{ isVinyl: false, isOtherMedium: false }])
})

test('splits a set into its media', () => {
  expect(parseFormat('LP + CD').map(({ isVinyl }) => isVinyl)).toEqual([true, false])
})

test.each([
  ['LP', 44, 22],
  ['2xLP + CD', 80, 20],
  ['LP + 7"', 46, 12],
  ['3x7"', 1, 1],
  [null, 40, 20]
])('one side of %s at %i minutes lasts %i', (format, minutesPerPlay, expected) => {
  expect(getSideMinutes({ format, minutesPerPlay })).toBe(expected)
})
