import { useTranslation } from 'react-i18next'

import { EditProfileForm } from '../../../components/settings/EditProfileForm'
import { QueryState } from '../../../components/ui/QueryState'
import { Screen } from '../../../components/ui/Screen'
import { ProfileSkeleton } from '../../../components/users/ProfileCard'
import { useAccount } from '../../../hooks/session/useAccount'

export default function EditProfileScreen() {
  const { t } = useTranslation('settings')

  return (
    <Screen surface title={t('editProfile.title')}>
      <QueryState query={useAccount()} skeleton={<ProfileSkeleton />}>
        {(account) => <EditProfileForm account={account} />}
      </QueryState>
    </Screen>
  )
}
