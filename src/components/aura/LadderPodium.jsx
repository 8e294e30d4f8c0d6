import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'
import { AuraAmount } from './AuraAmount'
import { LadderEntryButton } from './LadderEntryButton'

export const PODIUM_SIZE = 3

// By position. Tied users get equal dimensions.
const DIMENSIONS = [
  { avatarSize: 68, stepHeight: 76 },
  { avatarSize: 54, stepHeight: 54 },
  { avatarSize: 54, stepHeight: 40 },
]
// The indexes of the entries from left to right.
const COLUMN_ORDER = [1, 0, 2]

/** @param {{ entries: import('../../api/generated/types').LadderEntry[] }} props - The top three. */
export function LadderPodium({ entries }) {
  const styles = useStyles()

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.columns}>
        {COLUMN_ORDER.map((index) => (
          <PodiumColumn key={entries[index].user.id} entry={entries[index]} />
        ))}
      </View>
    </Card>
  )
}

function PodiumColumn({ entry }) {
  const styles = useStyles()
  const { position, aura, user } = entry
  const { avatarSize, stepHeight } = DIMENSIONS[position - 1] ?? DIMENSIONS.at(-1)
  const isFirst = position === 1

  return (
    <LadderEntryButton entry={entry} style={styles.column}>
      <Avatar user={user} size={avatarSize} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      <AuraAmount aura={aura} compact />
      <View style={[styles.step, isFirst && styles.firstStep, { minHeight: stepHeight }]}>
        <Text variant="heading" color={isFirst ? 'onBrand' : 'primary'} align="center">
          {position}
        </Text>
      </View>
    </LadderEntryButton>
  )
}

export function LadderPodiumSkeleton() {
  const styles = useStyles()

  return (
    <Card contentStyle={styles.card} aria-hidden>
      <SkeletonGroup style={styles.columns}>
        {COLUMN_ORDER.map((index) => {
          const { avatarSize, stepHeight } = DIMENSIONS[index]
          return (
            <View key={index} style={styles.column}>
              <Skeleton width={avatarSize} height={avatarSize} />
              <Skeleton width={56} style={styles.nameSkeleton} />
              <Skeleton width={68} height={26} />
              <Skeleton height={stepHeight} radius={radii.picture} style={styles.stepSkeleton} />
            </View>
          )
        })}
      </SkeletonGroup>
    </Card>
  )
}

const STEP_SHAPE = {
  alignSelf: 'stretch',
  marginTop: 2,
  borderTopLeftRadius: radii.picture,
  borderTopRightRadius: radii.picture,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
}

const useStyles = defineStyles((colors) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: 0 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%' },
  step: { ...STEP_SHAPE, paddingTop: spacing.sm, backgroundColor: colors.primaryContainer },
  firstStep: { backgroundColor: colors.brand },
  nameSkeleton: { marginVertical: 3.5 },
  stepSkeleton: STEP_SHAPE,
}))
