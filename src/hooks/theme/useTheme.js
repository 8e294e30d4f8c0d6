import { createContext, useContext } from 'react'

import { palettes } from '../../constants/theme'

const themes = {
  light: { colors: palettes.light, isDark: false },
  dark: { colors: palettes.dark, isDark: true },
}

export const ColorSchemeContext = createContext('light')

/** Returns the colours of the active colour scheme. */
export function useTheme() {
  return themes[useContext(ColorSchemeContext)]
}
