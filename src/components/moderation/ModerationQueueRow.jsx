import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useQueueCount } from '../../hooks/moderation/useQueueCount'
import { Badge } from '../ui/Badge'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { RowContent, rowStyles } from '../ui/RowContent'

/** The link to the queue, with its size. It renders nothing for others than moderators. */
export function ModerationQueueRow() {
  const { t } = useTranslation('moderation')
  const router = useRouter()
  const { count, isModerator } = useQueueCount()

  if (!isModerator) return null

  const title = t('queue.title')
  return (
    <Card padded={false}>
      <Pressable
        aria-label={count === undefined ? title : `${title}, ${t('queue.count', { count })}`}
        feedback="highlight"
        onPress={() => router.push('/moderation')}
        style={rowStyles.row}
      >
        <RowContent icon="shield-checkmark-outline" title={title} />
        <Badge count={count ?? 0} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Pressable>
    </Card>
  )
}
