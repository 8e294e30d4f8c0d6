import { useTranslation } from 'react-i18next'

import { showToast } from '../../components/ui/Toast'
import { useApiMutation } from '../api/useApiMutation'
import { useServices } from '../useServices'

/** Returns `shareDilemma(dilemma)`, which opens the system share sheet with the viewer's link. */
export function useShareDilemma() {
  const { t } = useTranslation('sharing')
  const { sharing } = useServices()
  const { mutate, isPending } = useApiMutation({
    request: (api, dilemma) => api.createShareLink({ id: dilemma.id }),
    onSuccess: ({ url }, dilemma) =>
      sharing.shareLink({ message: t('message', { text: dilemma.text }), url }).then(
        (result) => result === 'copied' && showToast(t('copied')),
        () => showToast(t('failed'), { tone: 'error' }),
      ),
  })

  return function shareDilemma(dilemma) {
    if (!isPending) mutate(dilemma)
  }
}
