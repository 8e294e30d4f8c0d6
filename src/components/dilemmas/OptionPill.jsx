import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import {
  CONTROL_HEIGHT,
  fonts,
  fontScaleCaps,
  MIN_TOUCH_TARGET,
  spacing,
} from '../../constants/theme'
import { useAnimatedNumber } from '../../hooks/dilemmas/useAnimatedNumber'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatPercent } from '../../lib/formatters'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const PILL_RADIUS = CONTROL_HEIGHT / 2
const MARK_WIDTH = 22
const PERCENT_WIDTH = 48

/**
 * An option to vote for, which turns into its result bar in place.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../lib/dilemmaResults').getDisplayOptions>[number]} props.option
 * @param {() => void} [props.onVote] - Absent when the viewer cannot vote.
 * @param {boolean} props.isPending - The viewer's vote for this option is queued.
 * @param {boolean} [props.labelOnly] - Leaves the percentage and the check mark to the picture above.
 * @param {boolean} [props.compact]
 */
export function OptionPill({ option, onVote, isPending, labelOnly = false, compact = false }) {
  const { t } = useTranslation('dilemmas')
  const styles = useStyles()
  const { label, result, isViewerChoice } = option
  const progress = useAnimatedNumber(result ? 1 : 0)
  const fraction = useAnimatedNumber(result?.fraction ?? 0)
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }))
  const tintStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }))
  const isDisabled = !onVote && !isPending

  const accessibilityProps = result
    ? {
        role: 'img',
        tabIndex: -1,
        'aria-label': t(isViewerChoice ? 'card.viewerResult' : 'card.result', {
          label,
          percent: formatPercent(result.percent),
        }),
      }
    : {
        disabled: !onVote,
        'aria-label': isPending ? t('card.pendingOption', { label }) : label,
        accessibilityHint: onVote && t('card.voteHint'),
      }

  const labelText = (
    <Text
      variant="button"
      color={result ? 'text' : isDisabled ? 'textSecondary' : 'primary'}
      align={labelOnly || !result ? 'center' : 'left'}
      style={[styles.label, (compact || labelOnly) && styles.smallLabel]}
    >
      {label}
    </Text>
  )

  return (
    <Pressable
      onPress={onVote}
      feedback={result ? 'none' : 'opacity'}
      style={[styles.pill, compact && styles.compactPill, labelOnly && styles.labelOnlyPill]}
      {...accessibilityProps}
    >
      {(result || !isDisabled) && <Animated.View style={[styles.layer, styles.tint, tintStyle]} />}
      <Animated.View style={[styles.fill, result?.isLeading && styles.leadingFill, fillStyle]} />
      {(isViewerChoice || isPending) && <View style={[styles.layer, styles.selection]} />}
      {labelOnly ? (
        labelText
      ) : (
        <BarContent option={option} isPending={isPending} progress={progress}>
          {labelText}
        </BarContent>
      )}
    </Pressable>
  )
}

/**
 * Slides the label from the centre to the start as the percentage fades in. The space beside the
 * label is constant, so its line breaks, and with them the pill's height, never change.
 */
function BarContent({ option, isPending, progress, children }) {
  const styles = useStyles()
  const percentWidth =
    PERCENT_WIDTH * Math.min(useWindowDimensions().fontScale, fontScaleCaps.button)
  const centredOffset = (percentWidth + MARK_WIDTH) / 2

  const startStyle = useAnimatedStyle(() => ({
    flexGrow: 1 - progress.get(),
    width: centredOffset * (1 - progress.get()),
  }))
  const endStyle = useAnimatedStyle(() => ({
    width: percentWidth - centredOffset * (1 - progress.get()),
    opacity: progress.get(),
  }))

  return (
    <>
      <Animated.View style={startStyle} />
      {children}
      <View style={styles.mark}>
        {isPending && <Icon name="time-outline" size={18} color="primary" />}
        {option.isViewerChoice && <Icon name="checkmark-circle" size={18} color="primary" />}
      </View>
      <Animated.View style={[styles.end, endStyle]}>
        {option.result && (
          <Text variant="button" align="right" numberOfLines={1} style={{ width: percentWidth }}>
            {formatPercent(option.result.percent)}
          </Text>
        )}
      </Animated.View>
    </>
  )
}

const useStyles = defineStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  compactPill: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  labelOnlyPill: { flexGrow: 1, paddingHorizontal: spacing.sm },
  layer: { position: 'absolute', inset: 0 },
  tint: { backgroundColor: colors.primaryContainer },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.otherResultFill,
  },
  leadingFill: { backgroundColor: colors.resultFill },
  selection: { borderWidth: 2, borderColor: colors.primary, borderRadius: PILL_RADIUS },
  label: { flexShrink: 1, paddingVertical: 10, fontFamily: fonts.semiBold },
  smallLabel: { fontSize: 15, lineHeight: 19 },
  mark: { width: MARK_WIDTH, alignItems: 'flex-end' },
  end: { flexGrow: 1, alignItems: 'flex-end' },
}))
