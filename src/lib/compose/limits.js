import { getFieldLimits } from '../validation'

const getDilemmaLimits = (field) => getFieldLimits('DilemmaCreate', field)

export const MAX_TEXT_LENGTH = getDilemmaLimits('text').maxLength
export const MAX_TAG_COUNT = getDilemmaLimits('tags').maxItems
export const MAX_TAG_LENGTH = getDilemmaLimits('tags').items.maxLength
export const MAX_PHOTO_COUNT = getDilemmaLimits('mediaIds').maxItems
export const MIN_OPTION_COUNT = getDilemmaLimits('options').minItems
export const MAX_OPTION_COUNT = getDilemmaLimits('options').maxItems
export const MAX_LABEL_LENGTH = getFieldLimits('OptionCreate', 'label').maxLength
export const DURATIONS_HOURS = getDilemmaLimits('durationHours').enum
