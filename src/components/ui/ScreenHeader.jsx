import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useGoBack } from '../../hooks/useGoBack'
import { HeaderBar } from './HeaderBar'
import { IconButton } from './IconButton'
import { Pressable } from './Pressable'
import { Text } from './Text'

const LEADING_ICONS = { back: 'chevron-back', close: 'close' }

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {'back' | 'close' | 'none'} [props.leading]
 * @param {() => void} [props.onLeadingPress] - Replaces going back.
 * @param {import('react').ReactNode} [props.titleLeading] - Shown before the title, such as an avatar.
 * @param {() => void} [props.onTitlePress]
 * @param {import('react').ReactNode} [props.actions]
 */
export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  titleLeading,
  onTitlePress,
  actions,
}) {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const TitleContainer = onTitlePress ? Pressable : View

  return (
    <HeaderBar>
      {leading !== 'none' && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(leading)}
          size={26}
          onPress={onLeadingPress ?? goBack}
        />
      )}
      <TitleContainer
        onPress={onTitlePress}
        style={[styles.titleContainer, leading === 'none' && styles.inset]}
      >
        {titleLeading}
        <View style={styles.titleText}>
          {Boolean(title) && (
            <Text role="heading" variant={subtitle ? 'subheading' : 'heading'} numberOfLines={1}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </TitleContainer>
      {actions && <View style={styles.actions}>{actions}</View>}
    </HeaderBar>
  )
}

const styles = StyleSheet.create({
  titleContainer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
  },
  inset: { paddingLeft: spacing.sm },
  titleText: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
})
