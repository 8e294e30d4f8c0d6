import fieldLimits from '../api/generated/fieldLimits.json'
import { normalizeText } from './text'

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/

/** Returns the limits that the server's schema `schemaName` declares for `field`. */
export function getFieldLimits(schemaName, field) {
  const limits = fieldLimits[schemaName]?.[field]
  if (!limits) throw new Error(`The OpenAPI file has no request field ${schemaName}.${field}`)
  return limits
}

function validateText(value, { required, minLength, maxLength, pattern, format }) {
  const text = format === 'password' ? value : normalizeText(value)
  const length = [...text].length
  if (length === 0) return required ? { code: 'missing' } : null
  if (length < minLength) return { code: 'string_too_short', limit: minLength }
  if (length > maxLength) return { code: 'string_too_long', limit: maxLength }
  if (format === 'email' && !EMAIL_PATTERN.test(text)) return { code: 'invalid_email' }
  if (pattern && !new RegExp(pattern, 'u').test(text)) return { code: 'string_pattern_mismatch' }
  return null
}

function validateList({ length }, { minItems, maxItems }) {
  if (length < minItems) return { code: 'too_short', limit: minItems }
  if (length > maxItems) return { code: 'too_long', limit: maxItems }
  return null
}

/**
 * Returns the first limit that `value` breaks, under the code that the server's 422 uses for it.
 *
 * @returns {{ code: string, limit?: number } | null}
 */
export function validateField(schemaName, field, value) {
  const limits = getFieldLimits(schemaName, field)
  if (typeof value === 'string') return validateText(value, limits)
  if (Array.isArray(value)) return validateList(value, limits)
  return value == null && limits.required ? { code: 'missing' } : null
}

/** Returns the errors of `values` by field name. Values that the schema lacks are not checked. */
export function validateValues(schemaName, values) {
  const entries = Object.keys(fieldLimits[schemaName])
    .filter((field) => field in values)
    .map((field) => [field, validateField(schemaName, field, values[field])])
  return Object.fromEntries(entries.filter(([, error]) => error))
}
