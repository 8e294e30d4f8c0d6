import { normalizeText } from './text'

const MAX_QUERY_LENGTH = 100

/**
 * Reads what was typed into Search. `#` asks for a tag and `@` for a person; any other text may be
 * either.
 *
 * @returns {{ kind: 'tag' | 'person' | 'any', term: string }}
 */
export function parseSearchQuery(text) {
  const query = normalizeText(text)
  const kind = { '#': 'tag', '＃': 'tag', '@': 'person' }[query[0]] ?? 'any'
  const codePoints = Array.from(query.toLowerCase()).slice(kind === 'any' ? 0 : 1)
  return { kind, term: codePoints.slice(0, MAX_QUERY_LENGTH).join('').trim() }
}
