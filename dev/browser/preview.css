/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring. The browser would draw one when a sheet opens and takes the focus. */
[aria-modal='true'] :focus:not(input, textarea, [role]),
[aria-modal='true']:focus {
  outline: none;
}
