export const insightKeys = {
  detail: (dilemmaId) => ['insights', dilemmaId],
}
