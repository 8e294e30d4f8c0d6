import { useTranslation } from 'react-i18next'

import { accountKeys } from '../../api/queryKeys/account'
import { useApiQuery } from '../../hooks/api/useApiQuery'
import { Card } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { RowSkeleton } from '../ui/RowSkeleton'
import { SupportRow } from './SupportRow'

/** The support address, also for a visitor who has not signed in. */
export function SupportCard() {
  const { t } = useTranslation('accounts')
  const { data, isPending, isPaused, refetch } = useApiQuery({
    queryKey: accountKeys.supportContact(),
    request: (api) => api.getSupportContact(),
  })

  if (isPending && !isPaused) return <RowSkeleton rowCount={1} />

  return (
    <Card padded={false}>
      {data ? (
        <SupportRow email={data.email} />
      ) : (
        <ListRow
          icon="mail-outline"
          title={t('support.title')}
          subtitle={t('support.unavailable')}
          value={t('common:retry')}
          showChevron={false}
          onPress={() => refetch()}
        />
      )}
    </Card>
  )
}
