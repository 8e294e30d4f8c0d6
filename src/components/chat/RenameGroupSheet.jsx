import { useTranslation } from 'react-i18next'

import { Sheet } from '../ui/Sheet'
import { GroupNameForm } from './GroupNameForm'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').ConversationDetail} props.group
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function RenameGroupSheet({ group, visible, onClose }) {
  const { t } = useTranslation('chat')

  return (
    <Sheet visible={visible} title={t('group.renameTitle')} onClose={onClose}>
      <GroupNameForm
        initialName={group.name}
        submitLabel={t('common:save')}
        request={(api, values) => api.renameGroup({ id: group.id }, values)}
        onSuccess={onClose}
      />
    </Sheet>
  )
}
