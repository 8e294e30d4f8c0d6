import { act, screen } from '@testing-library/react-native'

import { ApiError } from '../../../src/api/errors'
import { useOptimisticToggle } from '../../../src/hooks/api/useOptimisticToggle'
import { setOnline } from '../../support/device'
import { renderAppHook } from '../../support/render'

const COMMENT = { id: 'comment', isLiked: false, likeCount: 3 }
const LIKED_COMMENT = { id: 'comment', isLiked: true, likeCount: 4 }

let requests
let app

const getComment = () => app.queryClient.getQueryData(['comment'])
const toggle = () => act(async () => app.result.current(getComment()))
const resolveRequest = (index) => act(async () => requests[index].resolve())
const rejectRequest = (index) =>
  act(async () => requests[index].reject(new ApiError({ code: 'not_found' })))

beforeEach(async () => {
  requests = []
  const request = (_api, _entity, isOn) =>
    new Promise((resolve, reject) => requests.push({ isOn, resolve, reject }))
  app = await renderAppHook(() =>
    useOptimisticToggle({ field: 'isLiked', countField: 'likeCount', request }),
  )
  app.queryClient.setQueryData(['comment'], COMMENT)
})

test('changes the field and its count before the response', async () => {
  await toggle()

  expect(getComment()).toEqual(LIKED_COMMENT)
})

test('leaves a shorter copy of the entity as it is', async () => {
  app.queryClient.setQueryData(['summary'], { id: 'comment' })

  await toggle()

  expect(app.queryClient.getQueryData(['summary'])).toEqual({ id: 'comment' })
})

test('sends one request for three rapid toggles', async () => {
  await toggle()
  await toggle()
  await toggle()
  await resolveRequest(0)

  expect(requests.map(({ isOn }) => isOn)).toEqual([true])
  expect(getComment()).toEqual(LIKED_COMMENT)
})

test('sends the second value only after the first is confirmed', async () => {
  await toggle()
  await toggle()
  expect(requests).toHaveLength(1)

  await resolveRequest(0)

  expect(requests.map(({ isOn }) => isOn)).toEqual([true, false])
  expect(getComment()).toEqual(COMMENT)
})

test('rolls back to the last confirmed value with a toast', async () => {
  await toggle()
  await toggle()
  await resolveRequest(0)

  await rejectRequest(1)

  expect(getComment()).toEqual(LIKED_COMMENT)
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen()
})

test('changes nothing while offline, and says so', async () => {
  await setOnline(false)

  await toggle()

  expect(getComment()).toEqual(COMMENT)
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
})
