import { screen } from '@testing-library/react-native'

import { setOnline } from '../support/device'
import { addResults, buildDilemma, buildVotedDilemma } from '../support/factories/dilemmas'
import { buildAccount } from '../support/factories/users'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp } from '../support/render'
import { socket } from '../support/socket'

const account = buildAccount()

const buildOwnDilemma = (overrides) =>
  buildVotedDilemma({ author: account, viewerIndex: null, ...overrides })

const buildUpdate = ({ id, state, closesAt, voteCount, results, outcome }) => ({
  dilemmaId: id,
  state,
  closesAt,
  voteCount,
  results,
  outcome,
})

function renderDetail(dilemma, query = '') {
  network.on('getDilemma', dilemma)
  return renderApp(`/dilemmas/${dilemma.id}${query}`, { account })
}

test('a dilemma opened from the feed shows offline', async () => {
  const dilemma = buildDilemma()
  network.on('getFeed', buildPage([dilemma]))
  await renderApp('/', { account })
  await setOnline(false)

  await pressByRole('link', dilemma.text)

  expect(screen.getByRole('heading', { name: dilemma.text })).toBeOnTheScreen()
})

test('a missing dilemma says so', async () => {
  network.on('getDilemma', apiError(404, 'not_found'))

  await renderApp('/dilemmas/missing')

  expect(screen.getByText('This dilemma isn’t available')).toBeOnTheScreen()
})

test('a vote carries the share link that opened the screen', async () => {
  await renderDetail(buildDilemma(), '?shareId=share-1')

  await pressByRole('button', 'Lisbon')

  expect(network.requests('castVote')[0].body.shareId).toBe('share-1')
})

test('a voter is offered none of the author’s tools', async () => {
  await renderDetail(buildVotedDilemma())

  expect(screen.getByText('You sided with the majority')).toBeOnTheScreen()
  expect(screen.queryByText('Insights')).toBeNull()
})

test('Share link hands the viewer’s own link to the system', async () => {
  const dilemma = buildDilemma()
  const url = 'https://tossup.example/s/share-1'
  network.on('createShareLink', { id: 'share-1', url, dilemmaId: dilemma.id })
  const { services } = await renderDetail(dilemma)

  await pressByRole('button', 'Share link')

  expect(services.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }))
})

describe('live results', () => {
  test('move the bars and keep the viewer’s vote', async () => {
    const dilemma = buildVotedDilemma({ counts: [6, 4] })
    await renderDetail(dilemma)

    await socket.receive('results:changed', buildUpdate(addResults(dilemma, { counts: [6, 14] })))

    expect(screen.getByRole('img', { name: 'Lisbon, 30%, your vote' })).toBeOnTheScreen()
    expect(screen.getByText('You went against the crowd')).toBeOnTheScreen()
  })

  test('catch up after a reconnection', async () => {
    const dilemma = buildVotedDilemma({ counts: [6, 4] })
    await renderDetail(dilemma)
    await socket.disconnect()
    socket.on('results:subscribe', { data: buildUpdate(addResults(dilemma, { counts: [9, 6] })) })

    await socket.reconnect()

    expect(screen.getByText('15 votes')).toBeOnTheScreen()
  })

  test('stop when the viewer leaves', async () => {
    const dilemma = buildVotedDilemma()
    await renderDetail(dilemma)

    await pressByRole('button', 'Back')

    expect(socket.requests('results:unsubscribe')).toEqual([{ dilemmaId: dilemma.id }])
  })
})

describe('the author', () => {
  test('opens Insights', async () => {
    const dilemma = buildOwnDilemma()
    await renderDetail(dilemma)

    await pressByRole('button', /^Insights/)

    expect(screen).toHavePathname(`/dilemmas/${dilemma.id}/insights`)
  })

  test('ends voting only after confirming, and is then invited to share the outcome', async () => {
    const dilemma = buildOwnDilemma()
    network.on('closeDilemma', { ...dilemma, state: 'closed' })
    await renderDetail(dilemma)

    await pressByRole('button', /^End voting now/)
    expect(network.requests('closeDilemma')).toEqual([])
    await pressByRole('button', 'End voting')

    expect(screen.getByText('Ended')).toBeOnTheScreen()
    expect(screen.getByText('So, what did you decide?')).toBeOnTheScreen()
  })

  test('deletes the dilemma and returns to a feed without it', async () => {
    const dilemma = buildOwnDilemma()
    network.on('getFeed', buildPage([dilemma]))
    network.on('deleteDilemma', null)
    await renderDetail(dilemma)

    await pressByRole('button', 'More actions')
    await pressByRole('button', 'Delete dilemma')
    await pressByRole('button', 'Delete')

    expect(screen).toHavePathname('/')
    expect(screen.queryByText(dilemma.text)).toBeNull()
  })
})

describe('sharing the outcome', () => {
  async function submitOutcome(dilemma, note) {
    await renderDetail(dilemma)
    await pressByRole('button', 'Share your decision')
    await pressByRole('radio', 'Copenhagen')
    typeInto('Note (optional)', note)
    await pressByRole('button', 'Share decision')
  }

  test('adds the band to the card', async () => {
    const dilemma = buildOwnDilemma({ state: 'closed' })
    network.on('setOutcome', ({ body }) => ({ ...dilemma, outcome: body }))

    await submitOutcome(dilemma, ' Flights booked. ')

    expect(screen.getByText('You went with Copenhagen')).toBeOnTheScreen()
    expect(screen.getByText('Flights booked.')).toBeOnTheScreen()
    expect(screen.queryByText('So, what did you decide?')).toBeNull()
  })

  test('refuses a note of more than 280 characters', async () => {
    await submitOutcome(buildOwnDilemma({ state: 'closed' }), 'a'.repeat(281))

    expect(screen.getByRole('alert', { name: /280/ })).toBeOnTheScreen()
    expect(network.requests('setOutcome')).toEqual([])
  })

  test('keeps the note when the request fails', async () => {
    network.on('setOutcome', apiError(500, 'server_error'))

    await submitOutcome(buildOwnDilemma({ state: 'closed' }), 'Flights booked.')

    expect(screen.getByRole('alert')).toBeOnTheScreen()
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Flights booked.')
  })
})

test('the author of an unlisted dilemma is told to send its link', async () => {
  const url = 'https://tossup.example/s/1'
  network.on('createShareLink', { url })
  const { services } = await renderDetail(buildOwnDilemma({ visibility: 'unlisted' }))

  await pressByRole('button', /Nobody sees it without the link/)

  expect(services.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }))
})
