import fc from 'fast-check'

import { calculateTileLayout } from '#src/styles/tile-layout.js'
import { PROPERTY_OPTIONS } from '#test/support/arbitraries.js'

const GLYPH_WIDTH_EM = 0.6

// The Shelf and Record detail on phones from 320 to 430 points wide.
const TILES = [
  { size: 140, fontScale: 0.85 },
  { size: 140, fontScale: 1.1 },
  { size: 175, fontScale: 1 },
  { size: 175, fontScale: 1.35 },
  { size: 187, fontScale: 2 },
  { size: 187, fontScale: 3.1 },
  { size: 288, fontScale: 3.1 },
  { size: 398, fontScale: 2 }
]

/** Wraps `title` at spaces, in whole monospace columns. */
function wrapTitle ({ title, width, fontSize }) {
  const columnCount = Math.floor(width / (fontSize * GLYPH_WIDTH_EM))
  const lines = title.match(new RegExp(`\\S.{0,${columnCount - 1}}(?= |$)|\\S+`, 'g'))
  return { columnCount, lines }
}

// A 175-point tile leaves 137 by 124 points for the title. That is 3 lines of 7 columns at size 31,
// 4 of 9 at 24, 5 of 11 at 20, 6 of 13 at 17 and 7 of 16 at 14.
test.each([
  ['Rumours', 31],
  ['Kind of Blue', 31],
  ['Thriller', 24],
  ['Unknown Pleasures', 24],
  ['The Dark Side of the Moon', 24],
  ['Innervisions', 17],
  ['In the Court of the Crimson King', 20],
  ['The Rise and Fall of Ziggy Stardust and the Spiders from Mars', 17],
  ['Californication', 14],
  ['Southernplayalisticadillacmuzik', 14],
  ['Ágætis byrjun', 31],
  ['Группа крови', 24],
  ['風街ろまん', 31]
])('sets %s at size %i on a 175-point tile', (title, expectedFontSize) => {
  const layout = calculateTileLayout({ title, size: 175, fontScale: 1 })
  expect(layout.title.fontSize).toBe(expectedFontSize)
})

test('truncates a title of 200 characters at the smallest size', () => {
  const layout = calculateTileLayout({ title: 'long '.repeat(40), size: 175, fontScale: 1 })
  expect(layout.title).toMatchObject({ fontSize: 14, maxLineCount: 6 })
})

test('doubles the title size on a tile of twice the size', () => {
  expect(calculateTileLayout({ title: 'Low', size: 350, fontScale: 1 }).title.fontSize).toBe(62)
})

test.each([
  [1, 16],
  [2, 22],
  [3.1, 34]
])('at text scale %d sets the artist at size %i', (fontScale, expectedFontSize) => {
  const { footer } = calculateTileLayout({ title: 'Low', size: 398, fontScale })
  expect(footer.fontSize).toBe(expectedFontSize)
})

describe.each(TILES)('on a $size-point tile at text scale $fontScale', ({ size, fontScale }) => {
  const getLayout = (title) => calculateTileLayout({ title, size, fontScale })
  const titleArbitrary = fc
    .array(fc.integer({ min: 1, max: 14 }), { minLength: 1, maxLength: 12 })
    .map((wordLengths) => wordLengths.map((length) => 'x'.repeat(length)).join(' '))

  test('the title ends before the due dot', () => {
    const { padding, title, dot } = getLayout('Rumours')
    expect(padding + title.width).toBeLessThanOrEqual(size - dot.inset - dot.size)
  })

  test('any title has at least one line, and its lines end above the artist', () => {
    fc.assert(fc.property(titleArbitrary, (text) => {
      const { padding, title, footer } = getLayout(text)
      const footerTop = size - padding - footer.maxLineCount * footer.lineHeight - footer.gap

      expect(title.maxLineCount).toBeGreaterThanOrEqual(1)
      expect(padding + title.maxLineCount * title.lineHeight).toBeLessThan(footerTop)
    }), PROPERTY_OPTIONS)
  })

  test('a title above the smallest size shows whole, with no broken word', () => {
    const smallestFontSize = getLayout('x'.repeat(200)).title.fontSize

    fc.assert(fc.property(titleArbitrary, (title) => {
      const { width, fontSize, maxLineCount } = getLayout(title).title
      const { columnCount, lines } = wrapTitle({ title, width, fontSize })
      const isWhole =
        lines.length <= maxLineCount && lines.every((line) => line.length <= columnCount)

      expect(isWhole || fontSize === smallestFontSize).toBe(true)
    }), PROPERTY_OPTIONS)
  })
})

test('gives the title a line at the largest iOS text scale', () => {
  const layout = calculateTileLayout({ title: 'Kind of Blue', size: 187, fontScale: 3.571 })
  expect(layout.title.maxLineCount).toBeGreaterThanOrEqual(1)
})

test('does not expect a line break at a no-break space', () => {
  const layout = calculateTileLayout({ title: 'Pet\u00a0Sounds', size: 175, fontScale: 1 })
  expect(layout.title.fontSize).toBe(20)
})
