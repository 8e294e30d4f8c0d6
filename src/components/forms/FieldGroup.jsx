import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { FieldMessage } from '../ui/FieldMessage'
import { Text } from '../ui/Text'

/**
 * A label and a hint or error around a control that is not a text input.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {string} [props.hint]
 * @param {string} [props.error] Replaces `hint`.
 * @param {import('react').ReactNode} props.children
 */
export function FieldGroup({ label, hint, error, children }) {
  return (
    <View style={styles.group}>
      {Boolean(label) && (
        <Text variant="captionStrong" color="textSecondary" style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} style={styles.text} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
})
