import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { fonts, MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { describeMessage } from '../../lib/chat/conversations'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { ChatContext } from './ChatContext'

/**
 * The message that a reply quotes. Pressing it jumps to the original.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').MessageSummary} props.quote
 * @param {boolean} props.isOnBrand
 */
export function MessageQuote({ quote, isOnBrand }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const { viewerId, jumpToMessage } = use(ChatContext)
  const name = quote.sender?.id === viewerId ? t('common:you') : quote.sender?.displayName
  const text = describeMessage(quote)

  return (
    <Pressable
      aria-label={name ? t('message.quote', { name, text }) : text}
      accessibilityHint={t('message.quoteHint')}
      disabled={quote.status === 'unavailable'}
      onPress={() => jumpToMessage(quote)}
      style={[styles.quote, isOnBrand && styles.onBrand]}
    >
      {Boolean(name) && (
        <Text variant="captionStrong" color={isOnBrand ? 'onBrand' : 'primary'} numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text
        variant="caption"
        color={isOnBrand ? 'onBrand' : 'textSecondary'}
        numberOfLines={2}
        style={quote.status !== 'visible' && styles.placeholder}
      >
        {text}
      </Text>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  quote: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: -2,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    backgroundColor: colors.surfaceVariant,
  },
  onBrand: { borderLeftColor: colors.onBrandSecondary, backgroundColor: colors.brandOverlay },
  placeholder: { fontFamily: fonts.italic },
}))
