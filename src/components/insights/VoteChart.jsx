import clamp from 'lodash/clamp'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatCount } from '../../lib/formatters'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

const MAX_BAR_HEIGHT = 124
const MIN_BAR_HEIGHT = 3
const HOUR_MINUTES = 60

/** Returns the length of one bar, in the unit that the whole chart uses. */
function getBucketLength(bucketMinutes) {
  return bucketMinutes < HOUR_MINUTES
    ? { unit: 'minutes', length: bucketMinutes }
    : { unit: 'hours', length: bucketMinutes / HOUR_MINUTES }
}

/**
 * The rate of voting since the dilemma was posted. The busiest bar is selected until the user
 * touches another. The bars are narrower than a finger, so the whole plot is one touch surface.
 *
 * @param {{ histogram: { bucketMinutes: number, voteCounts: number[] } }} props
 */
export function VoteChart({ histogram }) {
  const { t } = useTranslation('insights')
  const styles = useStyles()
  const [plotWidth, setPlotWidth] = useState(1)
  const [touchedFraction, setTouchedFraction] = useState(null)
  const { bucketMinutes, voteCounts } = histogram
  const peakCount = Math.max(1, ...voteCounts)
  const { unit, length } = getBucketLength(bucketMinutes)
  const selectedIndex = clamp(
    touchedFraction === null
      ? voteCounts.indexOf(peakCount)
      : Math.floor(touchedFraction * voteCounts.length),
    0,
    voteCounts.length - 1,
  )
  const handleTouch = ({ nativeEvent }) => setTouchedFraction(nativeEvent.locationX / plotWidth)

  const formatOffset = (barCount) => t(`chart.offset.${unit}`, { value: barCount * length })
  const axisLabelsByAlignment = {
    left: t('chart.start'),
    center: formatOffset(voteCounts.length / 2),
    right: formatOffset(voteCounts.length),
  }
  const describeBar = (index) =>
    t(voteCounts[index] === peakCount ? 'chart.busiestBar' : 'chart.bar', {
      start: index * length,
      end: formatOffset(index + 1),
      votes: t('common:voteCount', { count: voteCounts[index] }),
    })

  return (
    <Card contentStyle={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          {t(`chart.title.${unit}`, { count: length })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeBar(selectedIndex)}
        </Text>
      </View>
      <View
        testID="vote-chart-plot"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderStart={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        {voteCounts.map((count, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describeBar(index)}
            style={styles.column}
          >
            {index === selectedIndex && (
              <Text variant="captionStrong" align="center" style={styles.barLabel}>
                {formatCount(count)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                index === selectedIndex && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (count / peakCount) * MAX_BAR_HEIGHT) },
              ]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {Object.entries(axisLabelsByAlignment).map(([align, label]) => (
          <Text
            key={align}
            variant="caption"
            color="textSecondary"
            align={align}
            style={styles.axisLabel}
          >
            {label}
          </Text>
        ))}
      </View>
    </Card>
  )
}

const useStyles = defineStyles((colors) => ({
  card: { gap: spacing.sm },
  plot: {
    flexDirection: 'row',
    gap: spacing.xs,
    height: MAX_BAR_HEIGHT + 26,
    pointerEvents: 'box-only',
  },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  barLabel: { width: 64, maxWidth: 64 },
  bar: {
    alignSelf: 'stretch',
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.resultFill,
  },
  emptyBar: { backgroundColor: colors.outline },
  selectedBar: { backgroundColor: colors.primary },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
}))
