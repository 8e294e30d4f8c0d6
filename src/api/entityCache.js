import isPlainObject from 'lodash/isPlainObject'
import mapValues from 'lodash/mapValues'

/** Applies `transform` to every array and object in `value`, children first, copying on change. */
function transformDeep(value, transform) {
  const isArray = Array.isArray(value)
  if (!isArray && !isPlainObject(value)) return value

  const transformChild = (child) => transformDeep(child, transform)
  const copy = isArray ? value.map(transformChild) : mapValues(value, transformChild)
  const hasChanged = Object.keys(copy).some((key) => copy[key] !== value[key])
  return transform(hasChanged ? copy : value)
}

// Unlike `setQueryData`, `setState` leaves the query as stale or invalidated as it was.
function updateQuery(query, updater) {
  if (query.state.data === undefined) return
  const data = updater(query.state.data)
  if (data !== undefined && data !== query.state.data) query.setState({ data })
}

/** Whether a query's `action` installs a response, or reverts to the state before a cancelled fetch. */
function replacesData({ type, manual, state }) {
  return (type === 'success' && !manual) || (type === 'setState' && state.fetchStatus === 'idle')
}

// A response in flight may have been read before the change, and would overwrite it.
function reapplyAfterFetch(queryCache, query, updater) {
  const unsubscribe = queryCache.subscribe(({ query: eventQuery, type, action }) => {
    if (eventQuery !== query) return
    if (action && replacesData(action)) {
      unsubscribe()
      updateQuery(query, updater)
    } else if (type === 'removed' || ['error', 'pause'].includes(action?.type)) {
      unsubscribe()
    }
  })
}

/** Replaces the data of every query whose key starts with `queryKey` by `updater(data)`. */
export function updateCachedQueries(queryClient, queryKey, updater) {
  const queryCache = queryClient.getQueryCache()
  for (const query of queryCache.findAll({ queryKey })) {
    updateQuery(query, updater)
    if (query.state.fetchStatus === 'fetching') reapplyAfterFetch(queryCache, query, updater)
  }
}

/**
 * Changes every cached object whose `id` is `id`, in any query and at any depth.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} id
 * @param {object | ((entity: object) => object)} update Fields to merge, or an updater.
 */
export function updateCachedEntity(queryClient, id, update) {
  const updateEntity =
    typeof update === 'function' ? update : (entity) => ({ ...entity, ...update })
  updateCachedQueries(queryClient, [], (data) =>
    transformDeep(data, (node) => (node.id === id ? updateEntity(node) : node)),
  )
}

/** Removes the objects that match `predicate` from every cached array. */
export function removeCachedEntities(queryClient, predicate) {
  const isMatch = (element) => isPlainObject(element) && predicate(element)
  const removeMatches = (node) =>
    Array.isArray(node) && node.some(isMatch) ? node.filter((element) => !isMatch(element)) : node
  updateCachedQueries(queryClient, [], (data) => transformDeep(data, removeMatches))
}
