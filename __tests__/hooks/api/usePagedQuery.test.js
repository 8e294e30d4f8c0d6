import { act, screen } from '@testing-library/react-native'

import { ApiError } from '../../../src/api/errors'
import { usePagedQuery } from '../../../src/hooks/api/usePagedQuery'
import { setOnline } from '../../support/device'
import { buildPage } from '../../support/network'
import { renderAppHook } from '../../support/render'
import { flushUpdates } from '../../support/time'

const FIRST_PAGE = buildPage([{ id: 'a' }, { id: 'b' }], 'cursor')
const LAST_PAGE = buildPage([{ id: 'b' }, { id: 'c' }])

let request
let list

const getItemIds = () => list.current.items.map(({ id }) => id)
const getCursors = () => request.mock.calls.map(([, cursor]) => cursor)

async function callMethods(...methods) {
  for (const method of methods) {
    await act(() => list.current[method]())
    await flushUpdates()
  }
}

beforeEach(async () => {
  request = jest.fn(async (_api, cursor) => ({ data: cursor ? LAST_PAGE : FIRST_PAGE }))
  list = (await renderAppHook(() => usePagedQuery({ queryKey: ['list'], request }))).result
})

test('follows nextCursor to the end and repeats no item', async () => {
  await callMethods('loadMore', 'loadMore')

  expect(getCursors()).toEqual([undefined, 'cursor'])
  expect(getItemIds()).toEqual(['a', 'b', 'c'])
})

test('loads the next page when it is requested during a refetch', async () => {
  let resolveRefetch
  request.mockReturnValueOnce(new Promise((resolve) => (resolveRefetch = resolve)))
  list.current.refetch()
  await flushUpdates()

  list.current.loadMore()
  resolveRefetch({ data: FIRST_PAGE })
  await flushUpdates()

  expect(getItemIds()).toEqual(['a', 'b', 'c'])
})

test('refresh fetches the first page only', async () => {
  await callMethods('loadMore', 'refresh')

  expect(getCursors()).toEqual([undefined, 'cursor', undefined])
  expect(getItemIds()).toEqual(['a', 'b'])
})

test('a failed refresh keeps the items and says why', async () => {
  request.mockRejectedValue(new ApiError({ code: 'timeout' }))

  await callMethods('refresh')

  expect(getItemIds()).toEqual(['a', 'b'])
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen()
})

test('refresh keeps every page while offline', async () => {
  await callMethods('loadMore')
  await setOnline(false)

  await callMethods('refresh')

  expect(getItemIds()).toEqual(['a', 'b', 'c'])
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
})
