import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Modal, Platform } from 'react-native'

import { AURA_RULES } from '../support/factories/aura'
import { buildNotification } from '../support/factories/notifications'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { network } from '../support/network'
import { killApp, renderApp } from '../support/render'
import { socket } from '../support/socket'

const account = buildAccount({ aura: 49, rank: 'unknown' })
const promotedAccount = { ...account, aura: 50, rank: 'noticed' }

const queryCelebration = () => screen.queryByRole('heading', { name: 'Noticed' })

async function receiveAccountChange(changedAccount) {
  network.on('getAccount', changedAccount)
  await socket.receive('notification:new', buildNotification({ kind: 'vote' }))
  await finishAnimations()
}

beforeEach(() => network.on('getAuraRules', AURA_RULES))

test('a new rank is celebrated with a haptic and the next goal', async () => {
  const { services } = await renderApp('/ladder', { account })

  await receiveAccountChange(promotedAccount)

  expect(queryCelebration()).toBeOnTheScreen()
  expect(screen.getByText('200 Aura to Known')).toBeOnTheScreen()
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1)
})

test('the celebration presents no native modal on iOS, where another may be open', async () => {
  await renderApp('/ladder', { account })

  await receiveAccountChange(promotedAccount)

  const visibleModals = screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)
  expect(visibleModals).toHaveLength(Platform.OS === 'ios' ? 0 : 1)
})

test('the rank that an account signs in with is not celebrated', async () => {
  await renderApp('/ladder', { account: promotedAccount })
  await finishAnimations()

  expect(queryCelebration()).not.toBeOnTheScreen()
})

test('a rank that is lost and regained is celebrated once', async () => {
  await renderApp('/ladder', { account })
  await receiveAccountChange(promotedAccount)
  await pressByRole('button', 'Nice!')

  await receiveAccountChange(account)
  await receiveAccountChange(promotedAccount)

  expect(queryCelebration()).not.toBeOnTheScreen()
})

test('a rank reached while the app was closed is celebrated at the next start', async () => {
  await renderApp('/ladder', { account })
  await finishAnimations()
  await killApp()

  network.on('getAccount', promotedAccount)
  await renderApp('/ladder', { account })
  await finishAnimations()

  expect(queryCelebration()).toBeOnTheScreen()
})

test('the celebration waits until the user returns to a tab', async () => {
  await renderApp('/notifications', { account })
  await receiveAccountChange(promotedAccount)
  expect(queryCelebration()).not.toBeOnTheScreen()

  act(() => router.navigate('/ladder'))
  await finishAnimations()

  expect(queryCelebration()).toBeOnTheScreen()
})
