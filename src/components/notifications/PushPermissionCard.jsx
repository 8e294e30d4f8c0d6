import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { usePushPermission } from '../../hooks/notifications/usePushPermission'
import { useServices } from '../../hooks/useServices'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { RowContent } from '../ui/RowContent'

/**
 * Explains pushes before the system's own prompt, which iOS shows only once. After a refusal it
 * leads to the system settings. It renders nothing once permission is granted.
 *
 * @param {object} props
 * @param {() => void} [props.onDismiss] - Adds a "Not now" button.
 */
export function PushPermissionCard({ onDismiss }) {
  const { t } = useTranslation('notifications')
  const { systemSettings } = useServices()
  const { status, requestPermission } = usePushPermission()
  if (!status || status === 'granted') return null

  const isDenied = status === 'denied'
  return (
    <Card contentStyle={styles.card}>
      <View style={styles.explanation}>
        <RowContent
          icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          title={t(`push.${status}.title`)}
          subtitle={t(`push.${status}.message`)}
        />
      </View>
      <View style={styles.actions}>
        {onDismiss && (
          <Button
            variant="text"
            size="small"
            label={t('push.dismiss')}
            onPress={onDismiss}
            style={styles.button}
          />
        )}
        <Button
          variant="tonal"
          size="small"
          label={isDenied ? t('common:openSettings') : t('push.enable')}
          onPress={() => (isDenied ? systemSettings.open() : requestPermission())}
          style={styles.button}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  explanation: { flexDirection: 'row', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
