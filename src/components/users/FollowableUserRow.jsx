import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useSession } from '../../hooks/session/useSession'
import { useFollowUser } from '../../hooks/users/useFollowUser'
import { Chip } from '../ui/Chip'
import { UserRow } from './UserRow'

/**
 * A UserRow with a Follow button, unless `user` is the viewer.
 *
 * @param {object} props - Also takes the props of UserRow.
 * @param {import('../../api/generated/types').UserListItem} props.user
 */
export function FollowableUserRow({ user, ...rowProps }) {
  const { t } = useTranslation('users')
  const { accountId } = useSession()
  const toggleFollow = useFollowUser()
  const state = user.isFollowing ? 'on' : 'off'

  return (
    <UserRow
      user={user}
      trailing={
        user.id !== accountId && (
          <Chip
            tone={user.isFollowing ? 'neutral' : 'selected'}
            label={t(`follow.${state}`)}
            accessibilityLabel={t(`follow.${state}Label`, { name: user.displayName })}
            onPress={() => toggleFollow(user)}
            style={styles.button}
          />
        )
      }
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  button: { minWidth: 84 },
})
