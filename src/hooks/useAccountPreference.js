import { accountPreferencesSlice } from '../store/accountValues'
import { useAccountValue } from './useAccountValue'

/** Returns `[value, setValue, clearValue]` for a persisted value that sign-out erases. */
export function useAccountPreference(name, defaultValue) {
  return useAccountValue(accountPreferencesSlice, name, defaultValue)
}
