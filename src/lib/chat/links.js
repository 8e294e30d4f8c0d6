// Final punctuation belongs to the sentence, not to the URL.
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?'")\]’”])/i

/** Splits `text` into `{ text, isLink }` segments. Only http and https URLs are links. */
export function splitLinks(text) {
  return text
    .split(URL_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text !== '')
}
