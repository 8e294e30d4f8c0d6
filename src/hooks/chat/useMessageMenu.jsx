import * as Linking from 'expo-linking'
import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { ChatContext } from '../../components/chat/ChatContext'
import { MessageMenuHeader } from '../../components/chat/MessageMenuHeader'
import { copyText } from '../../components/ui/copyText'
import { showActionMenu } from '../../components/ui/SheetHost'
import { describeMessage } from '../../lib/chat/conversations'
import { splitLinks } from '../../lib/chat/links'
import { formatTime } from '../../lib/formatters'

/**
 * Returns what the viewer can do with `message`: `reply` and `openMenu` (undefined where they do
 * not apply), and the props that offer the same actions to a screen reader.
 */
export function useMessageMenu(message, isOwn) {
  const { t } = useTranslation('chat')
  const chat = use(ChatContext)
  const isVisible = message.status === 'visible'
  const isStored = !message.queuedItem
  const canReply = isVisible && isStored && chat.canSend
  const canReact = canReply && !chat.isRequest
  const hasFailed = message.queuedItem?.status === 'failed'
  const link = !chat.isRequest && splitLinks(message.body).find(({ isLink }) => isLink)

  const createAction = (labelKey, icon, run, destructive = false) => ({
    label: t(labelKey),
    icon,
    destructive,
    onPress: () => run(message),
  })
  const actions = [
    hasFailed && createAction('common:retry', 'refresh-outline', chat.retrySending),
    canReply && createAction('message.reply', 'arrow-undo-outline', chat.reply),
    message.body && createAction('common:copyText', 'copy-outline', () => copyText(message.body)),
    link && createAction('message.openLink', 'open-outline', () => Linking.openURL(link.text)),
    !isStored && createAction('message.discard', 'trash-outline', chat.discardUnsent, true),
    isOwn &&
      isStored &&
      !message.deletedForAll &&
      createAction('message.delete', 'trash-outline', chat.deleteForEveryone, true),
    !isOwn &&
      isVisible &&
      createAction('reports:actions.message', 'flag-outline', chat.reportMessage, true),
  ].filter(Boolean)

  function openMenu() {
    const renderHeader = (close) => (
      <MessageMenuHeader
        message={message}
        members={chat.members}
        viewerId={chat.viewerId}
        onReact={
          canReact &&
          ((emoji) => {
            chat.toggleReaction(message, emoji)
            close()
          })
        }
      />
    )
    showActionMenu({ header: renderHeader, actions })
  }

  const screenReaderActions = [
    ...actions,
    canReact && { label: t('reaction.menu'), onPress: openMenu },
  ].filter(Boolean)
  const name = isOwn ? t('common:you') : message.sender?.displayName
  const text = describeMessage(message)

  return {
    reply: canReply ? () => chat.reply(message) : undefined,
    openMenu: actions.length > 0 ? openMenu : undefined,
    accessibilityProps: {
      'aria-label': name
        ? t('message.label', { name, text, time: formatTime(message.createdAt) })
        : text,
      accessibilityActions: screenReaderActions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        screenReaderActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    },
  }
}
