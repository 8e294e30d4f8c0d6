import { act, screen } from '@testing-library/react-native'

import { useMediaPicker } from '../../../src/hooks/media/useMediaPicker'
import { buildPhotoAsset, buildVideoAsset } from '../../support/factories/media'
import { pressByRole } from '../../support/interactions'
import { renderAppHook } from '../../support/render'
import { flushUpdates } from '../../support/time'

const MEGABYTE = 1024 * 1024

async function renderPicker(assets, serviceOverrides) {
  const { result, services } = await renderAppHook(useMediaPicker, { services: serviceOverrides })
  services.mediaPicker.pickAssets.mockResolvedValue(assets)

  /** Starts a pick. The returned function resolves with its result. */
  async function startPick(options, method = 'pickMedia') {
    let promise
    act(() => {
      promise = result.current[method]({
        source: 'library',
        selectionLimit: 10,
        allowsVideo: true,
        ...options,
      })
    })
    await flushUpdates()
    return () => promise
  }
  const pick = async (options) => (await startPick(options))()
  return { result, services, startPick, pick }
}

const withFileSize = (sizeBytes) => ({ localFiles: { getSize: async () => sizeBytes } })

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/webp'],
])('a 12-megapixel %s is resized to 2048 pixels as %s', async (mimeType, expectedMimeType) => {
  const { pick } = await renderPicker([
    buildPhotoAsset('large', { mimeType, width: 3024, height: 4032 }),
  ])

  expect(await pick()).toMatchObject([{ kind: 'photo', mimeType: expectedMimeType, height: 2048 }])
})

test('a GIF is never re-encoded', async () => {
  const { pick } = await renderPicker([
    buildPhotoAsset('wide.gif', { mimeType: 'image/gif', width: 3000 }),
  ])

  expect(await pick()).toMatchObject([{ key: 'wide.gif', kind: 'gif', width: 3000 }])
})

test('a GIF over 10 MB is refused with its limit', async () => {
  const gif = buildPhotoAsset('large.gif', { mimeType: 'image/gif' })
  const { pick, services } = await renderPicker([gif], withFileSize(10 * MEGABYTE + 1))

  expect(await pick()).toEqual([])
  expect(screen.getByText('That GIF is too large. The limit is 10 MB.')).toBeOnTheScreen()
  expect(services.localFiles.store).not.toHaveBeenCalled()
})

test('a video is stored in its compressed form', async () => {
  const compressVideo = async () => 'file:///cache/small.mp4'
  const { pick } = await renderPicker([buildVideoAsset({ duration: 60_040 })], { compressVideo })

  expect(await pick()).toMatchObject([{ key: 'small.mp4', kind: 'video', durationSec: 60.04 }])
})

test('a video over 60 seconds is refused before compression', async () => {
  const { pick, services } = await renderPicker([buildVideoAsset({ duration: 61_000 })])

  expect(await pick()).toEqual([])
  expect(screen.getByText(/Trim it to 60 seconds/)).toBeOnTheScreen()
  expect(services.compressVideo).not.toHaveBeenCalled()
})

test('a video that is over 100 MB after compression is refused', async () => {
  const { pick } = await renderPicker([buildVideoAsset()], withFileSize(100 * MEGABYTE + 1))

  expect(await pick()).toEqual([])
  expect(screen.getByText('That video is too large. The limit is 100 MB.')).toBeOnTheScreen()
})

test('compression reports its progress and can be cancelled', async () => {
  const compressVideo = (_uri, { onProgress, signal }) =>
    new Promise((_resolve, reject) => {
      onProgress(0.5)
      signal.addEventListener('abort', () => reject(new Error('Compression was cancelled')))
    })
  const { result, startPick } = await renderPicker([buildVideoAsset()], { compressVideo })
  const getResult = await startPick()
  expect(result.current.preparation).toEqual({ count: 1, progress: 0.5 })

  result.current.cancelPreparation()
  await flushUpdates()

  expect(await getResult()).toEqual([])
  expect(result.current.preparation).toBeNull()
  expect(screen.queryByText(/Couldn’t read/)).toBeNull()
})

test('a selection of photos and a video keeps the photos', async () => {
  const { pick } = await renderPicker([buildVideoAsset(), buildPhotoAsset()])

  expect(await pick()).toMatchObject([{ kind: 'photo' }])
  expect(screen.getByText(/photos or one video/)).toBeOnTheScreen()
})

test('photos beyond the selection limit are left out', async () => {
  const { pick } = await renderPicker(['a', 'b', 'c'].map((name) => buildPhotoAsset(name)))

  expect(await pick({ selectionLimit: 2 })).toMatchObject([{ key: 'a' }, { key: 'b' }])
  expect(screen.getByText(/room for 2 photos/)).toBeOnTheScreen()
})

test('an unreadable file does not lose the other photos', async () => {
  const { pick, services } = await renderPicker([buildPhotoAsset('a'), buildPhotoAsset('b')])
  services.localFiles.store.mockRejectedValueOnce(new Error('ENOENT'))

  expect(await pick()).toMatchObject([{ key: 'b' }])
  expect(screen.getByText(/Couldn’t read that file/)).toBeOnTheScreen()
})

test.each([
  ['library', 'Allow access to your photos'],
  ['camera', 'Allow access to your camera'],
])('a denied %s permission is explained with a way to the settings', async (source, title) => {
  const { services, startPick } = await renderPicker([], {
    mediaPicker: { requestPermission: async () => false },
  })
  await startPick({ source, allowsVideo: false })
  expect(screen.getByText(title)).toBeOnTheScreen()

  await pressByRole('button', /Open settings/i)

  expect(services.systemSettings.open).toHaveBeenCalledTimes(1)
  expect(services.mediaPicker.pickAssets).not.toHaveBeenCalled()
})

test('the camera records a video of at most 60 seconds when asked to', async () => {
  const { services, startPick } = await renderPicker([])
  await startPick({ source: 'camera' })

  await pressByRole('button', 'Record a video')

  expect(services.mediaPicker.pickAssets).toHaveBeenCalledWith(
    expect.objectContaining({ source: 'camera', mediaTypes: ['videos'], videoMaxDuration: 60 }),
  )
})

test('the source menu opens the chosen source', async () => {
  const { services, startPick } = await renderPicker([])
  await startPick({ allowsVideo: false }, 'pickMediaFromMenu')

  await pressByRole('button', 'Take a photo')

  expect(services.mediaPicker.pickAssets).toHaveBeenCalledWith(
    expect.objectContaining({ source: 'camera', mediaTypes: ['images'] }),
  )
})
