import { useState } from 'react'

import { Feed } from '../../../components/dilemmas/Feed'
import { TabScreen } from '../../../components/navigation/TabScreen'

export default function FeedScreen() {
  const [tab, setTab] = useState('for_you')

  return (
    <TabScreen>
      <Feed tab={tab} onTabChange={setTab} />
    </TabScreen>
  )
}
