import { createExternalStore } from '../createExternalStore'

/**
 * Uploads a draft's files one at a time, which leaves connections free for the app's other requests.
 * `store` maps the key of each unfinished upload to `{ progress }` or, after a failure, `{ error }`.
 *
 * @param {object} options
 * @param {(options: { media: object, onProgress: Function, signal: AbortSignal }) => Promise<{ id: string }>} options.upload
 * @param {(key: string, mediaId: string) => void} options.onUploaded
 */
export function createUploader({ upload, onUploaded }) {
  const store = createExternalStore({})
  // Waiting, running and completed uploads by key. A failed upload is removed.
  const tasks = new Map()
  let previousUpload = Promise.resolve()

  const setStatus = (key, status) => store.setState({ ...store.getState(), [key]: status })

  async function runTask(media, signal, precedingUpload) {
    let isSettled = false
    // axios throttles progress events, so the last one can follow the response.
    const onProgress = (progress) => isSettled || setStatus(media.key, { progress })
    setStatus(media.key, { progress: 0 })
    await precedingUpload
    try {
      const { id } = await upload({ media, signal, onProgress })
      onUploaded(media.key, id)
      setStatus(media.key, undefined)
      return id
    } catch (error) {
      tasks.delete(media.key)
      setStatus(media.key, { error })
      throw error
    } finally {
      isSettled = true
    }
  }

  /** Starts an upload even if the file has been uploaded before. Resolves with the new media id. */
  function startUpload(media) {
    const controller = new AbortController()
    const promise = runTask(media, controller.signal, previousUpload)
    // The failure reaches the user through `store`.
    previousUpload = promise.catch(() => {})
    tasks.set(media.key, { promise, controller })
    return promise
  }

  return {
    store,
    startUpload,

    /** Resolves with the file's media id, uploading it only if it has none and is not under way. */
    getMediaId: (media) => media.mediaId ?? tasks.get(media.key)?.promise ?? startUpload(media),

    /** Starts the files of `mediaList` that were never tried, and cancels the files that left it. */
    synchronize(mediaList) {
      for (const [key, { controller }] of tasks) {
        if (!mediaList.some((media) => media.key === key)) controller.abort()
      }
      for (const media of mediaList) {
        const wasTried = media.mediaId || tasks.has(media.key) || store.getState()[media.key]
        if (!wasTried) startUpload(media)
      }
    },

    /** Restarts the files of `mediaList` that failed with an error that `shouldRetry` accepts. */
    retryFailed(mediaList, shouldRetry = () => true) {
      for (const media of mediaList) {
        const error = store.getState()[media.key]?.error
        if (error && shouldRetry(error)) startUpload(media)
      }
    },

    cancelAll: () => tasks.forEach(({ controller }) => controller.abort()),
  }
}
