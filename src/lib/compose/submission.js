import { countCodePoints, normalizeText } from '../text'
import { isOptionBlank } from './draft'
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH, MIN_OPTION_COUNT } from './limits'
import { commitTagInput, getTagError } from './tags'

/** Approximates the server's Unicode case folding, under which "ß" equals "ss". */
const foldCase = (label) => normalizeText(label).toLowerCase().toUpperCase()

/** @returns {{ code: string, limit?: number } | null} A blank option has no error; it is left out. */
export function getOptionError(options, index) {
  const option = options[index]
  if (isOptionBlank(option)) return null

  const length = countCodePoints(option.label)
  if (length === 0) return { code: 'missing' }
  if (length > MAX_LABEL_LENGTH) return { code: 'string_too_long', limit: MAX_LABEL_LENGTH }
  const firstIndex = options.findIndex(({ label }) => foldCase(label) === foldCase(option.label))
  return firstIndex < index ? { code: 'duplicate_options' } : null
}

export function isDraftValid(draft) {
  const { text, options } = draft
  const textLength = countCodePoints(text)
  return (
    textLength > 0 &&
    textLength <= MAX_TEXT_LENGTH &&
    !getTagError(draft) &&
    options.filter((option) => !isOptionBlank(option)).length >= MIN_OPTION_COUNT &&
    options.every((_option, index) => !getOptionError(options, index))
  )
}

/**
 * Returns the body of `createDilemma` without its idempotency key.
 *
 * @param {import('./draft').Draft} draft
 * @param {string[]} mediaIds - The id of each item of `draft.media`.
 */
export function buildRequestBody(draft, mediaIds) {
  const getMediaId = (mediaKey) => mediaIds[draft.media.findIndex(({ key }) => key === mediaKey)]
  return {
    text: normalizeText(draft.text),
    tags: commitTagInput(draft).tags,
    options: draft.options
      .filter((option) => !isOptionBlank(option))
      .map(({ label, mediaKey }) => ({
        label: normalizeText(label),
        mediaId: getMediaId(mediaKey),
      })),
    mediaIds,
    durationHours: draft.durationHours,
    visibility: draft.visibility,
  }
}
