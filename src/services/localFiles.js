import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

const getDirectory = () => new Directory(Paths.document, 'local-media')
const getFile = (key) => new File(getDirectory(), key)

/**
 * Keeps the files of drafts and queued messages outside the cache, which the system may purge.
 * Callers persist keys, not URIs: on iOS the document directory's path changes with each update.
 */
export const localFiles = {
  /** Copies the file at `uri` and returns its key. */
  async store(uri) {
    const source = new File(uri)
    const key = `${randomUUID()}${source.extension}`
    getDirectory().create({ idempotent: true })
    await source.copy(getFile(key))
    return key
  },

  getUri: (key) => getFile(key).uri,

  getSize: async (uri) => new File(uri).size,

  async remove(key) {
    const file = getFile(key)
    if (file.exists) file.delete()
  },

  async clear() {
    const directory = getDirectory()
    if (directory.exists) directory.delete()
  },

  /** Returns a FormData value that React Native streams from disk. */
  createUploadPart: async (key, mimeType) => ({ uri: getFile(key).uri, name: key, type: mimeType }),
}
