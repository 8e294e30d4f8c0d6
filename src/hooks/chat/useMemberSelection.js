import { useTranslation } from 'react-i18next'

import { getFieldLimits } from '../../lib/validation'
import { useSelection } from './useSelection'

/** The owner and the most members that they can name at once. */
const MAX_GROUP_SIZE = getFieldLimits('ConversationCreate', 'memberIds').maxItems + 1

/** A selection of as many people as fit into a group that has `memberCount` members. */
export function useMemberSelection(memberCount) {
  const { t } = useTranslation('chat')
  return useSelection({
    maxCount: MAX_GROUP_SIZE - memberCount,
    limitMessage: t('picker.groupLimit', { count: MAX_GROUP_SIZE }),
  })
}
