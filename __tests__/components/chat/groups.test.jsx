import { fireEvent, screen } from '@testing-library/react-native'

import AddMembersScreen from '../../../src/app/(signed-in)/chats/[id]/add-members'
import MembersScreen from '../../../src/app/(signed-in)/chats/[id]/members'
import NewChatScreen from '../../../src/app/(signed-in)/chats/new'
import { renderChat, renderWithChatEffects } from '../../support/chat'
import {
  buildGroup,
  buildMessages,
  CONVERSATION_ID,
  june,
  mara,
} from '../../support/factories/chat'
import { buildUserSummary } from '../../support/factories/users'
import { finishAnimations, pressByRole, typeInto } from '../../support/interactions'
import { apiError, buildPage, network } from '../../support/network'
import { socket } from '../../support/socket'

const omar = buildUserSummary({ handle: 'omar', displayName: 'Omar' })
const params = { id: CONVERSATION_ID }

beforeEach(() => {
  network.on('searchFollowing', ({ params: { query } }) =>
    buildPage([mara, june, omar].filter(({ handle }) => handle.startsWith(query))),
  )
})

const selectContact = (name) => pressByRole('checkbox', new RegExp(`^${name}`))

async function submitName(name, buttonLabel) {
  typeInto('Group name', name)
  await pressByRole('button', buttonLabel)
}

describe('New chat', () => {
  beforeEach(() => network.on('createConversation', buildGroup()))

  test('opens a direct chat with one person', async () => {
    await renderWithChatEffects(<NewChatScreen />)

    await selectContact('Mara')
    await pressByRole('button', 'Start chat')

    expect(network.requests('createConversation')[0].body).toEqual({ memberIds: [mara.id] })
    expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}`)
  })

  test('creates a group once it has a name', async () => {
    await renderWithChatEffects(<NewChatScreen />)
    await selectContact('Mara')
    await selectContact('June')
    await pressByRole('button', 'Name your group')

    await submitName(' ', 'Create group')
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
    await submitName('Crew', 'Create group')

    expect(network.requests('createConversation')).toMatchObject([
      { body: { name: 'Crew', memberIds: [mara.id, june.id] } },
    ])
    expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}`)
  })

  test('keeps the selection during a search', async () => {
    await renderWithChatEffects(<NewChatScreen />)
    await selectContact('Mara')

    fireEvent.changeText(screen.getByRole('searchbox'), 'zed')
    await finishAnimations()

    expect(screen.getByText('Nobody matches “zed”')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Remove Mara' })).toBeOnTheScreen()
  })
})

describe('Members', () => {
  function renderMembers(group) {
    network.on('getConversation', group)
    return renderWithChatEffects(<MembersScreen />, { params })
  }

  test('lets the owner remove a member after a confirmation', async () => {
    network.on('removeMember', null)
    await renderMembers(buildGroup())

    await pressByRole('button', 'Remove June')
    await pressByRole('button', 'Remove')

    expect(network.requests('removeMember')[0].params).toEqual({ ...params, userId: june.id })
  })

  test('lets the owner remove a member whom a block hides', async () => {
    network.on('removeHiddenMembers', null)
    await renderMembers(buildGroup({ memberCount: 4 }))

    await pressByRole('button', 'Remove 1 hidden member')
    await pressByRole('button', 'Remove')

    expect(network.requests('removeHiddenMembers')).toHaveLength(1)
  })

  test('offers another member only Leave', async () => {
    await renderMembers(buildGroup({ ownerId: mara.id }))

    expect(screen.queryByRole('button', { name: /^(Remove|Rename|Add people)/ })).toBeNull()
    expect(screen.getByRole('button', { name: 'Leave group' })).toBeOnTheScreen()
  })
})

describe('Add people', () => {
  function renderPicker(group) {
    network.on('getConversation', group)
    network.on('addMembers', group)
    return renderWithChatEffects(<AddMembersScreen />, { params })
  }

  test('adds those who are not members yet', async () => {
    await renderPicker(buildGroup())

    await selectContact('Mara')
    await selectContact('Omar')
    await pressByRole('button', 'Add 1 person')

    expect(network.requests('addMembers')[0].body).toEqual({ memberIds: [omar.id] })
  })

  test('names the limit of a full group', async () => {
    await renderPicker(buildGroup({ memberCount: 32 }))

    await selectContact('Omar')

    expect(screen.getByText('A group can have up to 32 members.')).toBeOnTheScreen()
  })
})

describe('the chat’s menu', () => {
  test('lets the owner rename the group', async () => {
    network.on('renameGroup', ({ body }) => buildGroup(body))
    await renderChat(buildMessages(1), { conversation: buildGroup() })

    await pressByRole('button', 'Chat options')
    await pressByRole('button', 'Rename')
    await submitName('Road trip', 'Save')

    expect(screen.getByRole('heading', { name: 'Road trip' })).toBeOnTheScreen()
  })

  test('offers another member Members, and no Rename', async () => {
    await renderChat([], { conversation: buildGroup({ ownerId: mara.id }) })

    await pressByRole('button', 'Chat options')
    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull()
    await pressByRole('button', 'Members')

    expect(screen).toHavePathname(`/chats/${CONVERSATION_ID}/members`)
  })
})

test('removal from a group takes its messages off the screen', async () => {
  await renderChat(buildMessages(1), { conversation: buildGroup() })
  network.on('getConversation', apiError(404, 'not_found'))

  await socket.receive('conversation:changed', { conversationId: CONVERSATION_ID })

  expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen()
  expect(screen.queryByText('Message 1')).toBeNull()
})
