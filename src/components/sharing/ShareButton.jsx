import { useTranslation } from 'react-i18next'

import { useShareDilemma } from '../../hooks/sharing/useShareDilemma'
import { IconButton } from '../ui/IconButton'

/** @param {{ dilemma: import('../../api/generated/types').DilemmaCard }} props */
export function ShareButton({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const shareDilemma = useShareDilemma()

  return (
    <IconButton
      icon="share-outline"
      label={t('actions.share')}
      onPress={() => shareDilemma(dilemma)}
    />
  )
}
