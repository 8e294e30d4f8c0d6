import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { SendDilemmaForm } from '../../../../components/chat/SendDilemmaForm'
import { ShareButton } from '../../../../components/sharing/ShareButton'
import { Screen } from '../../../../components/ui/Screen'
import { useDilemma } from '../../../../hooks/dilemmas/useDilemma'

export default function SendDilemmaScreen() {
  const { t } = useTranslation('chat')
  const { id } = useLocalSearchParams()
  const { data: dilemma } = useDilemma(id)

  return (
    <Screen
      title={t('sendDilemma.title')}
      subtitle={dilemma?.text}
      actions={dilemma && <ShareButton dilemma={dilemma} />}
    >
      <SendDilemmaForm dilemmaId={id} />
    </Screen>
  )
}
