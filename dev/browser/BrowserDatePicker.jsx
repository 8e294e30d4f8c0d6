import { fonts, radii, spacing } from '../../src/constants/theme'
import { useTheme } from '../../src/hooks/theme/useTheme'

/** A stand-in for src/services/DatePicker.jsx, with the same props. */
export function BrowserDatePicker({ value, maximumDate, onChange, label }) {
  const { colors, isDark } = useTheme()
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max={maximumDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.picture,
        backgroundColor: colors.surfaceVariant,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fonts.regular,
        fontSize: 16,
      }}
    />
  )
}
