/** Every route draws its own header with Screen. */
export const STACK_OPTIONS = { headerShown: false }

/**
 * A full-screen route that slides up. It is pushed, not presented as a native modal, because on iOS
 * a native modal would cover toasts and block the sheets that the root hosts.
 */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false }

/** A route that draws an inline Sheet over the previous screen. */
export const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
}
