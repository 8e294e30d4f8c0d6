import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useServerTime } from '../../hooks/useServerTime'
import { useServices } from '../../hooks/useServices'
import { toCalendarDate } from '../../lib/birthDate'
import { formatDate } from '../../lib/formatters'
import { FieldGroup } from '../forms/FieldGroup'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

// The picker opens here, so that turning only the day or month never triggers the age gate.
const INITIAL_PICKER_DATE = '2000-01-01'

/** @param {{ control: import('react-hook-form').Control }} props */
export function BirthDateField({ control }) {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const { DatePicker } = useServices()
  const getServerTime = useServerTime()
  const [isOpen, setIsOpen] = useState(false)
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthDate' })
  const label = t('fields.birthDate')
  const displayValue = value ? formatDate(value) : t('fields.birthDatePlaceholder')

  return (
    <FieldGroup label={label} hint={t('fields.birthDateHint')} error={error?.message}>
      <Pressable
        aria-label={`${label}, ${displayValue}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.frame, isOpen && styles.open, error && styles.invalid]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {displayValue}
        </Text>
        <Icon name="calendar-outline" color="primary" />
      </Pressable>
      {isOpen && (
        <DatePicker
          label={label}
          value={value}
          initialValue={INITIAL_PICKER_DATE}
          maximumDate={toCalendarDate(getServerTime())}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldGroup>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT + spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  open: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontSize: 16 },
}))
