import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, shadows, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatCount } from '../../lib/formatters'
import { Avatar } from '../ui/Avatar'
import { RankBadge } from '../ui/RankBadge'
import { Text } from '../ui/Text'
import { LadderEntryButton } from './LadderEntryButton'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').LadderEntry} props.entry
 * @param {boolean} [props.isPinned] - Draws the viewer's own entry as a brand-coloured bar.
 */
export function LadderRow({ entry, isPinned = false }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { position, aura, user } = entry
  const name = isPinned ? t('you') : user.displayName
  const textColor = isPinned ? 'onBrand' : 'text'

  return (
    <LadderEntryButton
      entry={entry}
      name={name}
      feedback={isPinned ? 'opacity' : 'highlight'}
      style={[styles.row, isPinned && styles.pinned]}
    >
      <Text
        variant="bodyStrong"
        color={isPinned ? 'onBrand' : 'textSecondary'}
        align="center"
        style={styles.position}
      >
        {aura > 0 ? formatCount(position) : '–'}
      </Text>
      <Avatar user={user} size={38} />
      <View style={styles.identity}>
        <Text variant="bodyStrong" color={textColor} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {!isPinned && <RankBadge rank={user.rank} />}
      </View>
      <Text variant="bodyStrong" color={textColor} style={styles.aura}>
        {formatCount(aura)}
      </Text>
    </LadderEntryButton>
  )
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  pinned: {
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    ...shadows.floating,
  },
  position: { minWidth: 28, fontVariant: ['tabular-nums'] },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  aura: { fontVariant: ['tabular-nums'] },
}))
