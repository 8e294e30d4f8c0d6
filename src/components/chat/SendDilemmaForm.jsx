import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecipients } from '../../hooks/chat/useRecipients'
import { useSelection } from '../../hooks/chat/useSelection'
import { useSendDilemma } from '../../hooks/chat/useSendDilemma'
import { useGoBack } from '../../hooks/useGoBack'
import { MAX_BODY_LENGTH } from '../../lib/chat/messagePayloads'
import { Avatar } from '../ui/Avatar'
import { ComposerBar } from '../ui/ComposerBar'
import { KeyboardAvoidingContainer } from '../ui/KeyboardAvoidingContainer'
import { RecipientList } from './RecipientList'
import { SelectableRow } from './SelectableRow'
import { SelectionChips } from './SelectionChips'

const MAX_RECIPIENT_COUNT = 10

/**
 * Picks conversations and people to send a dilemma to. It must be a direct child of Screen.
 *
 * @param {object} props
 * @param {string} props.dilemmaId
 */
export function SendDilemmaForm({ dilemmaId }) {
  const { t } = useTranslation('chat')
  const [searchText, setSearchText] = useState('')
  const query = useRecipients(searchText)
  const selection = useSelection({
    maxCount: MAX_RECIPIENT_COUNT,
    limitMessage: t('sendDilemma.limit', { count: MAX_RECIPIENT_COUNT }),
  })

  const renderRecipient = ({ item }) => (
    <SelectableRow
      leading={<Avatar user={item} size={44} online={item.online} />}
      title={item.displayName}
      subtitle={item.handle ? `@${item.handle}` : t('memberCount', { count: item.memberCount })}
      isSelected={selection.isSelected(item)}
      onToggle={() => selection.toggle(item)}
    />
  )

  return (
    <KeyboardAvoidingContainer>
      <RecipientList
        query={query}
        renderItem={renderRecipient}
        searchLabel={t('sendDilemma.search')}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <NoteBar dilemmaId={dilemmaId} selection={selection} />
    </KeyboardAvoidingContainer>
  )
}

function NoteBar({ dilemmaId, selection }) {
  const { t } = useTranslation('chat')
  const goBack = useGoBack()
  const [text, setText] = useState('')
  const { sendDilemma, isSending } = useSendDilemma(dilemmaId, goBack)
  const recipients = selection.selectedItems

  return (
    <ComposerBar
      value={text}
      onChangeText={setText}
      onSend={() => sendDilemma(recipients, text)}
      canSend={recipients.length > 0 && !isSending}
      placeholder={t('sendDilemma.note')}
      sendLabel={t('common:send')}
      maxCodePoints={MAX_BODY_LENGTH}
      accessory={<SelectionChips selection={selection} />}
    />
  )
}
