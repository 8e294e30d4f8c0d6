import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Modal, ScrollView } from 'react-native'

import { Sheet } from '../../../src/components/ui/Sheet'
import { requestConfirmation, showActionMenu } from '../../../src/components/ui/SheetHost'
import { Text } from '../../../src/components/ui/Text'
import { showToast } from '../../../src/components/ui/Toast'
import { finishAnimations, pressByRole } from '../../support/interactions'
import { renderScreen } from '../../support/render'
import { advanceTime } from '../../support/time'

const CONFIRMATION = { title: 'Delete it?', confirmLabel: 'Delete' }

const countVisibleModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter((modal) => modal.props.visible).length

async function openOverlay(open) {
  await act(async () => void open())
  await finishAnimations()
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation with %s', async (buttonName, expected) => {
  const onResult = jest.fn()
  await renderScreen(null)
  await openOverlay(() => requestConfirmation(CONFIRMATION).then(onResult))

  await pressByRole('button', buttonName)

  expect(onResult).toHaveBeenCalledWith(expected)
  expect(screen.queryByText('Delete it?')).toBeNull()
})

test('a menu action runs only after the menu’s modal has closed', async () => {
  const modalCounts = []
  const action = {
    label: 'Share',
    icon: 'share-outline',
    onPress: () => modalCounts.push(countVisibleModals()),
  }
  await renderScreen(null)
  await openOverlay(() => showActionMenu({ actions: [false, action] }))

  await pressByRole('button', 'Share')

  expect(modalCounts).toEqual([0])
})

test('a sheet opened over another waits for it to hide, and then gives way to it again', async () => {
  await renderScreen(
    <Sheet visible onClose={jest.fn()}>
      <Text>First sheet</Text>
    </Sheet>,
  )
  await finishAnimations()

  await act(async () => void requestConfirmation(CONFIRMATION))
  expect(countVisibleModals()).toBe(1)
  expect(screen.queryByText('Delete it?')).toBeNull()

  await finishAnimations()
  expect(screen.queryByText('First sheet')).toBeNull()

  await pressByRole('button', 'Cancel')
  expect(screen.getByText('First sheet')).toBeOnTheScreen()
})

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await renderScreen(null)

  await openOverlay(() => requestConfirmation(CONFIRMATION))

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('a sheet scrolls to its end, where its input is, when the keyboard opens', async () => {
  await renderScreen(<Sheet visible onClose={jest.fn()} />)
  await finishAnimations()

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}))

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalledTimes(1)
})

test('a toast is announced and then disappears', async () => {
  await renderScreen(null)

  await openOverlay(() => showToast('Link copied'))
  expect(screen.getByRole('alert', { name: 'Link copied' })).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied')

  await advanceTime(4000)
  expect(screen.queryByText('Link copied')).toBeNull()
})

test('a toast’s action runs and dismisses it', async () => {
  const onPress = jest.fn()
  await renderScreen(null)
  await openOverlay(() => showToast('Sent', { action: { label: 'Open', onPress } }))

  await pressByRole('button', 'Open')

  expect(onPress).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Sent')).toBeNull()
})
