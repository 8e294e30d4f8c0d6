import { applyMessages, hasGapBefore } from '../../../src/lib/chat/messageWindow'
import { buildDeletedMessage, buildMessage } from '../../support/factories/chat'

const buildWindow = (sequences, overrides) => ({
  messages: sequences.map((sequence) => buildMessage(sequence)),
  hasOlder: false,
  hasNewer: false,
  version: 0,
  ...overrides,
})
const listSequences = (window) => window.messages.map(({ sequence }) => sequence)

test('messages that arrive twice or out of order are kept once, in the server’s order', () => {
  const updates = [3, 2, 3].map((sequence) => buildMessage(sequence))

  expect(listSequences(applyMessages(buildWindow([1]), updates))).toEqual([1, 2, 3])
})

test('an older version does not undo a deletion', () => {
  const window = applyMessages(buildWindow([1]), [buildDeletedMessage(buildMessage(1))])

  expect(applyMessages(window, [buildMessage(1)]).messages[0].status).toBe('deleted')
})

test('a message beyond an unloaded end is left out', () => {
  const window = buildWindow([5, 6], { hasOlder: true, hasNewer: true })

  expect(listSequences(applyMessages(window, [buildMessage(2), buildMessage(9)]))).toEqual([5, 6])
})

test('deleting a message that is not loaded clears the quotes of it', () => {
  const reply = buildMessage(9, { quote: buildMessage(1) })
  const window = buildWindow([], { messages: [reply], hasOlder: true })

  const [{ quote }] = applyMessages(window, [buildDeletedMessage(buildMessage(1))]).messages

  expect(quote).toMatchObject({ status: 'deleted', body: '' })
})

test('a window with a maximum length drops its oldest message', () => {
  const window = applyMessages(buildWindow([1, 2], { maxLength: 2 }), [buildMessage(3)])

  expect([listSequences(window), window.hasOlder]).toEqual([[2, 3], true])
})

test.each([
  [3, false],
  [4, true],
])('after sequence 2, sequence %i has a gap: %s', (sequence, expected) => {
  expect(hasGapBefore(buildWindow([1, 2]), buildMessage(sequence))).toBe(expected)
})
