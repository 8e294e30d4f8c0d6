import { StyleSheet, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { useTheme } from '../../hooks/theme/useTheme'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Icon } from './Icon'
import { Text } from './Text'
import { TONES } from './tones'

/**
 * An inline note, or with the `error` tone a form-level error.
 *
 * @param {object} props
 * @param {string} props.text
 * @param {keyof typeof TONES} [props.tone]
 * @param {string} [props.icon] - An Ionicons name.
 * @param {object} [props.style]
 */
export function Notice({
  text,
  tone = 'neutral',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-circle-outline',
  style,
}) {
  const { colors } = useTheme()
  const { background, foreground } = TONES[tone]
  useAnnouncement(tone === 'error' ? text : null)

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="caption"
        color={foreground}
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.picture,
  },
  text: { flex: 1 },
})
