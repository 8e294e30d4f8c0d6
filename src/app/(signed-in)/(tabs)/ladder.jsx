import { useTranslation } from 'react-i18next'

import { Ladder } from '../../../components/aura/Ladder'
import { TabScreen } from '../../../components/navigation/TabScreen'

export default function LadderScreen() {
  const { t } = useTranslation()

  return (
    <TabScreen title={t('navigation.ladder')}>
      <Ladder />
    </TabScreen>
  )
}
