import { FollowListScreen } from '../../../../components/users/FollowListScreen'

export default function FollowersScreen() {
  return <FollowListScreen direction="followers" />
}
