import { QueryObserver } from '@tanstack/react-query'

import { removeCachedEntities, updateCachedEntity } from '../../src/api/entityCache'
import { createQueryClient } from '../../src/api/queryClient'

const first = { id: 'first', voteCount: 1, author: { id: 'ana' } }
const second = { id: 'second', voteCount: 2, author: { id: 'bo' } }

let queryClient

beforeEach(() => {
  queryClient = createQueryClient()
  queryClient.setQueryData(['feed'], { pages: [{ items: [first, second] }], pageParams: [null] })
  queryClient.setQueryData(['detail'], first)
  queryClient.setQueryData(['messages'], [{ id: 'message', dilemma: first }])
})

const getFeedItems = () => queryClient.getQueryData(['feed']).pages[0].items

test('updateCachedEntity changes every copy, at any depth', () => {
  updateCachedEntity(queryClient, 'first', { voteCount: 5 })

  const expected = { ...first, voteCount: 5 }
  expect(getFeedItems()[0]).toEqual(expected)
  expect(queryClient.getQueryData(['detail'])).toEqual(expected)
  expect(queryClient.getQueryData(['messages'])[0].dilemma).toEqual(expected)
})

test('updateCachedEntity keeps the identity of what it does not change', () => {
  const messages = queryClient.getQueryData(['messages'])

  updateCachedEntity(queryClient, 'second', (entity) => ({ ...entity, voteCount: 3 }))

  expect(getFeedItems()[0]).toBe(first)
  expect(queryClient.getQueryData(['messages'])).toBe(messages)
})

test('updateCachedEntity leaves an invalidated query invalidated', async () => {
  await queryClient.invalidateQueries({ queryKey: ['detail'] })

  updateCachedEntity(queryClient, 'first', { voteCount: 5 })

  expect(queryClient.getQueryState(['detail']).isInvalidated).toBe(true)
})

describe('while a mounted query is fetching', () => {
  function startFetch() {
    const observer = new QueryObserver(queryClient, {
      queryKey: ['detail'],
      queryFn: async () => first,
    })
    observer.subscribe(() => {})
    return observer.refetch()
  }

  test('the response overwrites no update', async () => {
    const fetching = startFetch()

    updateCachedEntity(queryClient, 'first', { voteCount: 5 })
    updateCachedEntity(queryClient, 'first', { isSaved: true })
    await fetching

    expect(queryClient.getQueryData(['detail'])).toMatchObject({ voteCount: 5, isSaved: true })
  })

  test('cancelling the fetch reverts no update', async () => {
    startFetch()

    updateCachedEntity(queryClient, 'first', { voteCount: 5 })
    await queryClient.cancelQueries()

    expect(queryClient.getQueryData(['detail']).voteCount).toBe(5)
  })
})

test('updateCachedEntity does not apply to a later response', async () => {
  const options = { queryKey: ['detail'], queryFn: async () => first, staleTime: 0 }
  const fetching = queryClient.fetchQuery(options)
  updateCachedEntity(queryClient, 'first', { voteCount: 5 })
  await fetching

  await queryClient.fetchQuery(options)

  expect(queryClient.getQueryData(['detail']).voteCount).toBe(1)
})

test('removeCachedEntities drops matches from arrays', () => {
  removeCachedEntities(queryClient, (entity) => entity.author?.id === 'ana')

  expect(getFeedItems()).toEqual([second])
})
