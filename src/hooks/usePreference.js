import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { preferenceChanged } from '../store/preferences'

/** Returns `[value, setValue]` for a persisted setting of the device. */
export function usePreference(name, defaultValue) {
  const dispatch = useDispatch()
  const storedValue = useSelector((state) => state.preferences[name])
  const setValue = useCallback(
    (value) => {
      dispatch(preferenceChanged({ name, value }))
    },
    [dispatch, name],
  )
  return [storedValue ?? defaultValue, setValue]
}
