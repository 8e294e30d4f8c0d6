import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Notice } from '../../../src/components/ui/Notice'
import { SwitchRow } from '../../../src/components/ui/SwitchRow'
import { TextField } from '../../../src/components/ui/TextField'
import { renderScreen } from '../../support/render'

test.each([
  ['a field', <TextField key="field" label="Email" value="" error="Try again" />],
  ['a form', <Notice key="form" tone="error" text="Try again" />],
])('the error of %s is announced', async (_name, element) => {
  await renderScreen(element)

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Try again']])
})

test('a hint is not announced', async () => {
  await renderScreen(<TextField label="Email" value="" hint="Never shown to others" />)

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()
})

test('a switch is named through the prop that its native view reads', async () => {
  await renderScreen(<SwitchRow title="Votes" value onValueChange={jest.fn()} />)

  expect(screen.getByLabelText('Votes')).toHaveProp('accessibilityLabel', 'Votes')
})
