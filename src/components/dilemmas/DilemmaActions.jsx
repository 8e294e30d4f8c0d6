import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useDilemmaMenu } from '../../hooks/dilemmas/useDilemmaMenu'
import { useSaveDilemma } from '../../hooks/dilemmas/useSaveDilemma'
import { formatCount } from '../../lib/formatters'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { PendingVoteLabel } from './PendingVoteLabel'

const ICON_PROPS = { size: 22, color: 'textSecondary' }

/**
 * The card's last row: the vote count, comments, send, save and the menu.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {boolean} props.isVotePending
 * @param {() => void} [props.onOpenComments] - Absent on the dilemma's own screen, whose header has
 *   the menu.
 */
export function DilemmaActions({ dilemma, isVotePending, onOpenComments }) {
  const { t } = useTranslation('dilemmas')
  const router = useRouter()
  const toggleSaved = useSaveDilemma()
  const openMenu = useDilemmaMenu(dilemma)

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        {isVotePending ? (
          <PendingVoteLabel />
        ) : (
          <Text variant="caption" color="textSecondary" style={styles.count}>
            {t('common:voteCount', { count: dilemma.voteCount })}
          </Text>
        )}
      </View>
      {dilemma.state !== 'hidden' && (
        <>
          <Pressable
            role={onOpenComments ? 'button' : 'img'}
            feedback={onOpenComments ? 'opacity' : 'none'}
            aria-label={t('card.comments', { count: dilemma.commentCount })}
            onPress={onOpenComments}
            style={styles.comments}
          >
            <Icon name="chatbubble-outline" {...ICON_PROPS} />
            <Text variant="caption" color="textSecondary" style={styles.count}>
              {formatCount(dilemma.commentCount)}
            </Text>
          </Pressable>
          <IconButton
            {...ICON_PROPS}
            icon="paper-plane-outline"
            label={t('actions.send')}
            onPress={() => router.push(`/dilemmas/${dilemma.id}/send`)}
          />
          <IconButton
            {...ICON_PROPS}
            icon={dilemma.isSaved ? 'bookmark' : 'bookmark-outline'}
            label={t(dilemma.isSaved ? 'actions.unsave' : 'actions.save')}
            selected={dilemma.isSaved}
            onPress={() => toggleSaved(dilemma)}
          />
        </>
      )}
      {onOpenComments && (
        <IconButton
          {...ICON_PROPS}
          icon="ellipsis-horizontal"
          label={t('actions.more')}
          onPress={openMenu}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -10,
  },
  status: { flex: 1 },
  count: { fontSize: 14 },
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
})
