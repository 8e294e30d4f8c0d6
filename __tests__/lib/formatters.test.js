import { i18n } from '../../src/i18n'
import {
  formatCount,
  formatDate,
  formatDayLabel,
  formatDuration,
  formatPlaybackTime,
  formatRelativeTime,
  formatTime,
  formatTimeRemaining,
} from '../../src/lib/formatters'
import { countCodePoints } from '../../src/lib/text'

const NOW_MS = new Date('2026-05-14T12:00:00').getTime()

afterEach(() => i18n.changeLanguage('en'))

test.each([
  [1284, '1,284'],
  [12_345, '12.3K'],
  [999_999, '999.9K'],
  [2_000_000, '2M'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected)
})

test.each([
  ['2026-05-14T12:00:30', 'now'],
  ['2026-05-14T11:48:00', '12m'],
  ['2026-05-14T09:30:00', '2h'],
  ['2026-05-11T12:00:00', '3d'],
  ['2026-04-04T12:00:00', 'Apr 4'],
  ['2025-04-04T12:00:00', 'Apr 4, 2025'],
])('formatRelativeTime(%s) is %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW_MS)).toBe(expected)
})

test.each([
  [42, '42s left'],
  [48 * 60, '48m left'],
  [90 * 60, '90m left'],
  [86_400 - 5, '24h left'],
  [22 * 3600, '22h left'],
  [3 * 86_400 - 5, '3d left'],
])('formatTimeRemaining of %d seconds is %s', (seconds, expected) => {
  expect(formatTimeRemaining(seconds * 1000)).toBe(expected)
})

test.each([
  [0, '0 s'],
  [95, '1 m 35 s'],
  [3600, '1 h'],
  [11_400, '3 h 10 m'],
  [7 * 86_400, '7 d'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected)
})

test.each([
  ['2026-05-14T00:01:00', 'Today'],
  ['2026-05-13T23:59:00', 'Yesterday'],
  ['2026-05-10T12:00:00', 'Sunday'],
  ['2026-05-07T12:00:00', 'May 7'],
])('formatDayLabel(%s) is %s', (timestamp, expected) => {
  expect(formatDayLabel(timestamp, NOW_MS)).toBe(expected)
})

test('formatPlaybackTime pads the seconds', () => {
  expect(formatPlaybackTime(7.9)).toBe('0:07')
})

test('dates, times and numbers follow the language', async () => {
  await i18n.changeLanguage('es')

  expect(formatDate('2001-04-04')).toBe('4 de abril de 2001')
  expect(formatTime('2026-05-14T21:41:00')).toBe('21:41')
  expect(formatCount(12_345)).toBe('12,3\u00a0mil')
})

test('countCodePoints counts after trimming and composing', () => {
  expect(countCodePoints(' cafe\u0301😀 ')).toBe(5)
})
