import { getTileColors } from '#src/styles/tile-colors.js'
import { buildList } from '#test/support/builders.js'

// Collectors recognise a record by its colour, so a release must not change these.
test.each([
  ['Kind of Blue', '#1d3f8f'],
  ['Rumours', '#1d3f8f'],
  ['Dummy', '#26231f'],
  ['Ágætis byrjun', '#8f3f26'],
  ['風街ろまん', '#e4dccb'],
  ['🎷', '#f0c3b8']
])('the tile of %s is %s', (title, expectedColor) => {
  expect(getTileColors(title).background).toBe(expectedColor)
})

describe('1,200 similar titles', () => {
  const colors = buildList(1200, (index) => getTileColors(`Volume ${index}`).background)
  const tileCounts = [...new Set(colors)].map((color) =>
    colors.filter((otherColor) => otherColor === color).length
  )

  test('use all 12 colours', () => {
    expect(tileCounts).toHaveLength(12)
  })

  test('use no colour for more than 130 tiles', () => {
    expect(Math.max(...tileCounts)).toBeLessThanOrEqual(130)
  })
})
