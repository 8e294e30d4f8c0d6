import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { useMessageActions } from '../../hooks/chat/useMessageActions'
import { useQueuedItems } from '../../hooks/offlineQueue/useQueuedItems'
import { describeMessage } from '../../lib/chat/conversations'
import { convertQueuedItem } from '../../lib/chat/messageRows'
import { copyText } from '../ui/copyText'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { ScreenFooter } from '../ui/ScreenFooter'

/**
 * The queued messages of a conversation that the viewer has lost access to, to copy or discard.
 *
 * @param {object} props
 * @param {string} props.conversationId
 */
export function UnsentMessages({ conversationId }) {
  const { t } = useTranslation('chat')
  const { discardUnsent } = useMessageActions()
  const messages = useQueuedItems('message', conversationId).map((item) =>
    convertQueuedItem(item, null, []),
  )
  if (messages.length === 0) return null

  return (
    <ScreenFooter style={styles.footer}>
      <ScrollView>
        {messages.map((message) => (
          <ListRow
            key={message.id}
            title={t('chat.unsentTitle')}
            subtitle={describeMessage(message)}
            icon="copy-outline"
            accessibilityLabel={`${t('common:copyText')}: ${describeMessage(message)}`}
            onPress={() => copyText(message.body)}
            trailing={
              <IconButton
                icon="trash-outline"
                color="error"
                label={t('message.discard')}
                onPress={() => discardUnsent(message)}
              />
            }
          />
        ))}
      </ScrollView>
    </ScreenFooter>
  )
}

const styles = StyleSheet.create({
  footer: { maxHeight: '45%', paddingHorizontal: 0 },
})
