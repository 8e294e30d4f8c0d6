import { spacing } from '../../constants/theme'
import { useBottomInset } from './useBottomInset'

/** Returns the gutters of a screen's scrolling content, clear of the home indicator. */
export function useContentStyle() {
  return {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + useBottomInset(),
  }
}
