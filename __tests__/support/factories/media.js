import { randomUUID } from 'node:crypto'

/** A media record as the server returns it. */
export function buildMedia(overrides) {
  const id = randomUUID()
  return {
    id,
    kind: 'photo',
    url: `/media/${id}.jpg`,
    thumbnailUrl: `/media/${id}-thumbnail.jpg`,
    width: 800,
    height: 1000,
    durationSec: null,
    ...overrides,
  }
}

/** An asset as the system picker returns it. With the fake services, `name` becomes its local key. */
export function buildPhotoAsset(name = 'photo.jpg', overrides = {}) {
  const uri = `file:///cache/${name}`
  return { uri, type: 'image', mimeType: 'image/jpeg', width: 800, height: 600, ...overrides }
}

export function buildVideoAsset(overrides) {
  const video = { type: 'video', mimeType: 'video/quicktime', duration: 12_000, ...overrides }
  return buildPhotoAsset('clip.mov', video)
}
