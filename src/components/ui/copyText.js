import * as Clipboard from 'expo-clipboard'

import { i18n } from '../../i18n'
import { showToast } from './Toast'

/** Copies `text` to the clipboard and confirms with a toast. */
export async function copyText(text, confirmation = i18n.t('copied')) {
  await Clipboard.setStringAsync(text)
  showToast(confirmation)
}
