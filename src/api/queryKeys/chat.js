export const chatKeys = {
  all: ['chat'],
  counts: () => ['chat', 'counts'],
  conversations: () => ['chat', 'conversations'],
  lists: () => ['chat', 'conversations', 'list'],
  list: (state) => ['chat', 'conversations', 'list', state],
  detail: (id) => ['chat', 'conversations', 'detail', id],
  /** The prefix of `latestMessages` and `history`. */
  messages: (id) => ['chat', 'messages', id],
  latestMessages: (id) => ['chat', 'messages', id, 'latest'],
  history: (id, hiddenMemberCount) => ['chat', 'messages', id, 'history', hiddenMemberCount],
  contacts: (searchText) => ['chat', 'contacts', searchText],
  sendableDilemmas: (source) => ['chat', 'sendableDilemmas', source],
}
