import { act, screen } from '@testing-library/react-native'

import { NotificationEffects } from '../../../src/components/notifications/NotificationEffects'
import { PushInvitation } from '../../../src/components/notifications/PushInvitation'
import { PushPermissionCard } from '../../../src/components/notifications/PushPermissionCard'
import { setAppState } from '../../support/device'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { apiError, network } from '../../support/network'
import { renderScreen } from '../../support/render'

const REGISTRATION = { token: 'device-token', platform: 'ios' }

const listRegistrations = () => network.listBodies('registerPushToken')

async function renderWithPush(element, { status, answer = 'granted', token = REGISTRATION }) {
  const push = {
    getPermissionStatus: jest.fn(async () => status),
    requestPermission: jest.fn(async () => answer),
    getToken: jest.fn(async () => token),
  }
  const { services } = await renderScreen(
    <>
      <NotificationEffects />
      {element}
    </>,
    { services: { push } },
  )
  await finishAnimations()
  return services
}

async function returnToForeground() {
  await setAppState('background')
  await setAppState('active')
  await finishAnimations()
}

beforeEach(() => network.on('registerPushToken', null))

test('the system prompt waits for the user, and the token is registered after it', async () => {
  const { push } = await renderWithPush(<PushInvitation />, { status: 'undetermined' })
  expect(push.requestPermission).not.toHaveBeenCalled()

  await pressByRole('button', 'Turn on alerts')

  expect(listRegistrations()).toEqual([REGISTRATION])
  expect(screen.queryByText('Turn on alerts')).not.toBeOnTheScreen()
})

test('a refusal ends the invitation and registers nothing', async () => {
  await renderWithPush(<PushInvitation />, { status: 'undetermined', answer: 'denied' })

  await pressByRole('button', 'Turn on alerts')

  expect(listRegistrations()).toEqual([])
  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('Not now ends the invitation without the system prompt', async () => {
  const { push } = await renderWithPush(<PushInvitation />, { status: 'undetermined' })

  await pressByRole('button', 'Not now')

  expect(push.requestPermission).not.toHaveBeenCalled()
  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('permission granted in the system settings registers the token on return', async () => {
  const services = await renderWithPush(<PushPermissionCard />, { status: 'denied' })
  await pressByRole('button', 'Open settings')
  expect(services.systemSettings.open).toHaveBeenCalled()

  services.push.getPermissionStatus.mockResolvedValue('granted')
  await returnToForeground()

  expect(listRegistrations()).toEqual([REGISTRATION])
})

test('a failed registration is repeated until it succeeds, and not after', async () => {
  network.on('registerPushToken', apiError(429, 'rate_limited'))
  await renderWithPush(null, { status: 'granted' })

  network.on('registerPushToken', null)
  await returnToForeground()
  await returnToForeground()

  expect(listRegistrations()).toHaveLength(2)
})

test('a device without a token registers nothing', async () => {
  await renderWithPush(null, { status: 'granted', token: null })

  expect(listRegistrations()).toEqual([])
})

test.each([
  [{ kind: 'mention', dilemmaId: 'd1', commentId: 'c1' }, '/dilemmas/d1?commentId=c1'],
  [{ kind: 'follow', count: 1, actor: { handle: 'mara_k' } }, '/users/mara_k'],
  [{}, '/notifications'],
  [null, '/notifications'],
])('tapping a push with the data %j opens %s', async (data, expectedHref) => {
  const { push } = await renderWithPush(null, { status: 'granted' })
  const [handleTap] = push.subscribeToTaps.mock.lastCall

  act(() => handleTap(data))

  expect(screen).toHavePathnameWithParams(expectedHref)
})
