import { EmptyState } from './EmptyState'
import { ErrorState } from './ErrorState'
import { ScrollContainer } from './ScrollContainer'

/**
 * Renders a query's data, or else its skeleton, not-found, error or offline state.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} props.skeleton - Rendered inside the screen's gutters.
 * @param {object} [props.notFound] - EmptyState props for a 404, which replaces cached data too.
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryState({ query, skeleton, notFound, children }) {
  const isNotFound = Boolean(notFound) && query.error?.status === 404
  if (query.data !== undefined && !isNotFound) return children(query.data)

  function renderPlaceholder() {
    if (isNotFound) return <EmptyState {...notFound} />
    if (query.isPending && !query.isPaused) return skeleton
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }

  return <ScrollContainer>{renderPlaceholder()}</ScrollContainer>
}
