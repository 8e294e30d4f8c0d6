export const notificationKeys = {
  all: ['notifications'],
  list: () => ['notifications', 'list'],
  unreadCount: () => ['notifications', 'unreadCount'],
}

export const pushKeys = {
  permission: () => ['push', 'permission'],
  registration: () => ['push', 'registration'],
}
