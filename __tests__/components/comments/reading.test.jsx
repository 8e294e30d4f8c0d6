import { screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { account, buildDilemmaThread, dilemma, renderComments } from '../../support/comments'
import { buildComment } from '../../support/factories/social'
import { buildUserSummary } from '../../support/factories/users'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { socket } from '../../support/socket'

jest.mock('expo-clipboard')

const theo = buildUserSummary({ handle: 'theo', displayName: 'Theo' })
const getTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children[0])

test('a dilemma without comments invites the first one', async () => {
  await renderComments([])

  expect(screen.getByText('No comments yet')).toBeOnTheScreen()
})

test('a hidden dilemma has no comments and no composer', async () => {
  await renderComments([], { dilemma: { ...dilemma, state: 'hidden' } })

  expect(network.requests('listComments')).toEqual([])
  expect(screen.queryByRole('button', { name: 'Send comment' })).toBeNull()
})

test('only a known mention links to a profile', async () => {
  await renderComments([buildDilemmaThread({ text: 'Ask @THEO or @nobody', mentions: [theo] })])

  expect(screen.queryByRole('link', { name: '@nobody' })).toBeNull()
  await pressByRole('link', '@THEO')

  expect(screen).toHavePathname('/users/theo')
})

test('a like shows before the server answers', async () => {
  await renderComments([buildDilemmaThread({ likeCount: 2 })])

  await pressByRole('button', 'Like June’s comment, 2 likes')

  expect(screen.getByRole('button', { name: 'Unlike June’s comment, 3 likes' })).toBeOnTheScreen()
})

test('a refused unlike rolls back with a toast', async () => {
  network.on('unlikeComment', apiError(404, 'not_found'))
  await renderComments([buildDilemmaThread({ likeCount: 1, isLiked: true })])

  await pressByRole('button', /^Unlike/)

  expect(screen.getByRole('button', { name: 'Unlike June’s comment, 1 like' })).toBeOnTheScreen()
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen()
})

test('more replies load after the preview', async () => {
  const thread = buildDilemmaThread({
    replies: [{ text: 'reply 1' }],
    replyCount: 2,
    repliesCursor: 'next',
  })
  network.on('listReplies', buildPage([buildComment({ parentId: thread.id, text: 'reply 2' })]))
  await renderComments([thread])

  await pressByRole('button', 'Show 1 more reply')

  expect(network.requests('listReplies')[0].params).toEqual({ id: thread.id, cursor: 'next' })
  expect(getTexts(/^reply/)).toEqual(['reply 1', 'reply 2'])
  expect(screen.queryByRole('button', { name: /more repl/ })).toBeNull()
})

test('a thread too long to count offers more replies without a number', async () => {
  await renderComments([buildDilemmaThread({ replyCount: 100, repliesCursor: 'next' })])

  expect(screen.getByRole('button', { name: 'Show more replies' })).toBeOnTheScreen()
})

test('a linked reply shows with its thread, though neither is on the first page', async () => {
  const thread = buildDilemmaThread({ text: 'linked thread', replyCount: 1 })
  const comment = buildComment({ parentId: thread.id, text: 'linked reply' })
  network.on('getComment', { thread, comment })

  await renderComments([buildDilemmaThread()], { focusedCommentId: comment.id })

  expect(screen.getByText('linked thread')).toBeOnTheScreen()
  expect(screen.getByText('linked reply')).toBeOnTheScreen()
})

test('a link to a deleted comment says so, above the other comments', async () => {
  network.on('getComment', apiError(404, 'not_found'))

  await renderComments([buildDilemmaThread()], { focusedCommentId: 'deleted' })

  expect(screen.getByText('That comment is no longer available.')).toBeOnTheScreen()
  expect(screen.getByText('May is perfect there')).toBeOnTheScreen()
})

test('deleting a comment with replies leaves a placeholder', async () => {
  network.on('deleteComment', {})
  await renderComments([buildDilemmaThread({ author: account, text: 'mine', replies: [{}] })])

  await pressByRole('button', 'More actions for Nia’s comment')
  await pressByRole('button', 'Delete')
  expect(network.requests('deleteComment')).toEqual([])
  await pressByRole('button', 'Delete')

  expect(screen.queryByText('mine')).toBeNull()
  expect(screen.getByText('May is perfect there')).toBeOnTheScreen()
})

test('deleting a reply removes it', async () => {
  network.on('deleteComment', {})
  await renderComments([buildDilemmaThread({ replies: [{ author: account, text: 'mine' }] })])

  await pressByRole('button', 'More actions for Nia’s comment')
  await pressByRole('button', 'Delete')
  await pressByRole('button', 'Delete')

  expect(screen.queryByText('mine')).toBeNull()
})

test('an author sees that their comment was hidden, and cannot reply to it', async () => {
  await renderComments([buildDilemmaThread({ author: account, state: 'hidden' })])

  expect(screen.getByText(/A moderator hid this comment/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Reply|Like)/ })).toBeNull()
})

test('Report opens the report form for the comment', async () => {
  const thread = buildDilemmaThread()
  await renderComments([thread])

  await pressByRole('button', 'More actions for June’s comment')
  await pressByRole('button', 'Report comment')

  expect(screen).toHavePathnameWithParams(
    `/report?targetKind=comment&targetId=${thread.id}&handle=june`,
  )
})

test('Copy text copies the comment', async () => {
  await renderComments([buildDilemmaThread()])

  await pressByRole('button', 'More actions for June’s comment')
  await pressByRole('button', 'Copy text')

  expect(setStringAsync).toHaveBeenCalledWith('May is perfect there')
})

test('blocking a commenter removes their thread before any list reloads', async () => {
  network.on('blockUser', { ...theo, isBlocked: true })
  await renderComments([buildDilemmaThread({ author: theo, text: 'rude' }), buildDilemmaThread()])
  network.on('listComments', () => new Promise(() => {}))

  await pressByRole('button', 'More actions for Theo’s comment')
  await pressByRole('button', 'Block @theo')
  await pressByRole('button', 'Block')

  expect(screen.queryByText('rude')).toBeNull()
  expect(screen.getByText('May is perfect there')).toBeOnTheScreen()
})

test.each([
  ['this dilemma is added to the list', dilemma.id, 1],
  ['another dilemma is ignored', 'other-dilemma', 0],
])('a notified comment on %s', async (_description, dilemmaId, expectedCount) => {
  const comment = buildDilemmaThread({ text: 'Go for it' })
  network.on('getComment', { thread: comment, comment })
  await renderComments([])

  await socket.receive('notification:new', { kind: 'comment', dilemmaId, commentId: comment.id })
  await finishAnimations()

  expect(screen.queryAllByText('Go for it')).toHaveLength(expectedCount)
})
