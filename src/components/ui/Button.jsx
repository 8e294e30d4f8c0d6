import { StyleSheet, View } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'

import { fontScaleCaps, MIN_TOUCH_TARGET, radii, spacing, typography } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'
import { Icon } from './Icon'
import { Spinner } from './Spinner'

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'error' },
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {'large' | 'small'} [props.size]
 * @param {string} [props.icon] - An Ionicons name.
 * @param {boolean} [props.loading] - Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {string} [props.accessibilityLabel] - Defaults to `label`.
 * @param {object} [props.style]
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme()
  const { background, foreground } = VARIANTS[variant]
  const iconColor = disabled ? 'textSecondary' : foreground
  const renderIcon = () =>
    loading ? (
      <Spinner size={18} color={iconColor} />
    ) : (
      <Icon name={icon} size={20} color={iconColor} />
    )

  // On iOS Paper splits a style between two nested views, and `minWidth` goes to the inner one.
  return (
    <View style={[styles.button, style]}>
      <PaperButton
        mode={background ? 'contained' : 'text'}
        buttonColor={colors[background]}
        textColor={colors[foreground]}
        icon={icon || loading ? renderIcon : undefined}
        disabled={disabled}
        onPress={() => !loading && onPress()}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={fontScaleCaps.button}
        style={styles.button}
        contentStyle={styles[size]}
        labelStyle={[styles.label, !icon && !loading && styles.labelOnly]}
      >
        {label}
      </PaperButton>
    </View>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  large: { minHeight: 50, paddingHorizontal: spacing.xs },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
  label: { ...typography.button, flexShrink: 1 },
  labelOnly: { marginHorizontal: spacing.lg },
})
