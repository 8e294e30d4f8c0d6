const BASE_DELAY_MS = 1000
const MAX_DELAY_MS = 60_000

/** Exponential back-off with jitter: 0.5 to 1 s after the first failure, doubling up to 60 s. */
export function calculateRetryDelayMs(failureCount) {
  const upperBoundMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
  return Math.round(upperBoundMs * (0.5 + Math.random() / 2))
}
