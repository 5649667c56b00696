// https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio

function getLinearChannel (hexPair) {
  const channel = parseInt(hexPair, 16) / 255
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
}

function getRelativeLuminance (color) {
  const [red, green, blue] = color.match(/^#(..)(..)(..)$/).slice(1).map(getLinearChannel)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** Returns the contrast ratio, from 1 to 21, of two opaque `#rrggbb` colours. */
export function getContrastRatio (firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}
