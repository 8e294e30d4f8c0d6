import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'

/** @param {{ stepIndex: number, stepCount: number }} props */
export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation('auth')
  const styles = useStyles()

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.stepCount', { step: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingRight: spacing.md },
  segment: { width: 20, height: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  reachedSegment: { backgroundColor: colors.primary },
}))
