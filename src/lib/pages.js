import uniqBy from 'lodash/uniqBy'

/** Returns the items of an infinite query's `data`. Of items with equal `id`, the first is kept. */
export function flattenPages(data) {
  const items = data?.pages.flatMap((page) => page.items) ?? []
  return uniqBy(items, (item) => item.id ?? item)
}

/** Keeps the first `pageCount` pages of an infinite query's `data`. Other data passes through. */
export function truncatePages(data, pageCount) {
  if (!data?.pageParams) return data
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
}
