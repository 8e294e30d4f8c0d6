import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import {
  BYTES_PER_MEGABYTE,
  MAX_PHOTO_MEGABYTES,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '../../constants/mediaLimits'

/**
 * A picked file that is ready to upload. It is plain JSON, so drafts and the queue can persist it.
 *
 * @typedef {object} LocalMedia
 * @property {string} key - The file's key in `services.localFiles`.
 * @property {'photo' | 'gif' | 'video'} kind
 * @property {string} mimeType
 * @property {number} width
 * @property {number} height
 * @property {number | null} durationSec
 */

const MAX_PHOTO_EDGE_PIXELS = 2048
const PHOTO_QUALITY = 0.85
// JPEG would turn their transparent pixels black.
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp']

export class MediaLimitError extends Error {
  /** @param {'photoTooLarge' | 'gifTooLarge' | 'videoTooLarge' | 'videoTooLong'} code */
  constructor(code, limit) {
    super(`Media exceeds the limit ${code} of ${limit}`)
    this.name = 'MediaLimitError'
    this.code = code
    this.limit = limit
  }
}

async function resizePhoto({ uri, mimeType, width, height }) {
  const edge = Math.min(Math.max(width, height), MAX_PHOTO_EDGE_PIXELS)
  const context = ImageManipulator.manipulate(uri)
  const image = await context
    .resize(width > height ? { width: edge } : { height: edge })
    .renderAsync()
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG
  const result = await image.saveAsync({ format, compress: PHOTO_QUALITY })
  // Ten decoded photos would otherwise stay in native memory until the next garbage collection.
  image.release()
  context.release()
  return { ...result, mimeType: `image/${format}` }
}

async function convertImage(asset, { services }) {
  // Re-encoding a GIF would drop its animation.
  if (asset.mimeType === 'image/gif') return { ...asset, kind: 'gif' }

  const needsResize =
    Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE_PIXELS ||
    (await services.localFiles.getSize(asset.uri)) > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE
  const photo = needsResize ? await resizePhoto(asset) : asset
  return { ...photo, kind: 'photo', mimeType: photo.mimeType ?? 'image/jpeg' }
}

async function convertVideo(asset, { services, onProgress, signal }) {
  const durationSec = asset.duration / 1000
  // A recording that the camera stopped at the limit is a few frames longer than the limit.
  if (Math.round(durationSec) > MAX_VIDEO_SECONDS) {
    throw new MediaLimitError('videoTooLong', MAX_VIDEO_SECONDS)
  }
  const uri = await services.compressVideo(asset.uri, { onProgress, signal })
  return { ...asset, uri, kind: 'video', mimeType: 'video/mp4', durationSec }
}

/**
 * Resizes or compresses a picked asset, checks its limits, and stores a durable copy.
 *
 * @param {import('expo-image-picker').ImagePickerAsset} asset
 * @param {{ services: object, onProgress: (fraction: number) => void, signal: AbortSignal }} context
 * @returns {Promise<LocalMedia>}
 * @throws {MediaLimitError}
 */
export async function prepareMedia(asset, context) {
  const { localFiles } = context.services
  const convert = asset.type === 'video' ? convertVideo : convertImage
  const { uri, kind, mimeType, width, height, durationSec = null } = await convert(asset, context)

  const maxMegabytes = kind === 'video' ? MAX_VIDEO_MEGABYTES : MAX_PHOTO_MEGABYTES
  if ((await localFiles.getSize(uri)) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new MediaLimitError(`${kind}TooLarge`, maxMegabytes)
  }
  return { key: await localFiles.store(uri), kind, mimeType, width, height, durationSec }
}
