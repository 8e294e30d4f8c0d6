import { RefreshControl } from 'react-native'

import { useTheme } from './useTheme'

/** Returns a themed element for the `refreshControl` prop of a scroll view. */
export function useRefreshControl({ isRefreshing, onRefresh }) {
  const { colors } = useTheme()

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
