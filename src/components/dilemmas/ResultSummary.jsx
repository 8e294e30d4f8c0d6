import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useAnimatedNumber } from '../../hooks/dilemmas/useAnimatedNumber'
import { getStanding } from '../../lib/dilemmaResults'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { showExplanation } from '../ui/SheetHost'
import { Text } from '../ui/Text'

const STANDING_STYLES = {
  majority: { icon: 'people', color: 'primary' },
  plurality: { icon: 'people', color: 'primary' },
  minority: { icon: 'flash', color: 'aura' },
  onlyVoter: { icon: 'person', color: 'primary' },
  tied: { icon: 'swap-horizontal', color: 'textSecondary' },
  leading: { icon: 'trending-up', color: 'primary' },
  won: { icon: 'trophy', color: 'primary' },
  noVotesYet: { icon: 'hourglass-outline', color: 'textSecondary' },
  noVotes: { icon: 'remove-circle-outline', color: 'textSecondary' },
}
const VERDICT_TONES = {
  insufficient_votes: 'neutral',
  none: 'aura',
  weak: 'primary',
  strong: 'primary',
}

/**
 * The viewer's standing and the verdict. The row unfolds with the bars, so nothing below it jumps.
 * Key it by the dilemma's id.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function ResultSummary({ dilemma }) {
  const progress = useAnimatedNumber(dilemma.results ? 1 : 0)
  const unfoldStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    marginBottom: -MIN_TOUCH_TARGET + (MIN_TOUCH_TARGET - spacing.sm) * progress.get(),
  }))

  return (
    <Animated.View style={[styles.row, unfoldStyle]}>
      {dilemma.results && <Standing dilemma={dilemma} />}
      {dilemma.results && dilemma.voteCount > 0 && (
        <Verdict significance={dilemma.results.significance} state={dilemma.state} />
      )}
    </Animated.View>
  )
}

function Standing({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const { kind, label } = getStanding(dilemma)
  const { icon, color } = STANDING_STYLES[kind]

  return (
    <View style={styles.standing}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={3} style={styles.standingText}>
        {t(`standing.${kind}`, { label })}
      </Text>
    </View>
  )
}

function Verdict({ significance, state }) {
  const { t } = useTranslation('dilemmas')
  const label = t(`verdict.${significance}.label`, { context: state })

  return (
    <Chip
      label={label}
      tone={VERDICT_TONES[significance]}
      accessibilityLabel={t('verdict.action', { label })}
      onPress={() =>
        showExplanation({ title: label, message: t(`verdict.${significance}.explanation`) })
      }
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_TARGET },
  standing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  standingText: { flexShrink: 1 },
})
