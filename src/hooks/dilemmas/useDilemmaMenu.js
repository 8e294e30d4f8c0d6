import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { showActionMenu } from '../../components/ui/SheetHost'
import { useSafetyActions } from '../reports/useSafetyActions'
import { useShareDilemma } from '../sharing/useShareDilemma'
import { useGoBack } from '../useGoBack'
import { useDeleteDilemma } from './useDeleteDilemma'
import { useDilemmaStatus } from './useDilemmaStatus'
import { useEndVoting } from './useEndVoting'

/**
 * Returns a function that opens the menu of the actions that the viewer can take on `dilemma`.
 *
 * @param {import('../../api/generated/types').DilemmaCard} dilemma
 * @param {{ isDetailScreen?: boolean }} [options] - A deletion or a block closes the detail screen.
 */
export function useDilemmaMenu(dilemma, { isDetailScreen = false } = {}) {
  const { t } = useTranslation('dilemmas')
  const router = useRouter()
  const { isAuthor, isOpen, isHidden } = useDilemmaStatus(dilemma)
  const shareDilemma = useShareDilemma()
  const endVoting = useEndVoting()
  const goBack = useGoBack()
  const deleteDilemma = useDeleteDilemma(isDetailScreen ? goBack : undefined)
  const createSafetyActions = useSafetyActions({ leavesOnBlock: isDetailScreen })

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
