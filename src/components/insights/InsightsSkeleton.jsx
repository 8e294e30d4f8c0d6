import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'

const BAR_HEIGHTS = [40, 92, 128, 104, 72, 52, 36, 28, 32, 46, 34, 20]

export function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <Card contentStyle={styles.lines}>
        <Skeleton width="90%" height={20} />
        <Skeleton width="55%" height={20} />
        <Skeleton width="35%" />
      </Card>
      <View style={styles.statistics}>
        {[0, 1].map((index) => (
          <Card key={index} style={styles.column} contentStyle={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="50%" height={22} />
          </Card>
        ))}
      </View>
      <Card contentStyle={styles.lines}>
        <Skeleton width="40%" height={16} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <Skeleton key={index} height={height} radius={6} style={styles.column} />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
  statistics: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
})
