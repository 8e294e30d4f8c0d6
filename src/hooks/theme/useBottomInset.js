import { createContext, useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** True below a parent that already clears the home indicator, such as a screen above the tab bar. */
export const BottomInsetAppliedContext = createContext(false)

/** Returns the padding that content at the bottom of the screen needs to clear the home indicator. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets()
  return useContext(BottomInsetAppliedContext) ? 0 : bottom
}
