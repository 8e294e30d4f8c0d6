import { useTranslation } from 'react-i18next'

import { ConversationList } from '../../../components/chat/ConversationList'
import { TabScreen } from '../../../components/navigation/TabScreen'

export default function MessagesScreen() {
  const { t } = useTranslation()

  return (
    <TabScreen title={t('navigation.messages')}>
      <ConversationList />
    </TabScreen>
  )
}
