import { useFieldErrorMessage } from '../../hooks/forms/useFieldErrorMessage'
import { FieldMessage } from '../ui/FieldMessage'

/** @param {{ error: { code: string, limit?: number } | null, style?: object }} props */
export function FieldError({ error, style }) {
  const translateFieldError = useFieldErrorMessage()
  return <FieldMessage error={error && translateFieldError(error)} style={style} />
}
