import { Dimensions } from 'react-native'

import { CAPPED_FONT_SCALE, FONT_FAMILIES, TEXT_STYLES } from '#src/styles/typography.js'

const TEXT_SELECTOR = '[dir=auto]:not([dir=auto] *)'
const CAPPED_SELECTOR = '[role=tablist], [data-testid=page-header]'
// Text that sets `allowFontScaling={false}`.
const UNSCALED_SELECTOR = '[data-testid=record-tile], [data-testid=thumbnail], [role=slider]'

function getElementScale ({ element, fontScale }) {
  if (element.closest(UNSCALED_SELECTOR)) return 1
  const isDisplayType = window.getComputedStyle(element).fontFamily.includes(FONT_FAMILIES.display)
  const isCapped = isDisplayType || element.closest(CAPPED_SELECTOR) !== null
  return isCapped ? Math.min(fontScale, CAPPED_FONT_SCALE) : fontScale
}

/** Simulates the system text size, which react-native-web fixes at 1. */
export function simulateFontScale (fontScale) {
  if (fontScale === 1) return

  const getUnscaledDimensions = Dimensions.get.bind(Dimensions)
  const scaledDimensions = new WeakMap()
  Dimensions.get = (name) => {
    const dimensions = getUnscaledDimensions(name)
    if (!scaledDimensions.has(dimensions)) {
      scaledDimensions.set(dimensions, { ...dimensions, fontScale })
    }
    // `zoom` would also scale an input's padding, which a phone does not.
    for (const input of document.querySelectorAll('input, textarea')) {
      input.style.zoom = 1
      input.style.fontSize = `${TEXT_STYLES.body.fontSize * fontScale}px`
    }
    return scaledDimensions.get(dimensions)
  }

  const observer = new window.MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (element.style.zoom === '') element.style.zoom = getElementScale({ element, fontScale })
    }
    // `zoom` would also scale an input's padding, which a phone does not.
    for (const input of document.querySelectorAll('input, textarea')) {
      input.style.zoom = 1
      input.style.fontSize = `${TEXT_STYLES.body.fontSize * fontScale}px`
    }
  })
  observer.observe(document.body, { childList: true, subtree: true })
}
