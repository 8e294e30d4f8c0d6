import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { Text } from '../ui/Text'
import { EvidenceMedia } from './EvidenceMedia'

/**
 * A reported target as its reporter saw it.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').TargetSnapshot} props.snapshot
 * @param {string} props.targetKind
 * @param {boolean} props.isBlurred - Blurs the pictures until one is opened.
 */
export function SnapshotPreview({ snapshot, targetKind, isBlurred }) {
  const { t } = useTranslation('moderation')
  const styles = useStyles()
  const { text, tags, media, options, outcomeNote, dilemmaText } = snapshot
  const isEmpty = !text && !dilemmaText && media.length === 0

  return (
    <View style={styles.preview}>
      {Boolean(dilemmaText) && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {t(`preview.context.${targetKind}`, { text: dilemmaText })}
        </Text>
      )}
      {Boolean(text) && <Text>{[text, ...tags.map((tag) => `#${tag}`)].join(' ')}</Text>}
      {isEmpty && <Text color="textSecondary">{t('preview.empty')}</Text>}
      {media.length > 0 && <EvidenceMedia media={media} isBlurred={isBlurred} />}
      {options.length > 0 && (
        <View style={styles.options}>
          {options.map((label) => (
            <Text key={label} variant="captionStrong" style={styles.option}>
              {label}
            </Text>
          ))}
        </View>
      )}
      {Boolean(outcomeNote) && <Text>{t('preview.outcome', { note: outcomeNote })}</Text>}
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.picture,
    backgroundColor: colors.surface,
  },
}))
