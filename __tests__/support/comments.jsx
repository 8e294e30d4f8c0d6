import { fireEvent, screen } from '@testing-library/react-native'

import { CommentThread } from '../../src/components/comments/CommentThread'
import { buildDilemma } from './factories/dilemmas'
import { buildComment, buildThread } from './factories/social'
import { buildAccount } from './factories/users'
import { finishAnimations } from './interactions'
import { buildPage, network } from './network'
import { renderScreen } from './render'

export const account = buildAccount()
export const dilemma = buildDilemma()

export const buildDilemmaThread = (overrides) =>
  buildThread({ dilemmaId: dilemma.id, ...overrides })

export async function renderComments(threads, props) {
  network.on('listComments', buildPage(threads))
  const result = await renderScreen(<CommentThread dilemma={dilemma} {...props} />, { account })
  await finishAnimations()
  return result
}

export function acceptComments() {
  network.on('createComment', ({ body: { text, parentId = null } }) =>
    buildComment({ dilemmaId: dilemma.id, author: account, text, parentId }),
  )
}

export const getInput = () => screen.getByPlaceholderText(/^Add a (comment|reply)…$/)

export async function typeComment(text) {
  fireEvent.changeText(getInput(), text)
  await finishAnimations()
}
