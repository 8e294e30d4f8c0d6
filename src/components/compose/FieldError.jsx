import { useFieldErrorMessage } from '../../hooks/forms/useFieldErrorMessage'
import { Text } from '../ui/Text'

/** @param {{ error: { code: string, limit?: number } | null, style?: object }} props */
export function FieldError({ error, style }) {
  const translateFieldError = useFieldErrorMessage()
  if (!error) return null

  return (
    <Text role="alert" variant="caption" color="error" style={style}>
      {translateFieldError(error)}
    </Text>
  )
}
