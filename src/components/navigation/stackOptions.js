export const STACK_OPTIONS = {
  // Every route draws its own header with Screen.
  headerShown: false,
  // From iOS 26 a rightward drag anywhere goes back by default, which competes with swipe to reply.
  fullScreenGestureEnabled: false,
}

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
