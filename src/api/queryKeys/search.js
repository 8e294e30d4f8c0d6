import { dilemmaKeys } from './dilemmas'

// Under the feeds' key, so that posting a dilemma makes these lists stale too.
export const searchKeys = {
  byAuthor: (handle) => [...dilemmaKeys.feeds(), 'author', handle.toLowerCase()],
  byTag: (tag) => [...dilemmaKeys.feeds(), 'tag', tag],
  popularTags: (prefix) => [...dilemmaKeys.feeds(), 'popularTags', prefix],
}
