import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ComposeStatus } from '../../components/compose/ComposeStatus'
import { DurationCard } from '../../components/compose/DurationCard'
import { MediaSection } from '../../components/compose/MediaSection'
import { OptionsCard } from '../../components/compose/OptionsCard'
import { QuestionField } from '../../components/compose/QuestionField'
import { VisibilityCard } from '../../components/compose/VisibilityCard'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { FormContainer } from '../../components/ui/FormContainer'
import { Screen } from '../../components/ui/Screen'
import { requestConfirmation } from '../../components/ui/SheetHost'
import { showToast } from '../../components/ui/Toast'
import { spacing } from '../../constants/theme'
import { useCompose } from '../../hooks/compose/useCompose'
import { useGoBack } from '../../hooks/useGoBack'
import { isDraftBlank } from '../../lib/compose/draft'
import { isDraftValid } from '../../lib/compose/submission'

export default function ComposeScreen() {
  const { t } = useTranslation('compose')
  const { tag } = useLocalSearchParams()
  const goBack = useGoBack()
  const { draft, editDraft, discardDraft, uploader, post, isPosting, postError } = useCompose({
    initialTag: tag,
  })
  const [isPreparingMedia, setIsPreparingMedia] = useState(false)
  const isBlank = isDraftBlank(draft)

  function close() {
    if (!isBlank && !isPosting) showToast(t('draftSaved'))
    goBack()
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    })
    if (isConfirmed) discardDraft()
  }

  return (
    <Screen
      title={t('title')}
      leading="close"
      onLeadingPress={close}
      actions={
        <Button
          label={t('post')}
          size="small"
          loading={isPosting}
          disabled={isPreparingMedia || !isDraftValid(draft)}
          onPress={post}
        />
      }
    >
      <ComposeStatus
        media={draft.media}
        uploader={uploader}
        isPosting={isPosting}
        postError={postError}
        onPost={post}
      />
      <FormContainer>
        <View aria-hidden={isPosting} style={[styles.form, isPosting && styles.locked]}>
          <Card>
            <QuestionField
              text={draft.text}
              tags={draft.tags}
              tagInput={draft.tagInput}
              editDraft={editDraft}
            />
            <MediaSection
              media={draft.media}
              uploader={uploader}
              editDraft={editDraft}
              onPreparingChange={setIsPreparingMedia}
            />
          </Card>
          <OptionsCard options={draft.options} media={draft.media} editDraft={editDraft} />
          <DurationCard durationHours={draft.durationHours} editDraft={editDraft} />
          <VisibilityCard visibility={draft.visibility} editDraft={editDraft} />
          {!isBlank && (
            <Button
              label={t('discard.action')}
              variant="dangerText"
              size="small"
              onPress={confirmDiscard}
            />
          )}
        </View>
      </FormContainer>
    </Screen>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
})
