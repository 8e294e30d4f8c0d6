import { FlashList } from '@shopify/flash-list'
import { isValidElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useContentStyle } from '../../hooks/theme/useContentStyle'
import { useRefreshControl } from '../../hooks/theme/useRefreshControl'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { ErrorState } from './ErrorState'
import { ListCell } from './ListCell'
import { Spinner } from './Spinner'
import { Text } from './Text'

const getItemId = (item) => item.id
// Rows that a refresh adds at the top must come into view, not keep the old first row in position.
const SCROLL_ANCHORING = { disabled: true }

/**
 * An endless list with every state of its query: skeleton, empty, error, offline and refreshing.
 *
 * @param {object} props - Also takes the props of FlashList.
 * @param {ReturnType<typeof import('../../hooks/api/usePagedQuery').usePagedQuery>} props.query
 * @param {(info: { item: object, index: number }) => import('react').ReactNode} props.renderItem
 * @param {import('react').ReactNode} props.skeleton
 * @param {object | import('react').ReactElement} props.empty - EmptyState props, or an element.
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactNode} [props.footer]
 * @param {object[]} [props.items] - Replaces `query.items`, such as to add pending rows.
 * @param {boolean} [props.compactError] - For an error state below a tall header.
 * @param {boolean} [props.grouped] - Draws the rows inside one card.
 */
export function PagedList({
  query,
  renderItem,
  skeleton,
  empty,
  header,
  footer,
  items = query.items,
  compactError = empty?.compact,
  grouped = false,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  const refreshControl = useRefreshControl({
    isRefreshing: query.isRefreshing,
    onRefresh: query.refresh,
  })
  const gap = grouped ? 0 : spacing.md
  const lastIndex = items.length - 1

  const renderRow = useCallback(
    (info) => (
      <View
        style={[
          info.index < lastIndex && { paddingBottom: gap },
          grouped && styles.groupedRow,
          grouped && info.index === 0 && styles.firstGroupedRow,
          grouped && info.index === lastIndex && styles.lastGroupedRow,
        ]}
      >
        {renderItem(info)}
      </View>
    ),
    [gap, grouped, lastIndex, renderItem, styles],
  )

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={getItemId}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <ListPlaceholder
          query={query}
          skeleton={skeleton}
          empty={empty}
          compactError={compactError}
        />
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, ...contentContainerStyle }}
      {...listProps}
    />
  )
}

function ListPlaceholder({ query, skeleton, empty, compactError }) {
  if (query.isPending && !query.isPaused) return skeleton
  if (query.data === undefined) {
    return <ErrorState error={query.error} onRetry={query.refetch} compact={compactError} />
  }
  return !empty || isValidElement(empty) ? empty : <EmptyState {...empty} />
}

function NextPageStatus({ query }) {
  const { t } = useTranslation()
  const styles = useStyles()

  if (query.isFetchingNextPage) return <Spinner style={styles.nextPageStatus} />
  if (!query.isFetchNextPageError) return null

  return (
    <View style={styles.nextPageStatus}>
      <Text color="textSecondary">{t('states.loadMoreFailed')}</Text>
      <Button variant="text" size="small" label={t('retry')} onPress={query.loadMore} />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  groupedRow: { overflow: 'hidden', backgroundColor: colors.surface },
  firstGroupedRow: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastGroupedRow: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  nextPageStatus: { alignItems: 'center', paddingVertical: spacing.lg },
}))
