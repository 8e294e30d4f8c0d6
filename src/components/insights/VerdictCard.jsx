import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { getDisplayOptions, getLeadingOptions } from '../../lib/dilemmaResults'
import { formatPercent } from '../../lib/formatters'
import { CountdownCaption } from '../dilemmas/Countdown'
import { Card } from '../ui/Card'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'

const VERDICT_ICONS = {
  insufficient_votes: 'hourglass',
  none: 'swap-horizontal',
  weak: 'trending-up',
  strong: 'trophy',
}

function buildVerdictBand(t, dilemma) {
  const { significance } = dilemma.results
  const verdict = t(`dilemmas:verdict.${significance}.label`, { context: dilemma.state })
  const namesLeader = significance === 'weak' || significance === 'strong'
  return {
    icon: VERDICT_ICONS[significance],
    title: namesLeader
      ? t('verdictWithLeader', { verdict, label: getLeadingOptions(dilemma)[0].label })
      : verdict,
    text: t(`dilemmas:verdict.${significance}.explanation`),
  }
}

/**
 * The question and its live result, over the verdict band.
 *
 * @param {{ dilemma: import('../../api/generated/types').DilemmaCard }} props
 */
export function VerdictCard({ dilemma }) {
  const { t } = useTranslation('insights')
  const hasVotes = dilemma.voteCount > 0

  return (
    <Card band={hasVotes ? buildVerdictBand(t, dilemma) : null} contentStyle={styles.content}>
      <Text variant="question" numberOfLines={4}>
        {dilemma.text}
      </Text>
      {hasVotes &&
        getDisplayOptions(dilemma).map((option) => <OptionResult key={option.id} {...option} />)}
      <CountdownCaption dilemma={dilemma} />
    </Card>
  )
}

function OptionResult({ label, result: { percent, fraction, isLeading } }) {
  const { t } = useTranslation('dilemmas')
  const variant = isLeading ? 'bodyStrong' : 'body'

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.result', { label, percent: formatPercent(percent) })}
      style={styles.option}
    >
      <View style={styles.optionText}>
        <Text variant={variant} style={styles.optionLabel}>
          {label}
        </Text>
        <Text variant={variant}>{formatPercent(percent)}</Text>
      </View>
      <ProgressBar fraction={fraction} color={isLeading ? 'primary' : 'resultFill'} />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  option: { gap: spacing.xs },
  optionText: { flexDirection: 'row', gap: spacing.md },
  optionLabel: { flex: 1 },
})
