import { buildCollection } from '#test/support/builders.js'
import { importRow } from './import-steps.js'

test.each([
  ['42:27', 42],
  ['42:30', 43],
  ['1:05:10', 65],
  ['2:09:18', 120],
  ['42:27:00', 42],
  ['38', 38],
  ['38 mins', 38],
  ['0:20', 1],
  ['0:00', 80]
])('the length %s of a double LP gives %i minutes', (cell, expected) => {
  expect(importRow({ Length: cell, Format: '2xLP' }).minutesPerPlay).toBe(expected)
})

test.each([
  ['7", Single', 6],
  ['3x7"', 18],
  ['10"', 15],
  ['2x12", EP', 30],
  ['12", Album', 45],
  ['10", LP', 45],
  ['2xLP, Album + CD, Album', 90],
  ['LP + 7"', 51],
  ['5xLP, Comp + Box, Ltd', 120],
  ['Picture disc', 45],
  ['', 45]
])('the format %j gives %i minutes when the default is 45', (cell, expected) => {
  const collection = buildCollection({ settings: { defaultMinutesPerPlay: 45 } })
  expect(importRow({ Format: cell }, { collection }).minutesPerPlay).toBe(expected)
})
