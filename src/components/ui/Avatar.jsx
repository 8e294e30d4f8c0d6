import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { avatarColors, radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useMediaUrl } from '../../hooks/useMediaUrl'
import { Icon } from './Icon'
import { Text } from './Text'

function selectAvatarColor(key) {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.codePointAt(0), 0)
  return avatarColors[checksum % avatarColors.length]
}

/**
 * A person's picture, over their initial on a colour that is stable for that person.
 *
 * @param {object} props
 * @param {{ id?: string, displayName?: string, avatarUrl?: string | null } | null} props.user
 * @param {number} [props.size]
 * @param {boolean} [props.online] - Shows the presence dot.
 * @param {object} [props.style]
 */
export function Avatar({ user, size = 40, online = false, style }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const resolveMediaUrl = useMediaUrl()
  const [initial] = Array.from(user?.displayName?.trim() ?? '')
  const dotSize = Math.max(12, Math.round(size * 0.3))

  return (
    <View style={[{ width: size, height: size }, style]}>
      <View
        aria-hidden
        style={[
          styles.circle,
          initial && { backgroundColor: selectAvatarColor(user.id ?? user.displayName) },
        ]}
      >
        {initial ? (
          <Text
            variant="bodyStrong"
            color="onBrand"
            allowFontScaling={false}
            style={{ fontSize: size * 0.4, lineHeight: size * 0.54 }}
          >
            {initial.toUpperCase()}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color="textSecondary" />
        )}
        {user?.avatarUrl && (
          <Image
            source={resolveMediaUrl(user.avatarUrl)}
            recyclingKey={user.avatarUrl}
            alt=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {online && (
        <View
          accessible
          role="img"
          aria-label={t('online')}
          style={[styles.dot, { width: dotSize, height: dotSize }]}
        />
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.online,
  },
}))
