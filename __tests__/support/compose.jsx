import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import ComposeScreen from '../../src/app/(signed-in)/compose'
import { buildDilemma } from './factories/dilemmas'
import { buildMedia, buildPhotoAsset } from './factories/media'
import { network } from './network'
import { renderScreen } from './render'
import { advanceTime, flushUpdates } from './time'

const SHEET_TRANSITION_MS = 500

/** With the fake services, the uploaded part is the file's local key. */
export const getUploadedName = ({ body }) => body.get('file')

/** Answers an upload with the id `id-<file name>`. */
export const acceptUpload = (request) => buildMedia({ id: `id-${getUploadedName(request)}` })

export const getPostedBodies = () => network.requests('createDilemma').map(({ body }) => body)

export const getPostButton = () => screen.getByRole('button', { name: 'Post' })

export function renderCompose(options) {
  if (!network.hasHandler('createDilemma')) network.on('createDilemma', buildDilemma({ id: 'new' }))
  if (!network.hasHandler('uploadMedia')) network.on('uploadMedia', acceptUpload)
  return renderScreen(<ComposeScreen />, options)
}

/** Presses a control, then lets requests finish and sheets open or close. */
export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }))
  await advanceTime(SHEET_TRANSITION_MS)
  await advanceTime(SHEET_TRANSITION_MS)
  await flushUpdates()
}

export const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

export function fillDraft({ text = 'Tea or coffee?', labels = ['Tea', 'Coffee'] } = {}) {
  typeInto('Your dilemma', text)
  labels.forEach((label, index) => typeInto(`Option ${index + 1}`, label))
}

export async function pickAssets(services, assets) {
  services.mediaPicker.pickAssets.mockResolvedValueOnce(assets)
  await press(/Photos or video|Add more photos/)
}

export const pickPhotos = (services, names) =>
  pickAssets(
    services,
    names.map((name) => buildPhotoAsset(name)),
  )
