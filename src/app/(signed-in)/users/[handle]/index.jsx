import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { DilemmaList } from '../../../../components/dilemmas/DilemmaList'
import { IconButton } from '../../../../components/ui/IconButton'
import { QueryState } from '../../../../components/ui/QueryState'
import { Screen } from '../../../../components/ui/Screen'
import { ProfileCard, ProfileSkeleton } from '../../../../components/users/ProfileCard'
import { ProfileMenuButton } from '../../../../components/users/ProfileMenuButton'
import { useAccount } from '../../../../hooks/session/useAccount'
import { useSession } from '../../../../hooks/session/useSession'
import { useEmptyStateActions } from '../../../../hooks/useEmptyStateActions'
import { useProfileNotFoundState } from '../../../../hooks/users/useProfileNotFoundState'
import { useProfile, useUserDilemmas } from '../../../../hooks/users/useUserQueries'

export default function ProfileScreen() {
  const { t } = useTranslation('users')
  const router = useRouter()
  const { postDilemmaAction } = useEmptyStateActions()
  const { handle } = useLocalSearchParams()
  const { accountId } = useSession()
  const { data: account } = useAccount()
  const profileQuery = useProfile(handle)
  const dilemmasQuery = useUserDilemmas(handle)
  const notFound = useProfileNotFoundState()
  const profile = profileQuery.error?.status === 404 ? undefined : profileQuery.data
  // Settings must be reachable even when the profile does not load.
  const isOwn = profile ? profile.id === accountId : account?.handle === handle

  function refresh() {
    profileQuery.refetch()
    return dilemmasQuery.refresh()
  }

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings:title')}
      onPress={() => router.push('/settings')}
    />
  )
  const emptyDetails = isOwn
    ? {
        message: t('profile.ownEmptyMessage'),
        action: postDilemmaAction,
      }
    : { message: t('profile.emptyMessage', { name: profile?.displayName }) }

  return (
    <Screen
      title={`@${profile?.handle ?? handle}`}
      actions={isOwn ? settingsButton : profile && <ProfileMenuButton profile={profile} />}
    >
      <QueryState query={profileQuery} skeleton={<ProfileSkeleton />} notFound={notFound}>
        {() => (
          <DilemmaList
            query={{ ...dilemmasQuery, refresh }}
            header={<ProfileCard profile={profile} isOwn={isOwn} />}
            empty={{
              compact: true,
              icon: 'help-circle-outline',
              title: t('profile.emptyTitle'),
              ...emptyDetails,
            }}
          />
        )}
      </QueryState>
    </Screen>
  )
}
