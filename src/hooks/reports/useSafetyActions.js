import { useTranslation } from 'react-i18next'

import { useGoBack } from '../useGoBack'
import { useBlockUser } from '../users/useBlockUser'
import { useOpenReport } from './useOpenReport'

/**
 * Returns `createSafetyActions({ targetKind, targetId, handle })`, which builds the Report and
 * Block entries of a menu. `handle` is the target's author.
 *
 * @param {{ leavesOnBlock?: boolean }} [options] - `leavesOnBlock` closes the screen after a block.
 */
export function useSafetyActions({ leavesOnBlock = false } = {}) {
  const { t } = useTranslation('reports')
  const openReport = useOpenReport({ leavesOnBlock })
  const goBack = useGoBack()
  const { requestBlock } = useBlockUser({ onBlocked: leavesOnBlock ? goBack : undefined })

  return function createSafetyActions(target) {
    const { targetKind, handle } = target
    return [
      {
        label: t(`actions.${targetKind}`, { handle }),
        icon: 'flag-outline',
        destructive: true,
        onPress: () => openReport(target),
      },
      {
        label: t('users:block.action', { handle }),
        icon: 'ban-outline',
        destructive: true,
        onPress: () => requestBlock({ handle }),
      },
    ]
  }
}
