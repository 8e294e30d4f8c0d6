import { screen } from '@testing-library/react-native'

import { Avatar } from '../../../src/components/ui/Avatar'
import { Badge } from '../../../src/components/ui/Badge'
import { Button } from '../../../src/components/ui/Button'
import { ComposerBar } from '../../../src/components/ui/ComposerBar'
import { SearchField } from '../../../src/components/ui/SearchField'
import { TextField } from '../../../src/components/ui/TextField'
import { pressByRole } from '../../support/interactions'
import { renderScreen } from '../../support/render'

test('a loading button ignores presses', async () => {
  const onPress = jest.fn()
  await renderScreen(<Button label="Post" loading onPress={onPress} />)

  await pressByRole('button', 'Post')

  expect(onPress).not.toHaveBeenCalled()
})

test('a field counts code points and not UTF-16 units', async () => {
  await renderScreen(<TextField label="Option" value={'😀'.repeat(80)} maxCodePoints={80} />)

  expect(screen.getByText('80/80')).toBeOnTheScreen()
})

test('a field’s error replaces its hint', async () => {
  await renderScreen(<TextField label="Handle" value="" hint="3 to 20 characters" error="Taken" />)

  expect(screen.getByRole('alert', { name: 'Taken' })).toBeOnTheScreen()
  expect(screen.queryByText('3 to 20 characters')).toBeNull()
})

test('a password is masked until it is revealed', async () => {
  await renderScreen(<TextField label="Password" value="correct horse" isPassword />)
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)

  await pressByRole('button', 'Show password')

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

test('the search field’s button clears it', async () => {
  const onChangeText = jest.fn()
  await renderScreen(<SearchField label="Search" value="tea" onChangeText={onChangeText} />)

  await pressByRole('button', 'Clear search')

  expect(onChangeText).toHaveBeenCalledWith('')
})

test.each([
  ['  ', 0],
  ['😀😀😀', 1],
  ['four', 0],
])('a composer limited to 3 code points sends %j %d times', async (value, expectedCount) => {
  const onSend = jest.fn()
  await renderScreen(
    <ComposerBar
      value={value}
      onSend={onSend}
      placeholder="Message"
      sendLabel="Send"
      maxCodePoints={3}
    />,
  )

  await pressByRole('button', 'Send')

  expect(onSend).toHaveBeenCalledTimes(expectedCount)
})

test('a badge caps its count', async () => {
  await renderScreen(<Badge count={100} />)

  expect(screen.getByText('99+')).toBeOnTheScreen()
})

test('an avatar keeps an emoji initial whole, and labels its presence dot', async () => {
  await renderScreen(<Avatar user={{ displayName: '🌻 Sun' }} online />)

  expect(screen.getByText('🌻', { includeHiddenElements: true })).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: 'Online' })).toBeOnTheScreen()
})
