import { getButton } from '../support/buttons'
import { TEN_PHOTO_NAMES } from '../support/compose'
import { createMediaFiles } from '../support/mediaFiles'
import { defineScreenshots } from '../support/screenshots'

const createDilemmaWith = (text, fileNames) => async (backend) => {
  const author = await backend.createUser({ displayName: 'June' })
  const mediaIds = []
  for (const file of createMediaFiles(fileNames))
    mediaIds.push((await backend.uploadMedia(author, file)).id)
  const dilemma = await backend.createDilemma(author, {
    text,
    mediaIds,
    options: ['Go for it', 'Not this year'],
    visibility: 'unlisted',
  })
  return { path: `/dilemmas/${dilemma.id}` }
}

const setUpPhotos = createDilemmaWith(
  'Five stops in ten days. Too much?',
  TEN_PHOTO_NAMES.slice(0, 5),
)
const setUpVideo = createDilemmaWith('Should I book the balloon ride?', ['video-balloon'])

defineScreenshots('pager', { setUp: setUpPhotos })

defineScreenshots('viewer', {
  setUp: setUpPhotos,
  states: ['default'],
  async interact(page) {
    await getButton(page, 'Open photo 1 of 5').click()
    await getButton(page, 'Next photo').click()
  },
})

defineScreenshots('video', { setUp: setUpVideo })

defineScreenshots('video-scrubbed', {
  setUp: setUpVideo,
  states: ['default'],
  interact: (page) => page.getByRole('slider', { name: 'Video position' }).click(),
})

defineScreenshots('video-failed', {
  setUp: setUpVideo,
  states: ['default'],
  async interact(page) {
    await page.route('**/*.mp4', (route) => route.abort())
    await page.getByRole('slider', { name: 'Video position' }).click()
    await page.getByText(/Couldn’t play this video/).waitFor()
  },
})
