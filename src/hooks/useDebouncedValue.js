import debounce from 'lodash/debounce'
import { useEffect, useState } from 'react'

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue(value, delayMs = 300) {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    const update = debounce(setDebouncedValue, delayMs)
    update(value)
    return update.cancel
  }, [value, delayMs])
  return debouncedValue
}
