import { Tabs } from 'expo-router/js-tabs'

import { TabBar } from '../../../components/navigation/TabBar'
import { useConversationCounts } from '../../../hooks/chat/useConversationCounts'

const renderTabBar = (props) => <TabBar {...props} />

export default function TabsLayout() {
  // A request sends no notification, so the badge is the only sign of it outside the tab.
  const { unreadCount, requestCount } = useConversationCounts()

  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="ladder" />
      <Tabs.Screen name="messages" options={{ tabBarBadge: unreadCount + requestCount }} />
    </Tabs>
  )
}
