import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { PhotoPager } from '../../../src/components/media/PhotoPager'
import { buildMedia } from '../../support/factories/media'
import { renderScreen } from '../../support/render'
import { SERVER_URL } from '../../support/services'
import { flushUpdates } from '../../support/time'

const PHOTOS = Array.from({ length: 4 }, () => buildMedia())

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }))
const getImageUris = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)
const getViewedLabel = () => screen.queryByRole('img', { name: /^Photo/ })?.props['aria-label']

async function openViewer(position) {
  await renderScreen(<PhotoPager photos={PHOTOS} />)
  await pressButton(`Open photo ${position} of 4`)
}

const fireGesture = (testId, event, startEvent = event) =>
  fireGestureHandler(getByGestureTestId(testId), [startEvent, startEvent, event, event])

async function dragPhoto(translationX, translationY) {
  fireGesture('viewer-pan', { translationX, translationY, velocityX: 0, velocityY: 0 })
  await flushUpdates()
}

test('loads only the thumbnails of the current page and its neighbours', async () => {
  await renderScreen(<PhotoPager photos={PHOTOS} />)

  expect(getImageUris()).toEqual(
    PHOTOS.slice(0, 2).map(({ thumbnailUrl }) => `${SERVER_URL}${thumbnailUrl}`),
  )
})

test('the position indicator follows the scroll position', async () => {
  await renderScreen(<PhotoPager photos={PHOTOS} />)

  fireEvent.scroll(screen.getByRole('button', { name: 'Open photo 1 of 4' }), {
    nativeEvent: { contentOffset: { x: 600 }, layoutMeasurement: { width: 300 } },
  })

  expect(screen.getByText('3/4', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('the viewer opens on the tapped photo at full size', async () => {
  await openViewer(2)

  expect(getViewedLabel()).toBe('Photo 2 of 4')
  expect(getImageUris()).toContain(`${SERVER_URL}${PHOTOS[1].url}`)
})

test('the viewer has buttons that page up to the last photo', async () => {
  await openViewer(3)

  await pressButton('Next photo')

  expect(getViewedLabel()).toBe('Photo 4 of 4')
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled()
})

test.each([
  ['a long swipe left shows the next photo', -500, 0, 'Photo 3 of 4'],
  ['a long swipe right shows the previous photo', 500, 0, 'Photo 1 of 4'],
  ['a short swipe stays on the photo', -40, 0, 'Photo 2 of 4'],
  ['a short swipe down keeps the viewer open', 0, 40, 'Photo 2 of 4'],
  ['a long swipe down dismisses the viewer', 0, 300, undefined],
])('%s', async (_description, translationX, translationY, expectedLabel) => {
  await openViewer(2)

  await dragPhoto(translationX, translationY)

  expect(getViewedLabel()).toBe(expectedLabel)
})

test('after a pinch, a swipe moves the photo instead of dismissing it', async () => {
  await openViewer(2)

  fireGesture('viewer-pinch', { scale: 2 }, { scale: 1 })
  await dragPhoto(0, 300)

  expect(getViewedLabel()).toBe('Photo 2 of 4')
})
