import { DARK_THEME, LIGHT_THEME } from '#src/styles/themes.js'
import { TILE_COLORS } from '#src/styles/tile-colors.js'
import { getContrastRatio } from './contrast-ratio.js'

const SURFACE_ROLES = ['background', 'backgroundSecondary', 'backgroundElevated']

const pairWithSurfaces = (role) => SURFACE_ROLES.map((surfaceRole) => [role, surfaceRole])

// Add a pair here when a component draws one role on another.
const TEXT_PAIRS = [
  ...pairWithSurfaces('foreground'),
  ...pairWithSurfaces('foregroundMuted'),
  ...pairWithSurfaces('errorForeground'),
  ...pairWithSurfaces('dueForeground'),
  ['dueForeground', 'dueBackground'],
  ['foregroundMuted', 'dueBackground'],
  ['background', 'foreground'],
  ['primaryForeground', 'primary'],
  ['panelForeground', 'panelBackground'],
  ['panelForegroundMuted', 'panelBackground'],
  ['panelDueForeground', 'panelBackground']
]

const OUTLINE_PAIRS = [
  ['controlOutline', 'background'],
  ['controlOutline', 'backgroundElevated'],
  ['dueIndicatorOutline', 'dueIndicator']
]

test.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#767676', 4.54],
  ['#ff0000', '#ffffff', 4]
])('the reference colours %s and %s have a ratio of %d', (firstColor, secondColor, ratio) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(ratio, 2)
})

test('both themes define the same roles', () => {
  expect(Object.keys(DARK_THEME).sort()).toEqual(Object.keys(LIGHT_THEME).sort())
})

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME]
])('in the %s theme', (_, theme) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (role, surfaceRole) => {
    expect(getContrastRatio(theme[role], theme[surfaceRole])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(OUTLINE_PAIRS)('%s on %s reaches 3:1', (role, surfaceRole) => {
    expect(getContrastRatio(theme[role], theme[surfaceRole])).toBeGreaterThanOrEqual(3)
  })

  test.each(Object.entries(TILE_COLORS))(
    'the due dot or its ring reaches 3:1 on a %s tile',
    (_, { background }) => {
      const dotRatio = getContrastRatio(theme.dueIndicator, background)
      const ringRatio = getContrastRatio(theme.dueIndicatorOutline, background)
      expect(Math.max(dotRatio, ringRatio)).toBeGreaterThanOrEqual(3)
    }
  )
})

test.each(Object.entries(TILE_COLORS))('text on a %s tile reaches 4.5:1', (_, colors) => {
  expect(getContrastRatio(colors.foreground, colors.background)).toBeGreaterThanOrEqual(4.5)
})
