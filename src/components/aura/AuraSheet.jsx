import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { useAuraRules } from '../../hooks/aura/useAuraRules'
import { useAccount } from '../../hooks/session/useAccount'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatNumber } from '../../lib/formatters'
import { Button } from '../ui/Button'
import { ErrorState } from '../ui/ErrorState'
import { Icon } from '../ui/Icon'
import { RowSkeleton } from '../ui/RowSkeleton'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { RankMedal } from './RankMedal'
import { RankProgressBar } from './RankProgressBar'

const SOURCE_ICONS = {
  vote_received: 'checkmark-circle-outline',
  comment_received: 'chatbubble-outline',
  like_received: 'heart-outline',
  follow_received: 'person-add-outline',
  share_vote: 'link-outline',
}

/**
 * Explains how Aura is earned and lists the ranks.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function AuraSheet({ visible, onClose }) {
  const { t } = useTranslation('aura')
  const { data: account } = useAccount()

  return (
    <Sheet visible={visible} onClose={onClose} title={t('sheet.title')}>
      {account && <ViewerSummary account={account} />}
      <AuraRules viewerRank={account?.rank} />
      <Button variant="tonal" label={t('common:ok')} onPress={onClose} />
    </Sheet>
  )
}

function ViewerSummary({ account: { aura, rank } }) {
  const { t } = useTranslation('aura')
  const styles = useStyles()

  return (
    <>
      <View style={styles.row}>
        <RankMedal rank={rank} size={52} />
        <View style={styles.label}>
          <Text variant="title">{t('amount', { aura })}</Text>
          <Text color="textSecondary">
            {t('sheet.viewerRank', { rank: t(`common:ranks.${rank}`) })}
          </Text>
        </View>
      </View>
      <RankProgressBar aura={aura} rank={rank} />
    </>
  )
}

function AuraRules({ viewerRank }) {
  const { t } = useTranslation('aura')
  const styles = useStyles()
  const { data: rules, isLoading, error, refetch } = useAuraRules()
  if (isLoading) return <RowSkeleton rowCount={5} />
  if (!rules) return <ErrorState error={error} onRetry={refetch} compact />

  return (
    <>
      <Text role="heading" variant="subheading">
        {t('sheet.sourcesTitle')}
      </Text>
      {rules.sources.map(({ kind, points }) => (
        <View key={kind} accessible style={styles.row}>
          <Icon name={SOURCE_ICONS[kind]} size={20} color="primary" />
          <Text style={styles.label}>{t(`sources.${kind}`)}</Text>
          <Text variant="captionStrong" color="aura" style={styles.points}>
            +{points}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('sheet.sourcesNote')}
      </Text>
      <Text role="heading" variant="subheading">
        {t('sheet.ranksTitle')}
      </Text>
      <View style={styles.ranks}>
        {rules.ranks.map(({ rank, minimumAura }) => (
          <View key={rank} accessible style={[styles.rank, rank === viewerRank && styles.current]}>
            <RankMedal rank={rank} size={32} />
            <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit>
              {t(`common:ranks.${rank}`)}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatNumber(minimumAura)}
            </Text>
          </View>
        ))}
      </View>
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  points: {
    minWidth: 36,
    paddingVertical: 2,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.auraContainer,
  },
  ranks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  rank: { width: '25%', alignItems: 'center', gap: 2, paddingVertical: 6 },
  current: { borderRadius: radii.picture, backgroundColor: colors.primaryContainer },
}))
