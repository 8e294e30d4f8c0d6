import { useTranslation } from 'react-i18next'

import { useDilemmaMenu } from '../../hooks/dilemmas/useDilemmaMenu'
import { ShareButton } from '../sharing/ShareButton'
import { IconButton } from '../ui/IconButton'

/**
 * The buttons in the header of a dilemma's own screen.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function DilemmaHeaderActions({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const openMenu = useDilemmaMenu(dilemma, { isDetailScreen: true })

  return (
    <>
      {dilemma.state !== 'hidden' && <ShareButton dilemma={dilemma} />}
      <IconButton icon="ellipsis-horizontal" label={t('actions.more')} onPress={openMenu} />
    </>
  )
}
