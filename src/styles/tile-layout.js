// Fits a tile's text by arithmetic on glyph widths, so that tiles render without measuring.

// Measurements are for a tile of REFERENCE_SIZE and scale with the tile.
const REFERENCE_SIZE = 175
const PADDING = 12
const DOT_SIZE = 16
const DOT_INSET = 8
const FOOTER_GAP = 6
const FOOTER_FONT_SIZE = 11
const TWO_LINE_FOOTER_FONT_SIZE = 13
const MAX_FOOTER_FONT_SIZE = 15
const TITLE_FONT_SIZES = [31, 24, 20, 17, 14]

const TITLE_LINE_HEIGHT_RATIO = 1.25
const FOOTER_LINE_HEIGHT_RATIO = 1.35

// Commit Mono's glyphs are 0.6 em wide. The other widths are upper bounds for system fallbacks.
const MONOSPACE_WIDTH_EM = 0.6
const FALLBACK_WIDTH_EM = 0.8
const FULL_WIDTH_EM = 1.05
const EMOJI_WIDTH_EM = 1.4
const MONOSPACE_PATTERN = /[ -\u017f\u2010-\u2026]/
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7ff\uf900-\uffef]/
// A line can break after a space or a hyphen, and around a CJK character.
const SEGMENT_PATTERN = /(?:[\u2e80-\ud7ff]|[^ \u2e80-\ud7ff-]+-*|-+)\s*/g

function getCharacterWidthEm (character) {
  if (MONOSPACE_PATTERN.test(character)) return MONOSPACE_WIDTH_EM
  if (FULL_WIDTH_PATTERN.test(character)) return FULL_WIDTH_EM
  return character.length > 1 ? EMOJI_WIDTH_EM : FALLBACK_WIDTH_EM
}

function getTextWidthEm (text) {
  return [...text].reduce((total, character) => total + getCharacterWidthEm(character), 0)
}

/** Returns the number of lines that `segments` wrap to, or Infinity when one is too wide. */
function countLines ({ segments, lineWidthEm }) {
  let lineCount = 1
  let usedWidthEm = 0
  for (const segment of segments) {
    const widthEm = getTextWidthEm(segment.trimEnd())
    if (widthEm > lineWidthEm) return Infinity
    if (usedWidthEm + widthEm > lineWidthEm) {
      lineCount += 1
      usedWidthEm = 0
    }
    usedWidthEm += getTextWidthEm(segment)
  }
  return lineCount
}

function fitTitle ({ title, width, height, fontSizes }) {
  const segments = title.match(SEGMENT_PATTERN) ?? []
  const candidates = fontSizes.map((fontSize) => {
    const lineHeight = Math.round(fontSize * TITLE_LINE_HEIGHT_RATIO)
    return { width, fontSize, lineHeight, maxLineCount: Math.floor(height / lineHeight) }
  })
  const largestFit = candidates.find(({ fontSize, maxLineCount }) =>
    countLines({ segments, lineWidthEm: (width - 1) / fontSize }) <= maxLineCount
  )
  return largestFit ?? candidates.at(-1)
}

/** Returns the measurements of a square tile of `size` points at the system's `fontScale`. */
export function calculateTileLayout ({ title, size, fontScale }) {
  const tileScale = size / REFERENCE_SIZE
  // The title grows with the tile. Everything else grows less.
  const detailScale = Math.max(1, Math.sqrt(tileScale))
  const padding = Math.round(PADDING * Math.min(tileScale, detailScale))
  const dotSize = Math.round(DOT_SIZE * Math.min(tileScale, detailScale))

  const preferredFontSize = FOOTER_FONT_SIZE * Math.max(detailScale, fontScale)
  const footerFontSize = Math.floor(Math.min(preferredFontSize, MAX_FOOTER_FONT_SIZE * tileScale))
  const footer = {
    gap: FOOTER_GAP,
    fontSize: footerFontSize,
    lineHeight: Math.round(footerFontSize * FOOTER_LINE_HEIGHT_RATIO),
    maxLineCount: footerFontSize > TWO_LINE_FOOTER_FONT_SIZE * tileScale ? 2 : 1
  }
  const footerHeight = footer.maxLineCount * footer.lineHeight + 2 * FOOTER_GAP

  return {
    padding,
    dot: { size: dotSize, inset: DOT_INSET },
    footer,
    title: fitTitle({
      title,
      // The dot's column is always reserved, so that a title does not move when it becomes due.
      width: size - padding - DOT_INSET - dotSize - 2,
      height: size - 2 * padding - footerHeight,
      fontSizes: TITLE_FONT_SIZES.map((fontSize) =>
        Math.max(Math.floor(fontSize * tileScale), footerFontSize)
      )
    })
  }
}
