import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { translateError } from '../../api/translateError'
import { spacing } from '../../constants/theme'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { ChatContext } from './ChatContext'

/**
 * The line under the viewer's message: pending, failed with Retry, or its read state.
 *
 * @param {object} props
 * @param {object} props.message
 * @param {string | false} props.readState
 */
export function DeliveryStatus({ message, readState }) {
  const { t } = useTranslation('chat')
  const { retrySending } = use(ChatContext)
  const { queuedItem } = message

  if (queuedItem?.status === 'failed') {
    return (
      <View style={styles.row}>
        <Text role="alert" variant="caption" color="error" align="right" style={styles.reason}>
          {t('status.failed', { reason: translateError({ code: queuedItem.errorCode }) })}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('common:retry')}
          onPress={() => retrySending(message)}
        />
      </View>
    )
  }
  if (!queuedItem && !readState) return null

  return (
    <View style={styles.row}>
      {queuedItem && <Icon name="time-outline" size={13} color="textSecondary" />}
      <Text variant="caption" color="textSecondary">
        {queuedItem ? t('common:pending') : readState}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 2,
    paddingRight: 2,
  },
  reason: { flexShrink: 1 },
})
