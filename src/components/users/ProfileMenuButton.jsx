import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useGoBack } from '../../hooks/useGoBack'
import { useBlockUser } from '../../hooks/users/useBlockUser'
import { IconButton } from '../ui/IconButton'
import { showActionMenu } from '../ui/SheetHost'

/** @param {{ profile: import('../../api/generated/types').Profile }} props */
export function ProfileMenuButton({ profile: { id, handle } }) {
  const { t } = useTranslation('users')
  const router = useRouter()
  const { requestBlock } = useBlockUser({ onBlocked: useGoBack() })

  function openMenu() {
    const reportParams = { targetKind: 'user', targetId: id, handle }
    showActionMenu({
      actions: [
        {
          label: t('profile.report', { handle }),
          icon: 'flag-outline',
          destructive: true,
          onPress: () => router.push({ pathname: '/report', params: reportParams }),
        },
        {
          label: t('block.action', { handle }),
          icon: 'ban-outline',
          destructive: true,
          onPress: () => requestBlock({ handle }),
        },
      ],
    })
  }

  return <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={openMenu} />
}
