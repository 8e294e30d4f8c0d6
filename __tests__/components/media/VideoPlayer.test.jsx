import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { router } from 'expo-router'
import { View } from 'react-native'

import { VideoPlayer } from '../../../src/components/media/VideoPlayer'
import { buildMedia } from '../../support/factories/media'
import { renderScreen } from '../../support/render'
import { SERVER_URL } from '../../support/services'
import { advanceTime } from '../../support/time'

const buildVideo = () => buildMedia({ kind: 'video', durationSec: 40 })
const getPlayer = () =>
  screen.getByTestId('video-view', { includeHiddenElements: true }).props.player
const emitPlayerEvent = (eventName, payload) => act(() => getPlayer().emit(eventName, payload))
const pressButton = (name) => userEvent.press(screen.getAllByRole('button', { name })[0])

async function renderPlaying(video = buildVideo()) {
  await renderScreen(<VideoPlayer video={video} />)
  await pressButton('Play video')
}

test('creates no native player before the first play', async () => {
  await renderScreen(<VideoPlayer video={buildVideo()} />)

  expect(screen.queryByTestId('video-view')).toBeNull()
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:00 of 0:40' })
})

test('plays, mutes and pauses', async () => {
  const video = buildVideo()
  await renderPlaying(video)
  expect(getPlayer()).toMatchObject({
    uri: `${SERVER_URL}${video.url}`,
    playing: true,
    muted: false,
  })

  await pressButton('Mute')
  await pressButton('Pause video')

  expect(getPlayer()).toMatchObject({ playing: false, muted: true })
})

test('sends the headers of a confidential video and keeps its poster off the disk', async () => {
  const headers = { Authorization: 'Bearer token' }

  await renderPlaying({ ...buildVideo(), headers })

  expect(getPlayer().headers).toEqual(headers)
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { headers },
    cachePolicy: 'memory',
  })
})

test('shows the elapsed time', async () => {
  await renderPlaying()

  emitPlayerEvent('timeUpdate', { currentTime: 12.4 })

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:12 of 0:40' })
})

test('dragging the scrub bar seeks without stopping playback', async () => {
  await renderPlaying()
  const slider = screen.getByTestId('scrub-slider', { includeHiddenElements: true })

  fireEvent(slider, 'slidingStart', 0)
  fireEvent(slider, 'valueChange', 20)
  expect(getPlayer().currentTime).toBe(20)

  fireEvent(slider, 'slidingComplete', 30)
  expect(getPlayer()).toMatchObject({ currentTime: 30, playing: true })
})

test('a screen reader seeks in tenths', async () => {
  await renderScreen(<VideoPlayer video={buildVideo()} />)

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })

  expect(getPlayer()).toMatchObject({ currentTime: 4, playing: false })
})

test('restarts from the beginning after the end', async () => {
  await renderPlaying()
  getPlayer().currentTime = 40
  emitPlayerEvent('playToEnd')

  await pressButton('Play video')

  expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true })
})

test('starting a second video releases the first', async () => {
  const second = buildVideo()
  await renderScreen(
    <>
      <VideoPlayer video={buildVideo()} />
      <VideoPlayer video={second} />
    </>,
  )

  await pressButton('Play video')
  await pressButton('Play video')

  expect(getPlayer()).toMatchObject({ uri: `${SERVER_URL}${second.url}`, playing: true })
})

test('pauses once it has scrolled out of the window', async () => {
  await renderPlaying()

  View.prototype.measureInWindow.mockImplementationOnce((callback) => callback(0, -500, 360, 400))
  await advanceTime(400)

  expect(getPlayer().playing).toBe(false)
})

test('pauses when another screen opens', async () => {
  await renderPlaying()

  act(() => router.push('/elsewhere'))

  expect(getPlayer().playing).toBe(false)
})

test('keeps playing through the stall that follows a seek', async () => {
  await renderPlaying()
  await advanceTime(1000)
  const slider = screen.getByTestId('scrub-slider', { includeHiddenElements: true })
  fireEvent(slider, 'slidingComplete', 30)

  getPlayer().playing = false
  emitPlayerEvent('playingChange', { isPlaying: false })

  expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen()
})

test('shows Play after the system pauses it', async () => {
  await renderPlaying()
  await advanceTime(1000)

  getPlayer().pause()
  emitPlayerEvent('playingChange', { isPlaying: false })

  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen()
})

test('a playback error is shown and Play loads the video again', async () => {
  await renderPlaying()
  const failedPlayer = getPlayer()

  emitPlayerEvent('statusChange', { status: 'error' })
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t play this video/)

  await pressButton('Play video')
  expect(getPlayer()).not.toBe(failedPlayer)
})
