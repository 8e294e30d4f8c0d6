import { screen } from '@testing-library/react-native'

import ComposeScreen from '../../src/app/(signed-in)/compose'
import { buildDilemma } from './factories/dilemmas'
import { buildMedia, buildPhotoAsset } from './factories/media'
import { pressByRole, typeInto } from './interactions'
import { network } from './network'
import { renderScreen } from './render'

/** With the fake services, the uploaded part is the file's local key. */
export const getUploadedName = ({ body }) => body.get('file')

/** Answers an upload with the id `id-<file name>`. */
export const acceptUpload = (request) => buildMedia({ id: `id-${getUploadedName(request)}` })

export const getPostedBodies = () => network.listBodies('createDilemma')

export const getPostButton = () => screen.getByRole('button', { name: 'Post' })

export function renderCompose(options) {
  if (!network.hasHandler('createDilemma')) network.on('createDilemma', buildDilemma({ id: 'new' }))
  if (!network.hasHandler('uploadMedia')) network.on('uploadMedia', acceptUpload)
  return renderScreen(<ComposeScreen />, options)
}

export function fillDraft({ text = 'Tea or coffee?', labels = ['Tea', 'Coffee'] } = {}) {
  typeInto('Your dilemma', text)
  labels.forEach((label, index) => typeInto(`Option ${index + 1}`, label))
}

export async function pickAssets(services, assets) {
  services.mediaPicker.pickAssets.mockResolvedValueOnce(assets)
  await pressByRole('button', /Photos or video|Add more photos/)
}

export const pickPhotos = (services, names) =>
  pickAssets(
    services,
    names.map((name) => buildPhotoAsset(name)),
  )
