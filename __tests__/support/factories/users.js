import { randomUUID } from 'node:crypto'

export function buildUserSummary(overrides) {
  return {
    id: randomUUID(),
    handle: 'mara_k',
    displayName: 'Mara',
    avatarUrl: null,
    rank: 'known',
    ...overrides,
  }
}

export function buildAccount(overrides) {
  return {
    ...buildUserSummary({ handle: 'nia', displayName: 'Nia' }),
    email: 'nia@example.com',
    bio: '',
    birthDate: '1998-04-04',
    gender: 'woman',
    aura: 300,
    role: 'user',
    showOnline: true,
    mutedNotificationKinds: [],
    ...overrides,
  }
}

/** The body of a sign-in or onboarding response for `account`. */
export function buildCredentials(account) {
  return { token: `token-of-${account.handle}`, accountId: account.id }
}
