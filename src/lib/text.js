/** Returns the length of `text` as the server counts it: code points after trimming and NFC. */
export function countCodePoints(text) {
  return Array.from(text.trim().normalize('NFC')).length
}
