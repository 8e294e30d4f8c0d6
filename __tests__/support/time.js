import { act } from '@testing-library/react-native'

/** Advances Jest's fake timers, and applies the promises and renders that follow from them. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Applies chains of immediate work, such as restore, then render, then fetch, then render. */
export async function flushUpdates() {
  for (let pass = 0; pass < 4; pass += 1) await advanceTime(1)
}
