import { View } from 'react-native'

import { radii, shadows, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Icon } from './Icon'
import { Text } from './Text'

/**
 * @param {object} props - Also takes the props of View.
 * @param {string} [props.title]
 * @param {boolean} [props.padded] - False for rows that run from edge to edge.
 * @param {{ icon: string, title: string, text?: string } | null} [props.band] - A brand-coloured
 *   band that the card's bottom corners curve over.
 * @param {object} [props.style] - For the outer view.
 * @param {object} [props.contentStyle]
 */
export function Card({ title, padded = true, band, style, contentStyle, children, ...viewProps }) {
  const styles = useStyles()

  return (
    <View style={[styles.card, style]} {...viewProps}>
      <View style={[styles.content, padded && styles.padded, contentStyle]}>
        {title && (
          <Text
            role="heading"
            variant="subheading"
            style={padded ? styles.title : styles.insetTitle}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      {band && (
        <View style={styles.band}>
          <Icon name={band.icon} size={20} color="onBrand" />
          <View style={styles.bandText}>
            <Text variant="bodyStrong" color="onBrand">
              {band.title}
            </Text>
            {Boolean(band.text) && <Text color="onBrandSecondary">{band.text}</Text>}
          </View>
        </View>
      )}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  card: { borderRadius: radii.card, ...shadows.card },
  content: {
    zIndex: 1,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  title: { marginBottom: spacing.md },
  insetTitle: { margin: spacing.lg, marginBottom: spacing.xs },
  band: {
    flexDirection: 'row',
    gap: 10,
    marginTop: -radii.card,
    paddingTop: radii.card + spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.brand,
  },
  bandText: { flex: 1 },
}))
