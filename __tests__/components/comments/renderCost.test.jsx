import { buildDilemmaThread, renderComments, typeComment } from '../../support/comments'
import { buildUserSummary } from '../../support/factories/users'
import { pressByRole } from '../../support/interactions'

// A comment row splits its text once per render.
const splitMentions = jest.spyOn(require('../../../src/lib/mentions'), 'splitMentions')
const getRenderedTexts = () => [...new Set(splitMentions.mock.calls.map(([text]) => text))]

beforeEach(async () => {
  await renderComments([
    buildDilemmaThread({ text: 'first' }),
    buildDilemmaThread({ text: 'second', author: buildUserSummary() }),
  ])
  expect(getRenderedTexts()).toEqual(['first', 'second'])
  splitMentions.mockClear()
})

test('typing renders no comment', async () => {
  await typeComment('Lisbon')

  expect(getRenderedTexts()).toEqual([])
})

test('a like renders only its comment', async () => {
  await pressByRole('button', /^Like Mara/)

  expect(getRenderedTexts()).toEqual(['second'])
})
