export const MINIMUM_AGE = 16

/** Formats epoch milliseconds as the UTC calendar date, YYYY-MM-DD, which the server counts by. */
export function toCalendarDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10)
}

/** Returns the age in whole years. A 29 February birthday falls on 1 March in other years. */
export function calculateAge(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4))
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference
}
