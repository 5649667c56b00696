// The expected values use integer minutes and native dates, and share no code with the app.

import fc from 'fast-check'

import {
  calculatePlayRate,
  calculateStylusWear,
  projectStylusEnd
} from '#src/domain/stylus-wear.js'
import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'
import { buildId, buildRecordDocument, buildStylus } from '#test/support/builders.js'

const STYLUS_ID = buildId()
const MS_PER_DAY = 86_400_000

// A time is a day counted from 1 January 2026 and a local hour. The clocks change on days 87 and
// 297, when they skip or repeat hour 1.
const dayIndexArbitrary = fc.noBias(fc.oneof(
  fc.nat(1100),
  fc.integer({ min: 80, max: 120 }),
  fc.integer({ min: 290, max: 330 })
))
const hourArbitrary = fc.constantFrom(0, 2, 12, 23)
const playListsArbitrary = fc.array(fc.array(fc.record({
  stylusId: fc.constantFrom(STYLUS_ID, STYLUS_ID, buildId(), null),
  minutes: fc.integer({ min: 1, max: 120 }),
  ageDays: fc.nat(40)
})))

const getLocalTime = (dayIndex, hour) => new Date(2026, 0, 1 + dayIndex, hour)
const getUtcMidnight = (dayIndex) => new Date(Date.UTC(2026, 0, 1 + dayIndex))

function sumLinkedMinutes (plays) {
  return plays
    .filter(({ stylusId }) => stylusId === STYLUS_ID)
    .reduce((total, { minutes }) => total + minutes, 0)
}

function buildDocuments ({ playLists, dayIndex = 0, hour = 12 }) {
  return playLists.map((plays) => buildRecordDocument({
    plays: plays.map(({ stylusId, minutes, ageDays }) => {
      const playedAt = getLocalTime(dayIndex - ageDays, hour).toISOString()
      return { stylusId, minutes, playedAt }
    })
  }))
}

function assertProperty (arbitraries, predicate) {
  fc.assert(fc.property(fc.record(arbitraries), predicate), PROPERTY_OPTIONS)
}

test('wear equals the hours already used plus the linked minutes', () => {
  assertProperty({
    ratedHours: fc.integer({ min: 1, max: 40 }),
    initialHours: fc.nat(10),
    playLists: playListsArbitrary
  }, ({ ratedHours, initialHours, playLists }) => {
    const stylus = buildStylus({ id: STYLUS_ID, ratedHours, initialHours })
    const usedMinutes = initialHours * 60 + sumLinkedMinutes(playLists.flat())
    const remainingMinutes = Math.max(0, ratedHours * 60 - usedMinutes)

    const wear = calculateStylusWear({ stylus, recordDocuments: buildDocuments({ playLists }) })

    expect(wear).toEqual({
      usedHours: expect.closeTo(usedMinutes / 60, 9),
      remainingHours: expect.closeTo(remainingMinutes / 60, 9),
      isDue: remainingMinutes <= ratedHours * 6
    })
  })
})

test('every rated life becomes due on the minute that leaves 10%', () => {
  assertProperty({
    ratedHours: fc.integer({ min: 2, max: 5000 }),
    minutes: fc.constantFrom(59, 60, 61)
  }, ({ ratedHours, minutes }) => {
    const hourBeforeDue = (ratedHours * 9 - 10) / 10
    const stylus = buildStylus({ ratedHours, initialHours: hourBeforeDue })
    const recordDocuments = [buildRecordDocument({ plays: [{ stylusId: stylus.id, minutes }] })]

    expect(calculateStylusWear({ stylus, recordDocuments }).isDue).toBe(minutes >= 60)
  })
})

test('the play rate is the last 30 days of hours over the days installed, from 1 to 30', () => {
  assertProperty({
    dayIndex: dayIndexArbitrary,
    hour: hourArbitrary,
    installedDayCount: fc.integer({ min: -2, max: 40 }),
    playLists: playListsArbitrary
  }, ({ dayIndex, hour, installedDayCount, playLists }) => {
    const installedAt = getUtcMidnight(dayIndex - installedDayCount).toISOString().slice(0, 10)
    const recentMinutes = sumLinkedMinutes(playLists.flat().filter(({ ageDays }) => ageDays <= 30))
    const divisor = Math.max(1, Math.min(30, installedDayCount))

    const rate = calculatePlayRate({
      stylus: buildStylus({ id: STYLUS_ID, installedAt, initialHours: 100 }),
      recordDocuments: buildDocuments({ playLists, dayIndex, hour }),
      now: getLocalTime(dayIndex, hour)
    })

    expect(rate * 60 * divisor).toBeCloseTo(recentMinutes, 6)
  })
})

describe('the projected date', () => {
  const PROJECTION_ARBITRARIES = {
    dayIndex: dayIndexArbitrary,
    hour: hourArbitrary,
    remainingHours: fc.integer({ min: 1, max: 5000 }),
    hoursPerDay: fc.integer({ min: 1, max: 80 }).map((tenths) => tenths / 10)
  }

  function getProjectedDayCount ({ dayIndex, hour, remainingHours, hoursPerDay }) {
    const now = getLocalTime(dayIndex, hour)
    const { endDate } = projectStylusEnd({ remainingHours, hoursPerDay, now })
    return (new Date(endDate) - getUtcMidnight(dayIndex)) / MS_PER_DAY
  }

  test('is a whole number of weeks from today', () => {
    assertProperty(PROJECTION_ARBITRARIES, (input) => {
      expect(getProjectedDayCount(input) % 7).toBe(0)
    })
  })

  test('is within half a week of the exact end', () => {
    assertProperty(PROJECTION_ARBITRARIES, (input) => {
      const exactDayCount = input.remainingHours / input.hoursPerDay
      expect(Math.abs(getProjectedDayCount(input) - exactDayCount)).toBeLessThan(3.500001)
    })
  })
})
