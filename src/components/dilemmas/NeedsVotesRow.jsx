import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { radii, shadows, spacing } from '../../constants/theme'
import { useNeedsVotes } from '../../hooks/dilemmas/useDilemmaLists'
import { useOpenDilemma } from '../../hooks/dilemmas/useOpenDilemma'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Avatar } from '../ui/Avatar'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { CountdownCaption } from './Countdown'

const TILE_WIDTH = 252
// Two lines of the question and the caption.
const TILE_HEIGHT = 82

/**
 * A short row of dilemmas with few votes. A vote removes its tile at once, but the row keeps its
 * height until the next fetch, so that the card just voted on does not move.
 */
export function NeedsVotesRow() {
  const { t } = useTranslation('dilemmas')
  const styles = useStyles()
  const openDilemma = useOpenDilemma()
  const { data } = useNeedsVotes()
  if (!data?.items.length) return null

  const dilemmas = data.items.filter(
    ({ state, viewerOptionId }) => state === 'open' && !viewerOptionId,
  )

  return (
    <View role="region" aria-label={t('feed.needsVotes')}>
      <View style={styles.heading}>
        <Icon name="megaphone" size={15} color="aura" />
        <Text role="heading" variant="captionStrong" color="aura">
          {t('feed.needsVotes')}
        </Text>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={TILE_WIDTH + spacing.sm}
        decelerationRate="fast"
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {dilemmas.map((dilemma) => (
          <Pressable
            key={dilemma.id}
            role="link"
            accessibilityHint={t('card.openHint')}
            onPress={() => openDilemma(dilemma)}
            style={styles.tile}
          >
            <Avatar user={dilemma.author} size={32} />
            <View style={styles.tileText}>
              <Text variant="bodyStrong" numberOfLines={2} style={styles.question}>
                {dilemma.text}
              </Text>
              <CountdownCaption dilemma={dilemma} />
            </View>
          </Pressable>
        ))}
        {dilemmas.length === 0 && (
          <View style={[styles.tile, styles.thanksTile]}>
            <Icon name="checkmark-circle" color="primary" />
            <Text variant="bodyStrong" color="primary" style={styles.tileText}>
              {t('feed.allAnswered')}
            </Text>
          </View>
        )}
      </ScrollView>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  // The row runs to the screen's edges, with room for the tiles' shadows.
  scroller: { marginHorizontal: -spacing.md, marginBottom: -6 },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 6 },
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 10,
    width: TILE_WIDTH,
    minHeight: TILE_HEIGHT,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  thanksTile: { alignItems: 'center', backgroundColor: colors.primaryContainer },
  tileText: { flex: 1, justifyContent: 'space-between', gap: 2 },
  question: { lineHeight: 19 },
}))
