import { QueryClient } from '@tanstack/react-query'

import { removeBlockedUser } from '../../src/api/blockCache'

const blocked = { id: 'blocked' }
const friend = { id: 'friend' }

function getDataAfterBlock(data) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  queryClient.setQueryData(['any'], data)
  removeBlockedUser(queryClient, blocked.id)
  return queryClient.getQueryData(['any'])
}

test.each([
  ['user', (user) => user],
  ['dilemma or comment', (author) => ({ author })],
  ['notification', (actor) => ({ actor })],
  ['message', (sender) => ({ sender })],
  ['ladder entry', (user) => ({ user })],
  ['direct conversation', (member) => ({ kind: 'direct', members: [member] })],
])('a blocked person’s %s leaves cached lists', (_name, buildEntity) => {
  const items = [buildEntity(blocked), buildEntity(friend)]

  expect(getDataAfterBlock({ items })).toEqual({ items: [buildEntity(friend)] })
})

test('a blocked person’s dilemma is no longer cached on its own', () => {
  expect(getDataAfterBlock({ author: blocked })).toBeUndefined()
})

test('a shared group stays', () => {
  expect(getDataAfterBlock([{ kind: 'group', members: [blocked, friend] }])).toEqual([
    { kind: 'group', members: [friend] },
  ])
})
