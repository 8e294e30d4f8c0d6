import { act, screen } from '@testing-library/react-native'

import {
  acceptUpload,
  fillDraft,
  getPostButton,
  getPostedBodies,
  getUploadedName,
  pickAssets,
  pickPhotos,
  renderCompose,
} from '../support/compose'
import { setOnline } from '../support/device'
import { buildDilemma } from '../support/factories/dilemmas'
import { buildVideoAsset } from '../support/factories/media'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { killApp } from '../support/render'
import { advanceTime, flushUpdates } from '../support/time'

const getUploadedNames = () => network.requests('uploadMedia').map(getUploadedName)
const stallUploads = () => network.on('uploadMedia', () => new Promise(() => {}))

async function renderWithPhotos(names) {
  const result = await renderCompose()
  fillDraft()
  await pickPhotos(result.services, names)
  return result
}

describe('photos', () => {
  test('become options, which keep the labels already typed', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg', 'c.jpg'])

    await pressByRole('button', 'Use photos as options')
    await pressByRole('button', 'Post')

    expect(getPostedBodies()[0].options).toEqual([
      { label: 'Tea', mediaId: 'id-a.jpg' },
      { label: 'Coffee', mediaId: 'id-b.jpg' },
      { label: 'A', mediaId: 'id-c.jpg' },
    ])
  })

  test.each([1, 6])('are not offered as options when there are %i', async (count) => {
    await renderWithPhotos(Array.from({ length: count }, (_, index) => `${index}.jpg`))

    expect(screen.queryByRole('button', { name: 'Use photos as options' })).toBeNull()
  })

  test('swap when an option takes the photo of another', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg'])
    await pressByRole('button', 'Use photos as options')

    await pressByRole('button', 'Change the photo of option 1')
    await pressByRole('radio', 'Photo 2 of 2')
    await pressByRole('button', 'Post')

    expect(getPostedBodies()[0].options.map(({ mediaId }) => mediaId)).toEqual([
      'id-b.jpg',
      'id-a.jpg',
    ])
  })

  test('need a label when they are options', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg'])
    await pressByRole('button', 'Use photos as options')

    typeInto('Option 2', '')

    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.')
    expect(getPostButton()).toBeDisabled()
  })

  test('are posted in their new order after a move', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg', 'c.jpg'])

    await pressByRole('button', 'View or move photo 3')
    await pressByRole('button', 'Move to the start')
    await pressByRole('button', 'Post')

    expect(getPostedBodies()[0].mediaIds).toEqual(['id-c.jpg', 'id-a.jpg', 'id-b.jpg'])
  })

  test('leave their option and the device when removed', async () => {
    const { services } = await renderWithPhotos(['a.jpg', 'b.jpg'])
    await pressByRole('button', 'Use photos as options')

    await pressByRole('button', 'Remove photo 1')

    expect(screen.getByRole('button', { name: 'Add a photo to option 1' })).toBeOnTheScreen()
    expect(services.localFiles.remove.mock.calls).toEqual([['a.jpg']])
  })

  test('cannot be added beyond ten', async () => {
    await renderWithPhotos(Array.from({ length: 10 }, (_, index) => `${index}.jpg`))

    expect(screen.queryByRole('button', { name: 'Add more photos' })).toBeNull()
  })
})

test('a video is previewed and posted alone', async () => {
  const { services } = await renderCompose()
  fillDraft()

  await pickAssets(services, [buildVideoAsset()])
  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add more photos' })).toBeNull()

  await pressByRole('button', 'Post')
  expect(getPostedBodies()[0].mediaIds).toEqual(['id-clip.mov'])
  expect(services.localFiles.remove).toHaveBeenCalledWith('clip.mov')
})

describe('an upload', () => {
  test('shows its progress and outlasts the API timeout', async () => {
    stallUploads()
    await renderWithPhotos(['a.jpg'])

    await advanceTime(120_000)
    act(() => network.requests('uploadMedia')[0].onUploadProgress({ progress: 0.4 }))

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toHaveAccessibilityValue(
      { now: 40 },
    )
  })

  test('that is cancelled lets the next one start', async () => {
    stallUploads()
    await renderWithPhotos(['a.jpg', 'b.jpg'])
    expect(getUploadedNames()).toEqual(['a.jpg'])

    await pressByRole('button', 'Cancel uploading photo 1')

    expect(getUploadedNames()).toEqual(['a.jpg', 'b.jpg'])
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('in progress delays the post until it finishes', async () => {
    let finishUpload
    network.on(
      'uploadMedia',
      (request) => new Promise((resolve) => (finishUpload = () => resolve(acceptUpload(request)))),
    )
    await renderWithPhotos(['a.jpg'])

    await pressByRole('button', 'Post')
    expect(getPostedBodies()).toEqual([])

    finishUpload()
    await flushUpdates()
    expect(getPostedBodies()[0].mediaIds).toEqual(['id-a.jpg'])
  })

  test('that a post is waiting for can be cancelled, which keeps the draft', async () => {
    stallUploads()
    await renderWithPhotos(['a.jpg'])
    await pressByRole('button', 'Post')

    await pressByRole('button', 'Cancel')

    expect(getPostedBodies()).toEqual([])
    expect(screen.getByRole('button', { name: 'Retry uploading photo 1' })).toBeOnTheScreen()
  })

  test('that failed is the only one retried', async () => {
    network.on('uploadMedia', (request) =>
      getUploadedName(request) === 'b.jpg'
        ? apiError(500, 'internal_error')
        : acceptUpload(request),
    )
    await renderWithPhotos(['a.jpg', 'b.jpg', 'c.jpg'])
    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo didn’t upload/)

    network.on('uploadMedia', acceptUpload)
    await pressByRole('button', 'Retry uploading photo 2')

    expect(getUploadedNames()).toEqual(['a.jpg', 'b.jpg', 'c.jpg', 'b.jpg'])
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('that failed offline restarts when the connection returns', async () => {
    const { services } = await renderCompose()
    await setOnline(false)
    await pickPhotos(services, ['a.jpg'])

    await setOnline(true)
    await flushUpdates()

    expect(getUploadedNames()).toEqual(['a.jpg'])
  })

  test('is not repeated after a restart', async () => {
    const { account } = await renderWithPhotos(['a.jpg'])

    await killApp()
    await renderCompose({ account })
    await pressByRole('button', 'Post')

    expect(getUploadedNames()).toEqual(['a.jpg'])
    expect(getPostedBodies()[0].mediaIds).toEqual(['id-a.jpg'])
  })

  test('is repeated when the server has purged the file', async () => {
    const responses = [apiError(422, 'media_not_found'), buildDilemma({ id: 'new' })]
    network.on('createDilemma', () => responses.shift())
    await renderWithPhotos(['a.jpg'])

    await pressByRole('button', 'Post')

    expect(getUploadedNames()).toEqual(['a.jpg', 'a.jpg'])
    expect(screen).toHavePathname('/dilemmas/new')
  })
})
