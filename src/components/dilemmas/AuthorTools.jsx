import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { useDilemmaStatus } from '../../hooks/dilemmas/useDilemmaStatus'
import { useEndVoting } from '../../hooks/dilemmas/useEndVoting'
import { useShareDilemma } from '../../hooks/sharing/useShareDilemma'
import { PushInvitation } from '../notifications/PushInvitation'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'
import { OutcomeSheet } from './OutcomeSheet'

/**
 * What only the author sees under their dilemma: inviting, Insights, ending early and the outcome.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function AuthorTools({ dilemma }) {
  const { t } = useTranslation('dilemmas')
  const router = useRouter()
  const { isAuthor, isOpen, isHidden } = useDilemmaStatus(dilemma)
  const shareDilemma = useShareDilemma()
  const endVoting = useEndVoting()
  const [isOutcomeSheetVisible, setIsOutcomeSheetVisible] = useState(false)
  if (!isAuthor || isHidden) return null

  const openOutcomeSheet = () => setIsOutcomeSheetVisible(true)

  return (
    <>
      {!isOpen && !dilemma.outcome && (
        <Card>
          <Text role="heading" variant="heading">
            {t('outcome.invitationTitle')}
          </Text>
          <Text color="textSecondary" style={styles.invitation}>
            {t('outcome.invitationMessage')}
          </Text>
          <Button icon="flag" label={t('outcome.invitationAction')} onPress={openOutcomeSheet} />
        </Card>
      )}
      <Card padded={false}>
        {isOpen && (
          <ListRow
            icon="share-outline"
            title={t('actions.invite')}
            subtitle={t(`actions.inviteHint.${dilemma.visibility}`)}
            onPress={() => shareDilemma(dilemma)}
          />
        )}
        <ListRow
          icon="stats-chart-outline"
          title={t('actions.insights')}
          subtitle={t('actions.insightsHint')}
          onPress={() => router.push(`/dilemmas/${dilemma.id}/insights`)}
        />
        {isOpen && (
          <ListRow
            icon="stop-circle-outline"
            title={t('actions.endVoting')}
            subtitle={t('actions.endVotingHint')}
            onPress={() => endVoting(dilemma)}
          />
        )}
        {dilemma.outcome && (
          <ListRow icon="flag-outline" title={t('outcome.edit')} onPress={openOutcomeSheet} />
        )}
      </Card>
      {isOpen && <PushInvitation />}
      <OutcomeSheet
        dilemma={dilemma}
        visible={isOutcomeSheetVisible}
        onClose={() => setIsOutcomeSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  invitation: { marginTop: 2, marginBottom: spacing.md },
})
