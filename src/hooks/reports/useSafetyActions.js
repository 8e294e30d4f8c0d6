import { useTranslation } from 'react-i18next'

import { useBlockUser } from '../users/useBlockUser'
import { useOpenReport } from './useOpenReport'

/**
 * Returns `createSafetyActions({ targetKind, targetId, handle })`, which builds the Report and
 * Block entries of a menu. `handle` is the target's author.
 *
 * @param {{ onBlocked?: () => void }} [options]
 */
export function useSafetyActions(options) {
  const { t } = useTranslation('reports')
  const openReport = useOpenReport()
  const { requestBlock } = useBlockUser(options)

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
