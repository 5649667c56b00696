/** None is amber, which is reserved for "due". */
export const TILE_COLORS = {
  cobalt: { background: '#1d3f8f', foreground: '#eef0f6' },
  forest: { background: '#16493c', foreground: '#e3eedb' },
  pink: { background: '#f0c3b8', foreground: '#3b1512' },
  charcoal: { background: '#26231f', foreground: '#f1ebe0' },
  sky: { background: '#a9c9dc', foreground: '#0f2a3a' },
  plum: { background: '#5b2547', foreground: '#f8e2ea' },
  sage: { background: '#bccaa3', foreground: '#1e2a12' },
  rust: { background: '#8f3f26', foreground: '#fdeee2' },
  sand: { background: '#e4dccb', foreground: '#23211d' },
  teal: { background: '#0f6470', foreground: '#e4f5f3' },
  lilac: { background: '#c8bde3', foreground: '#241a45' },
  slate: { background: '#4b5568', foreground: '#eef0f4' }
}

const COLOR_PAIRS = Object.values(TILE_COLORS)
const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** Selects a colour pair by the 32-bit FNV-1a hash of `title`. */
export function getTileColors (title) {
  let hash = FNV_OFFSET_BASIS
  for (const character of title) {
    hash = Math.imul(hash ^ character.codePointAt(0), FNV_PRIME) >>> 0
  }
  return COLOR_PAIRS[hash % COLOR_PAIRS.length]
}
