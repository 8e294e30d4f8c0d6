import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

export function PendingVoteLabel() {
  const { t } = useTranslation('dilemmas')

  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('card.votePending')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
