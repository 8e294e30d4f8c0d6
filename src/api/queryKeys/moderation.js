export const moderationKeys = {
  queue: () => ['moderation', 'queue'],
  queueCount: () => ['moderation', 'queueCount'],
  log: () => ['moderation', 'log'],
}
