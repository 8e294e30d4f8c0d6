import { fireEvent, screen } from '@testing-library/react-native'

import InsightsScreen from '../../src/app/(signed-in)/dilemmas/[id]/insights'
import { buildVotedDilemma } from '../support/factories/dilemmas'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, network } from '../support/network'
import { renderScreen } from '../support/render'
import { socket } from '../support/socket'
import { advanceTime } from '../support/time'

const account = buildAccount()
const DEMOGRAPHICS = { womenPercent: 60, menPercent: 40, averageAge: 27, sampleSize: 20 }

function buildInsights(overrides) {
  return {
    voteCount: 19,
    medianSecondsToVote: 11_400,
    histogram: { bucketMinutes: 60, voteCounts: [4, 12, 3, 0] },
    demographics: null,
    eligibleVoteCount: 19,
    requiredVoteCount: 20,
    ...overrides,
  }
}

async function renderInsights({ insights, ...dilemmaFields } = {}) {
  const dilemma = buildVotedDilemma({ author: account, counts: [15, 4], ...dilemmaFields })
  network.on('getDilemma', dilemma)
  network.on('getInsights', buildInsights(insights))
  const app = await renderScreen(<InsightsScreen />, { account, params: { id: dilemma.id } })
  await finishAnimations()
  return { ...app, dilemma }
}

test('below the threshold it shows timing and progress, and no demographics', async () => {
  await renderInsights()

  expect(screen.getByText('3 h 10 m')).toBeOnTheScreen()
  expect(screen.getByText('19 of 20 votes')).toBeOnTheScreen()
  expect(screen.queryByText('Average age')).not.toBeOnTheScreen()
})

test('a dilemma that closed below the threshold promises no demographics', async () => {
  await renderInsights({ state: 'closed' })

  expect(screen.getByText(/gender and age stay private/)).toBeOnTheScreen()
})

test('a live vote updates the count and brings in the demographics, with one request', async () => {
  const { dilemma } = await renderInsights()
  network.on('getInsights', buildInsights({ voteCount: 20, demographics: DEMOGRAPHICS }))

  await socket.receive('results:changed', { dilemmaId: dilemma.id, voteCount: 20 })
  for (let second = 0; second < 6; second += 1) await advanceTime(1000)

  expect(screen.getByText(/^20 votes/)).toBeOnTheScreen()
  expect(screen.getByText('60% women')).toBeOnTheScreen()
  expect(screen.getByText('27')).toBeOnTheScreen()
  expect(network.requests('getInsights')).toHaveLength(2)
})

test.each([
  ['strong', (label) => `Clear winner: ${label}`],
  ['weak', (label) => `Leaning: ${label}`],
  ['none', () => 'Too close to call'],
  ['insufficient_votes', () => 'Too early to tell'],
])('the band states the %s verdict', async (significance, formatExpectedTitle) => {
  const { dilemma } = await renderInsights({ significance })

  expect(screen.getByText(formatExpectedTitle(dilemma.options[0].label))).toBeOnTheScreen()
})

test.each([
  [5, 'Votes per 5 minutes', '5–10 min'],
  [60, 'Votes per hour', '1–2 h'],
  [720, 'Votes per 12 hours', '12–24 h'],
])('a chart with bars of %i minutes is titled "%s"', async (bucketMinutes, title, range) => {
  await renderInsights({ insights: { histogram: { bucketMinutes, voteCounts: [4, 12, 3, 0] } } })

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
  expect(screen.getByText(`Busiest: ${range} after posting · 12 votes`)).toBeOnTheScreen()
})

test('touching the chart describes the bar under the finger', async () => {
  await renderInsights()
  const plot = screen.getByTestId('vote-chart-plot')

  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 400 } } })
  fireEvent(plot, 'responderStart', { nativeEvent: { locationX: 50 } })

  expect(screen.getByText('0–1 h after posting · 4 votes')).toBeOnTheScreen()
})

test('without votes it offers to share the link', async () => {
  network.on('createShareLink', { url: 'https://tossup.test/s/1' })
  const { services } = await renderInsights({
    counts: [0, 0],
    insights: { voteCount: 0, medianSecondsToVote: null },
  })

  await pressByRole('button', 'Share link')

  expect(services.sharing.shareLink).toHaveBeenCalled()
})

test('a user other than the author is sent to the dilemma', async () => {
  const { dilemma } = await renderInsights({ author: buildAccount() })

  expect(screen).toHavePathname(`/dilemmas/${dilemma.id}`)
  expect(network.requests('getInsights')).toEqual([])
})

test('a deleted dilemma is explained by its own screen', async () => {
  network.on('getDilemma', apiError(404, 'not_found'))

  await renderScreen(<InsightsScreen />, { account, params: { id: 'd1' } })
  await finishAnimations()

  expect(screen).toHavePathname('/dilemmas/d1')
})
