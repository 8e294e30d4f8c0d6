import { completeMention, getMentionQuery, splitMentions } from '../../src/lib/mentions'

const ana = { handle: 'Ana' }
const getLinkedTexts = (text) =>
  splitMentions(text, [ana])
    .filter(({ user }) => user)
    .map((segment) => segment.text)

test.each([
  ['@ana?', ['@ana']],
  ['(@ana)', ['@ana']],
  ["@ANA's", ['@ANA']],
  ['@anabel', []],
  ['bo@ana.com', []],
  ['https://example.com/@ana', []],
])('%s links %j', (text, expectedTexts) => {
  expect(getLinkedTexts(text)).toEqual(expectedTexts)
})

test.each([
  ['@', 1, ''],
  ['hi @an there', 6, 'an'],
  ['hi @an there', 12, null],
  ['bo@an', 5, null],
])('the mention query of %s at index %i is %p', (text, caretIndex, expectedQuery) => {
  expect(getMentionQuery(text, caretIndex)).toBe(expectedQuery)
})

test('completing a mention in the middle replaces the whole handle', () => {
  expect(completeMention('hi @anx there', 6, 'Ana')).toEqual({
    text: 'hi @Ana there',
    caretIndex: 8,
  })
})
