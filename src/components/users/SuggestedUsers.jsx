import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useSuggestedUsers } from '../../hooks/users/useUserQueries'
import { Card } from '../ui/Card'
import { RowSkeleton } from '../ui/RowSkeleton'
import { FollowableUserRow } from './FollowableUserRow'

const MAX_ROW_COUNT = 8

/** A card of people to follow. It is absent when there is nobody to suggest. */
export function SuggestedUsers() {
  const { t } = useTranslation('users')
  const { data, isLoading } = useSuggestedUsers()

  if (isLoading) return <RowSkeleton rowCount={4} />
  if (!data?.items.length) return null

  return (
    <Card padded={false} title={t('suggested')} contentStyle={styles.content}>
      {data.items.slice(0, MAX_ROW_COUNT).map((user) => (
        <FollowableUserRow key={user.id} user={user} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
})
