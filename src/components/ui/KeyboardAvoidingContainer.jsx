import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { useBottomInset } from '../../hooks/theme/useBottomInset'

/**
 * Shrinks with the keyboard, so that a ComposerBar at its end stays visible. It must be a direct
 * child of Screen, because the overlap with the keyboard is measured from its parent's origin.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 */
export function KeyboardAvoidingContainer({ children }) {
  const bottomInset = useBottomInset()

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
})
