/** Pairs of palette keys for tinted labels and notes. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  aura: { background: 'auraContainer', foreground: 'aura' },
  error: { background: 'errorContainer', foreground: 'error' },
  selected: { background: 'primary', foreground: 'onPrimary' },
}
