import { AMBER, BLACK_ALPHA, INK, PAPER, RED, VERMILION, WHITE_ALPHA } from './palette.js'

const SHARED_ROLES = {
  primary: VERMILION[500],
  primaryForeground: VERMILION[950],
  dueIndicator: AMBER[400],
  dueIndicatorOutline: INK[880],
  panelForeground: PAPER[150],
  panelForegroundMuted: INK[200],
  panelDueForeground: AMBER[400],
  panelDivider: INK[700],
  disc: INK[880],
  discHighlight: PAPER[50],
  scrim: BLACK_ALPHA[60],
  shadow: BLACK_ALPHA[25]
}

export const LIGHT_THEME = {
  ...SHARED_ROLES,
  background: PAPER[100],
  backgroundSecondary: PAPER[250],
  backgroundElevated: PAPER[50],
  foreground: INK[800],
  foregroundMuted: INK[600],
  outline: PAPER[400],
  controlOutline: INK[400],
  divider: PAPER[300],
  tileOutline: BLACK_ALPHA[10],
  dueForeground: AMBER[700],
  dueBackground: AMBER[100],
  errorForeground: RED[700],
  panelBackground: INK[880],
  panelOutline: INK[880]
}

export const DARK_THEME = {
  ...SHARED_ROLES,
  background: INK[900],
  backgroundSecondary: INK[850],
  backgroundElevated: INK[780],
  foreground: PAPER[200],
  foregroundMuted: INK[300],
  outline: INK[700],
  controlOutline: INK[500],
  divider: INK[750],
  tileOutline: WHITE_ALPHA[12],
  dueForeground: AMBER[400],
  dueBackground: AMBER[900],
  errorForeground: RED[300],
  panelBackground: INK[950],
  panelOutline: INK[700]
}
