import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useBottomInset } from '../../hooks/theme/useBottomInset'

/**
 * A bar at the bottom of a screen, clear of the home indicator.
 *
 * @param {object} props - Also takes the props of View.
 */
export function ScreenFooter({ style, ...viewProps }) {
  const styles = useStyles()
  const paddingBottom = spacing.md + useBottomInset()
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />
}

const useStyles = defineStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}))
