import { useController } from 'react-hook-form'

import { TextField } from '../ui/TextField'

/**
 * A `TextField` bound to one field of `useApiForm`. Other props go to `TextField`.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {string} [props.error] Shown while the form has no error for this field.
 * @param {(text: string) => string} [props.transform] Applied to the text as it is typed.
 */
export function FormTextField({ control, name, error, transform, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => onChange(transform ? transform(text) : text)}
      onBlur={onBlur}
    />
  )
}
