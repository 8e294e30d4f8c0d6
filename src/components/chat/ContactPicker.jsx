import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useContacts } from '../../hooks/chat/useContacts'
import { Avatar } from '../ui/Avatar'
import { KeyboardAvoidingContainer } from '../ui/KeyboardAvoidingContainer'
import { ScreenFooter } from '../ui/ScreenFooter'
import { RecipientList } from './RecipientList'
import { SelectableRow } from './SelectableRow'
import { SelectionChips } from './SelectionChips'

/**
 * Picks among the people whom the viewer follows. It must be a direct child of Screen.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/chat/useSelection').useSelection>} props.selection
 * @param {{ id: string }[]} [props.currentMembers] - Listed, but not selectable.
 * @param {import('react').ReactNode} props.submitButton
 */
export function ContactPicker({ selection, currentMembers = [], submitButton }) {
  const { t } = useTranslation('chat')
  const [searchText, setSearchText] = useState('')
  const query = useContacts(searchText)

  function renderContact({ item: user }) {
    const isMember = currentMembers.some(({ id }) => id === user.id)
    return (
      <SelectableRow
        leading={<Avatar user={user} size={44} />}
        title={user.displayName}
        subtitle={isMember ? t('picker.alreadyMember') : `@${user.handle}`}
        isSelected={isMember || selection.isSelected(user)}
        disabled={isMember}
        onToggle={() => selection.toggle(user)}
      />
    )
  }

  return (
    <KeyboardAvoidingContainer>
      <RecipientList
        query={query}
        renderItem={renderContact}
        searchLabel={t('picker.search')}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <ScreenFooter>
        <SelectionChips selection={selection} />
        {submitButton}
      </ScreenFooter>
    </KeyboardAvoidingContainer>
  )
}
