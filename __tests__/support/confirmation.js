import { screen, userEvent } from '@testing-library/react-native'

import { finishAnimations } from './interactions'

/** Presses the button of the open sheet, whose `name` a button on the screen below also has. */
export async function pressSheetButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1))
  await finishAnimations()
}
