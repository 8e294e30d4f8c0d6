import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { formatPercent } from '../../lib/formatters'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Wordmark } from '../ui/Wordmark'

const COMPACT_WINDOW_HEIGHT = 680
const CHOSEN_OPTION_PERCENT = 64

/** The wordmark, the tagline and an illustration of a dilemma with its result. */
export function WelcomeHero() {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT

  return (
    <View style={styles.hero}>
      <Wordmark size={isCompact ? 42 : 60} color="onBrand" />
      <Text color="onBrand" align="center" style={styles.tagline}>
        {t('common:tagline')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('welcome.example.label')}
        style={[styles.card, isCompact && styles.compactCard]}
      >
        <Text variant={isCompact ? 'subheading' : 'question'}>{t('welcome.example.question')}</Text>
        <ExampleBar
          label={t('welcome.example.firstOption')}
          percent={CHOSEN_OPTION_PERCENT}
          isChosen
        />
        <ExampleBar
          label={t('welcome.example.secondOption')}
          percent={100 - CHOSEN_OPTION_PERCENT}
        />
      </View>
    </View>
  )
}

function ExampleBar({ label, percent, isChosen = false }) {
  const styles = useStyles()

  return (
    <View style={[styles.bar, isChosen && styles.chosenBar]}>
      <View style={[styles.fill, isChosen && styles.chosenFill, { width: `${percent}%` }]} />
      <Text variant="bodyStrong" style={styles.barLabel}>
        {label}
      </Text>
      {isChosen && <Icon name="checkmark-circle" size={18} color="primary" />}
      <Text variant="bodyStrong" style={styles.barPercent}>
        {formatPercent(percent)}
      </Text>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  tagline: { fontSize: 18, lineHeight: 24 },
  card: {
    width: '100%',
    maxWidth: 310,
    gap: spacing.sm,
    marginTop: spacing.xxl + spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-3deg' }],
    ...shadows.floating,
  },
  compactCard: { marginTop: spacing.xl, padding: spacing.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  chosenBar: { borderWidth: 2, borderColor: colors.primary },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.outline },
  chosenFill: { backgroundColor: colors.resultFill },
  barLabel: { flexShrink: 1, marginLeft: spacing.lg },
  barPercent: { marginLeft: 'auto', marginRight: spacing.lg },
}))
