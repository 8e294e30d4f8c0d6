import { getButton } from './buttons'
import { chooseFiles } from './mediaFiles'

export const TEN_PHOTO_NAMES = [
  'landscape-beach',
  'landscape-mountains',
  'landscape-city',
  'landscape-desert',
  'landscape-lake',
  'cake-strawberry',
  'cake-lemon',
  'plant-cactus',
  'sofa-coral',
  'sneakers-red',
]

export const getOptionInput = (page, position) =>
  page.getByRole('textbox', { name: `Option ${position}` })

/** Fills the Compose form, adding an option for each label after the second. */
export async function fillDraft(page, { text, labels = ['Yes', 'No'] }) {
  await page.getByRole('textbox', { name: 'Your dilemma' }).fill(text)
  for (const [index, label] of labels.entries()) {
    if (index >= 2) await getButton(page, 'Add option').click()
    await getOptionInput(page, index + 1).fill(label)
  }
}

export const attachFiles = (page, files) =>
  chooseFiles(page, getButton(page, 'Photos or video'), files)

/** Presses Post and returns the id of the dilemma that opens. */
export async function postDraft(page) {
  await getButton(page, 'Post').click()
  await page.waitForURL(/\/dilemmas\//)
  return new URL(page.url()).pathname.split('/').pop()
}
