/** In the order in which the report sheet offers them. */
export const REASON_ICONS = {
  spam: 'megaphone-outline',
  harassment: 'sad-outline',
  nudity: 'eye-off-outline',
  underage: 'calendar-outline',
  other: 'ellipsis-horizontal-circle-outline',
}

export const TARGET_ICONS = {
  dilemma: 'stats-chart-outline',
  comment: 'chatbubble-outline',
  message: 'paper-plane-outline',
  user: 'person-outline',
}

export const ACTION_ICONS = {
  dismiss: 'checkmark-circle-outline',
  hide: 'eye-off-outline',
  suspend: 'ban-outline',
}
