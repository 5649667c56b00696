import fc from 'fast-check'

import {
  formatCount,
  formatDate,
  formatDay,
  formatDuration,
  formatHours,
  formatPrice,
  formatTime,
  joinDetails
} from '#src/domain/display-format.js'
import { getGradeName } from '#src/domain/grades.js'
import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'

test.each([
  [0, '0 plays'],
  [1, '1 play'],
  [999, '999 plays'],
  [1000, '1,000 plays'],
  [1_234_567, '1,234,567 plays']
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'play')).toBe(expectedText)
})

test.each([
  [0, '0.0'],
  [2, '2.0'],
  [498, '498.0'],
  [0.15, '0.2'],
  [0.6667, '0.7'],
  [999.96, '1,000.0']
])('formats %d hours as "%s"', (hours, expectedText) => {
  expect(formatHours(hours)).toBe(expectedText)
})

test('rounds every whole number of minutes to the nearest tenth of an hour, halves up', () => {
  fc.assert(fc.property(fc.nat(300_000), (minutes) => {
    const tenths = Number(formatHours(minutes / 60).replace(/\D/g, ''))
    expect(tenths).toBe(Math.floor((minutes + 3) / 6))
  }), PROPERTY_OPTIONS)
})

test.each([
  [59, '59 min'],
  [60, '1.0 h'],
  [90, '1.5 h']
])('formats a duration of %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText)
})

test.each([
  [12.5, 'GBP', '£12.50'],
  [0, 'GBP', '£0.00'],
  [1200, 'EUR', '€1,200.00'],
  [3000, 'JPY', 'JP¥3,000'],
  [5, 'ZZZ', 'ZZZ\u00a05.00']
])('formats a price of %d %s as "%s"', (amount, currency, expectedText) => {
  expect(formatPrice({ amount, currency })).toBe(expectedText)
})

test.each([
  ['2026-07-04', '4 Jul 2026'],
  ['2026-07-04T23:30:00.000Z', '5 Jul 2026']
])('formats %s as the local date "%s"', (time, expectedText) => {
  expect(formatDate(time)).toBe(expectedText)
})

test.each([
  ['2026-01-04T20:05:00.000Z', '20:05'],
  ['2026-07-04T23:30:00.000Z', '00:30']
])('formats %s as the local time "%s"', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText)
})

test.each([
  ['2026-03-29T23:00:00.000Z', 'Today'],
  ['2026-03-29T22:59:59.999Z', 'Yesterday'],
  ['2026-03-29T00:00:00.000Z', 'Yesterday'],
  ['2026-03-28T23:59:59.999Z', '28 Mar 2026']
])('at 00:30 on the day after the clocks go forward, %s is "%s"', (time, expectedText) => {
  expect(formatDay({ time, now: new Date('2026-03-29T23:30:00.000Z') })).toBe(expectedText)
})

test('joins details and omits the empty ones', () => {
  expect(joinDetails([1959, null, 'Columbia', '', 'CL 1355'])).toBe('1959 · Columbia · CL 1355')
})

test.each([
  ['VG+', 'Very Good Plus'],
  ['Generic', 'Generic'],
  ['None', 'No sleeve'],
  [null, 'Not graded']
])('names the grade %j "%s"', (grade, expectedName) => {
  expect(getGradeName(grade)).toBe(expectedName)
})
