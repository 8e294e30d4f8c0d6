import { Text as PaperText } from 'react-native-paper'

import { fontScaleCaps, typography } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'

/**
 * @param {object} props - Also takes the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] - A palette key.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', color = 'text', align = 'left', style, ...textProps }) {
  const { colors } = useTheme()

  return (
    <PaperText
      maxFontSizeMultiplier={fontScaleCaps[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  )
}
