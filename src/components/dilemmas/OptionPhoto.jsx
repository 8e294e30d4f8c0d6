import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { radii, spacing } from '../../constants/theme'
import { useAnimatedNumber } from '../../hooks/dilemmas/useAnimatedNumber'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatPercent } from '../../lib/formatters'
import { MediaImage } from '../media/MediaImage'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

/**
 * An option's picture, with its result on it. Pressing it opens the picture, because a vote is final.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../lib/dilemmaResults').getDisplayOptions>[number]} props.option
 * @param {() => void} props.onPress
 */
export function OptionPhoto({ option, onPress }) {
  const { t } = useTranslation('dilemmas')
  const styles = useStyles()
  const { label, photo, result, isViewerChoice } = option
  const progress = useAnimatedNumber(result ? 1 : 0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const color = result?.isLeading ? 'onBrand' : 'text'

  return (
    <Pressable aria-label={t('card.viewPhoto', { label })} onPress={onPress} style={styles.frame}>
      <MediaImage media={photo} variant="thumbnail" style={StyleSheet.absoluteFill} />
      <Animated.View aria-hidden style={fadeStyle}>
        {result && (
          <View style={[styles.result, result.isLeading && styles.leadingResult]}>
            {isViewerChoice && <Icon name="checkmark-circle" size={18} color={color} />}
            <Text variant="button" color={color}>
              {formatPercent(result.percent)}
            </Text>
          </View>
        )}
      </Animated.View>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 0.93,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  leadingResult: { backgroundColor: colors.brand },
}))
