export const auraKeys = {
  rules: () => ['aura', 'rules'],
  ladder: (period) => ['aura', 'ladder', period],
}
