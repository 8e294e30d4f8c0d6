import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { showActionMenu } from '../../components/ui/SheetHost'
import { useSafetyActions } from '../reports/useSafetyActions'
import { useShareDilemma } from '../sharing/useShareDilemma'
import { useDeleteDilemma } from './useDeleteDilemma'
import { useDilemmaStatus } from './useDilemmaStatus'
import { useEndVoting } from './useEndVoting'

/**
 * Returns a function that opens the menu of the actions that the viewer can take on `dilemma`.
 *
 * @param {import('../../api/generated/types').DilemmaCard} dilemma
 * @param {{ onRemoved?: () => void }} [options] - `onRemoved` runs after a deletion or a block.
 */
export function useDilemmaMenu(dilemma, { onRemoved } = {}) {
  const { t } = useTranslation('dilemmas')
  const router = useRouter()
  const { isAuthor, isOpen, isHidden } = useDilemmaStatus(dilemma)
  const shareDilemma = useShareDilemma()
  const endVoting = useEndVoting()
  const deleteDilemma = useDeleteDilemma(onRemoved)
  const createSafetyActions = useSafetyActions({ onBlocked: onRemoved })

  return function openMenu() {
    const reportTarget = {
      targetKind: 'dilemma',
      targetId: dilemma.id,
      handle: dilemma.author.handle,
    }
    showActionMenu({
      actions: [
        !isHidden && {
          label: t('actions.share'),
          icon: 'share-outline',
          onPress: () => shareDilemma(dilemma),
        },
        isAuthor &&
          !isHidden && {
            label: t('actions.insights'),
            icon: 'stats-chart-outline',
            onPress: () => router.push(`/dilemmas/${dilemma.id}/insights`),
          },
        isAuthor &&
          isOpen && {
            label: t('actions.endVoting'),
            icon: 'stop-circle-outline',
            onPress: () => endVoting(dilemma),
          },
        isAuthor && {
          label: t('actions.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => deleteDilemma(dilemma),
        },
        ...(isAuthor ? [] : createSafetyActions(reportTarget)),
      ],
    })
  }
}
