import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { FormContainer } from '../ui/FormContainer'
import { Text } from '../ui/Text'

/**
 * The layout of a signed-out form: a title, a sentence and the fields.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {import('react').ReactNode} [props.footer] Stays above the keyboard.
 * @param {import('react').ReactNode} props.children
 */
export function AuthForm({ title, subtitle, footer, children }) {
  return (
    <FormContainer
      footer={footer}
      footerStyle={styles.footer}
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </FormContainer>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  footer: { paddingHorizontal: spacing.xl },
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
})
