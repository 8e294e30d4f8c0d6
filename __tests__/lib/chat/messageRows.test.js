import { splitLinks } from '../../../src/lib/chat/links'
import { buildMessageRows } from '../../../src/lib/chat/messageRows'
import { buildDeletedMessage, buildMessage, june, viewer } from '../../support/factories/chat'

const buildRows = (messages, options) =>
  buildMessageRows(messages, {
    viewerId: viewer.id,
    hasOlder: true,
    firstUnreadSequence: null,
    ...options,
  })
const buildMessagesAt = (times) =>
  times.map((createdAt, index) => buildMessage(index + 1, { createdAt }))
const listTypes = (rows) => rows.map(({ type }) => type)

test('consecutive messages of one sender form a group', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3, { sender: june })])

  expect(rows.map(({ startsGroup, endsGroup }) => [startsGroup, endsGroup])).toEqual([
    [true, false],
    [false, true],
    [true, true],
  ])
})

test('the sender’s name goes on the first bubble that has content', () => {
  const rows = buildRows([buildDeletedMessage(buildMessage(1)), buildMessage(2), buildMessage(3)])

  expect(rows.map(({ showsName }) => showsName)).toEqual([false, true, false])
})

test.each([
  ['local midnight', '2026-04-04T23:59:00', '2026-04-05T00:01:00'],
  ['an hour’s pause', '2026-04-04T10:00:00', '2026-04-04T11:00:00'],
])('%s starts a separator', (_name, ...times) => {
  expect(listTypes(buildRows(buildMessagesAt(times)))).toEqual(['message', 'time', 'message'])
})

test('the first message of the conversation has a separator', () => {
  expect(listTypes(buildRows([buildMessage(1)], { hasOlder: false }))).toEqual(['time', 'message'])
})

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com), ok', ['http://example.com']],
  ['javascript:alert(1) tossup://x', []],
])('the links in %s are %j', (text, expected) => {
  const segments = splitLinks(text)

  expect(segments.filter(({ isLink }) => isLink).map((link) => link.text)).toEqual(expected)
  expect(segments.map((segment) => segment.text).join('')).toBe(text)
})
