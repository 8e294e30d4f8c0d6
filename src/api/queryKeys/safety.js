export const safetyKeys = {
  accountStatus: () => ['safety', 'accountStatus'],
  otherSessions: () => ['safety', 'otherSessions'],
  supportContact: () => ['safety', 'supportContact'],
}
