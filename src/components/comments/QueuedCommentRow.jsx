import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useErrorMessage } from '../../hooks/api/useErrorMessage'
import { useOfflineQueue } from '../../hooks/offlineQueue/useOfflineQueue'
import { useAccount } from '../../hooks/session/useAccount'
import { Avatar } from '../ui/Avatar'
import { copyText } from '../ui/copyText'
import { Icon } from '../ui/Icon'
import { requestConfirmation } from '../ui/SheetHost'
import { Text } from '../ui/Text'
import {
  CommentAction,
  CommentActions,
  CommentHeading,
  CommentLayout,
  getAvatarSize,
} from './CommentLayout'

/**
 * A comment in the offline queue: pending, or rejected by the server.
 *
 * @param {object} props
 * @param {object} props.item - An item of `useQueuedItems`.
 * @param {boolean} props.isReply
 */
export function QueuedCommentRow({ item, isReply }) {
  const { t } = useTranslation('comments')
  const { data: account } = useAccount()
  const isFailed = item.status === 'failed'
  const statusColor = isFailed ? 'error' : 'textSecondary'

  return (
    <CommentLayout
      isReply={isReply}
      avatar={<Avatar user={account} size={getAvatarSize(isReply)} />}
    >
      <CommentHeading name={account?.displayName ?? t('common:you')}>
        <Icon name={isFailed ? 'alert-circle' : 'time-outline'} size={14} color={statusColor} />
        <Text variant="caption" color={statusColor}>
          {t(isFailed ? 'notSent' : 'common:pending')}
        </Text>
      </CommentHeading>
      <Text color="textSecondary" style={!isFailed && styles.pendingText}>
        {item.payload.text}
      </Text>
      {isFailed && <Rejection item={item} />}
    </CommentLayout>
  )
}

function Rejection({ item }) {
  const { t } = useTranslation('comments')
  const translateError = useErrorMessage()
  const { retry, discard } = useOfflineQueue()

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
    })
    if (isConfirmed) discard(item.id)
  }

  return (
    <>
      <Text role="alert" variant="caption" color="error" style={styles.reason}>
        {translateError({ code: item.errorCode })}
      </Text>
      <CommentActions>
        <CommentAction color="primary" label={t('common:retry')} onPress={() => retry(item.id)} />
        <CommentAction label={t('common:copyText')} onPress={() => copyText(item.payload.text)} />
        <CommentAction label={t('discard.action')} onPress={requestDiscard} />
      </CommentActions>
    </>
  )
}

const styles = StyleSheet.create({
  // As tall as the actions of a sent comment, so that the list does not move when it is sent.
  pendingText: { paddingBottom: 36 },
  reason: { marginTop: spacing.xs },
})
