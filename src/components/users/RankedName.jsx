import { StyleSheet, View } from 'react-native'

import { RankBadge } from '../ui/RankBadge'
import { Text } from '../ui/Text'

/**
 * A display name and its rank badge. The badge wraps to its own line before the name is truncated.
 *
 * @param {{ user: import('../../api/generated/types').UserSummary }} props
 */
export function RankedName({ user }) {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      <RankBadge rank={user.rank} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
})
