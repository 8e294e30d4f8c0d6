import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { Avatar } from '../ui/Avatar'
import { Pressable } from '../ui/Pressable'
import { RelativeTime } from '../ui/RelativeTime'
import { Text } from '../ui/Text'
import { RankedName } from '../users/RankedName'
import { CountdownChip } from './Countdown'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function DilemmaHeader({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const openProfile = useOpenProfile()
  const { author } = dilemma

  return (
    <View style={styles.header}>
      <Pressable
        role="link"
        aria-label={t('card.openProfile', { name: author.displayName })}
        onPress={() => openProfile(author)}
        style={styles.author}
      >
        <Avatar user={author} />
        <View style={styles.names}>
          <RankedName user={author} />
          <View style={styles.handleRow}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {`@${author.handle}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              ·
            </Text>
            <RelativeTime timestamp={dilemma.createdAt} style={styles.time} />
          </View>
        </View>
      </Pressable>
      {dilemma.state !== 'hidden' && <CountdownChip dilemma={dilemma} />}
    </View>
  )
}

const styles = StyleSheet.create({
  // With large fonts the countdown wraps below the author.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  author: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_TARGET,
  },
  names: { flex: 1 },
  handleRow: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
})
