import { useLocalSearchParams } from 'expo-router'

import { ChatScreen } from '../../../../components/chat/ChatScreen'

export default function ConversationScreen() {
  const { id } = useLocalSearchParams()
  return <ChatScreen key={id} conversationId={id} />
}
