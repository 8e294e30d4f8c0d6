import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { fonts, palettes } from './theme'

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.outline,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.textSecondary,
    },
  }
}

export const paperThemes = {
  light: createPaperTheme(MD3LightTheme, palettes.light),
  dark: createPaperTheme(MD3DarkTheme, palettes.dark),
}
