import { TabScreen } from '../../../components/navigation/TabScreen'

export default function FeedScreen() {
  return <TabScreen />
}
