import { useTranslation } from 'react-i18next'

import { useClockValue } from '../../hooks/time/useClockValue'
import { formatTimeRemaining } from '../../lib/formatters'
import { Chip } from '../ui/Chip'
import { Text } from '../ui/Text'

const ENDING_SOON_MS = 3_600_000

function useCountdown({ state, closesAt }) {
  const { t } = useTranslation('dilemmas')
  const getRemainingMs = (nowMs) => (state === 'open' ? Date.parse(closesAt) - nowMs : 0)

  const label = useClockValue((nowMs) =>
    getRemainingMs(nowMs) > 0 ? formatTimeRemaining(getRemainingMs(nowMs)) : t('card.ended'),
  )
  const isEndingSoon = useClockValue(
    (nowMs) => getRemainingMs(nowMs) > 0 && getRemainingMs(nowMs) < ENDING_SOON_MS,
  )
  return { label, isEndingSoon }
}

/**
 * The time left to vote. It ticks without re-rendering its parent.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function CountdownChip({ dilemma }) {
  const { label, isEndingSoon } = useCountdown(dilemma)
  return <Chip icon="time-outline" label={label} tone={isEndingSoon ? 'aura' : 'neutral'} />
}

/**
 * One line with the vote count and the time left, for compact cards.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function CountdownCaption({ dilemma }) {
  const { t } = useTranslation()
  const { label } = useCountdown(dilemma)

  return (
    <Text variant="caption" color="textSecondary">
      {`${t('voteCount', { count: dilemma.voteCount })} · ${label}`}
    </Text>
  )
}
