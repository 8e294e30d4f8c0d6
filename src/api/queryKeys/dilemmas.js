export const dilemmaKeys = {
  all: ['dilemmas'],
  feed: (tab) => ['dilemmas', 'feed', tab],
  needsVotes: () => ['dilemmas', 'needsVotes'],
  detail: (id) => ['dilemmas', 'detail', id],
  insights: (id) => ['dilemmas', 'insights', id],
  byAuthor: (handle) => ['dilemmas', 'byAuthor', handle.toLowerCase()],
  byTag: (tag) => ['dilemmas', 'byTag', tag],
  popularTags: (prefix) => ['dilemmas', 'popularTags', prefix],
  saved: () => ['dilemmas', 'saved'],
  myVotes: () => ['dilemmas', 'myVotes'],
}
