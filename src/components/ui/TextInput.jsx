import { TextInput as NativeTextInput, Platform, StyleSheet } from 'react-native'

import { fontScaleCaps, typography } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'

/**
 * A themed input without a frame or a visible label.
 *
 * @param {object} props - Also takes the props of React Native's TextInput.
 * @param {string} props.label - The accessible name.
 * @param {keyof typeof typography} [props.variant]
 */
export function TextInput({ label, variant = 'body', multiline = false, style, ...inputProps }) {
  const { colors, isDark } = useTheme()
  const { lineHeight, ...font } = typography[variant]

  return (
    <NativeTextInput
      aria-label={label}
      multiline={multiline}
      maxFontSizeMultiplier={fontScaleCaps[variant]}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      // iOS draws the caret and handles in this colour; Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.resultFill}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[
        styles.input,
        font,
        { color: colors.text },
        // iOS misaligns single-line text that has a line height.
        multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
})
