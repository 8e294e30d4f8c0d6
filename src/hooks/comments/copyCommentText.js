import { setStringAsync } from 'expo-clipboard'

import { showToast } from '../../components/ui/Toast'
import { i18n } from '../../i18n'

export async function copyCommentText(text) {
  await setStringAsync(text)
  showToast(i18n.t('comments:copied'))
}
