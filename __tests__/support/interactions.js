import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { advanceTime, flushUpdates } from './time'

const ANIMATION_STEP_MS = 200
const ANIMATION_STEP_COUNT = 5

/** Lets one sheet hide and the next one show. */
export async function finishAnimations() {
  for (let step = 0; step < ANIMATION_STEP_COUNT; step += 1) await advanceTime(ANIMATION_STEP_MS)
  await flushUpdates()
}

/** Presses the element with `role` and `name`, and waits for the requests and sheets that follow. */
export async function pressByRole(role, name) {
  await userEvent.press(screen.getByRole(role, { name }))
  await finishAnimations()
}

/** Presses the button of the open sheet, whose `name` a button on the screen below also has. */
export async function pressSheetButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1))
  await finishAnimations()
}

export const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
