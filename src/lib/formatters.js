import moment from 'moment'

import { i18n } from '../i18n'

const TIME_UNITS = [
  { name: 'days', seconds: 86_400 },
  { name: 'hours', seconds: 3_600 },
  { name: 'minutes', seconds: 60 },
  { name: 'seconds', seconds: 1 },
]
const MINUTE_SECONDS = 60
const WEEK_DAYS = 7
const COMPACT_COUNT_THRESHOLD = 10_000

function findLargestUnit(seconds) {
  return TIME_UNITS.find((unit) => seconds >= unit.seconds) ?? TIME_UNITS.at(-1)
}

function formatInUnit(seconds, unit, style) {
  return i18n.t(`time.${style}.${unit.name}`, { value: Math.floor(seconds / unit.seconds) })
}

function formatShortDate(date, now) {
  return date.format(date.isSame(now, 'year') ? i18n.t('time.shortDateFormat') : 'll')
}

/** 1284 → "1,284" */
export function formatNumber(value) {
  return i18n.services.formatter.format(value, 'number', i18n.language)
}

/** 1284 → "1,284"; 12345 → "12.3K". Hermes on iOS lacks the compact notation of Intl. */
export function formatCount(count) {
  if (count < COMPACT_COUNT_THRESHOLD) return formatNumber(count)
  const [unit, divisor] = count < 1_000_000 ? ['thousands', 1_000] : ['millions', 1_000_000]
  return i18n.t(`units.${unit}`, { value: formatNumber(Math.floor((count * 10) / divisor) / 10) })
}

/** 58 → "58%" */
export function formatPercent(percent) {
  return i18n.t('units.percent', { value: percent })
}

/** "now", "12m", "2h" or "3d" within a week of `nowMs`, and the date after that. */
export function formatRelativeTime(timestamp, nowMs = Date.now()) {
  const seconds = (nowMs - new Date(timestamp).getTime()) / 1000
  if (seconds < MINUTE_SECONDS) return i18n.t('time.now')
  if (seconds >= WEEK_DAYS * TIME_UNITS[0].seconds) return formatShortDate(moment(timestamp), nowMs)
  return formatInUnit(seconds, findLargestUnit(seconds), 'short')
}

/** "48m left". A unit is used from two of it, so rounding stays small: "90m left", "36h left". */
export function formatTimeRemaining(remainingMs) {
  const seconds = Math.max(0, remainingMs / 1000)
  const unit = findLargestUnit(seconds / 2)
  const roundedSeconds = Math.round(seconds / unit.seconds) * unit.seconds
  return i18n.t('time.remaining', { time: formatInUnit(roundedSeconds, unit, 'short') })
}

/** The two largest units of a duration: 11400 → "3 h 10 m"; 3600 → "1 h". */
export function formatDuration(seconds) {
  const majorUnit = findLargestUnit(seconds)
  const minorUnit = TIME_UNITS[TIME_UNITS.indexOf(majorUnit) + 1]
  const remainder = seconds % majorUnit.seconds
  const majorPart = formatInUnit(seconds, majorUnit, 'spaced')
  if (!minorUnit || remainder < minorUnit.seconds) return majorPart
  return `${majorPart} ${formatInUnit(remainder, minorUnit, 'spaced')}`
}

/** 42 → "0:42" */
export function formatPlaybackTime(seconds) {
  return moment.utc(seconds * 1000).format('m:ss')
}

/** "April 4, 2001". A value without a time, such as "2001-04-04", is read as a local date. */
export function formatDate(timestamp) {
  return moment(timestamp).format('LL')
}

/** "9:41 AM" */
export function formatTime(timestamp) {
  return moment(timestamp).format('LT')
}

/** "Today", "Yesterday" or the weekday within a week of `nowMs`, and the date after that. */
export function formatDayLabel(timestamp, nowMs = Date.now()) {
  const date = moment(timestamp)
  const dayCount = moment(nowMs).startOf('day').diff(date.clone().startOf('day'), 'days')
  if (dayCount <= 0) return i18n.t('time.today')
  if (dayCount === 1) return i18n.t('time.yesterday')
  return dayCount < WEEK_DAYS ? date.format('dddd') : formatShortDate(date, nowMs)
}
