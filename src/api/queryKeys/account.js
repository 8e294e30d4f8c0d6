export const accountKeys = {
  detail: () => ['account', 'detail'],
  handleAvailability: (handle) => ['account', 'handleAvailability', handle],
}
