import { randomUUID } from 'node:crypto'

/** Returns `text` with a suffix that no other test's dilemma has. */
export function makeUnique(text) {
  return `${text} (${randomUUID().slice(0, 6)})`
}

/** Returns the card of `dilemma` on the screen that is showing. */
export function getCard(page, dilemma) {
  return page.getByRole('article').filter({ hasText: dilemma.text })
}

/** Casts `counts[index]` votes for each option, each from a new account. */
export async function castVotes(backend, dilemma, counts) {
  const optionIndexes = counts.flatMap((count, index) => Array(count).fill(index))
  await Promise.all(
    optionIndexes.map(async (index) =>
      backend.castVote(await backend.createUser(), dilemma, index),
    ),
  )
}

/** Ends voting and records that the author chose the first option. */
export async function recordOutcome(author, dilemma, note) {
  await author.api.closeDilemma({ id: dilemma.id })
  await author.api.setOutcome({ id: dilemma.id }, { optionId: dilemma.options[0].id, note })
}
