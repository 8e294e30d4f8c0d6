import { StyleSheet, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'

export function ModerationSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index} contentStyle={styles.card}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} />
            <Skeleton width="45%" />
          </View>
          <Skeleton height={72} radius={radii.picture} />
          <Skeleton width="55%" />
          <View style={styles.row}>
            <Skeleton height={44} style={styles.button} />
            <Skeleton height={44} style={styles.button} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
})
