import { normalizeText } from '../text'
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from './limits'

/**
 * @typedef {object} DraftOption
 * @property {number} id - Identifies the option within the draft.
 * @property {string} label
 * @property {string | null} mediaKey - The `key` of one of the draft's photos.
 *
 * @typedef {object} Draft
 * @property {string} text
 * @property {string[]} tags - Normalised, without the number sign.
 * @property {string} tagInput - The tag being typed.
 * @property {(import('../media/prepareMedia').LocalMedia & { mediaId?: string })[]} media
 * @property {DraftOption[]} options
 * @property {number} durationHours
 * @property {'public' | 'unlisted'} visibility
 * @property {{ fingerprint: string, idempotencyKey: string } | null} lastAttempt
 */

const DEFAULT_PHOTO_LABELS = ['A', 'B', 'C', 'D', 'E']

const createOption = (id) => ({ id, label: '', mediaKey: null })

/** @type {Draft} */
export const EMPTY_DRAFT = {
  text: '',
  tags: [],
  tagInput: '',
  media: [],
  options: [createOption(1), createOption(2)],
  durationHours: 24,
  visibility: 'public',
  lastAttempt: null,
}

export const isOptionBlank = ({ label, mediaKey }) => normalizeText(label) === '' && !mediaKey

export const isDraftBlank = ({ text, tags, tagInput, media, options }) =>
  normalizeText(text + tagInput) === '' &&
  tags.length + media.length === 0 &&
  options.every(isOptionBlank)

export function addOption(draft) {
  const id = Math.max(...draft.options.map((option) => option.id)) + 1
  return { ...draft, options: [...draft.options, createOption(id)] }
}

export function updateOption(draft, id, changes) {
  const options = draft.options.map((option) =>
    option.id === id ? { ...option, ...changes } : option,
  )
  return { ...draft, options }
}

/** Removes an option, or clears it when the draft is at the minimum number of options. */
export function removeOption(draft, id) {
  if (draft.options.length <= MIN_OPTION_COUNT) return updateOption(draft, id, createOption(id))
  return { ...draft, options: draft.options.filter((option) => option.id !== id) }
}

/** Gives an option a photo, or none. An option that had the photo gets this option's previous one. */
export function setOptionPhoto(draft, id, mediaKey) {
  const previousKey = draft.options.find((option) => option.id === id).mediaKey
  const holder = draft.options.find((option) => mediaKey && option.mediaKey === mediaKey)
  const swappedDraft = holder ? updateOption(draft, holder.id, { mediaKey: previousKey }) : draft
  return updateOption(swappedDraft, id, { mediaKey })
}

export const canOfferPhotoOptions = ({ media, options }) =>
  media.length >= MIN_OPTION_COUNT &&
  media.length <= MAX_OPTION_COUNT &&
  !media.every(({ key }) => options.some((option) => option.mediaKey === key))

/** Gives each photo that has no option the next option without a photo, adding options as needed. */
export function assignPhotosToOptions(draft) {
  let result = draft
  for (const { key } of draft.media) {
    if (result.options.some((option) => option.mediaKey === key)) continue
    if (result.options.every((option) => option.mediaKey)) result = addOption(result)

    const { id, label } = result.options.find((option) => !option.mediaKey)
    const usedLabels = result.options.map((option) => normalizeText(option.label).toUpperCase())
    const defaultLabel = DEFAULT_PHOTO_LABELS.find((letter) => !usedLabels.includes(letter))
    result = updateOption(result, id, {
      mediaKey: key,
      label: normalizeText(label) || defaultLabel,
    })
  }
  return result
}

export const addMedia = (draft, media) => ({ ...draft, media: [...draft.media, ...media] })

export function setMediaId(draft, key, mediaId) {
  return {
    ...draft,
    media: draft.media.map((item) => (item.key === key ? { ...item, mediaId } : item)),
  }
}

export function removeMedia(draft, key) {
  return {
    ...draft,
    media: draft.media.filter((item) => item.key !== key),
    options: draft.options.map((option) =>
      option.mediaKey === key ? { ...option, mediaKey: null } : option,
    ),
  }
}

export function moveMedia(draft, fromIndex, toIndex) {
  const media = [...draft.media]
  media.splice(toIndex, 0, ...media.splice(fromIndex, 1))
  return { ...draft, media }
}
