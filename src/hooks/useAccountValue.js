import { useCallback } from 'react'
import { useSelector, useStore } from 'react-redux'

import { selectAccountId } from '../store/session'

/** Returns `[value, setValue, clearValue]` for one value in a slice of `store/accountValues`. */
export function useAccountValue(slice, name, defaultValue) {
  const store = useStore()
  const accountId = useSelector(selectAccountId)
  const storedValue = useSelector((state) => slice.selectors.selectValue(state, accountId, name))

  const setValue = useCallback(
    (update) => {
      const state = store.getState()
      // An async task that ends after sign-out must not write the account's data back.
      if (accountId === null || accountId !== selectAccountId(state)) return
      const previousValue = slice.selectors.selectValue(state, accountId, name) ?? defaultValue
      const value = typeof update === 'function' ? update(previousValue) : update
      store.dispatch(slice.actions.valueChanged({ accountId, name, value }))
    },
    [store, slice, accountId, name, defaultValue],
  )
  const clearValue = useCallback(() => setValue(undefined), [setValue])

  return [storedValue ?? defaultValue, setValue, clearValue]
}
