import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useOpenSearchResult } from '../../hooks/search/useOpenSearchResult'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { ChipCard } from './ChipCard'

const SKELETON_CHIP_WIDTHS = [68, 60, 56, 72, 64, 76, 58, 70]

/**
 * A card of tags that open their dilemmas. It is absent without tags.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {{ tag: string, dilemmaCount: number }[]} props.tags
 */
export function TagCard({ title, tags }) {
  const { t } = useTranslation('search')
  const openSearchResult = useOpenSearchResult()
  if (tags.length === 0) return null

  return (
    <ChipCard title={title}>
      {tags.map(({ tag, dilemmaCount }) => (
        <Chip
          key={tag}
          tone="primary"
          label={`#${tag}`}
          accessibilityLabel={t('tagLabel', { tag, count: dilemmaCount })}
          onPress={() => openSearchResult(`#${tag}`)}
        />
      ))}
    </ChipCard>
  )
}

export function TagCardSkeleton() {
  return (
    <Card>
      <SkeletonGroup>
        <Skeleton width={110} height={16} />
        <View style={styles.skeletonChips}>
          {SKELETON_CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={28} />
          ))}
        </View>
      </SkeletonGroup>
    </Card>
  )
}

const styles = StyleSheet.create({
  skeletonChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.lg,
    marginTop: spacing.lg,
  },
})
