import { useTranslation } from 'react-i18next'

import { usePendingShareId } from '../../hooks/sharing/usePendingShareId'
import { Notice } from '../ui/Notice'

/** Tells a signed-out visitor that the link they followed will open after they sign in. */
export function PendingShareNotice() {
  const { t } = useTranslation('sharing')
  const [shareId] = usePendingShareId()
  return shareId ? <Notice tone="primary" icon="link-outline" text={t('pending')} /> : null
}
