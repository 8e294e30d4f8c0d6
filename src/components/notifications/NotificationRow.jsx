import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { selectNotificationTitle } from '../../lib/notifications'
import { Pressable } from '../ui/Pressable'
import { RelativeTime } from '../ui/RelativeTime'
import { Text } from '../ui/Text'
import { NotificationIcon } from './NotificationIcon'

// Marks the bold parts of a title. The server refuses control characters in users' text.
const BOLD_DELIMITER = '\u0001'

const markBold = (text) => `${BOLD_DELIMITER}${text}${BOLD_DELIMITER}`

/**
 * @param {object} props
 * @param {import('../../api/generated/types').NotificationPublic} props.notification
 * @param {boolean} props.isNew
 */
export function NotificationRow({ notification, isNew }) {
  const { t } = useTranslation('notifications')
  const styles = useStyles()
  const openNotification = useOpenNotification()
  const { actor, optionLabel, rank, commentText, dilemmaText, updatedAt } = notification
  const { key, count } = selectNotificationTitle(notification)
  const detail = commentText ?? dilemmaText
  const title = t(`titles.${key}`, {
    count,
    name: markBold(actor?.displayName ?? t('unknownAuthor')),
    label: markBold(optionLabel),
    rank: rank && markBold(t(`common:ranks.${rank}`)),
    bold: BOLD_DELIMITER,
  })

  return (
    <Pressable
      feedback="highlight"
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <NotificationIcon notification={notification} />
      <View style={styles.text}>
        <Text>
          {title.split(BOLD_DELIMITER).map((part, index) => (
            <Text key={index} variant={index % 2 ? 'bodyStrong' : 'body'}>
              {part}
            </Text>
          ))}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.status}>
        <RelativeTime
          timestamp={updatedAt}
          variant={isNew ? 'captionStrong' : 'caption'}
          color={isNew ? 'primary' : 'textSecondary'}
        />
        {isNew && <View accessible role="img" aria-label={t('new')} style={styles.dot} />}
      </View>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, minHeight: 44, justifyContent: 'center', gap: 1 },
  status: { minHeight: 44, alignItems: 'flex-end', justifyContent: 'center', gap: spacing.xs },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.primary },
}))
