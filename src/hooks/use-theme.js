import { createContext, useContext } from 'react'

import { LIGHT_THEME } from '#src/styles/themes.js'

export const ThemeContext = createContext(LIGHT_THEME)

/** Returns the colour of each role token. */
export function useTheme () {
  return useContext(ThemeContext)
}
