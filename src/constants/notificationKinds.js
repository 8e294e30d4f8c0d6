/** The Ionicons name of each kind of notification. Each also has an `-outline` variant. */
export const NOTIFICATION_ICONS = {
  vote: 'stats-chart',
  comment: 'chatbubble',
  mention: 'at',
  like: 'heart',
  follow: 'person-add',
  message: 'paper-plane',
  rank_up: 'sparkles',
  dilemma_closed: 'trophy',
  outcome: 'flag',
}

/** The sections of the settings screen. */
export const NOTIFICATION_GROUPS = {
  dilemmas: ['vote', 'dilemma_closed', 'outcome'],
  conversations: ['comment', 'mention', 'like', 'message'],
  profile: ['follow', 'rank_up'],
}
