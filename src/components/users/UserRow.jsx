import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useOpenProfile } from '../../hooks/users/useOpenProfile'
import { Avatar } from '../ui/Avatar'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { RankedName } from './RankedName'

/**
 * A person in a list. Pressing the row opens their profile.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').UserSummary} props.user
 * @param {(() => void) | null} [props.onPress] - Replaces opening the profile; null disables it.
 * @param {import('react').ReactNode} [props.trailing] - Outside the pressable part, so may be a button.
 */
export function UserRow({ user, onPress, trailing }) {
  const openProfile = useOpenProfile()
  const Row = onPress === null ? View : Pressable
  const pressProps = onPress !== null && {
    feedback: 'highlight',
    'aria-label': `${user.displayName}, @${user.handle}`,
    onPress: onPress ?? (() => openProfile(user)),
  }

  return (
    <View style={styles.container}>
      <Row style={[styles.main, trailing && styles.mainBeforeTrailing]} {...pressProps}>
        <Avatar user={user} size={44} />
        <View style={styles.names}>
          <RankedName user={user} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {`@${user.handle}`}
          </Text>
        </View>
      </Row>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  mainBeforeTrailing: { paddingRight: spacing.sm },
  names: { flex: 1 },
  trailing: { paddingRight: spacing.lg },
})
