import { useLocalSearchParams } from 'expo-router'

import { ChatScreen } from '../../../../components/chat/ChatScreen'

export default function ChatRoute() {
  const { id } = useLocalSearchParams()
  return <ChatScreen key={id} conversationId={id} />
}
