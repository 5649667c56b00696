import {
  calculatePlayRate,
  calculateStylusWear,
  projectStylusEnd
} from '#src/domain/stylus-wear.js'
import { buildId, buildRecordDocument, buildStylus } from '#test/support/builders.js'

/** Puts each play on a record of its own, linked to the stylus unless it sets `stylusId`. */
function buildUsage ({ plays = [], ...stylusFields }) {
  const stylus = buildStylus(stylusFields)
  const recordDocuments = plays.map((play) =>
    buildRecordDocument({ plays: [{ stylusId: stylus.id, ...play }] })
  )
  return { stylus, recordDocuments }
}

describe('calculateStylusWear', () => {
  const getWear = (usage) => calculateStylusWear(buildUsage(usage))

  test('leaves the whole rated life with no plays', () => {
    const wear = getWear({ ratedHours: 500 })
    expect(wear).toEqual({ usedHours: 0, remainingHours: 500, isDue: false })
  })

  test('counts three plays of 40 minutes as 2 of 500 hours', () => {
    const plays = [{ minutes: 40 }, { minutes: 40 }, { minutes: 40 }]
    const wear = getWear({ ratedHours: 500, plays })
    expect(wear).toEqual({ usedHours: 2, remainingHours: 498, isDue: false })
  })

  test('adds the hours already used', () => {
    const wear = getWear({ ratedHours: 500, initialHours: 120.5, plays: [{ minutes: 90 }] })
    expect(wear).toEqual({ usedHours: 122, remainingHours: 378, isDue: false })
  })

  test('ignores unlinked plays and the plays of another stylus', () => {
    const plays = [{ minutes: 30 }, { stylusId: null }, { stylusId: buildId() }]
    expect(getWear({ plays }).usedHours).toBe(0.5)
  })

  test('keeps counting used hours past the rated life, with none remaining', () => {
    const wear = getWear({ ratedHours: 1, plays: [{ minutes: 90 }] })
    expect(wear).toEqual({ usedHours: 1.5, remainingHours: 0, isDue: true })
  })

  test('leaves exactly 0 hours when decimal hours add up to the rated life', () => {
    const wear = getWear({ ratedHours: 3.6, initialHours: 3.3, plays: [{ minutes: 18 }] })
    expect(wear.remainingHours).toBe(0)
  })

  describe.each([
    { ratedHours: 500, initialHours: 449, minutes: 60 },
    { ratedHours: 1, initialHours: 0, minutes: 54 },
    { ratedHours: 7, initialHours: 6, minutes: 18 },
    { ratedHours: 333, initialHours: 299.4, minutes: 18 }
  ])('rated $ratedHours hours', ({ minutes, ...stylusFields }) => {
    test('is due with exactly 10% remaining', () => {
      expect(getWear({ ...stylusFields, plays: [{ minutes }] }).isDue).toBe(true)
    })

    test('is not due one minute earlier', () => {
      expect(getWear({ ...stylusFields, plays: [{ minutes: minutes - 1 }] }).isDue).toBe(false)
    })
  })
})

describe('calculatePlayRate', () => {
  const NOW = '2026-05-17T10:00:00.000Z'

  function getRate ({ now = NOW, ...usage }) {
    return calculatePlayRate({ ...buildUsage(usage), now: new Date(now) })
  }

  test.each([
    ['tomorrow', '2026-05-18', 1.5],
    ['today', '2026-05-17', 1.5],
    ['yesterday', '2026-05-16', 1.5],
    ['2 days ago', '2026-05-15', 0.75],
    ['29 days ago', '2026-04-18', 0.051724],
    ['30 days ago', '2026-04-17', 0.05],
    ['31 days ago', '2026-04-16', 0.05]
  ])('rates 90 minutes on a stylus installed %s (%s) at %d', (_, installedAt, expectedRate) => {
    const plays = [{ playedAt: NOW, minutes: 90 }]
    expect(getRate({ installedAt, plays })).toBeCloseTo(expectedRate, 6)
  })

  test('includes a play exactly 30 days old and excludes an older one', () => {
    const plays = [
      { playedAt: '2026-04-17T10:00:00.000Z', minutes: 90 },
      { playedAt: '2026-04-17T09:59:59.999Z', minutes: 120 }
    ]
    expect(getRate({ plays })).toBeCloseTo(0.05, 6)
  })

  test('excludes the hours already used', () => {
    expect(getRate({ installedAt: '2026-05-17', initialHours: 200 })).toBe(0)
  })

  test('excludes unlinked plays and the plays of another stylus', () => {
    const plays = [{ playedAt: NOW, stylusId: null }, { playedAt: NOW, stylusId: buildId() }]
    expect(getRate({ plays })).toBe(0)
  })

  // In 2026, London's clocks go forward on 29 March and back on 25 October.
  test.each([
    ['forward, at 00:30', '2026-03-27', '2026-03-30T23:30:00.000Z'],
    ['forward, at 23:30', '2026-03-27', '2026-03-31T22:30:00.000Z'],
    ['back, at 00:30', '2026-10-23', '2026-10-27T00:30:00.000Z'],
    ['back, at 23:30', '2026-10-23', '2026-10-27T23:30:00.000Z']
  ])('divides by 4 calendar days after the clocks go %s', (_, installedAt, now) => {
    expect(getRate({ installedAt, now, plays: [{ playedAt: now, minutes: 120 }] })).toBe(0.5)
  })
})

describe('projectStylusEnd', () => {
  const NOW = new Date('2026-05-17T10:00:00.000Z')

  test.each([
    { remainingHours: 498, hoursPerDay: 2, weekCount: 36, endDate: '2027-01-24' },
    { remainingHours: 364, hoursPerDay: 0.5, weekCount: 104, endDate: '2028-05-14' },
    { remainingHours: 11, hoursPerDay: 1, weekCount: 2, endDate: '2026-05-31' },
    { remainingHours: 10, hoursPerDay: 1, weekCount: 1, endDate: '2026-05-24' },
    { remainingHours: 3, hoursPerDay: 1, weekCount: 0, endDate: '2026-05-17' }
  ])('rounds $remainingHours h at $hoursPerDay h a day to $weekCount weeks', (row) => {
    const { remainingHours, hoursPerDay, weekCount, endDate } = row
    const projection = projectStylusEnd({ remainingHours, hoursPerDay, now: NOW })
    expect(projection).toEqual({ weekCount, endDate })
  })

  test.each([
    ['forward', '2026-03-25T23:30:00.000Z', '2026-04-01'],
    ['back', '2026-10-20T23:30:00.000Z', '2026-10-28']
  ])('keeps the local weekday when the clocks go %s', (_, now, expectedDate) => {
    const projection = projectStylusEnd({ remainingHours: 7, hoursPerDay: 1, now: new Date(now) })
    expect(projection.endDate).toBe(expectedDate)
  })

  test('gives no date at a play rate of 0', () => {
    expect(projectStylusEnd({ remainingHours: 500, hoursPerDay: 0, now: NOW })).toBeNull()
  })

  test('gives no date once the rated life is reached', () => {
    expect(projectStylusEnd({ remainingHours: 0, hoursPerDay: 1, now: NOW })).toBeNull()
  })
})
