/** @typedef {import('../api/generated/types').DilemmaCard} Dilemma */

/**
 * Returns the options with the most votes: none without results or votes, and several in a tie.
 *
 * @param {Dilemma} dilemma
 */
export function getLeadingOptions({ options, results }) {
  return options.filter((option) => results?.leadingOptionIds.includes(option.id))
}

/**
 * Returns each option with its picture and result. Bar width comes from counts, not from the
 * rounded percentage.
 *
 * @param {Dilemma} dilemma
 */
export function getDisplayOptions(dilemma) {
  const leadingOptions = getLeadingOptions(dilemma)

  return dilemma.options.map((option) => {
    const result = dilemma.results?.options.find(({ id }) => id === option.id)
    return {
      id: option.id,
      label: option.label,
      photo: dilemma.media.find((media) => media.id === option.mediaId),
      isViewerChoice: option.id === dilemma.viewerOptionId,
      result: result && {
        percent: result.percent,
        fraction: result.voteCount / Math.max(1, dilemma.voteCount),
        isLeading: leadingOptions.includes(option),
      },
    }
  })
}

/**
 * Says where the viewer's vote stands or, if they did not vote, where the result stands.
 *
 * @param {Dilemma} dilemma - Must have results.
 * @returns {{ kind: string, label?: string }} `kind` is a key of `dilemmas:standing`.
 */
export function getStanding(dilemma) {
  const { viewerAgreement, options: resultOptions } = dilemma.results
  const isOpen = dilemma.state === 'open'
  const [leader, ...tiedOptions] = getLeadingOptions(dilemma)

  if (!leader) return { kind: isOpen ? 'noVotesYet' : 'noVotes' }
  if (viewerAgreement === 'minority') return { kind: 'minority' }
  if (tiedOptions.length > 0) return { kind: 'tied' }
  if (viewerAgreement === null) return { kind: isOpen ? 'leading' : 'won', label: leader.label }
  if (dilemma.voteCount === 1) return { kind: 'onlyVoter' }

  const leaderCount = resultOptions.find(({ id }) => id === leader.id).voteCount
  return { kind: leaderCount * 2 > dilemma.voteCount ? 'majority' : 'plurality' }
}
