import { onlineManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { uploadMedia } from '../../api/uploadMedia'
import { createUploader } from '../../lib/compose/createUploader'
import { setMediaId } from '../../lib/compose/draft'
import { useApi } from '../api/useApi'
import { useServices } from '../useServices'

/**
 * Uploads each file as soon as it joins the draft, and records its media id there, so that posting
 * rarely waits and reopening the draft repeats no upload.
 */
export function useDraftUploader(mediaList, setDraft) {
  const api = useApi()
  const services = useServices()
  const [uploader] = useState(() =>
    createUploader({
      upload: (options) => uploadMedia({ api, services, ...options }),
      onUploaded: (key, mediaId) => setDraft((draft) => setMediaId(draft, key, mediaId)),
    }),
  )

  useEffect(() => {
    uploader.synchronize(mediaList)
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) uploader.retryFailed(mediaList, (error) => error.code === 'offline')
    })
  }, [uploader, mediaList])
  useEffect(() => uploader.cancelAll, [uploader])

  return uploader
}
