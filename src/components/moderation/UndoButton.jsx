import { useTranslation } from 'react-i18next'

import { useUndoAction } from '../../hooks/moderation/useModerationActions'
import { Button } from '../ui/Button'

/**
 * @param {object} props - Also takes the props of Button.
 * @param {import('../../api/generated/types').LogEntry} props.entry
 */
export function UndoButton({ entry, ...buttonProps }) {
  const { t } = useTranslation('moderation')
  const undo = useUndoAction(entry)

  return (
    <Button
      variant="text"
      size="small"
      label={t('actions.undo')}
      loading={undo.isPending}
      onPress={() => undo.mutate()}
      {...buttonProps}
    />
  )
}
