import { useTranslation } from 'react-i18next'

import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { Pressable } from '../ui/Pressable'

/**
 * Opens the profile of a ladder entry, and reads the entry out as one label.
 *
 * @param {object} props - Also takes the props of Pressable.
 * @param {import('../../api/generated/types').LadderEntry} props.entry
 * @param {string} [props.name] - Replaces the user's display name.
 */
export function LadderEntryButton({ entry, name = entry.user.displayName, ...pressableProps }) {
  const { t } = useTranslation('aura')
  const openProfile = useOpenProfile()
  const { position, aura, user } = entry
  const labelKey = aura > 0 ? 'ladder.entryLabel' : 'ladder.unplacedLabel'

  return (
    <Pressable
      aria-label={t(labelKey, { position, aura, name, rank: t(`common:ranks.${user.rank}`) })}
      onPress={() => openProfile(user)}
      {...pressableProps}
    />
  )
}
