import { useSegments } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useRankUp } from '../../hooks/aura/useRankUp'
import { useServices } from '../../hooks/useServices'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { ConfettiBurst } from './ConfettiBurst'
import { RankMedal } from './RankMedal'
import { RankProgressBar } from './RankProgressBar'

// A rank can arrive under the photo viewer or a share sheet. iOS would refuse a second native modal
// and leave an invisible one that blocks every touch.
const IS_INLINE = Platform.OS === 'ios'

/** Celebrates a new rank once. It waits for a tab, so that it interrupts no draft or chat. */
export function RankUpCelebration() {
  const { t } = useTranslation('aura')
  const { haptics } = useServices()
  const { account, hasRankedUp, acknowledgeRank } = useRankUp()
  const isVisible = useSegments().includes('(tabs)') && hasRankedUp

  useEffect(() => {
    if (isVisible) haptics.playSuccess()
  }, [isVisible, haptics])

  if (!account) return null

  return (
    <View accessibilityViewIsModal={isVisible} style={styles.overlay}>
      <Sheet isInline={IS_INLINE} visible={isVisible} onClose={acknowledgeRank}>
        <ConfettiBurst>
          <RankMedal rank={account.rank} size={104} />
        </ConfettiBurst>
        <View style={styles.text}>
          <Text variant="bodyStrong" color="aura" align="center">
            {t('rankUp.label')}
          </Text>
          <Text role="heading" variant="display" align="center">
            {t(`common:ranks.${account.rank}`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t('rankUp.message', { aura: account.aura })}
          </Text>
        </View>
        <RankProgressBar aura={account.aura} rank={account.rank} />
        <Button label={t('rankUp.dismiss')} onPress={acknowledgeRank} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
  text: { gap: spacing.xs, marginBottom: spacing.sm },
})
