import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { radii, rankGradients, spacing } from '../../constants/theme'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {keyof typeof rankGradients} props.rank
 * @param {object} [props.style]
 */
export function RankBadge({ rank, style }) {
  const { t } = useTranslation()

  return (
    <LinearGradient
      colors={rankGradients[rank]}
      start={[0, 0]}
      end={[1, 0]}
      style={[styles.badge, style]}
    >
      <Text variant="badge" color="onBrand" numberOfLines={1}>
        {t(`ranks.${rank}`)}
      </Text>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
})
