import { screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import {
  acceptComments,
  buildDilemmaThread,
  getInput,
  renderComments,
  typeComment,
} from '../../support/comments'
import { setOnline } from '../../support/device'
import { buildUserSummary } from '../../support/factories/users'
import { finishAnimations, pressByRole, pressSheetButton } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { killApp } from '../../support/render'

jest.mock('expo-clipboard')

const theo = buildUserSummary({ handle: 'theo', displayName: 'Theo' })
const getSendButton = () => screen.getByRole('button', { name: 'Send comment' })
const getSentBodies = () => network.listBodies('createComment')

async function sendComment(text) {
  await typeComment(text)
  await pressByRole('button', 'Send comment')
}

test('a sent comment appears once and clears the input', async () => {
  acceptComments()
  await renderComments([buildDilemmaThread()])

  await sendComment(' Lisbon ')

  expect(getSentBodies()).toEqual([{ text: 'Lisbon', idempotencyKey: expect.any(String) }])
  expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  expect(screen.queryByText('Pending')).toBeNull()
  expect(getInput()).toHaveDisplayValue('')
})

test('an offline comment is pending until the connection returns', async () => {
  acceptComments()
  await renderComments([])
  await setOnline(false)

  await sendComment('Lisbon')
  expect(screen.getByText('Pending')).toBeOnTheScreen()
  await setOnline(true)
  await finishAnimations()

  expect(screen.queryByText('Pending')).toBeNull()
  expect(screen.getByText('Lisbon')).toBeOnTheScreen()
})

describe('a rejected comment', () => {
  beforeEach(async () => {
    network.on('createComment', apiError(422, 'too_many_mentions'))
    await renderComments([])
    await sendComment('Lisbon')
  })

  test('says why, and keeps its text to copy', async () => {
    await pressByRole('button', 'Copy text')

    expect(screen.getByText('You can mention up to 10 people in a comment.')).toBeOnTheScreen()
    expect(setStringAsync).toHaveBeenCalledWith('Lisbon')
  })

  test('is retried under the same idempotency key', async () => {
    acceptComments()

    await pressByRole('button', 'Retry')

    const [firstBody, secondBody] = getSentBodies()
    expect(secondBody).toEqual(firstBody)
    expect(screen.queryByText('Not sent')).toBeNull()
  })

  test('is discarded after a confirmation', async () => {
    await pressByRole('button', 'Discard')
    await pressSheetButton('Discard')

    expect(screen.queryByText('Lisbon')).toBeNull()
  })
})

test('a reply to a reply starts with the handle and names that reply', async () => {
  const thread = buildDilemmaThread({ replies: [{ author: theo }] })
  await renderComments([thread])

  await pressByRole('button', 'Reply to Theo')
  expect(getInput()).toHaveDisplayValue('@theo ')
  expect(getSendButton()).toBeDisabled()
  await sendComment('@theo agreed')

  expect(getSentBodies()).toMatchObject([{ text: '@theo agreed', parentId: thread.replies[0].id }])
})

test('cancelling a reply keeps what was typed, without the handle', async () => {
  await renderComments([buildDilemmaThread({ replies: [{ author: theo }] })])
  await typeComment('agreed')
  await pressByRole('button', 'Reply to Theo')

  await pressByRole('button', 'Cancel reply')

  expect(getInput()).toHaveDisplayValue('agreed')
  expect(screen.queryByText('Replying to Theo')).toBeNull()
})

test('typing @ suggests people, and choosing one completes the handle', async () => {
  network.on('listMentionSuggestions', buildPage([theo]))
  await renderComments([])

  await typeComment('Ask @th')
  await pressByRole('button', 'Mention Theo, @theo')

  expect(network.requests('listMentionSuggestions')[0].params.query).toBe('th')
  expect(getInput()).toHaveDisplayValue('Ask @theo ')
  expect(screen.queryByRole('button', { name: /^Mention/ })).toBeNull()
})

test('the length limit counts code points', async () => {
  await renderComments([])

  await typeComment('🙂'.repeat(500))
  expect(getSendButton()).toBeEnabled()
  await typeComment('🙂'.repeat(501))
  expect(getSendButton()).toBeDisabled()
})

test('a draft survives a restart', async () => {
  await renderComments([])
  await typeComment('Half a thought')

  await killApp()
  await renderComments([])

  expect(getInput()).toHaveDisplayValue('Half a thought')
})
