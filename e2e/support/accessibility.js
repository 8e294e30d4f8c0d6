import { AxeBuilder } from '@axe-core/playwright'

const REPORTED_IMPACTS = ['serious', 'critical']
// These rules concern the preview's HTML document and keyboard scrolling, which a phone lacks.
const DISABLED_RULES = ['document-title', 'scrollable-region-focusable']

/** Returns axe's serious and critical findings, one line for each element. */
export async function findAccessibilityViolations(page, { rules } = {}) {
  const builder = new AxeBuilder({ page }).setLegacyMode()
  if (rules) builder.withRules(rules)
  else builder.disableRules(DISABLED_RULES)

  const { violations } = await builder.analyze()
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const { message } = [...any, ...all, ...none][0]
        return `${id}: ${message}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`
      }),
    )
}
