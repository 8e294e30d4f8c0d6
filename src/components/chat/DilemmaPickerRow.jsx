import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { MediaImage } from '../media/MediaImage'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { rowStyles } from '../ui/RowContent'
import { Text } from '../ui/Text'

/**
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {() => void} props.onPress
 */
export function DilemmaPickerRow({ dilemma, onPress }) {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const [cover] = dilemma.media

  return (
    <Pressable feedback="highlight" onPress={onPress} style={rowStyles.row}>
      <View style={styles.cover}>
        {cover ? (
          <MediaImage media={cover} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="help-circle-outline" color="primary" />
        )}
      </View>
      <View style={rowStyles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {dilemma.text}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('dilemmaPicker.summary', {
            name: dilemma.author.displayName,
            votes: t('common:voteCount', { count: dilemma.voteCount }),
          })}
        </Text>
      </View>
    </Pressable>
  )
}

const useStyles = defineStyles((colors) => ({
  cover: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.primaryContainer,
  },
}))
