import { act } from '@testing-library/react-native'

const STEP_COUNT = 5

/**
 * Advances Jest's fake timers. React renders between the steps, so a chain of renders, promises
 * and timers, such as a sheet that hides and then runs its action, completes.
 */
export async function advanceTime(durationMs) {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const stepMs = Math.floor((durationMs + step) / STEP_COUNT)
    await act(() => jest.advanceTimersByTimeAsync(stepMs))
  }
}

/** Applies chains of immediate work, such as restore, then render, then fetch, then render. */
export function flushUpdates() {
  return advanceTime(STEP_COUNT)
}
