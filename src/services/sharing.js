import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'

export const sharing = {
  /** @returns {Promise<'shared' | 'dismissed'>} */
  async shareLink({ message, url }) {
    // Android's share intent has no URL field.
    const content = Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` }
    const { action } = await Share.share(content)
    return action === Share.sharedAction ? 'shared' : 'dismissed'
  },

  /**
   * The file stays in the cache directory because on Android the receiving app can read it after
   * the share sheet has closed.
   * @param {{ name: string, mimeType: string, content: string | Uint8Array }} file
   */
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType })
  },
}
