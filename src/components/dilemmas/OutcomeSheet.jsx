import { useQueryClient } from '@tanstack/react-query'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { updateCachedDilemma } from '../../api/dilemmaCache'
import { spacing } from '../../constants/theme'
import { useApiForm } from '../../hooks/forms/useApiForm'
import { normalizeText } from '../../lib/text'
import { getFieldLimits } from '../../lib/validation'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { RadioGroup } from '../ui/RadioGroup'
import { Sheet } from '../ui/Sheet'
import { showToast } from '../ui/Toast'

const SCHEMA_NAME = 'OutcomeUpdate'

/**
 * Asks the author which option they chose. What they typed is kept while the sheet is closed.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function OutcomeSheet({ dilemma, visible, onClose }) {
  const { t } = useTranslation('dilemmas')
  const queryClient = useQueryClient()
  const { control, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: SCHEMA_NAME,
    defaultValues: {
      optionId: dilemma.outcome?.optionId ?? null,
      note: dilemma.outcome?.note ?? '',
    },
    request: (api, { optionId, note }) =>
      api.setOutcome({ id: dilemma.id }, { optionId, note: normalizeText(note) || null }),
    onSuccess(updatedDilemma) {
      updateCachedDilemma(queryClient, updatedDilemma)
      onClose()
      showToast(t('outcome.done'))
    },
  })
  const { value: optionId, onChange: setOptionId } = useController({
    control,
    name: 'optionId',
  }).field

  return (
    <Sheet visible={visible} onClose={onClose} title={t('outcome.sheetTitle')} padded={false}>
      <RadioGroup
        label={t('outcome.sheetTitle')}
        options={dilemma.options.map(({ id, label }) => ({ value: id, label }))}
        value={optionId}
        onChange={setOptionId}
      />
      <View style={styles.form}>
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('outcome.note')}
          placeholder={t('outcome.notePlaceholder')}
          maxCodePoints={getFieldLimits(SCHEMA_NAME, 'note').maxLength}
        />
        <FormError message={errorMessage} />
        <Button
          label={t('outcome.submit')}
          disabled={optionId === null}
          loading={isSubmitting}
          onPress={submit}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
})
