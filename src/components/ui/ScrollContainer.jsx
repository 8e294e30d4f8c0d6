import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useContentStyle } from '../../hooks/theme/useContentStyle'
import { useRefreshControl } from '../../hooks/theme/useRefreshControl'
import { useIsOnline } from '../../hooks/useIsOnline'

/**
 * A screen's scrolling content, with gutters and gaps between its children.
 *
 * @param {object} props - Also takes the props of ScrollView.
 * @param {() => Promise<unknown>} [props.onRefresh] - Enables pull to refresh.
 */
export function ScrollContainer({ onRefresh, contentContainerStyle, ...scrollProps }) {
  const contentStyle = useContentStyle()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const refreshControl = useRefreshControl({
    // Offline, the request stays paused until the connection returns.
    isRefreshing: isRefreshing && isOnline,
    onRefresh: () => {
      setIsRefreshing(true)
      onRefresh().finally(() => setIsRefreshing(false))
    },
  })

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
})
