// Weights are selected by family: with `fontWeight`, Android can fall back to the system font.
export const FONT_FAMILIES = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-700Regular',
  display: 'DepartureMono-Regular'
}

/** The largest text scale of the tab bar, navigation headers and display type. */
export const CAPPED_FONT_SCALE = 1.2

const { regular, bold, display } = FONT_FAMILIES
const BODY = { fontSize: 15, lineHeight: 21 }
const SECONDARY = { fontSize: 13, lineHeight: 18 }
const SMALL = { fontSize: 12, lineHeight: 16 }
const UPPERCASE = { textTransform: 'uppercase', letterSpacing: 0.6 }

export const TEXT_STYLES = {
  body: { ...BODY, fontFamily: regular },
  bodyStrong: { ...BODY, fontFamily: bold },
  secondary: { ...SECONDARY, fontFamily: regular },
  secondaryStrong: { ...SECONDARY, fontFamily: bold },
  small: { ...SMALL, fontFamily: regular },
  label: { ...SMALL, ...UPPERCASE, fontFamily: regular },
  button: { ...BODY, ...UPPERCASE, fontFamily: bold },
  buttonSmall: { ...SECONDARY, ...UPPERCASE, fontFamily: bold },
  tab: { fontSize: 11, lineHeight: 16, ...UPPERCASE, fontFamily: regular },
  tabStrong: { fontSize: 11, lineHeight: 16, ...UPPERCASE, fontFamily: bold },
  title: { fontSize: 33, lineHeight: 38, textTransform: 'uppercase', fontFamily: display },
  heading: { fontSize: 22, lineHeight: 28, textTransform: 'uppercase', fontFamily: display },
  figure: { fontSize: 33, lineHeight: 40, fontFamily: display },
  figureUnit: { fontSize: 22, fontFamily: display },
  panelCaption: { ...SECONDARY, ...UPPERCASE, letterSpacing: 1, fontFamily: display }
}
