// Removes what Hermes lacks, so that a library that needs it fails here as it would on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name]
}
delete Array.prototype.toSorted
