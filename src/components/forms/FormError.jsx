import { Notice } from '../ui/Notice'

/** @param {{ message: string | null }} props The `errorMessage` of `useApiForm`. */
export function FormError({ message }) {
  return message ? <Notice icon="alert-circle-outline" tone="error" text={message} /> : null
}
