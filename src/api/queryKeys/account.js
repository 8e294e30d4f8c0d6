export const accountKeys = {
  detail: () => ['account', 'detail'],
  status: () => ['account', 'status'],
  otherSessions: () => ['account', 'otherSessions'],
  supportContact: () => ['account', 'supportContact'],
  handleAvailability: (handle) => ['account', 'handleAvailability', handle],
}
