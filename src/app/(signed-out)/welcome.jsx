import { useIsFocused, useRouter } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { WelcomeHero } from '../../components/auth/WelcomeHero'
import { PendingShareNotice } from '../../components/sharing/PendingShareNotice'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { Text } from '../../components/ui/Text'
import { radii, spacing } from '../../constants/theme'
import { useSession } from '../../hooks/session/useSession'
import { defineStyles } from '../../hooks/theme/defineStyles'

export default function WelcomeScreen() {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const { hasExpired } = useSession()

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
          {hasExpired && <Notice tone="aura" text={t('welcome.sessionExpired')} />}
          <PendingShareNotice />
          <Button label={t('welcome.createAccount')} onPress={() => router.push('/onboarding')} />
          <Button
            variant="tonal"
            label={t('signIn.action')}
            onPress={() => router.push('/sign-in')}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('welcome.ageNote')}
          </Text>
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  actions: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}))
