import { i18n } from '../i18n'

const SECONDS_PER_MINUTE = 60
const SECONDS_PER_HOUR = 3600

function translateLimit(error) {
  return i18n.t([`errors:limits.${error.body?.limit}`, 'errors:codes.rate_limited'])
}

function translateRetryDelay(seconds) {
  if (seconds < SECONDS_PER_MINUTE) return i18n.t('errors:retryIn.seconds', { count: seconds })
  if (seconds < SECONDS_PER_HOUR) {
    return i18n.t('errors:retryIn.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) })
  }
  return i18n.t('errors:retryIn.hours', { count: Math.ceil(seconds / SECONDS_PER_HOUR) })
}

/** Returns the sentence that explains `error` to the user, chosen by its `code`. */
export function translateError(error) {
  if (error?.code !== 'rate_limited') {
    return i18n.t([`errors:codes.${error?.code}`, 'errors:unknown'])
  }

  const advice = error.retryAfterSeconds
    ? translateRetryDelay(Math.ceil(error.retryAfterSeconds))
    : i18n.t('errors:retryIn.unknown')
  return `${translateLimit(error)} ${advice}`
}

/** Explains a `rate_limited` error of a queued item, which the user need not send again. */
export function translateDeferral(error) {
  return `${translateLimit(error)} ${i18n.t('errors:deferred')}`
}

/** Returns the sentence to show beside a field, for a client or server validation error. */
export function translateFieldError({ code, limit }) {
  return i18n.t([`errors:fields.${code}`, `errors:codes.${code}`, 'errors:fields.invalid'], {
    count: limit,
  })
}
