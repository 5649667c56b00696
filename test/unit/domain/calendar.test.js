// In 2026, London's clocks go forward on 29 March and back on 25 October.

import {
  getCalendarDate,
  getStartOfDayTimestamp,
  getTimestampDaysAgo
} from '#src/domain/calendar.js'

test.each([
  ['2026-01-10T23:30:00.000Z', '2026-01-10'],
  ['2026-07-10T23:30:00.000Z', '2026-07-11']
])('the local date of %s is %s', (timestamp, expectedDate) => {
  expect(getCalendarDate(new Date(timestamp))).toBe(expectedDate)
})

test.each([
  ['2026-07-11', '2026-07-10T23:00:00.000Z'],
  ['2026-03-29T12:00:00.000Z', '2026-03-29T00:00:00.000Z'],
  ['2026-10-25T12:00:00.000Z', '2026-10-24T23:00:00.000Z']
])('the local day of %s starts at %s', (time, expectedTimestamp) => {
  expect(getStartOfDayTimestamp(time)).toBe(expectedTimestamp)
})

test.each([
  ['forward', '2026-04-10T11:00:00.000Z', '2026-03-11T12:00:00.000Z'],
  ['back', '2026-11-10T12:00:00.000Z', '2026-10-11T11:00:00.000Z']
])('30 days ago has the same local time after the clocks go %s', (_, now, expectedTimestamp) => {
  expect(getTimestampDaysAgo({ now: new Date(now), dayCount: 30 })).toBe(expectedTimestamp)
})
