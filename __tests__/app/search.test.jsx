import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildDilemma } from '../support/factories/dilemmas'
import { buildListedUser } from '../support/factories/social'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp } from '../support/render'
import { advanceTime } from '../support/time'

const getField = () => screen.getByPlaceholderText('Search people and #tags')
const getSearchedQueries = () => network.requests('searchUsers').map(({ params }) => params.query)

async function typeQuery(text) {
  fireEvent.changeText(getField(), text)
  await finishAnimations()
}

beforeEach(() => {
  network.on('listPopularTags', ({ params }) => ({
    items: 'travel'.startsWith(params.prefix ?? '') ? [{ tag: 'travel', dilemmaCount: 4 }] : [],
  }))
  network.on('searchUsers', buildPage([buildListedUser()]))
})

test('before typing, Search offers popular tags and people to follow', async () => {
  const dilemma = buildDilemma()
  network.on('listSuggestedUsers', buildPage([buildListedUser()]))
  network.on('searchDilemmas', buildPage([dilemma]))
  await renderApp('/search')
  expect(await screen.findByRole('button', { name: 'Follow Mara' })).toBeOnTheScreen()

  await pressByRole('button', '#travel, 4 dilemmas')

  expect(screen).toHavePathname('/tags/travel')
  expect(screen.getByText(dilemma.text)).toBeOnTheScreen()
})

test('a failure to load the popular tags offers Retry', async () => {
  network.on('listPopularTags', apiError(400, 'unknown'))

  await renderApp('/search')

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('fast typing makes one request, without the @', async () => {
  await renderApp('/search')

  for (const text of ['@M', '@Ma', '@Mar']) {
    fireEvent.changeText(getField(), text)
    await advanceTime(100)
  }
  await finishAnimations()

  expect(getSearchedQueries()).toEqual(['mar'])
  expect(screen.getByRole('button', { name: 'Mara, @mara_k' })).toBeOnTheScreen()
})

test('a #tag query searches dilemmas and no people', async () => {
  network.on('searchDilemmas', buildPage([]))
  await renderApp('/search')

  await typeQuery('#CAFÉ')

  expect(screen.getByText('Nothing tagged #café yet')).toBeOnTheScreen()
  expect(getSearchedQueries()).toEqual([])
})

test('a plain word also offers the tag', async () => {
  network.on('searchUsers', buildPage([]))
  await renderApp('/search')
  await typeQuery('旅行')
  expect(screen.getByText('No people found')).toBeOnTheScreen()

  await pressByRole('button', 'Dilemmas tagged #旅行')

  expect(network.requests('searchDilemmas')[0].params.tag).toBe('旅行')
})

test('opened results and submitted tags become recent searches, until cleared', async () => {
  await renderApp('/search')
  await typeQuery('mara')
  await pressByRole('button', 'Mara, @mara_k')
  act(() => router.back())
  await typeQuery('#food')
  fireEvent(getField(), 'submitEditing')

  await typeQuery('')
  expect(screen.getAllByRole('button', { name: /^(@mara_k|#food)$/ })).toHaveLength(2)
  await pressByRole('button', 'Clear recent searches')

  expect(screen.queryByText('Recent')).toBeNull()
})
