import { StyleSheet, View } from 'react-native'

import { CONTROL_HEIGHT, spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'

/**
 * @param {object} props
 * @param {number} [props.cardCount]
 */
export function DilemmaSkeleton({ cardCount = 3 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} contentStyle={styles.card}>
          <View style={styles.header}>
            <Skeleton width={40} height={40} />
            <View style={styles.names}>
              <Skeleton width="55%" />
              <Skeleton width="40%" height={10} />
            </View>
            <Skeleton width={76} height={28} />
          </View>
          <View style={styles.stack}>
            <Skeleton width="92%" height={20} />
            <Skeleton width="48%" height={20} />
          </View>
          <View style={styles.stack}>
            <Skeleton height={CONTROL_HEIGHT} />
            <Skeleton height={CONTROL_HEIGHT} />
          </View>
          <Skeleton width={64} height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1, gap: spacing.sm },
  stack: { gap: spacing.sm },
})
