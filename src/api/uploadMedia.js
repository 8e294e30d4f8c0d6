/**
 * Uploads a local file. The request has no timeout, because a video can take minutes.
 *
 * @param {object} options
 * @param {import('./generated/types').Client} options.api
 * @param {object} options.services
 * @param {import('../lib/media/prepareMedia').LocalMedia} options.media
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<object>} The server's media record.
 */
export async function uploadMedia({ api, services, media, onProgress, signal }) {
  const form = new FormData()
  form.append('file', await services.localFiles.createUploadPart(media.key, media.mimeType))

  const response = await api.uploadMedia(null, form, {
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  })
  return response.data
}
