import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { ErrorState } from '../ui/ErrorState'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { SupportRow } from './SupportRow'

/**
 * The reason for a suspension and the address for an appeal.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query - From `useAccountStatus`.
 */
export function SuspensionDetails({ query }) {
  const { t } = useTranslation('accounts')

  if (query.isPending && !query.isPaused) {
    return (
      <Card>
        <SkeletonGroup>
          <Skeleton width={70} />
          <Skeleton width="90%" />
          <Skeleton width="60%" />
        </SkeletonGroup>
      </Card>
    )
  }
  if (!query.data) {
    return (
      <Card padded={false}>
        <ErrorState compact error={query.error} onRetry={query.refetch} />
      </Card>
    )
  }

  const { handle, suspensionReason, supportEmail } = query.data
  return (
    <>
      <Card title={t('suspension.reason')}>
        <Text selectable>{suspensionReason}</Text>
      </Card>
      <Card padded={false} title={t('suspension.appealTitle')}>
        <Text color="textSecondary" style={styles.appealMessage}>
          {t('suspension.appealMessage')}
        </Text>
        <SupportRow email={supportEmail} subject={t('suspension.appealSubject', { handle })} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  appealMessage: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
