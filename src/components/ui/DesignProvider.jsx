import { useLocales } from 'expo-localization'
import { useLayoutEffect } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { paperThemes } from '../../constants/paperThemes'
import { ColorSchemeContext } from '../../hooks/theme/useTheme'
import { useServices } from '../../hooks/useServices'
import { i18n, resolveLanguage } from '../../i18n'
import { SheetHost } from './SheetHost'
import { ToastHost } from './Toast'

/**
 * Applies the colour scheme and language, and hosts the app's sheets and toasts.
 *
 * @param {object} props
 * @param {'system' | 'light' | 'dark'} [props.appearance]
 * @param {'system' | 'en' | 'es'} [props.language]
 * @param {import('react').ReactNode} props.children
 */
export function DesignProvider({ appearance = 'system', language = 'system', children }) {
  const { systemAppearance } = useServices()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = appearance === 'system' ? systemScheme : appearance
  const resolvedLanguage = resolveLanguage(language, useLocales())

  useLayoutEffect(() => {
    i18n.changeLanguage(resolvedLanguage)
  }, [resolvedLanguage])

  useLayoutEffect(() => {
    systemAppearance.set(appearance)
  }, [systemAppearance, appearance])

  return (
    <ColorSchemeContext value={colorScheme}>
      <PaperProvider theme={paperThemes[colorScheme]}>
        {children}
        <SheetHost />
        <ToastHost />
      </PaperProvider>
    </ColorSchemeContext>
  )
}
