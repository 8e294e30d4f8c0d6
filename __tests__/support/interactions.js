import { screen, userEvent } from '@testing-library/react-native'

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
