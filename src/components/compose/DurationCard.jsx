import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { DURATIONS_HOURS } from '../../lib/compose/limits'
import { Card } from '../ui/Card'
import { ChoiceChips } from '../ui/ChoiceChips'

const HOURS_PER_DAY = 24

/** @param {{ durationHours: number, editDraft: Function }} props */
export const DurationCard = memo(function DurationCard({ durationHours, editDraft }) {
  const { t } = useTranslation('compose')
  const choices = DURATIONS_HOURS.map((hours) => {
    const [unit, count] = hours > HOURS_PER_DAY ? ['days', hours / HOURS_PER_DAY] : ['hours', hours]
    return {
      value: hours,
      label: t(`duration.${unit}Short`, { amount: count }),
      accessibilityLabel: t(`duration.${unit}`, { count }),
    }
  })

  return (
    <Card title={t('duration.title')}>
      <ChoiceChips
        label={t('duration.title')}
        options={choices}
        value={durationHours}
        onChange={(hours) => editDraft((draft) => ({ ...draft, durationHours: hours }))}
      />
    </Card>
  )
})
