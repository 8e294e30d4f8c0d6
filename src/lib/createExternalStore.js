/** Creates a value that plain functions update and components read with `useSyncExternalStore`. */
export function createExternalStore(initialState) {
  const listeners = new Set()
  let state = initialState

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState
      listeners.forEach((notify) => notify())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
