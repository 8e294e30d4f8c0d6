import { skipToken, useQuery } from '@tanstack/react-query'
import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView, StyleSheet } from 'react-native'

import { DilemmaCard } from '../../../src/components/dilemmas/DilemmaCard'
import { Feed } from '../../../src/components/dilemmas/Feed'
import { addResults, buildDilemma, buildVotedDilemma } from '../../support/factories/dilemmas'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { buildPage, network } from '../../support/network'
import { clearRenderedTexts, listRenderedTexts } from '../../support/profiledText'
import { renderScreen } from '../../support/render'
import { advanceTime, flushUpdates } from '../../support/time'

jest.mock('../../../src/components/ui/Text', () => require('../../support/profiledText'))

const buildNumberedDilemma = (index) =>
  buildDilemma({ text: `Question ${index}`, labels: [`Yes ${index}`, `No ${index}`] })

async function renderFeed(dilemmas) {
  network.on('getFeed', buildPage(dilemmas))
  await renderScreen(<Feed tab="following" onTabChange={jest.fn()} />)
  await finishAnimations()
  clearRenderedTexts()
}

async function scrollTo(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 200_000 },
    layoutMeasurement: { width: 400, height: 900 },
  }
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent })
  await finishAnimations()
}

test('a vote re-renders one card', async () => {
  const dilemmas = [0, 1, 2].map(buildNumberedDilemma)
  network.on('castVote', addResults(dilemmas[1]))
  await renderFeed(dilemmas)

  await pressByRole('button', 'Yes 1')

  expect(screen.getByRole('img', { name: 'Yes 1, 60%, your vote' })).toBeOnTheScreen()
  expect(listRenderedTexts().filter((text) => text.startsWith('Question'))).toEqual(['Question 1'])
})

test('a countdown tick re-renders only its label', async () => {
  await renderFeed([
    buildDilemma({ closesAt: new Date(Date.now() + 30_000).toISOString() }),
    buildDilemma(),
  ])

  await advanceTime(1000)

  expect(listRenderedTexts()).toEqual([expect.stringMatching(/^2\ds left$/)])
})

test('a 1,000-card feed mounts a bounded number of cards wherever it is scrolled to', async () => {
  await renderFeed(Array.from({ length: 1000 }, (_, index) => buildNumberedDilemma(index)))

  await scrollTo(50_000)
  await scrollTo(50_100)

  expect(screen.queryByText('Question 0')).toBeNull()
  expect(screen.getAllByText(/^Question \d{3}$/).length).toBeGreaterThan(0)
  expect(screen.getAllByText(/^Question/).length).toBeLessThan(30)
})

describe('a cell that is recycled for another dilemma', () => {
  async function renderCell(dilemma) {
    const { queryClient } = await renderScreen(<Cell initialDilemma={dilemma} />)
    return async function recycleCell(nextDilemma) {
      queryClient.setQueryData(['cell'], nextDilemma)
      await flushUpdates()
    }
  }

  function Cell({ initialDilemma }) {
    const { data } = useQuery({
      queryKey: ['cell'],
      queryFn: skipToken,
      initialData: initialDilemma,
    })
    return <DilemmaCard dilemma={data} />
  }

  test('shows no pending vote of the previous one', async () => {
    const recycleCell = await renderCell(buildDilemma())
    await pressByRole('button', 'Lisbon')
    expect(screen.getByText('Vote pending')).toBeOnTheScreen()

    await recycleCell(buildDilemma())

    expect(screen.queryByText('Vote pending')).toBeNull()
    expect(screen.getByRole('button', { name: 'Copenhagen' })).toBeEnabled()
  })

  test('shows no bar of the previous one', async () => {
    const recycleCell = await renderCell(buildVotedDilemma({ counts: [6, 4] }))
    expect(listBarWidths()).toEqual(['60%', '40%'])
    const previousBar = screen.getByRole('img', { name: /^Lisbon/ })

    await recycleCell(buildDilemma())

    expect(listBarWidths()).toEqual(['0%', '0%'])
    // A reused view would animate from the previous width.
    expect(previousBar).not.toBeOnTheScreen()
  })

  function listBarWidths() {
    return screen.root
      .findAll((node) => node.type === 'View')
      .map((node) => StyleSheet.flatten(node.props.style))
      .filter((style) => style?.position === 'absolute' && typeof style.width === 'string')
      .map((style) => style.width)
  }
})
