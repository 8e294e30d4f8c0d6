import { use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme'
import { useDilemma } from '../../hooks/dilemmas/useDilemma'
import { useLiveResults } from '../../hooks/dilemmas/useLiveResults'
import { DilemmaCard } from '../dilemmas/DilemmaCard'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { ATTACHMENT_WIDTH } from './bubbleMetrics'
import { ChatContext } from './ChatContext'
import { ConcealedContent } from './ConcealedContent'

// A recycled row mounts its card again, which should not cost a request each time.
const STALE_TIME_MS = 30_000

/**
 * The dilemma of a message, loaded for the viewer: each member sees their own vote and results.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').Message} props.message
 */
export function SharedDilemma({ message }) {
  const { t } = useTranslation('chat')
  const { isRequest, viewerId } = use(ChatContext)
  const [revealedId, setRevealedId] = useState(null)
  // A dilemma can hold pictures, which a request shows only after a press.
  const isConcealed = isRequest && message.sender.id !== viewerId && revealedId !== message.id

  return (
    <View style={styles.container}>
      {isConcealed ? (
        <ConcealedContent
          text={t('message.reveal', { kind: t('attachment.dilemma') })}
          onPress={() => setRevealedId(message.id)}
          style={styles.concealed}
        />
      ) : (
        <LoadedDilemma dilemmaId={message.dilemmaId} shareId={message.shareId} />
      )}
    </View>
  )
}

function LoadedDilemma({ dilemmaId, shareId }) {
  const { t } = useTranslation('chat')
  const query = useDilemma(dilemmaId, { staleTime: STALE_TIME_MS })
  const isNotFound = query.error?.status === 404
  useLiveResults(isNotFound ? undefined : query.data)

  if (query.data && !isNotFound) {
    return <DilemmaCard dilemma={query.data} shareId={shareId ?? undefined} variant="chat" />
  }
  if (query.isPending && !query.isPaused) {
    return (
      <Card contentStyle={styles.card}>
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="85%" height={18} />
          <Skeleton height={MIN_TOUCH_TARGET} />
          <Skeleton height={MIN_TOUCH_TARGET} />
          <Skeleton width="45%" />
        </SkeletonGroup>
      </Card>
    )
  }
  return (
    <Card contentStyle={styles.card}>
      <View style={styles.notice}>
        <Icon
          name={isNotFound ? 'eye-off-outline' : 'cloud-offline-outline'}
          color="textSecondary"
        />
        <Text color="textSecondary" style={styles.noticeText}>
          {t(isNotFound ? 'message.dilemmaNotFound' : 'message.dilemmaFailed')}
        </Text>
      </View>
      {query.isError && !isNotFound && (
        <Button variant="tonal" size="small" label={t('common:retry')} onPress={query.refetch} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  container: { width: ATTACHMENT_WIDTH, maxWidth: '100%' },
  concealed: { borderRadius: radii.card },
  card: { gap: spacing.md, padding: spacing.md },
  skeleton: { gap: spacing.sm },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noticeText: { flex: 1 },
})
