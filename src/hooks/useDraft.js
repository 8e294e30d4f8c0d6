import { draftsSlice } from '../store/accountValues'
import { useAccountValue } from './useAccountValue'

/**
 * Returns `[draft, setDraft, clearDraft]` for unsent input, persisted per account.
 * `setDraft` takes a JSON value or an updater. `initialValue` needs a stable identity.
 */
export function useDraft(name, initialValue) {
  return useAccountValue(draftsSlice, name, initialValue)
}
