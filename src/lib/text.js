/** Normalises text as the server does before it counts and stores it. */
export function normalizeText(text) {
  return text.trim().normalize('NFC')
}

/** Returns the length of `text` as the server counts it: code points after trimming and NFC. */
export function countCodePoints(text) {
  return Array.from(normalizeText(text)).length
}
