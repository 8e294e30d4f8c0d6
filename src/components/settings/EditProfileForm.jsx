import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useEditProfile } from '../../hooks/settings/useEditProfile'
import { useGoBack } from '../../hooks/useGoBack'
import { getFieldLimits } from '../../lib/validation'
import { GenderField } from '../auth/GenderField'
import { FormError } from '../forms/FormError'
import { FormTextField } from '../forms/FormTextField'
import { Button } from '../ui/Button'
import { FormContainer } from '../ui/FormContainer'
import { requestConfirmation } from '../ui/SheetHost'
import { Text } from '../ui/Text'
import { showToast } from '../ui/Toast'
import { AvatarField } from './AvatarField'

const getMaxLength = (field) => getFieldLimits('AccountUpdate', field).maxLength

/** @param {{ account: import('../../api/generated/types').Account }} props */
export function EditProfileForm({ account }) {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const goBack = useGoBack()
  const isSavedRef = useRef(false)
  const { form, control, submit, isSubmitting, errorMessage } = useEditProfile(account, () => {
    isSavedRef.current = true
    showToast(t('editProfile.saved'))
    if (navigation.isFocused()) goBack()
  })
  const { isDirty } = form.formState

  const confirmLeaving = () =>
    requestConfirmation({
      title: t('editProfile.leaveTitle'),
      message: t('editProfile.leaveMessage'),
      confirmLabel: t('editProfile.leaveConfirm'),
      cancelLabel: t('editProfile.leaveCancel'),
    })

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmLeaving())) navigation.dispatch(data.action)
  })

  return (
    <FormContainer
      contentContainerStyle={styles.content}
      footerStyle={styles.footer}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t('common:save')}
            disabled={!isDirty}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <AvatarField control={control} account={account} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('editProfile.displayName')}
        maxCodePoints={getMaxLength('displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={t('editProfile.bio')}
        maxCodePoints={getMaxLength('bio')}
      />
      <GenderField control={control} />
      <Text variant="caption" color="textSecondary" style={styles.genderNote}>
        {t('editProfile.genderNote')}
      </Text>
    </FormContainer>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg },
  content: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  genderNote: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
})
