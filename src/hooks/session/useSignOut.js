import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { queueRevocation, sendRevocations } from '../../api/sessionRevocation'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { selectQueuedItems } from '../../store/offlineQueue/slice'
import { selectSession } from '../../store/session'
import { useServices } from '../useServices'
import { useSession } from './useSession'

/** `requestSignOut` asks for confirmation, erases the account's data and revokes the session. */
export function useSignOut() {
  const { t } = useTranslation('auth')
  const store = useStore()
  const services = useServices()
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
    const { token } = selectSession(store.getState())
    if (!(await confirmSignOut())) return
    setIsSigningOut(true)
    // The user can leave a device whether or not the server answers.
    await queueRevocation(services, token)
    await endSession()
    await sendRevocations(services)
  }

  return { requestSignOut, isSigningOut }
}
