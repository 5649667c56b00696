import { useWindowDimensions } from 'react-native'

import { MAX_PAGE_WIDTH, SCREEN_MARGIN } from '#src/styles/spacing.js'

/** The narrowest content, at text scale 1, that has room for two columns of text. */
const MIN_TWO_COLUMN_WIDTH = 260
const MIN_TALL_SCREEN_HEIGHT = 740

/** `isLargeText` is true when side-by-side content must stack. */
export function useLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const contentWidth = Math.min(width, MAX_PAGE_WIDTH) - 2 * SCREEN_MARGIN
  return {
    contentWidth,
    fontScale,
    isLargeText: contentWidth / fontScale < MIN_TWO_COLUMN_WIDTH,
    isShortScreen: height < MIN_TALL_SCREEN_HEIGHT
  }
}
