import { StyleSheet } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'

const BUBBLES = [
  { width: '56%', height: 40 },
  { width: '38%', height: 40 },
  { width: '64%', height: 62, isOwn: true },
  { width: '70%', height: 120 },
  { width: '34%', height: 40, isOwn: true },
]

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ isOwn, ...size }) => (
        <Skeleton key={size.width} {...size} radius={radii.bubble} style={isOwn && styles.own} />
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
  own: { alignSelf: 'flex-end' },
})
