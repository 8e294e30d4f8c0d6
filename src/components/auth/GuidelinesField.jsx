import { useRouter } from 'expo-router'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { FieldGroup } from '../forms/FieldGroup'
import { Icon } from '../ui/Icon'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

const CHECKBOX_SIZE = 26

/** @param {{ control: import('react-hook-form').Control }} props */
export function GuidelinesField({ control }) {
  const { t } = useTranslation('auth')
  const router = useRouter()
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name: 'acceptsGuidelines' })
  const uncheckedColor = error ? 'error' : 'textSecondary'

  return (
    <View>
      <Pressable role="link" onPress={() => router.push('/guidelines')} style={styles.row}>
        <Icon name="book-outline" size={CHECKBOX_SIZE - spacing.xs} color="primary" />
        <Text variant="bodyStrong" color="primary" style={styles.linkLabel}>
          {t('onboarding.readGuidelines')}
        </Text>
      </Pressable>
      <FieldGroup error={error?.message}>
        <Pressable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={styles.row}
        >
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={CHECKBOX_SIZE}
            color={isChecked ? 'primary' : uncheckedColor}
          />
          <Text style={styles.label}>{t('onboarding.acceptGuidelines')}</Text>
        </Pressable>
      </FieldGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  label: { flex: 1 },
  linkLabel: { flex: 1, marginLeft: spacing.xs },
})
