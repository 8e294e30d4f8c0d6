import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { fonts, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useClockValue } from '../../hooks/time/useClockValue'
import { formatDayLabel, formatTime } from '../../lib/formatters'
import { Text } from '../ui/Text'

/**
 * @param {object} props
 * @param {string} props.timestamp - The time of the next message.
 */
export function TimeSeparator({ timestamp }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const day = useClockValue((nowMs) => formatDayLabel(timestamp, nowMs))

  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.time}>
      {t('chat.timeSeparator', { day, time: formatTime(timestamp) })}
    </Text>
  )
}

export function UnreadSeparator() {
  const { t } = useTranslation('chat')
  const styles = useStyles()

  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="captionStrong" color="primary">
        {t('chat.unreadSeparator')}
      </Text>
      <View style={styles.rule} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  time: { paddingTop: spacing.lg, fontFamily: fonts.semiBold },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.resultFill },
}))
