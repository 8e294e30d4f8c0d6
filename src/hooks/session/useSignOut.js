import { onlineManager } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { requestConfirmation } from '../../components/ui/SheetHost'
import { selectQueuedItems } from '../../store/offlineQueue/slice'
import { useSession } from './useSession'
import { useSessionClients } from './useSessionClients'

/** `requestSignOut` asks for confirmation, revokes the session and erases the account's data. */
export function useSignOut() {
  const { t } = useTranslation('auth')
  const store = useStore()
  const { api, signOutCallbacks } = useSessionClients()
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

  // The user can leave a device whether or not the server answers, so failures are ignored.
  async function revokeSession() {
    await Promise.allSettled([...signOutCallbacks].map(async (callback) => callback()))
    await api.signOut().catch(() => {})
  }

  async function requestSignOut() {
    if (!(await confirmSignOut())) return
    setIsSigningOut(true)
    if (onlineManager.isOnline()) await revokeSession()
    await endSession()
  }

  return { requestSignOut, isSigningOut }
}
