import * as Linking from 'expo-linking'
import { useTranslation } from 'react-i18next'

import { copyText } from '../ui/copyText'
import { ListRow } from '../ui/ListRow'

/**
 * Opens a new email to the support address, or copies the address on a phone with no mail app.
 *
 * @param {object} props
 * @param {string} props.email
 * @param {string} [props.subject]
 */
export function SupportRow({ email, subject = 'Tossup' }) {
  const { t } = useTranslation('accounts')

  async function writeEmail() {
    try {
      await Linking.openURL(`mailto:${email}?subject=${encodeURIComponent(subject)}`)
    } catch {
      await copyText(email, t('support.copied'))
    }
  }

  return (
    <ListRow icon="mail-outline" title={t('support.title')} subtitle={email} onPress={writeEmail} />
  )
}
