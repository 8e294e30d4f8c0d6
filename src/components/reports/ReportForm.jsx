import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { REASON_ICONS } from '../../constants/moderation'
import { spacing } from '../../constants/theme'
import { useApiMutation } from '../../hooks/api/useApiMutation'
import { useErrorMessage } from '../../hooks/api/useErrorMessage'
import { useFieldErrorMessage } from '../../hooks/forms/useFieldErrorMessage'
import { useDraft } from '../../hooks/useDraft'
import { getFieldLimits, validateField } from '../../lib/validation'
import { FormError } from '../forms/FormError'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

const { maxLength: MAX_NOTE_LENGTH } = getFieldLimits('ReportRequest', 'note')

/**
 * Asks for the reason, then for an optional note. The note outlives a closed sheet.
 *
 * @param {object} props
 * @param {{ targetKind: string, targetId: string }} props.target
 * @param {() => void} props.onSent
 */
export function ReportForm({ target, onSent }) {
  const { t } = useTranslation('reports')
  const translateError = useErrorMessage()
  const translateFieldError = useFieldErrorMessage()
  const [reason, setReason] = useState(null)
  const [note, setNote, clearNote] = useDraft(`report:${target.targetId}`, '')

  const mutation = useApiMutation({
    request: (api) => api.createReport(null, { ...target, reason, note }),
    showsErrorToast: false,
    onSuccess() {
      clearNote()
      onSent()
    },
  })

  const getRowProps = (name) => ({
    icon: REASON_ICONS[name],
    title: t(`reasons.${name}.label`),
    subtitle: t(`reasons.${name}.description`),
  })

  if (reason === null) {
    return (
      <>
        <Text color="textSecondary" style={styles.prompt}>
          {t('prompt')}
        </Text>
        {Object.keys(REASON_ICONS).map((name) => (
          <ListRow key={name} {...getRowProps(name)} onPress={() => setReason(name)} />
        ))}
      </>
    )
  }

  const noteError = validateField('ReportRequest', 'note', note)
  return (
    <>
      <ListRow {...getRowProps(reason)} value={t('changeReason')} onPress={() => setReason(null)} />
      <View style={styles.details}>
        <TextField
          multiline
          label={t('note')}
          placeholder={t('notePlaceholder')}
          hint={t(`evidence.${target.targetKind === 'message' ? 'message' : 'other'}`)}
          value={note}
          error={noteError ? translateFieldError(noteError) : undefined}
          maxCodePoints={MAX_NOTE_LENGTH}
          onChangeText={setNote}
        />
        <FormError message={mutation.error && translateError(mutation.error)} />
        <Button
          label={t('send')}
          loading={mutation.isPending}
          disabled={Boolean(noteError)}
          onPress={() => mutation.mutate()}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
