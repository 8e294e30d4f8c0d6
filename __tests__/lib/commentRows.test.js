import { buildCommentRows } from '../../src/lib/commentRows'
import { buildComment, buildThread } from '../support/factories/social'

const buildRows = (sources) =>
  buildCommentRows({
    threads: [],
    extraComments: [],
    repliesCursors: {},
    queuedItems: [],
    ...sources,
  })
const buildRowIds = (sources) => buildRows(sources).map(({ id }) => id)
const buildQueuedItem = (id, threadId) => ({ id, payload: { threadId } })

test('a posted comment stays first once it is ranked, with its current replies', () => {
  const threads = [
    buildThread({ id: 'top' }),
    buildThread({ id: 'own', replies: [{ id: 'reply' }] }),
  ]

  expect(buildRowIds({ threads, extraComments: [buildComment({ id: 'own' })] })).toEqual([
    'own',
    'reply',
    'top',
  ])
})

test('replies from any source are listed once, oldest first', () => {
  const buildReply = (id, hour) => ({
    id,
    parentId: 'thread',
    createdAt: `2027-01-01T0${hour}:00:00Z`,
  })
  const threads = [buildThread({ id: 'thread', replies: [buildReply('first', 1)] })]
  const extraComments = [buildReply('third', 3), buildReply('second', 2), buildReply('first', 1)]

  expect(buildRowIds({ threads, extraComments })).toEqual(['thread', 'first', 'second', 'third'])
})

test('queued comments go first, and queued replies end their thread', () => {
  const queuedItems = [
    buildQueuedItem('older'),
    buildQueuedItem('reply', 'thread'),
    buildQueuedItem('orphan', 'deleted thread'),
  ]

  expect(buildRowIds({ threads: [buildThread({ id: 'thread' })], queuedItems })).toEqual([
    'orphan',
    'older',
    'thread',
    'reply',
  ])
})

test('a placeholder from the server has a row', () => {
  const placeholder = buildThread({ id: 'placeholder', state: 'deleted', author: null })

  expect(buildRowIds({ threads: [placeholder] })).toEqual(['placeholder'])
})

test('a locally deleted comment without replies has no row', () => {
  const placeholder = buildThread({ state: 'deleted', author: null, isDeletedLocally: true })

  expect(buildRows({ threads: [placeholder] })).toEqual([])
})
