import { useTranslation } from 'react-i18next'

import { useSafetyActions } from '../../hooks/reports/useSafetyActions'
import { IconButton } from '../ui/IconButton'
import { showActionMenu } from '../ui/SheetHost'

/** @param {{ profile: import('../../api/generated/types').Profile }} props */
export function ProfileMenuButton({ profile: { id, handle } }) {
  const { t } = useTranslation()
  const createSafetyActions = useSafetyActions({ leavesOnBlock: true })
  const openMenu = () =>
    showActionMenu({ actions: createSafetyActions({ targetKind: 'user', targetId: id, handle }) })

  return <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={openMenu} />
}
