export const shareLinkKeys = {
  detail: (shareId) => ['shareLinks', shareId],
}
