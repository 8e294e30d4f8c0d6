import * as Linking from 'expo-linking'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { fonts, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { describeMessage } from '../../lib/chat/conversations'
import { splitLinks } from '../../lib/chat/links'
import { Text } from '../ui/Text'
import { ATTACHMENT_WIDTH, TAIL_RADIUS } from './bubbleMetrics'
import { ChatContext } from './ChatContext'
import { MessagePicture } from './MessagePicture'
import { MessageQuote } from './MessageQuote'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').Message} props.message
 * @param {boolean} props.isOwn
 * @param {boolean} props.startsGroup
 * @param {string} [props.senderName]
 * @param {object} props.accessibilityProps - The message's label and actions.
 */
export function MessageBubble({ message, isOwn, startsGroup, senderName, accessibilityProps }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const { isRequest } = use(ChatContext)
  const isVisible = message.status === 'visible'
  const isOnBrand = isOwn && isVisible
  const hasText = Boolean(message.body) || !isVisible
  const side = isOwn ? 'Right' : 'Left'
  const corners = {
    [`borderTop${side}Radius`]: startsGroup ? radii.bubble : TAIL_RADIUS,
    [`borderBottom${side}Radius`]: TAIL_RADIUS,
  }
  const hasName = Boolean(senderName)

  return (
    <View style={[styles.bubble, isOnBrand && styles.own, message.media && styles.media, corners]}>
      {hasName && (
        <Text
          aria-hidden
          variant="captionStrong"
          color="primary"
          numberOfLines={1}
          style={styles.name}
        >
          {senderName}
        </Text>
      )}
      {Boolean(message.quote) && <MessageQuote quote={message.quote} isOnBrand={isOnBrand} />}
      {Boolean(message.media) && (
        <MessagePicture
          key={message.id}
          media={message.media}
          isConcealed={isRequest && !isOwn}
          accessibilityProps={
            hasText ? { 'aria-label': t(`attachment.${message.media.kind}`) } : accessibilityProps
          }
          style={(hasName || message.quote) && styles.belowHeader}
        />
      )}
      {hasText && (
        <View
          accessible
          role="group"
          {...accessibilityProps}
          style={[styles.text, hasName && !message.quote && !message.media && styles.belowName]}
        >
          {isVisible ? (
            <MessageText text={message.body} isOnBrand={isOnBrand} hasLinks={!isRequest} />
          ) : (
            <Text color="textSecondary" style={styles.placeholder}>
              {describeMessage(message)}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

function MessageText({ text, isOnBrand, hasLinks }) {
  const styles = useStyles()
  const renderLink = (url, index) => (
    <Text
      key={index}
      role="link"
      color={isOnBrand ? 'onBrand' : 'primary'}
      onPress={() => Linking.openURL(url)}
      style={[styles.body, styles.link]}
    >
      {url}
    </Text>
  )

  return (
    <Text color={isOnBrand ? 'onBrand' : 'text'} style={styles.body}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink && hasLinks ? renderLink(segment.text, index) : segment.text,
      )}
    </Text>
  )
}

const useStyles = defineStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.brand },
  media: { width: ATTACHMENT_WIDTH },
  name: { paddingTop: spacing.sm, paddingHorizontal: 14 },
  text: { paddingHorizontal: 14, paddingVertical: 9 },
  belowName: { paddingTop: 1 },
  belowHeader: { marginTop: 6 },
  body: { fontSize: 16, lineHeight: 22 },
  link: { textDecorationLine: 'underline' },
  placeholder: { fontFamily: fonts.italic, lineHeight: 22 },
}))
