import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useAccount } from '../../hooks/session/useAccount'
import { BottomInsetAppliedContext } from '../../hooks/theme/useBottomInset'
import { AuraPill } from '../aura/AuraPill'
import { NotificationBell } from '../notifications/NotificationBell'
import { Avatar } from '../ui/Avatar'
import { HeaderBar } from '../ui/HeaderBar'
import { Pressable } from '../ui/Pressable'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { Wordmark } from '../ui/Wordmark'

/**
 * The frame of a tab, with the viewer's Aura, notifications and profile in its header.
 *
 * @param {object} props
 * @param {string} [props.title] - The wordmark is shown without it.
 * @param {import('react').ReactNode} props.children
 */
export function TabScreen({ title, children }) {
  return (
    <BottomInsetAppliedContext value>
      <Screen header={<TabHeader title={title} />}>{children}</Screen>
    </BottomInsetAppliedContext>
  )
}

function TabHeader({ title }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { data: account } = useAccount()

  return (
    <HeaderBar>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        ) : (
          <Wordmark size={26} />
        )}
      </View>
      <AuraPill />
      <NotificationBell />
      <Pressable
        aria-label={t('navigation.profile')}
        onPress={() => router.push(account ? `/users/${account.handle}` : '/settings')}
        style={styles.profileButton}
      >
        <Avatar user={account} size={36} />
      </Pressable>
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.sm },
  profileButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
