import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo } from 'react'

import { STACK_OPTIONS } from '../components/navigation/stackOptions'
import { useSession } from '../hooks/session/useSession'
import { useAppFonts } from '../hooks/theme/useAppFonts'
import { useTheme } from '../hooks/theme/useTheme'

export { RecoveryScreen as ErrorBoundary } from '../components/providers/RecoveryScreen'

export default function RootLayout() {
  const { colors, isDark } = useTheme()
  const { isSignedIn, isSuspended } = useSession()
  const areFontsReady = useAppFonts()

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [colors, isDark])

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide()
  }, [areFontsReady])

  if (!areFontsReady) return null

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isSignedIn && !isSuspended}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && isSuspended}>
          <Stack.Screen name="suspended" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  )
}
