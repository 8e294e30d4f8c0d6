import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { updateCachedEntity } from '../../api/entityCache'
import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useAccount } from '../../hooks/session/useAccount'
import { useIsOnline } from '../../hooks/useIsOnline'

/** Keeps the account's `locale`, the language of its pushes and emails, equal to the app's. */
export function LocaleEffects() {
  const { language } = useTranslation().i18n
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const storedLocale = useAccount().data?.locale
  const { mutate } = useApiMutation({
    request: (api, locale) => api.updateAccount(null, { locale }),
    onSuccess: ({ id, locale }) => updateCachedEntity(queryClient, id, { locale }),
    showsErrorToast: false,
  })

  useEffect(() => {
    if (isOnline && storedLocale && storedLocale !== language) mutate(language)
  }, [isOnline, storedLocale, language, mutate])

  return null
}
