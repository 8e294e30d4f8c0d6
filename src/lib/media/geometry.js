const MIN_FRAME_ASPECT_RATIO = 4 / 5
const MAX_FRAME_ASPECT_RATIO = 16 / 9
// A release is treated as if the finger had kept its velocity for this long.
const PROJECTION_SECONDS = 0.2

export function clamp(value, minimum, maximum) {
  'worklet'
  return Math.min(Math.max(value, minimum), maximum)
}

/** Returns the aspect ratio of a card's frame for `media`. Unknown dimensions give a square. */
export function getFrameAspectRatio({ width, height }) {
  return clamp(width / height || 1, MIN_FRAME_ASPECT_RATIO, MAX_FRAME_ASPECT_RATIO)
}

/** Returns the size of `media` when it is scaled to fit inside `viewport`. */
export function getFittedSize(media, viewport) {
  const aspectRatio = media.width / media.height || 1
  const width = Math.min(viewport.width, viewport.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Limits the offset of a centred, zoomed photo, so that no edge moves inside the viewport. */
export function clampOffset({ x, y }, scale, fittedSize, viewport) {
  'worklet'
  const maxX = Math.max(0, (fittedSize.width * scale - viewport.width) / 2)
  const maxY = Math.max(0, (fittedSize.height * scale - viewport.height) / 2)
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
}

/** Returns the offset that keeps the viewport's `point` in position when the scale is multiplied. */
export function getZoomedOffset(offset, scaleRatio, point, viewport) {
  'worklet'
  const focalX = point.x - viewport.width / 2
  const focalY = point.y - viewport.height / 2
  return {
    x: focalX - (focalX - offset.x) * scaleRatio,
    y: focalY - (focalY - offset.y) * scaleRatio,
  }
}

export function projectTranslation(translation, velocity) {
  'worklet'
  return translation + velocity * PROJECTION_SECONDS
}
