import { countCodePoints } from './text'

const MAX_LARGE_TEXT_LENGTH = 140
const LONG_QUESTION_STYLE = { fontSize: 17, lineHeight: 24 }

/** Returns the style that sets a long question smaller, so that its options stay on screen. */
export const getQuestionStyle = (text) =>
  countCodePoints(text) > MAX_LARGE_TEXT_LENGTH ? LONG_QUESTION_STYLE : null
