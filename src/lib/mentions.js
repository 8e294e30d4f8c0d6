// An @ after a letter, digit or slash is part of an email address or a link.
const MENTION_PATTERN = /(?<![\w@/])(@\w+)/
const TYPED_MENTION_PATTERN = /(?<![\w@/])@(\w{0,20})$/

/**
 * Splits a comment into `{ text, user? }` segments. Only the users in `mentions` are linked.
 *
 * @param {string} text
 * @param {{ handle: string }[]} mentions
 */
export function splitMentions(text, mentions) {
  return text.split(MENTION_PATTERN).map((segment) => ({
    text: segment,
    user: mentions.find(({ handle }) => `@${handle}`.toLowerCase() === segment.toLowerCase()),
  }))
}

/** Returns what has been typed of the handle that ends at `caretIndex`, or null outside a mention. */
export function getMentionQuery(text, caretIndex) {
  return TYPED_MENTION_PATTERN.exec(text.slice(0, caretIndex))?.[1] ?? null
}

/** Replaces the mention at `caretIndex` with `handle`, and returns the new text and caret. */
export function completeMention(text, caretIndex, handle) {
  const prefix = text.slice(0, caretIndex).replace(TYPED_MENTION_PATTERN, `@${handle} `)
  const suffix = text.slice(caretIndex).replace(/^\w* ?/, '')
  return { text: prefix + suffix, caretIndex: prefix.length }
}
