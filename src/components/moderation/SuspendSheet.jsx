import { useTranslation } from 'react-i18next'

import { useApiForm } from '../../hooks/forms/useApiForm'
import { useDecisionOptions } from '../../hooks/moderation/useModerationActions'
import { getFieldLimits } from '../../lib/validation'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

const { maxLength: MAX_REASON_LENGTH } = getFieldLimits('ActionRequest', 'reason')

/**
 * Confirms a suspension and takes its reason, which starts as a sentence for the leading report.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').QueueItem} props.item
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function SuspendSheet({ item, visible, onClose }) {
  const { t } = useTranslation('moderation')
  const decisionOptions = useDecisionOptions(item)
  const leadingReason = item.isUnderage ? 'underage' : item.reasonCounts[0].reason

  const { control, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: 'ActionRequest',
    defaultValues: { action: 'suspend', reason: t(`suspension.reasons.${leadingReason}`) },
    validate: ({ reason }) => ({ reason: !reason.trim() && { code: 'missing' } }),
    ...decisionOptions,
  })

  return (
    <Sheet
      visible={visible}
      title={t('suspension.title', { handle: item.preview.authorHandle })}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('suspension.message')}</Text>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('suspension.reason')}
        hint={t('suspension.hint')}
        maxCodePoints={MAX_REASON_LENGTH}
      />
      <FormError message={errorMessage} />
      <Button
        variant="danger"
        label={t('suspension.confirm')}
        loading={isSubmitting}
        onPress={submit}
      />
      <Button variant="tonal" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  )
}
