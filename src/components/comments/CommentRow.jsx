import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { useCommentMenu } from '../../hooks/comments/useCommentMenu'
import { useLikeComment } from '../../hooks/comments/useLikeComment'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { formatCount } from '../../lib/formatters'
import { splitMentions } from '../../lib/mentions'
import { Avatar } from '../ui/Avatar'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { Pressable } from '../ui/Pressable'
import { RelativeTime } from '../ui/RelativeTime'
import { Text } from '../ui/Text'
import {
  CommentAction,
  CommentActions,
  CommentHeading,
  CommentLayout,
  getAvatarSize,
} from './CommentLayout'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').CommentView} props.comment
 * @param {boolean} props.isByAsker - The comment's author posted the dilemma.
 * @param {boolean} props.isFocused
 * @param {(comment: object) => void} props.onReply
 */
export const CommentRow = memo(function CommentRow({ comment, isByAsker, isFocused, onReply }) {
  const { t } = useTranslation('comments')
  const styles = useStyles()
  const openProfile = useOpenProfile()
  const openMenu = useCommentMenu()
  if (!comment.author) return <Placeholder state={comment.state} />

  const { author } = comment
  const name = author.displayName
  const isReply = Boolean(comment.parentId)
  const isHidden = comment.state === 'hidden'

  return (
    <CommentLayout
      isReply={isReply}
      isHighlighted={isFocused}
      avatar={
        <Pressable
          role="link"
          aria-label={t('users:openProfile', { name })}
          onPress={() => openProfile(author)}
          style={styles.avatarTarget}
        >
          <Avatar user={author} size={getAvatarSize(isReply)} />
        </Pressable>
      }
      trailing={isHidden ? null : <LikeButton comment={comment} />}
    >
      <CommentHeading name={name}>
        {isByAsker && (
          <Text variant="badge" color="primary" style={styles.askerBadge}>
            {t('asker')}
          </Text>
        )}
        <RelativeTime timestamp={comment.createdAt} />
      </CommentHeading>
      <Text color={isHidden ? 'textSecondary' : 'text'}>
        {splitMentions(comment.text, comment.mentions).map(({ text, user }, index) =>
          user ? (
            <Text
              key={index}
              role="link"
              variant="bodyStrong"
              color="primary"
              onPress={() => openProfile(user)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {isHidden && (
        <View style={styles.notice}>
          <Notice tone="aura" icon="eye-off-outline" text={t('hiddenNotice')} />
        </View>
      )}
      <CommentActions>
        {!isHidden && (
          <CommentAction
            label={t('reply')}
            aria-label={t('replyTo', { name })}
            onPress={() => onReply(comment)}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          size={16}
          color="textSecondary"
          label={t('menu', { name })}
          onPress={() => openMenu(comment)}
          style={styles.menuButton}
        />
      </CommentActions>
    </CommentLayout>
  )
})

function LikeButton({ comment }) {
  const { t } = useTranslation('comments')
  const styles = useStyles()
  const toggleLike = useLikeComment()
  const { isLiked, likeCount: count, author } = comment

  return (
    <Pressable
      aria-label={t(isLiked ? 'unlike' : 'like', { name: author.displayName, count })}
      onPress={() => toggleLike(comment)}
      style={styles.likeButton}
    >
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={18}
        color={isLiked ? 'error' : 'textSecondary'}
      />
      {count > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatCount(count)}
        </Text>
      )}
    </Pressable>
  )
}

function Placeholder({ state }) {
  const { t } = useTranslation('comments')
  const styles = useStyles()
  const icon = state === 'deleted' ? 'trash-outline' : 'eye-off-outline'

  return (
    <CommentLayout
      isReply={false}
      avatar={
        <View style={styles.placeholderAvatar}>
          <Icon name={icon} size={16} color="textSecondary" />
        </View>
      }
    >
      <Text color="textSecondary" style={styles.placeholderText}>
        {t(`placeholder.${state}`)}
      </Text>
    </CommentLayout>
  )
}

const useStyles = defineStyles((colors) => ({
  avatarTarget: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  askerBadge: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  notice: { marginVertical: spacing.sm },
  menuButton: { alignItems: 'flex-start' },
  likeButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingTop: 6,
  },
  placeholderAvatar: {
    width: getAvatarSize(false),
    height: getAvatarSize(false),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  placeholderText: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
}))
