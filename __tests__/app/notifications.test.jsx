import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { setOnline } from '../support/device'
import { buildNotification } from '../support/factories/notifications'
import { buildAccount } from '../support/factories/users'
import { finishAnimations, pressByRole } from '../support/interactions'
import { apiError, buildPage, network } from '../support/network'
import { renderApp } from '../support/render'
import { socket } from '../support/socket'

const readNotification = buildNotification({ count: 3 })
const unreadNotification = buildNotification({
  count: 12,
  read: false,
  updatedAt: '2027-01-05T10:00:00.123456Z',
})

const getBell = (name) => screen.getByRole('button', { name })

const SWITCH_LABELS = [
  'Votes',
  'Results',
  'Decisions',
  'Comments',
  'Mentions',
  'Likes',
  'Messages',
  'New followers',
  'New ranks',
]

// Testing Library has no role for Android's native switch, whose value is the prop `on`.
function listMutedLabels() {
  return SWITCH_LABELS.filter((label) => {
    const { value, on } = screen.getByLabelText(label).props
    return !(value ?? on)
  })
}

/** Answers like the server for an inbox that holds `notifications`. */
function serveInbox(notifications) {
  let items = notifications
  network.on('listNotifications', () => buildPage(items))
  network.on('countUnreadNotifications', () => ({
    count: items.filter(({ read }) => !read).length,
  }))
  network.on('markNotificationsRead', () => {
    items = items.map((item) => ({ ...item, read: true }))
    return null
  })
}

describe('inbox', () => {
  test('the bell counts a notification as it arrives', async () => {
    serveInbox([])
    await renderApp('/ladder')

    serveInbox([unreadNotification])
    await socket.receive('notification:new', unreadNotification)
    await finishAnimations()

    expect(getBell('Notifications, 1 unread')).toBeOnTheScreen()
  })

  test('the bell counts a notification that arrives during its first request', async () => {
    await renderApp('/ladder')

    serveInbox([unreadNotification])
    await socket.receive('notification:new', unreadNotification)
    await finishAnimations()

    expect(getBell('Notifications, 1 unread')).toBeOnTheScreen()
  })

  test('the bell catches up after a reconnection', async () => {
    serveInbox([])
    await renderApp('/ladder')
    await socket.disconnect()

    serveInbox([unreadNotification])
    await socket.reconnect()
    await finishAnimations()

    expect(getBell('Notifications, 1 unread')).toBeOnTheScreen()
  })

  test('opening it marks up to the newest row as read, and keeps that row highlighted', async () => {
    serveInbox([unreadNotification, readNotification])

    await renderApp('/notifications')
    await finishAnimations()

    expect(network.listBodies('markNotificationsRead')).toEqual([
      { until: unreadNotification.updatedAt },
    ])
    expect(screen.getAllByRole('img', { name: 'New' })).toHaveLength(1)
  })

  test('after a visit the badge and the highlights are cleared', async () => {
    serveInbox([unreadNotification])
    await renderApp('/ladder')
    await pressByRole('button', 'Notifications, 1 unread')
    act(() => router.back())
    await finishAnimations()

    await pressByRole('button', 'Notifications')

    expect(screen.getByText('12 people voted on your dilemma')).toBeOnTheScreen()
    expect(screen.queryByRole('img', { name: 'New' })).not.toBeOnTheScreen()
  })

  test('a notification that arrives while another screen covers it stays unread', async () => {
    serveInbox([])
    await renderApp('/notifications')
    await pressByRole('button', 'Notification settings')

    serveInbox([unreadNotification])
    await socket.receive('notification:new', unreadNotification)
    await finishAnimations()

    expect(network.requests('markNotificationsRead')).toEqual([])
  })

  test('the empty state leads to Compose', async () => {
    serveInbox([])
    await renderApp('/notifications')

    await pressByRole('button', 'Post a dilemma')

    expect(screen).toHavePathname('/compose')
  })
})

describe('switches', () => {
  const account = buildAccount({ mutedNotificationKinds: ['like'] })

  async function setSwitch(name, value) {
    fireEvent(screen.getByLabelText(name), 'valueChange', value)
    await finishAnimations()
  }

  test('there is one for each kind, and a muted kind is off', async () => {
    await renderApp('/settings/notifications', { account })

    expect(listMutedLabels()).toEqual(['Likes'])
  })

  test('quick changes show at once and are saved in order', async () => {
    const responseResolvers = []
    network.on('updateAccount', async ({ body }) => {
      await new Promise((resolve) => responseResolvers.push(resolve))
      return { ...account, ...body }
    })
    await renderApp('/settings/notifications', { account })

    await setSwitch('Votes', false)
    await setSwitch('Likes', true)
    expect(listMutedLabels()).toEqual(['Votes'])
    for (const index of [0, 1]) {
      responseResolvers[index]()
      await finishAnimations()
    }

    const savedKinds = network
      .requests('updateAccount')
      .map(({ body }) => body.mutedNotificationKinds)
    expect(savedKinds).toEqual([['like', 'vote'], ['vote']])
    expect(listMutedLabels()).toEqual(['Votes'])
  })

  test('a switch moves back when saving fails', async () => {
    network.on('updateAccount', apiError(500, 'internal_error'))
    await renderApp('/settings/notifications', { account })

    await setSwitch('Votes', false)

    expect(listMutedLabels()).toEqual(['Likes'])
  })

  test('a switch moves back while offline', async () => {
    await renderApp('/settings/notifications', { account })
    await setOnline(false)

    await setSwitch('Votes', false)

    expect(listMutedLabels()).toEqual(['Likes'])
  })
})
