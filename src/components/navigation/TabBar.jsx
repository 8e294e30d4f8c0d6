import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Badge } from '../ui/Badge'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const TABS = {
  index: { icon: 'home', labelKey: 'navigation.feed' },
  search: { icon: 'search', labelKey: 'navigation.search' },
  ladder: { icon: 'trophy', labelKey: 'navigation.ladder' },
  messages: { icon: 'chatbubbles', labelKey: 'navigation.messages' },
}

/**
 * The four tabs around the button that starts a dilemma.
 *
 * @param {import('expo-router/js-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const router = useRouter()

  function renderTab(route) {
    const isSelected = state.routes[state.index].key === route.key

    function handlePress() {
      // Lists listen for `tabPress` to scroll to the top.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
      if (!isSelected) navigation.navigate(route.name)
    }

    return (
      <Tab
        key={route.key}
        {...TABS[route.name]}
        isSelected={isSelected}
        unreadCount={descriptors[route.key].options.tabBarBadge}
        onPress={handlePress}
      />
    )
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabGroup}>
        {state.routes.slice(0, 2).map(renderTab)}
      </View>
      <View style={styles.composeSlot}>
        <IconButton
          icon="add"
          variant="filled"
          size={28}
          label={t('navigation.compose')}
          onPress={() => router.push('/compose')}
          style={styles.composeButton}
        />
      </View>
      <View role="tablist" style={styles.tabGroup}>
        {state.routes.slice(2).map(renderTab)}
      </View>
    </View>
  )
}

function Tab({ icon, labelKey, isSelected, unreadCount, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const label = t(labelKey)
  const color = isSelected ? 'primary' : 'textSecondary'

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? t('navigation.unreadTab', { label, count: unreadCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconSlot}>
        {isSelected && <View style={styles.indicator} />}
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        <Badge count={unreadCount} style={styles.badge} />
      </View>
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tabGroup: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  iconSlot: { width: 58, height: 31, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  badge: { position: 'absolute', top: -3, right: 3 },
  composeSlot: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  composeButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}))
