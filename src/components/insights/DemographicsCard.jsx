import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatPercent } from '../../lib/formatters'
import { Card } from '../ui/Card'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'

/**
 * The voters' gender split or, before there are enough eligible votes, the progress towards it.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').Insights} props.insights
 * @param {boolean} props.isOpen - Whether more votes can arrive.
 */
export function DemographicsCard({ insights, isOpen }) {
  const { t } = useTranslation('insights')
  const styles = useStyles()
  const { demographics, eligibleVoteCount, requiredVoteCount } = insights

  return (
    <Card title={t('demographics.title')}>
      <View style={styles.content}>
        {demographics ? (
          <GenderSplit {...demographics} />
        ) : (
          <>
            <ProgressBar fraction={eligibleVoteCount / requiredVoteCount} />
            <Text variant="bodyStrong">
              {t('demographics.progress', { eligibleVoteCount, requiredVoteCount })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(isOpen ? 'demographics.pending' : 'demographics.tooFew', { requiredVoteCount })}
            </Text>
          </>
        )}
      </View>
    </Card>
  )
}

function GenderSplit({ womenPercent, menPercent, sampleSize }) {
  const { t } = useTranslation('insights')
  const styles = useStyles()

  return (
    <>
      <View aria-hidden style={styles.split}>
        {womenPercent > 0 && <View style={[styles.women, { flex: womenPercent }]} />}
        {menPercent > 0 && <View style={[styles.men, { flex: menPercent }]} />}
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong">
          {t('demographics.women', { percent: formatPercent(womenPercent) })}
        </Text>
        <Text variant="bodyStrong">
          {t('demographics.men', { percent: formatPercent(menPercent) })}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('demographics.note', { sampleSize })}
      </Text>
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  content: { gap: spacing.sm },
  split: { flexDirection: 'row', gap: 3, height: 16, overflow: 'hidden', borderRadius: radii.pill },
  women: { backgroundColor: colors.primary },
  men: { backgroundColor: colors.auraBar },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}))
