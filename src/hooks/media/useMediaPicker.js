import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { requestConfirmation, showActionMenu } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { MAX_VIDEO_SECONDS } from '../../constants/mediaLimits'
import { MediaLimitError, prepareMedia } from '../../lib/media/prepareMedia'
import { useServices } from '../useServices'

/** Shows a menu and resolves with the `value` of the chosen entry, or null if it was dismissed. */
async function chooseValue(entries) {
  let chosenValue = null
  const actions = entries.map(({ value, ...action }) => ({
    ...action,
    onPress: () => (chosenValue = value),
  }))
  await showActionMenu({ actions })
  return chosenValue
}

const showError = (message) => showToast(message, { tone: 'error' })

/**
 * Picks photos or one video and prepares them for upload. It explains a denied permission and a
 * refused file itself. The caller owns the results' files and removes them when done.
 *
 * `preparation` is `{ count, progress }` while picked files are resized or compressed, else null.
 */
export function useMediaPicker() {
  const { t } = useTranslation('media')
  const services = useServices()
  const [preparation, setPreparation] = useState(null)
  const controllerRef = useRef(null)

  async function requestPermission(source) {
    if (await services.mediaPicker.requestPermission(source)) return true
    const opensSettings = await requestConfirmation({
      title: t(`permission.${source}.title`),
      message: t(`permission.${source}.message`),
      confirmLabel: t('common:openSettings'),
      cancelLabel: t('permission.notNow'),
      destructive: false,
    })
    if (opensSettings) await services.systemSettings.open()
    return false
  }

  function chooseMediaTypes(source, allowsVideo) {
    if (!allowsVideo) return ['images']
    if (source === 'library') return ['images', 'videos']
    // Android's camera opens in one mode and has no switch between them.
    return chooseValue([
      { label: t('takePhoto'), icon: 'camera-outline', value: ['images'] },
      { label: t('recordVideo'), icon: 'videocam-outline', value: ['videos'] },
    ])
  }

  /** Keeps up to `selectionLimit` photos or, when there are none, the first video. */
  function limitSelection(assets, selectionLimit) {
    const photos = assets.filter((asset) => asset.type !== 'video')
    const keptAssets = photos.length > 0 ? photos.slice(0, selectionLimit) : assets.slice(0, 1)
    if (photos.length > selectionLimit) showError(t('errors.tooMany', { count: selectionLimit }))
    else if (keptAssets.length < assets.length) showError(t('errors.photosOrVideo'))
    return keptAssets
  }

  function reportFailure(error) {
    const isLimitError = error instanceof MediaLimitError
    showError(
      isLimitError ? t(`errors.${error.code}`, { limit: error.limit }) : t('errors.unreadable'),
    )
  }

  async function prepareAssets(assets) {
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const preparedMedia = []

    for (const [index, asset] of assets.entries()) {
      if (signal.aborted) break
      const onProgress = (fraction) =>
        setPreparation({ count: assets.length, progress: (index + fraction) / assets.length })
      onProgress(0)
      try {
        preparedMedia.push(await prepareMedia(asset, { services, onProgress, signal }))
      } catch (error) {
        if (!signal.aborted) reportFailure(error)
      }
    }
    setPreparation(null)

    if (!signal.aborted) return preparedMedia
    await Promise.all(preparedMedia.map(({ key }) => services.localFiles.remove(key)))
    return []
  }

  /**
   * @param {{ source: 'library' | 'camera', selectionLimit?: number, allowsVideo?: boolean }} options
   * @returns {Promise<import('../../lib/media/prepareMedia').LocalMedia[]>}
   */
  async function pickMedia({ source, selectionLimit = 1, allowsVideo = false }) {
    try {
      const mediaTypes = await chooseMediaTypes(source, allowsVideo)
      if (!mediaTypes || !(await requestPermission(source))) return []
      const assets = await services.mediaPicker.pickAssets({
        source,
        mediaTypes,
        selectionLimit,
        videoMaxDuration: MAX_VIDEO_SECONDS,
      })
      return await prepareAssets(limitSelection(assets, selectionLimit))
    } catch {
      showError(t(source === 'camera' ? 'errors.cameraFailed' : 'errors.unreadable'))
      return []
    }
  }

  /** Like `pickMedia`, after asking for the source. */
  async function pickMediaFromMenu(options) {
    const source = await chooseValue([
      { label: t('chooseFromLibrary'), icon: 'images-outline', value: 'library' },
      { label: t('takePhoto'), icon: 'camera-outline', value: 'camera' },
    ])
    return source ? pickMedia({ ...options, source }) : []
  }

  const cancelPreparation = () => controllerRef.current.abort()

  return { pickMedia, pickMediaFromMenu, preparation, cancelPreparation }
}
