import { Tabs } from 'expo-router/js-tabs'

import { TabBar } from '../../../components/navigation/TabBar'
import { useUnreadMessageCount } from '../../../hooks/chat/useUnreadMessageCount'

const renderTabBar = (props) => <TabBar {...props} />

export default function TabsLayout() {
  const unreadMessageCount = useUnreadMessageCount()

  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="ladder" />
      <Tabs.Screen name="messages" options={{ tabBarBadge: unreadMessageCount }} />
    </Tabs>
  )
}
