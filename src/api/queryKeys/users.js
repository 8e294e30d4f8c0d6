export const userKeys = {
  profiles: () => ['users', 'profile'],
  profile: (handle) => ['users', 'profile', handle.toLowerCase()],
  lists: () => ['users', 'list'],
  follows: (handle, direction) => ['users', 'list', direction, handle.toLowerCase()],
  search: (query) => ['users', 'list', 'search', query],
  suggested: () => ['users', 'list', 'suggested'],
  blocked: () => ['users', 'blocked'],
}
