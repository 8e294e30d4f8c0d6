export const commentKeys = {
  threads: (dilemmaId) => ['comments', 'threads', dilemmaId],
  extras: (dilemmaId) => ['comments', 'extras', dilemmaId],
  focused: (commentId) => ['comments', 'focused', commentId],
  mentionSuggestions: (dilemmaId, query) => ['comments', 'mentionSuggestions', dilemmaId, query],
}
