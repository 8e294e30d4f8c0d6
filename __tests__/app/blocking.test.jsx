import { screen } from '@testing-library/react-native'

import { buildDilemma } from '../support/factories/dilemmas'
import { buildUserSummary } from '../support/factories/users'
import { pressByRole } from '../support/interactions'
import { buildPage, network } from '../support/network'
import { renderApp } from '../support/render'

const author = buildUserSummary({ handle: 'theo' })
const dilemma = buildDilemma({ author })

beforeEach(async () => {
  network.on('getFeed', buildPage([dilemma]))
  network.on('getDilemma', dilemma)
  network.on('createReport', { id: 'report-1' })
  network.on('blockUser', () => {
    network.on('getFeed', buildPage([]))
    return author
  })
  await renderApp('/')
})

test('blocking from a card’s menu takes the author off the feed', async () => {
  await pressByRole('button', 'More actions')
  await pressByRole('button', 'Block @theo')
  await pressByRole('button', 'Block')

  expect(screen.queryByText(dilemma.text)).toBeNull()
})

test.each([
  ['the menu', ['Block @theo', 'Block']],
  ['a report', ['Report dilemma', /Spam/, 'Send report', /Block @theo/]],
])('blocking from %s closes the dilemma’s screen', async (_source, buttonNames) => {
  await pressByRole('link', dilemma.text)
  await pressByRole('button', 'More actions')

  for (const name of buttonNames) await pressByRole('button', name)

  expect(network.requests('blockUser')).toHaveLength(1)
  expect(screen).toHavePathname('/')
})
