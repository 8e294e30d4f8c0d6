import { onlineManager } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { requestConfirmation } from '../../components/ui/SheetHost'
import { selectQueuedItems } from '../../store/offlineQueue/slice'
import { useApi } from '../api/useApi'
import { useSession } from './useSession'

/** `requestSignOut` asks for confirmation, revokes the session and erases the account's data. */
export function useSignOut() {
  const { t } = useTranslation('auth')
  const store = useStore()
  const api = useApi()
  const { endSession } = useSession()
  const [isSigningOut, setIsSigningOut] = useState(false)

  function confirmSignOut() {
    const count = selectQueuedItems(store.getState()).length
    return requestConfirmation({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: count > 0 ? t('signOut.discardAndConfirm') : t('signOut.confirm'),
    })
  }

  async function requestSignOut() {
    if (!(await confirmSignOut())) return
    setIsSigningOut(true)
    // The user can leave a device whether or not the server answers.
    if (onlineManager.isOnline()) await api.signOut().catch(() => {})
    await endSession()
  }

  return { requestSignOut, isSigningOut }
}
