import { View } from 'react-native'

import { NOTIFICATION_ICONS } from '../../constants/notificationKinds'
import { radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { RankMedal } from '../aura/RankMedal'
import { Avatar } from '../ui/Avatar'
import { Icon } from '../ui/Icon'

const SIZE = 44

/**
 * The actor's avatar with the kind's icon in its corner, or the icon alone without an actor.
 *
 * @param {{ notification: import('../../api/generated/types').NotificationPublic }} props
 */
export function NotificationIcon({ notification: { kind, actor, rank } }) {
  const styles = useStyles()
  const icon = NOTIFICATION_ICONS[kind]

  if (rank) return <RankMedal rank={rank} size={SIZE} />
  if (!actor) {
    const isResult = kind === 'dilemma_closed'
    return (
      <View style={[styles.circle, styles.large, isResult && styles.result]}>
        <Icon name={icon} size={20} color={isResult ? 'aura' : 'primary'} />
      </View>
    )
  }

  return (
    <View>
      <Avatar user={actor} size={SIZE} />
      <View style={[styles.circle, styles.corner, kind === 'like' && styles.like]}>
        <Icon name={icon} size={11} color={kind === 'like' ? 'onError' : 'onPrimary'} />
      </View>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  large: { width: SIZE, height: SIZE, backgroundColor: colors.primaryContainer },
  result: { backgroundColor: colors.auraContainer },
  corner: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  like: { backgroundColor: colors.error },
}))
