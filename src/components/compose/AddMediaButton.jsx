import { useTranslation } from 'react-i18next'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const ICONS = { library: 'images-outline', camera: 'camera-outline' }

/** @param {{ source: 'library' | 'camera', showsLabel?: boolean, onPress: () => void }} props */
export function AddMediaButton({ source, showsLabel = false, onPress }) {
  const { t } = useTranslation('compose')
  const styles = useStyles()

  return (
    <Pressable
      aria-label={t(showsLabel ? `media.${source}` : `media.${source}More`)}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={ICONS[source]} size={26} color="primary" />
      {showsLabel && (
        <Text variant="captionStrong" color="primary" align="center">
          {t(`media.${source}`)}
        </Text>
      )}
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
}))
