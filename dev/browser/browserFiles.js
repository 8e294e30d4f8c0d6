import { randomUUID } from 'expo-crypto'

const readBlob = async (uri) => (await fetch(uri)).blob()

/** A stand-in for src/services/localFiles.js that persists its files in the Cache API. */
export async function createBrowserFiles() {
  const cache = await caches.open('local-media')
  const objectUrls = new Map()

  for (const request of await cache.keys()) {
    const response = await cache.match(request)
    objectUrls.set(new URL(request.url).pathname, URL.createObjectURL(await response.blob()))
  }

  async function remove(key) {
    objectUrls.delete(key)
    await cache.delete(key)
  }

  return {
    async store(uri) {
      const key = `/${randomUUID()}`
      const blob = await readBlob(uri)
      await cache.put(key, new Response(blob))
      objectUrls.set(key, URL.createObjectURL(blob))
      return key
    },
    getUri: (key) => objectUrls.get(key),
    getSize: async (uri) => (await readBlob(uri)).size,
    remove,
    clear: () => Promise.all([...objectUrls.keys()].map(remove)),
    createUploadPart: (key) => readBlob(objectUrls.get(key)),
  }
}
