export const dilemmaKeys = {
  all: ['dilemmas'],
  feeds: () => ['dilemmas', 'feed'],
  feed: (tab) => ['dilemmas', 'feed', tab],
  needsVotes: () => ['dilemmas', 'needsVotes'],
  detail: (id) => ['dilemmas', 'detail', id],
  saved: () => ['dilemmas', 'saved'],
  myVotes: () => ['dilemmas', 'myVotes'],
}
