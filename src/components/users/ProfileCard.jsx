import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { useOpenDirectChat } from '../../hooks/chat/useOpenDirectChat'
import { useFollowUser } from '../../hooks/users/useFollowUser'
import { formatCount } from '../../lib/formatters'
import { RankProgress } from '../aura/RankProgress'
import { Avatar } from '../ui/Avatar'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { Pressable } from '../ui/Pressable'
import { RankBadge } from '../ui/RankBadge'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { Text } from '../ui/Text'

const AVATAR_SIZE = 84

/**
 * @param {object} props
 * @param {import('../../api/generated/types').Profile} props.profile
 * @param {boolean} props.isOwn
 */
export function ProfileCard({ profile, isOwn }) {
  const { t } = useTranslation('users')
  const router = useRouter()

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.identity}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <View style={styles.nameRow}>
          <Text role="heading" variant="title" align="center" style={styles.text}>
            {profile.displayName}
          </Text>
          <RankBadge rank={profile.rank} />
        </View>
        {profile.bio !== '' && (
          <Text color="textSecondary" align="center" style={styles.text}>
            {profile.bio}
          </Text>
        )}
        {profile.isFollowedBy && <Chip label={t('profile.followsYou')} />}
      </View>
      <View style={styles.statistics}>
        <Statistic count={profile.aura} label={t('profile.aura')} />
        <Statistic
          count={profile.followerCount}
          label={t('profile.followers', { count: profile.followerCount })}
          onPress={() => router.push(`/users/${profile.handle}/followers`)}
        />
        <Statistic
          count={profile.followingCount}
          label={t('profile.following')}
          onPress={() => router.push(`/users/${profile.handle}/following`)}
        />
      </View>
      <RankProgress aura={profile.aura} rank={profile.rank} />
      <View style={styles.actions}>
        {isOwn ? <OwnActions /> : <VisitorActions profile={profile} />}
      </View>
    </Card>
  )
}

function Statistic({ count, label, onPress }) {
  const Container = onPress ? Pressable : View
  const roleProps = onPress ? { role: 'link', onPress } : { role: 'img', accessible: true }

  return (
    <Container
      aria-label={`${formatCount(count)} ${label}`}
      style={styles.statistic}
      {...roleProps}
    >
      <Text variant="heading" style={styles.count}>
        {formatCount(count)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Container>
  )
}

function OwnActions() {
  const { t } = useTranslation('users')
  const router = useRouter()

  return (
    <>
      <Button
        variant="tonal"
        icon="bookmark-outline"
        label={t('profile.saved')}
        onPress={() => router.push('/saved')}
        style={styles.action}
      />
      <Button
        variant="tonal"
        icon="checkmark-circle-outline"
        label={t('profile.myVotes')}
        onPress={() => router.push('/my-votes')}
        style={styles.action}
      />
    </>
  )
}

function VisitorActions({ profile }) {
  const { t } = useTranslation('users')
  const toggleFollow = useFollowUser()
  const { openDirectChat, isOpening } = useOpenDirectChat()
  const state = profile.isFollowing ? 'on' : 'off'

  return (
    <>
      <Button
        variant={profile.isFollowing ? 'tonal' : 'primary'}
        icon={profile.isFollowing ? 'checkmark' : undefined}
        label={t(`follow.${state}`)}
        accessibilityLabel={t(`follow.${state}Label`, { name: profile.displayName })}
        onPress={() => toggleFollow(profile)}
        style={styles.action}
      />
      <Button
        variant="tonal"
        label={t('profile.message')}
        loading={isOpening}
        onPress={() => openDirectChat(profile)}
        style={styles.action}
      />
    </>
  )
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Card contentStyle={[styles.card, styles.skeleton]}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Skeleton width="40%" height={22} />
        <Skeleton width="75%" />
        <Skeleton width="100%" height={MIN_TOUCH_TARGET} radius={spacing.md} />
        <Skeleton width="100%" height={8} />
        <View style={styles.actions}>
          <Skeleton height={50} style={styles.action} />
          <Skeleton height={50} style={styles.action} />
        </View>
      </Card>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 20 },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  identity: { alignItems: 'center', gap: 6 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  text: { maxWidth: '100%' },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 52 },
  count: { fontSize: 20 },
  // With large fonts the second button wraps below the first.
  actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
})
