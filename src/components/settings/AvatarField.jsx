import { useEffect } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useMediaPicker } from '../../hooks/media/useMediaPicker'
import { useServices } from '../../hooks/useServices'
import { Avatar } from '../ui/Avatar'
import { Button } from '../ui/Button'

/**
 * The `avatar` field of `useEditProfile`.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('../../api/generated/types').Account} props.account
 */
export function AvatarField({ control, account }) {
  const { t } = useTranslation('settings')
  const { localFiles } = useServices()
  const { pickMediaFromMenu, preparation } = useMediaPicker()
  const {
    field: { value, onChange },
  } = useController({ control, name: 'avatar' })
  const fileKey = value.key
  const storedUrl = value === 'unchanged' ? account.avatarUrl : null
  const avatarUrl = fileKey ? localFiles.getUri(fileKey) : storedUrl

  useEffect(() => {
    if (fileKey) return () => void localFiles.remove(fileKey)
  }, [fileKey, localFiles])

  async function pickPhoto() {
    const [media] = await pickMediaFromMenu()
    if (media) onChange(media)
  }

  return (
    <View style={styles.field}>
      <Avatar user={{ ...account, avatarUrl }} size={96} />
      <View style={styles.buttons}>
        <Button
          variant="text"
          size="small"
          label={t(avatarUrl ? 'editProfile.changePhoto' : 'editProfile.addPhoto')}
          loading={Boolean(preparation)}
          onPress={pickPhoto}
        />
        {Boolean(avatarUrl) && (
          <Button
            variant="dangerText"
            size="small"
            label={t('common:remove')}
            accessibilityLabel={t('editProfile.removePhoto')}
            onPress={() => onChange(account.avatarUrl ? 'removed' : 'unchanged')}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
