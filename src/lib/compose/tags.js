import { normalizeText } from '../text'
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from './limits'

// Persian and Indic spelling needs the zero-width non-joiner and joiner.
const TAG_PATTERN = /^(?:[\p{L}\p{M}\p{N}_]|\u200c|\u200d)+$/u
const SEPARATOR_PATTERN = /[\s,]+/

const normalizeTag = (text) =>
  normalizeText(
    text
      .trim()
      .replace(/^[#＃]+/, '')
      .toLowerCase(),
  )

/** @returns {{ code: string, limit?: number } | null} Why `tagInput` cannot join the draft's tags. */
export function getTagError({ tags, tagInput }) {
  const tag = normalizeTag(tagInput)
  if (tag === '' || tags.includes(tag)) return null
  if (tags.length >= MAX_TAG_COUNT) return { code: 'too_long', limit: MAX_TAG_COUNT }
  if (!TAG_PATTERN.test(tag)) return { code: 'invalid_tag' }
  if ([...tag].length > MAX_TAG_LENGTH) return { code: 'string_too_long', limit: MAX_TAG_LENGTH }
  return null
}

/** Moves `tagInput` to the tags, unless it is invalid. */
export function commitTagInput(draft) {
  if (getTagError(draft)) return draft
  const tag = normalizeTag(draft.tagInput)
  const isNew = tag !== '' && !draft.tags.includes(tag)
  return { ...draft, tags: isNew ? [...draft.tags, tag] : draft.tags, tagInput: '' }
}

/** Commits each word that a space or comma ends. From the first invalid word on, the text stays. */
export function setTagInput(draft, text) {
  const words = text.split(SEPARATOR_PATTERN)
  let result = draft
  while (words.length > 1 && !getTagError({ ...result, tagInput: words[0] })) {
    result = commitTagInput({ ...result, tagInput: words.shift() })
  }
  return { ...result, tagInput: words.join(' ') }
}

export const removeTag = (draft, tag) => ({
  ...draft,
  tags: draft.tags.filter((other) => other !== tag),
})
