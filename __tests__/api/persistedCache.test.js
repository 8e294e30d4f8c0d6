import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, QueryObserver } from '@tanstack/react-query'
import range from 'lodash/range'

import {
  createPersistedCache,
  getCacheStorageKey,
  MAX_PERSISTED_LENGTH,
  MAX_PERSISTED_QUERY_COUNT,
} from '../../src/api/persistedCache'
import { createQueryClient, RETAINED_PAGE_COUNT } from '../../src/api/queryClient'
import { buildPage } from '../support/network'

const STORAGE_KEY = getCacheStorageKey('ana')

async function saveCache(populate) {
  const queryClient = createQueryClient()
  const stopSaving = createPersistedCache(queryClient, 'ana').startSaving()
  await populate(queryClient)
  await jest.advanceTimersByTimeAsync(1000)
  stopSaving()
}

async function restoreCache(accountId = 'ana') {
  const queryClient = createQueryClient()
  await createPersistedCache(queryClient, accountId).restore()
  return queryClient
}

function buildPagedData(itemCount) {
  const pageIndexes = range(itemCount / 20)
  const buildItem = (id) => ({ id, text: 'x'.repeat(500) })
  return {
    pages: pageIndexes.map((index) =>
      buildPage(range(index * 20, index * 20 + 20).map(buildItem), `cursor-${index}`),
    ),
    pageParams: pageIndexes,
  }
}

function addQueries(queryClient, queryCount, data) {
  range(queryCount).forEach((index) => {
    queryClient.setQueryData(['chat', index], data, { updatedAt: Date.now() + index })
  })
}

test.each([1000, 10_000])('keeps the first pages of a list of %i items', async (itemCount) => {
  const data = buildPagedData(itemCount)
  await saveCache((queryClient) => queryClient.setQueryData(['list'], data))

  const { pages } = (await restoreCache()).getQueryData(['list'])

  expect(pages).toEqual(data.pages.slice(0, RETAINED_PAGE_COUNT))
})

test('drops the later pages of a list from memory when its last screen unmounts', () => {
  const queryClient = createQueryClient()
  queryClient.setQueryData(['list'], buildPagedData(1000))
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['list'] }).subscribe(() => {})

  unsubscribe()

  expect(queryClient.getQueryData(['list']).pages).toHaveLength(RETAINED_PAGE_COUNT)
})

test('saves at once when the app enters the background', async () => {
  const queryClient = createQueryClient()
  const stopSaving = createPersistedCache(queryClient, 'ana').startSaving()
  queryClient.setQueryData(['feed'], 'feed')

  focusManager.setFocused(false)
  await jest.advanceTimersByTimeAsync(0)
  stopSaving()

  expect((await restoreCache()).getQueryData(['feed'])).toBe('feed')
})

test('keeps the most recent queries', async () => {
  await saveCache((queryClient) => addQueries(queryClient, 200, 'data'))

  const queryClient = await restoreCache()

  expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_PERSISTED_QUERY_COUNT)
  expect(queryClient.getQueryData(['chat', 199])).toBe('data')
})

test('keeps an older query that a mounted screen uses', async () => {
  await saveCache((queryClient) => {
    queryClient.setQueryData(['feed'], 'feed', { updatedAt: Date.now() - 1000 })
    new QueryObserver(queryClient, { queryKey: ['feed'] }).subscribe(() => {})
    addQueries(queryClient, 200, 'data')
  })

  expect((await restoreCache()).getQueryData(['feed'])).toBe('feed')
})

test('bounds the stored size', async () => {
  await saveCache((queryClient) => addQueries(queryClient, 60, buildPagedData(40)))

  const { length } = await AsyncStorage.getItem(STORAGE_KEY)

  expect(length).toBeGreaterThan(MAX_PERSISTED_LENGTH * 0.9)
  expect(length).toBeLessThan(MAX_PERSISTED_LENGTH * 1.01)
})

test('keeps the data of a query whose refetch failed', async () => {
  await saveCache(async (queryClient) => {
    queryClient.setQueryData(['feed'], 'feed')
    const queryFn = () => Promise.reject(new Error('refetch failed'))
    await queryClient.prefetchQuery({ queryKey: ['feed'], queryFn, staleTime: 0 })
  })

  expect((await restoreCache()).getQueryState(['feed'])).toMatchObject({
    status: 'success',
    data: 'feed',
  })
})

test('leaves out a query with meta.persist set to false', async () => {
  await saveCache((queryClient) =>
    queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => 1, meta: { persist: false } }),
  )

  expect((await restoreCache()).getQueryData(['search'])).toBeUndefined()
})

test('does not restore the cache of another account', async () => {
  await saveCache((queryClient) => queryClient.setQueryData(['feed'], 'feed'))

  expect((await restoreCache('bo')).getQueryData(['feed'])).toBeUndefined()
})

test('discards a cache of another version', async () => {
  await saveCache((queryClient) => queryClient.setQueryData(['feed'], 'feed'))
  await AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify({ buster: 'earlier' }))

  expect((await restoreCache()).getQueryData(['feed'])).toBeUndefined()
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull()
})
