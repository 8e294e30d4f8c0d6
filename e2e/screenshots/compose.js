import { getButton } from '../support/buttons'
import { attachFiles, fillDraft, TEN_PHOTO_NAMES } from '../support/compose'
import { createMediaFiles } from '../support/mediaFiles'
import { defineScreenshots } from '../support/screenshots'

const JACKET_NAMES = ['jacket-rust', 'jacket-navy']

const waitForUploads = (page) =>
  page.getByRole('progressbar').first().waitFor({ state: 'detached' })
const scrollToTop = (page) =>
  page.getByRole('textbox', { name: 'Your dilemma' }).scrollIntoViewIfNeeded()

/** Declares a Compose scenario whose `interact` receives the drawn `files` of `fileNames`. */
function defineCompose(name, { fileNames = [], states = ['default'], ...scenario }) {
  const setUp = async () => ({ files: fileNames.length > 0 ? createMediaFiles(fileNames) : [] })
  defineScreenshots(name, { path: '/compose', setUp, states, ...scenario })
}

async function fillJacketDraft(page, { files }) {
  await fillDraft(page, {
    text: 'First day at the new job. Which jacket?',
    labels: ['Rust', 'Navy'],
  })
  await getButton(page, 'Add a tag').click()
  await page.keyboard.type('style\n')
  await attachFiles(page, files)
  await getButton(page, 'View or move photo 2').waitFor()
}

async function fillPhotoOptions(page, data) {
  await fillJacketDraft(page, data)
  await getButton(page, 'Use photos as options').click()
  await waitForUploads(page)
  await scrollToTop(page)
}

defineCompose('empty', { states: ['default', 'small', 'offline'] })

defineCompose('spanish', { states: ['small'], appOptions: { locale: 'es-ES' } })

defineCompose('filled', {
  fileNames: JACKET_NAMES,
  states: ['default', 'small'],
  interact: fillPhotoOptions,
})

defineCompose('longest', {
  states: ['default', 'small'],
  async interact(page) {
    const label = 'Stay where I am, ask for a raise and take the long holiday that I keep delaying'
    await fillDraft(page, {
      text: 'I have an offer from a small company by the sea and a promotion at home. '
        .repeat(7)
        .slice(0, 500),
      labels: [label, 'Move', 'move', `${label} again`, 'Wait'],
    })
    await getButton(page, 'Add a tag').click()
    await page.keyboard.type(`work ${'career'.repeat(8)} moving money why?`)
    await scrollToTop(page)
  },
})

defineCompose('option-errors', {
  async interact(page) {
    await fillDraft(page, {
      text: 'What should I drink?',
      labels: ['Tea', 'tea', 'Coffee '.repeat(12)],
    })
    await getButton(page, 'Add a tag').click()
    await page
      .getByRole('button', { name: /^Add #/ })
      .first()
      .waitFor()
  },
})

defineCompose('ten-photos', {
  fileNames: TEN_PHOTO_NAMES,
  async interact(page, { files }) {
    await attachFiles(page, files)
    await getButton(page, 'View or move photo 10').waitFor()
    await waitForUploads(page)
  },
})

defineCompose('video', {
  fileNames: ['video-balloon'],
  async interact(page, { files }) {
    await fillDraft(page, { text: 'Should I book the balloon ride?' })
    await attachFiles(page, files)
    await getButton(page, 'Remove the video').waitFor({ timeout: 60_000 })
  },
})

defineCompose('uploading', {
  fileNames: JACKET_NAMES,
  async interact(page, data) {
    await page.route('**/media', () => {})
    await fillJacketDraft(page, data)
    await getButton(page, 'Post').click()
    await getButton(page, 'Cancel').waitFor()
  },
  isLoading: true,
})

defineCompose('upload-failed', {
  fileNames: JACKET_NAMES,
  states: ['default', 'small'],
  async interact(page, data) {
    await page.route('**/media', (route) => route.abort())
    await fillJacketDraft(page, data)
    await page.getByText('2 photos didn’t upload').waitFor()
  },
})

for (const [name, buttonName] of [
  ['sheet-photo-menu', 'View or move photo 2'],
  ['sheet-option-photo', 'Change the photo of option 1'],
  ['sheet-discard', 'Discard draft'],
]) {
  defineCompose(name, {
    fileNames: JACKET_NAMES,
    async interact(page, data) {
      await fillPhotoOptions(page, data)
      await getButton(page, buttonName).click()
    },
  })
}

defineCompose('sheet-camera', { interact: (page) => getButton(page, 'Camera').click() })

defineCompose('sheet-permission', {
  appOptions: { settings: { mediaPermission: 'denied' } },
  interact: (page) => getButton(page, 'Photos or video').click(),
})

defineCompose('sheet-visibility', {
  interact: (page) => page.getByRole('button', { name: /Who can vote/ }).click(),
})

defineCompose('unlisted', {
  states: ['default', 'small'],
  async interact(page) {
    await page.getByRole('button', { name: /Who can vote/ }).click()
    await page.getByRole('radio', { name: /with the link/ }).click()
    await page.getByText(/guess who chose what/).scrollIntoViewIfNeeded()
  },
})
