import { screen } from '@testing-library/react-native'

import { NotificationRow } from '../../../src/components/notifications/NotificationRow'
import { buildNotification } from '../../support/factories/notifications'
import { buildUserSummary } from '../../support/factories/users'
import { pressByRole } from '../../support/interactions'
import { renderScreen } from '../../support/render'

const actor = buildUserSummary({ handle: 'mara_k', displayName: 'Mara' })
const dilemma = { dilemmaId: 'd1', dilemmaText: 'Tea or coffee?' }
const comment = { ...dilemma, actor, commentId: 'c1', commentText: 'Tea, always' }
const DILEMMA_HREF = '/dilemmas/d1'
const COMMENT_HREF = '/dilemmas/d1?commentId=c1'

const renderRow = (fields) =>
  renderScreen(<NotificationRow notification={buildNotification(fields)} isNew={false} />)

test.each([
  ['1 person voted on your dilemma', { kind: 'vote', ...dilemma }, DILEMMA_HREF],
  ['1,200 people voted on your dilemma', { kind: 'vote', ...dilemma, count: 1200 }, DILEMMA_HREF],
  ['Mara commented on your dilemma', { kind: 'comment', ...comment }, COMMENT_HREF],
  ['Mara replied to a comment', { kind: 'comment', ...comment, isReply: true }, COMMENT_HREF],
  ['Mara mentioned you', { kind: 'mention', ...comment }, COMMENT_HREF],
  ['Mara liked your comment', { kind: 'like', ...comment }, COMMENT_HREF],
  ['Mara and 1 other liked your comment', { kind: 'like', ...comment, count: 2 }, COMMENT_HREF],
  ['Mara followed you', { kind: 'follow', actor }, '/users/mara_k'],
  ['Mara and 2 others followed you', { kind: 'follow', actor, count: 3 }, '/users/nia/followers'],
  ['Mara sent you a message', { kind: 'message', actor, refId: 'chat1' }, '/chats/chat1'],
  ['You reached a new rank: Noticed', { kind: 'rank_up', rank: 'noticed' }, '/users/nia'],
  ['Voting has ended with no winner', { kind: 'dilemma_closed', ...dilemma }, DILEMMA_HREF],
  [
    'Voting has ended: Tea came first. What did you decide?',
    { kind: 'dilemma_closed', ...dilemma, optionLabel: 'Tea', isOwnDilemma: true },
    DILEMMA_HREF,
  ],
  ['Mara went with Tea', { kind: 'outcome', ...dilemma, actor, optionLabel: 'Tea' }, DILEMMA_HREF],
])('"%s" opens its screen', async (expectedTitle, fields, expectedHref) => {
  await renderRow(fields)
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()

  await pressByRole('button')

  expect(screen).toHavePathnameWithParams(expectedHref)
})

test('quotes the comment in preference to the dilemma', async () => {
  await renderRow({ kind: 'comment', ...comment })

  expect(screen.getByText('Tea, always')).toBeOnTheScreen()
  expect(screen.queryByText('Tea or coffee?')).not.toBeOnTheScreen()
})

test('markup in a name stays text', async () => {
  const displayName = '<b>$t(title) {{bold}}'

  await renderRow({ kind: 'follow', actor: { ...actor, displayName } })

  expect(screen.getByText(`${displayName} followed you`)).toBeOnTheScreen()
})
