import { getButton } from './support/buttons'
import {
  attachFiles,
  fillDraft,
  getOptionInput,
  postDraft,
  TEN_PHOTO_NAMES,
} from './support/compose'
import { expect, test } from './support/fixtures'
import { createMediaFiles } from './support/mediaFiles'

test('acceptance check 2: option validation', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser(), '/compose')
  const postButton = getButton(page, 'Post')

  await fillDraft(page, { text: 'What should I drink?', labels: ['Tea'] })
  await expect(postButton).toBeDisabled()

  await getOptionInput(page, 2).fill(' tea ')
  await expect(page.getByText('Each option needs to be different.')).toBeVisible()
  await expect(postButton).toBeDisabled()

  await fillDraft(page, {
    text: 'What should I drink?',
    labels: ['Tea', 'Coffee', 'Juice', 'Milk', 'Water'],
  })
  await expect(getButton(page, 'Add option')).toBeHidden()
  await expect(postButton).toBeEnabled()
})

test('two photos become options, and the draft survives a restart', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createUser()
  const page = await openApp(author, '/compose')
  await attachFiles(page, createMediaFiles(['jacket-rust', 'jacket-navy']))
  await getButton(page, 'Use photos as options').click()
  await fillDraft(page, { text: 'Which jacket for the interview?', labels: ['Rust', 'Navy'] })
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Navy')

  await page.reload()
  const id = await postDraft(page)

  const { data: dilemma } = await author.api.getDilemma({ id })
  expect(dilemma.options).toMatchObject([
    { label: 'Rust', mediaId: dilemma.media[0].id },
    { label: 'Navy', mediaId: dilemma.media[1].id },
  ])
  await expect(page.getByRole('button', { name: /photo.*Navy/i })).toBeVisible()
})

test('ten photos are posted, and the viewer swipes through them', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser(), '/compose')
  await fillDraft(page, { text: 'Is this album worth printing?' })
  await attachFiles(page, createMediaFiles(TEN_PHOTO_NAMES))
  await expect(getButton(page, 'View or move photo 10')).toBeVisible()
  await postDraft(page)

  async function drag(from, to) {
    await page.mouse.move(...from)
    await page.mouse.down()
    await page.mouse.move(...to, { steps: 8 })
    await page.mouse.up()
  }

  await getButton(page, 'Open photo 1 of 10').click()
  await page.getByRole('img', { name: 'Photo 1 of 10' }).hover()
  await drag([350, 420], [40, 420])
  await expect(page.getByRole('img', { name: 'Photo 2 of 10' })).toBeVisible()

  await drag([195, 300], [195, 700])
  await expect(getButton(page, 'Next photo')).toBeHidden()
})

test('a video is posted, played and scrubbed', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser(), '/compose')
  await fillDraft(page, { text: 'Should I book the balloon ride?' })
  await attachFiles(page, createMediaFiles(['video-balloon']))
  await expect(getButton(page, 'Play video')).toBeVisible()
  await postDraft(page)
  const getPlayedFraction = () =>
    page.locator('video').evaluate((video) => video.currentTime / video.duration)

  await getButton(page, 'Play video').click()
  await expect.poll(getPlayedFraction).toBeGreaterThan(0)
  await getButton(page, 'Pause video').click()

  const scrubBar = page.getByRole('slider', { name: 'Video position' })
  const { width, height } = await scrubBar.boundingBox()
  await scrubBar.dragTo(scrubBar, { targetPosition: { x: width * 0.8, y: height / 2 } })

  await expect.poll(getPlayedFraction).toBeCloseTo(0.8, 1)
})

test('a failed upload keeps the draft, and only that upload is retried', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createUser()
  const page = await openApp(author, '/compose')
  let uploadCount = 0
  await page.route(`${backend.url}/media`, (route) => {
    uploadCount += 1
    return uploadCount === 2 ? route.abort() : route.fallback()
  })
  await fillDraft(page, { text: 'Are these sofas too much?' })

  await attachFiles(page, createMediaFiles(['sofa-coral', 'sofa-navy']))
  await expect(page.getByText('1 photo didn’t upload')).toBeVisible()
  await getButton(page, 'Retry').click()
  const id = await postDraft(page)

  const { data: dilemma } = await author.api.getDilemma({ id })
  expect(dilemma.text).toBe('Are these sofas too much?')
  expect(dilemma.media).toHaveLength(2)
  expect(uploadCount).toBe(3)
})
