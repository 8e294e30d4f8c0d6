import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { Card } from './Card'
import { Skeleton, SkeletonGroup } from './Skeleton'

const TITLE_WIDTHS = ['45%', '60%', '35%']

/**
 * A card of rows that each have an avatar and two lines.
 *
 * @param {object} props
 * @param {number} [props.rowCount]
 */
export function RowSkeleton({ rowCount = 6 }) {
  return (
    <SkeletonGroup>
      <Card contentStyle={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} />
            <View style={styles.lines}>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <Skeleton width="75%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
