import { useTranslation } from 'react-i18next'

import { useDilemmaMenu } from '../../hooks/dilemmas/useDilemmaMenu'
import { useGoBack } from '../../hooks/useGoBack'
import { IconButton } from '../ui/IconButton'

/**
 * The buttons in the header of a dilemma's own screen.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function DilemmaHeaderActions({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const openMenu = useDilemmaMenu(dilemma, { onDeleted: useGoBack() })

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.more')} onPress={openMenu} />
    </>
  )
}
