import { FollowListScreen } from '../../../../components/users/FollowListScreen'

export default function FollowingScreen() {
  return <FollowListScreen direction="following" />
}
