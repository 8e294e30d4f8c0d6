import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { getFieldLimits } from '../../lib/validation'
import { FieldGroup } from '../forms/FieldGroup'
import { RadioGroup } from '../ui/RadioGroup'

const GENDERS = getFieldLimits('OnboardingRequest', 'gender').enum

/** @param {{ control: import('react-hook-form').Control }} props */
export function GenderField({ control }) {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'gender' })

  return (
    <FieldGroup label={t('fields.gender')} error={error && t('fields.genderMissing')}>
      <RadioGroup
        label={t('fields.gender')}
        options={GENDERS.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }))}
        value={value}
        onChange={onChange}
        style={styles.options}
      />
    </FieldGroup>
  )
}

const useStyles = defineStyles((colors) => ({
  options: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
}))
