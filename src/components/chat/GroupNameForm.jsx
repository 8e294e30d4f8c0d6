import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { storeConversation } from '../../api/chatCache'
import { useApiForm } from '../../hooks/forms/useApiForm'
import { getFieldLimits } from '../../lib/validation'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'

const SCHEMA_NAME = 'ConversationUpdate'

/**
 * @param {object} props
 * @param {string} [props.initialName]
 * @param {string} props.submitLabel
 * @param {(api: object, values: { name: string }) => Promise<object>} props.request - Returns the group.
 * @param {(group: object) => void} props.onSuccess
 */
export function GroupNameForm({ initialName = '', submitLabel, request, onSuccess }) {
  const { t } = useTranslation('chat')
  const queryClient = useQueryClient()
  const { control, submit, isSubmitting, errorMessage } = useApiForm({
    schemaName: SCHEMA_NAME,
    defaultValues: { name: initialName },
    request,
    onSuccess(group) {
      storeConversation(queryClient, group)
      onSuccess(group)
    },
  })

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('group.name')}
        maxCodePoints={getFieldLimits(SCHEMA_NAME, 'name').maxLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
    </>
  )
}
