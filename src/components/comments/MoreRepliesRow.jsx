import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useMoreReplies } from '../../hooks/comments/useMoreReplies'
import { Icon } from '../ui/Icon'
import { Spinner } from '../ui/Spinner'
import { CommentAction, CommentLayout } from './CommentLayout'

/**
 * @param {object} props
 * @param {{ thread: object, cursor: string, remainingCount: number | null }} props.row
 */
export function MoreRepliesRow({ row }) {
  const { t } = useTranslation('comments')
  const { mutate, isPending, variables } = useMoreReplies()
  // The list may have recycled this cell for another thread.
  const isLoading = isPending && variables.thread.id === row.thread.id

  return (
    <CommentLayout
      isReply
      avatar={
        isLoading ? <Spinner /> : <Icon name="return-down-forward" size={18} color="primary" />
      }
    >
      <CommentAction
        color="primary"
        label={
          row.remainingCount
            ? t('moreReplies', { count: row.remainingCount })
            : t('moreRepliesUncounted')
        }
        disabled={isLoading}
        onPress={() => mutate(row)}
        style={styles.action}
      />
    </CommentLayout>
  )
}

const styles = StyleSheet.create({
  action: { marginTop: -spacing.xs },
})
