import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { ProgressRing } from './ProgressRing'

/** @param {{ label: string, progress: number, onCancel: () => void, style?: object }} props */
export function ProgressRow({ label, progress, onCancel, style }) {
  const { t } = useTranslation()

  return (
    <View style={[styles.row, style]}>
      <ProgressRing progress={progress} label={label} color="primary" />
      <Text aria-hidden variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Button label={t('cancel')} variant="text" size="small" onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
})
