import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '../../hooks/api/useErrorMessage'
import { useIsOnline } from '../../hooks/useIsOnline'
import { EmptyState } from './EmptyState'

/**
 * Explains why content is missing: the request failed, or the phone is offline.
 *
 * @param {object} props
 * @param {import('../../api/errors').ApiError | null} [props.error]
 * @param {() => void} props.onRetry
 * @param {boolean} [props.compact]
 */
export function ErrorState({ error, onRetry, compact }) {
  const { t } = useTranslation()
  const translateError = useErrorMessage()
  const isOnline = useIsOnline()

  const content = isOnline
    ? {
        icon: 'alert-circle-outline',
        title: t('states.errorTitle'),
        message: error ? translateError(error) : t('states.errorMessage'),
      }
    : {
        icon: 'cloud-offline-outline',
        title: t('states.offlineTitle'),
        message: t('states.offlineMessage'),
      }

  return (
    <EmptyState
      {...content}
      compact={compact}
      action={{ label: t('retry'), onPress: () => onRetry() }}
    />
  )
}
