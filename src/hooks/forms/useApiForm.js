import mapValues from 'lodash/mapValues'
import pickBy from 'lodash/pickBy'
import { useForm } from 'react-hook-form'

import { validateValues } from '../../lib/validation'
import { useApiMutation } from '../api/useApiMutation'
import { useErrorMessage } from '../api/useErrorMessage'
import { useFieldErrorMessage } from './useFieldErrorMessage'

/**
 * A react-hook-form form that validates against a request schema of the OpenAPI file and submits
 * to the API. A failure keeps the input; it shows beside its field, or else as `errorMessage`.
 *
 * @param {object} options
 * @param {string} options.schemaName
 * @param {object} options.defaultValues
 * @param {(api: object, values: object) => Promise<unknown>} options.request
 * @param {(data: unknown, values: object) => unknown} [options.onSuccess]
 * @param {(error: Error) => void} [options.onError]
 * @param {(values: object) => object} [options.validate] Further `{ code }` errors by field name.
 * @param {Record<string, string>} [options.errorFields] The field that each error code belongs to.
 */
export function useApiForm({
  schemaName,
  defaultValues,
  request,
  onSuccess,
  onError,
  validate,
  errorFields = {},
}) {
  const translateError = useErrorMessage()
  const translateFieldError = useFieldErrorMessage()
  const toFormError = (error) => ({ type: error.code, message: translateFieldError(error) })

  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver(values) {
      const errors = { ...pickBy(validate?.(values)), ...validateValues(schemaName, values) }
      return { values, errors: mapValues(errors, toFormError) }
    },
  })

  function getFieldErrorCodes({ code, fields }) {
    const codes = code in errorFields ? { [errorFields[code]]: code } : fields
    return Object.entries(codes ?? {}).filter(([field]) => field in defaultValues)
  }

  const mutation = useApiMutation({
    request,
    onSuccess,
    showsErrorToast: false,
    onError(error) {
      for (const [field, code] of getFieldErrorCodes(error)) {
        form.setError(field, toFormError({ code }), { shouldFocus: true })
      }
      onError?.(error)
    },
  })
  const hasFormError = mutation.isError && getFieldErrorCodes(mutation.error).length === 0

  return {
    form,
    control: form.control,
    submit() {
      if (!mutation.isPending) form.handleSubmit((values) => mutation.mutate(values))()
    },
    isSubmitting: mutation.isPending,
    error: mutation.error,
    errorMessage: hasFormError ? translateError(mutation.error) : null,
  }
}
