import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import {
  clamp,
  clampOffset,
  getFittedSize,
  getZoomedOffset,
  projectTranslation,
} from '../../lib/media/geometry'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const DOUBLE_TAP_MAX_DISTANCE = 12
const AXIS_LOCK_DISTANCE = 4
const DISMISS_DISTANCE = 160
const TIMING = { duration: 220 }

/**
 * The gestures of the photo viewer. Pinch and double tap zoom. A drag moves a zoomed photo;
 * otherwise it changes the page horizontally and dismisses vertically.
 *
 * @param {object} options
 * @param {{ width: number, height: number }[]} options.photos
 * @param {number} options.index
 * @param {{ width: number, height: number }} options.viewport
 * @param {(index: number) => void} options.onIndexChange
 * @param {() => void} options.onDismiss
 */
export function useViewerGestures({ photos, index, viewport, onIndexChange, onDismiss }) {
  const pagePosition = useSharedValue(index)
  const dismissOffset = useSharedValue(0)
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })
  const dragMode = useSharedValue(null)
  const fittedSize = getFittedSize(photos[index], viewport)
  const lastIndex = photos.length - 1

  function showPage(requestedIndex) {
    'worklet'
    const nextIndex = clamp(requestedIndex, 0, lastIndex)
    scale.set(1)
    offset.set({ x: 0, y: 0 })
    pagePosition.set(withTiming(nextIndex, TIMING))
    scheduleOnRN(onIndexChange, nextIndex)
  }

  function calculateOffset(nextScale, point) {
    'worklet'
    const zoomedOffset = getZoomedOffset(offset.get(), nextScale / scale.get(), point, viewport)
    return clampOffset(zoomedOffset, nextScale, fittedSize, viewport)
  }

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .maxPointers(1)
    .onStart(() => dragMode.set(scale.get() > 1 ? 'move' : null))
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      if (dragMode.get() === null && Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE) {
        dragMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss')
      }
      if (dragMode.get() === 'move') {
        const movedOffset = { x: offset.get().x + changeX, y: offset.get().y + changeY }
        offset.set(clampOffset(movedOffset, scale.get(), fittedSize, viewport))
      } else if (dragMode.get() === 'page') {
        pagePosition.set(clamp(index - translationX / viewport.width, 0, lastIndex))
      } else if (dragMode.get() === 'dismiss') {
        dismissOffset.set(translationY)
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (dragMode.get() === 'page') {
        const pageShift = Math.round(projectTranslation(translationX, velocityX) / viewport.width)
        showPage(index - clamp(pageShift, -1, 1))
      } else if (dragMode.get() === 'dismiss') {
        const distance = Math.abs(projectTranslation(translationY, velocityY))
        if (distance > DISMISS_DISTANCE) scheduleOnRN(onDismiss)
        else dismissOffset.set(withTiming(0, TIMING))
      }
    })

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
      offset.set(calculateOffset(nextScale, { x: focalX, y: focalY }))
      scale.set(nextScale)
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE
      offset.set(withTiming(calculateOffset(nextScale, { x, y }), TIMING))
      scale.set(withTiming(nextScale, TIMING))
    })

  const stripStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -pagePosition.get() * viewport.width },
      { translateY: dismissOffset.get() },
    ],
  }))
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }))
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(dismissOffset.get()) / viewport.height, 1),
  }))

  const gesture = Gesture.Simultaneous(pan, pinch, doubleTap)
  return { gesture, showPage, stripStyle, zoomStyle, backdropStyle }
}
