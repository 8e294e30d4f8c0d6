import { screen, userEvent } from '@testing-library/react-native'
import { Image } from 'expo-image'

import ModerationQueueScreen from '../../src/app/(signed-in)/moderation'
import { ModerationQueueRow } from '../../src/components/moderation/ModerationQueueRow'
import { setOnline } from '../support/device'
import {
  buildLogEntry,
  buildQueueItem,
  buildReport,
  buildSnapshot,
  buildUndoneEntry,
} from '../support/factories/moderation'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole, typeInto } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderScreen } from '../support/render'

const MODERATOR = buildAccount({ role: 'moderator' })
const REPORTED_TEXT = buildSnapshot().text

async function renderQueue(...items) {
  network.on('listModerationQueue', buildPage(items))
  network.on('countModerationQueue', { count: items.length })
  network.on('applyModerationAction', ({ body }) => buildLogEntry(body))
  await renderScreen(<ModerationQueueScreen />, { account: MODERATOR })
  await finishAnimations()
}

const getDecisions = () => network.listBodies('applyModerationAction')
const queryButton = (name) => screen.queryByRole('button', { name })

function buildEvidence(kind) {
  const url = '/moderation/cases/1/media/2/file'
  return { id: '2', kind, url, thumbnailUrl: url, width: 40, height: 30, durationSec: 8 }
}

describe('a queue item', () => {
  test('shows the snapshot, the reasons and the author’s history', async () => {
    await renderQueue(
      buildQueueItem({
        reporterCount: 3,
        preview: buildSnapshot({ tags: ['deal'], options: ['White'], outcomeNote: '<b>Sold</b>' }),
        reasonCounts: [{ reason: 'spam', count: 3 }],
        authorHistory: { hiddenCount: 2, otherOpenCount: 1 },
      }),
    )

    for (const text of [
      `${REPORTED_TEXT} #deal`,
      'White',
      'Outcome note: <b>Sold</b>',
      'Reported by 3 people',
      'Spam × 3',
      '2 posts hidden · 1 more in the queue',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  test('reveals reports beyond the first two on request', async () => {
    const reports = [
      buildReport({ note: 'First note' }),
      buildReport({ note: 'Second note' }),
      buildReport({ changedPreview: buildSnapshot({ text: 'Edited text' }) }),
    ]
    await renderQueue(buildQueueItem({ reports }))
    expect(screen.queryByText('Edited text')).toBeNull()

    await pressByRole('button', 'Show 1 more report')

    expect(screen.getByText('Edited text')).toBeOnTheScreen()
  })

  test('of a user is pinned when underage, and cannot be hidden', async () => {
    await renderQueue(buildQueueItem({ targetKind: 'user', isUnderage: true }))

    expect(screen.getByText('Pinned: this person may be under 16')).toBeOnTheScreen()
    expect(queryButton('Hide content')).toBeNull()
  })

  test('of a deleted account offers no suspension', async () => {
    await renderQueue(buildQueueItem({ authorHistory: { status: 'deleted' } }))

    expect(screen.getByText('Account deleted')).toBeOnTheScreen()
    expect(queryButton('Suspend user')).toBeNull()
  })

  test('loads pictures with the token, blurred when reported for nudity', async () => {
    await renderQueue(
      buildQueueItem({
        preview: buildSnapshot({ media: [buildEvidence('photo')] }),
        reasonCounts: [{ reason: 'nudity', count: 1 }],
      }),
    )

    const { source, blurRadius, cachePolicy } = screen.UNSAFE_getByType(Image).props
    expect(source.headers).toEqual({ Authorization: 'Bearer token-of-nia' })
    expect(blurRadius).toBeGreaterThan(0)
    expect(cachePolicy).toBe('memory')
  })

  test('shows a video’s player only after a press', async () => {
    await renderQueue(
      buildQueueItem({ preview: buildSnapshot({ media: [buildEvidence('video')] }) }),
    )
    expect(queryButton('Play video')).toBeNull()

    await pressByRole('button', 'Open video')

    expect(queryButton('Play video')).toBeOnTheScreen()
  })
})

describe('a decision', () => {
  test('collapses its item in position, without reloading the list', async () => {
    const items = ['First', 'Second', 'Third'].map((text) =>
      buildQueueItem({ preview: buildSnapshot({ text }) }),
    )
    await renderQueue(...items)
    network.on('countModerationQueue', { count: 2 })

    await userEvent.press(screen.getAllByRole('button', { name: 'Hide content' })[1])
    await finishAnimations()

    const texts = screen.getAllByText(/^(First|Second|Third|Content hidden)$/)
    expect(texts.map(({ props }) => props.children)).toEqual(['First', 'Content hidden', 'Third'])
    expect(getDecisions()).toEqual([
      { targetKind: 'dilemma', targetId: items[1].targetId, action: 'hide' },
    ])
    expect(network.requests('listModerationQueue')).toHaveLength(1)
    expect(screen.getByText('2 to review')).toBeOnTheScreen()
  })

  test('can be undone from the queue', async () => {
    await renderQueue(buildQueueItem())
    network.on('undoModerationAction', ({ params }) => buildUndoneEntry(buildLogEntry(params)))
    await pressByRole('button', 'Dismiss')
    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen()

    await pressByRole('button', 'Undo')

    expect(screen.getByText(REPORTED_TEXT)).toBeOnTheScreen()
    expect(network.requests('listModerationQueue')).toHaveLength(1)
  })

  test('that another moderator made first is explained and offers no undo', async () => {
    await renderQueue(buildQueueItem())
    network.on('applyModerationAction', apiError(409, 'already_resolved'))

    await pressByRole('button', 'Dismiss')

    expect(screen.getByText('Another moderator handled this')).toBeOnTheScreen()
    expect(queryButton('Undo')).toBeNull()
  })

  test('keeps the item when it fails', async () => {
    await renderQueue(buildQueueItem())
    await setOnline(false)

    await pressByRole('button', 'Hide content')

    expect(screen.getByText(/You’re offline. Try again/)).toBeOnTheScreen()
    expect(screen.getByText(REPORTED_TEXT)).toBeOnTheScreen()
  })

  test('to suspend starts from the leading reason, and sends the edited one', async () => {
    await renderQueue(buildQueueItem())
    await pressByRole('button', 'Suspend user')
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('You posted spam or scams.')

    typeInto('Reason', 'Fake shop')
    await pressByRole('button', 'Suspend')

    expect(getDecisions()).toMatchObject([{ action: 'suspend', reason: 'Fake shop' }])
    expect(screen.getByText('User suspended')).toBeOnTheScreen()
  })

  test('to suspend needs a reason', async () => {
    await renderQueue(buildQueueItem())
    await pressByRole('button', 'Suspend user')

    typeInto('Reason', '  ')
    await pressByRole('button', 'Suspend')

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
    expect(getDecisions()).toEqual([])
  })
})

test('an empty queue leads to the log', async () => {
  await renderQueue()

  await pressByRole('button', 'See past decisions')

  expect(screen).toHavePathname('/moderation/log')
})

test('a user without the role gets an explanation and sends no request', async () => {
  await renderScreen(<ModerationQueueScreen />, { account: buildAccount() })

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen()
  expect(network.requests('listModerationQueue')).toEqual([])
})

describe('ModerationQueueRow', () => {
  test('shows the queue’s size and opens it', async () => {
    network.on('countModerationQueue', { count: 4 })
    await renderScreen(<ModerationQueueRow />, { account: MODERATOR })
    await finishAnimations()

    await pressByRole('button', 'Moderation queue, 4 to review')

    expect(screen).toHavePathname('/moderation')
  })

  test('is absent for a user without the role', async () => {
    await renderScreen(<ModerationQueueRow />, { account: buildAccount() })
    await finishAnimations()

    expect(screen.queryByText('Moderation queue')).toBeNull()
    expect(network.requests('countModerationQueue')).toEqual([])
  })
})
