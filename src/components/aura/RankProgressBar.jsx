import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAuraRules } from '../../hooks/aura/useAuraRules'
import { calculateRankProgress } from '../../lib/ranks'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'

/**
 * @param {object} props
 * @param {number} props.aura
 * @param {string} props.rank
 */
export function RankProgressBar({ aura, rank }) {
  const { t } = useTranslation('aura')
  const { data: rules } = useAuraRules()
  const progress = rules && calculateRankProgress(rules.ranks, { aura, rank })

  function formatCaption() {
    if (!progress) return t('amount', { aura })
    if (!progress.nextRank) return t('progress.highestRank')
    const nextRank = t(`common:ranks.${progress.nextRank}`)
    return t('progress.remaining', { aura: progress.remainingAura, rank: nextRank })
  }

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={progress?.fraction ?? 0} color="auraBar" />
      <Text variant="caption" color="textSecondary" align="center">
        {formatCaption()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: 6 },
})
