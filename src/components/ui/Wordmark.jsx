import { useTranslation } from 'react-i18next'

import { fonts } from '../../constants/theme'
import { Text } from './Text'

/**
 * @param {object} props
 * @param {number} [props.size]
 * @param {string} [props.color] - A palette key.
 */
export function Wordmark({ size = 28, color = 'primary' }) {
  const { t } = useTranslation()
  // The script's swashes extend past the glyph boxes, and would be clipped without the extra room.
  const style = {
    fontFamily: fonts.wordmark,
    fontSize: size,
    lineHeight: size * 1.75,
    paddingHorizontal: size / 10,
  }

  return (
    <Text role="heading" allowFontScaling={false} color={color} style={style}>
      {t('appName')}
    </Text>
  )
}
