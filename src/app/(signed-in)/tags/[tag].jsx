import { useLocalSearchParams } from 'expo-router'

import { TaggedDilemmaList } from '../../../components/search/TaggedDilemmaList'
import { Screen } from '../../../components/ui/Screen'

export default function TagScreen() {
  const { tag } = useLocalSearchParams()

  return (
    <Screen title={`#${tag}`}>
      <TaggedDilemmaList tag={tag} />
    </Screen>
  )
}
