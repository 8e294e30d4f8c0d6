import { View } from 'react-native'

import { defineStyles } from '../../hooks/theme/defineStyles'
import { OfflineBanner } from './OfflineBanner'
import { ScreenHeader } from './ScreenHeader'

/**
 * The frame of a route: header, offline banner and background.
 *
 * @param {object} props - Also takes the props of ScreenHeader.
 * @param {import('react').ReactNode} [props.header] - Replaces the standard header; null removes it.
 * @param {boolean} [props.surface] - Uses the card colour as the background.
 * @param {import('react').ReactNode} props.children
 */
export function Screen({ header, surface = false, children, ...headerProps }) {
  const styles = useStyles()

  return (
    <View style={[styles.screen, surface && styles.surface]}>
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      <OfflineBanner />
      {children}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
}))
