import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { useTheme } from '../../hooks/theme/useTheme'

/**
 * @param {object} props
 * @param {number} [props.size]
 * @param {string} [props.color] - A palette key.
 * @param {object} [props.style]
 */
export function Spinner({ size = 22, color = 'primary', style }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ActivityIndicator aria-label={t('loading')} size={size} color={colors[color]} style={style} />
  )
}
