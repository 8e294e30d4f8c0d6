import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useContacts } from '../../hooks/chat/useContacts'
import { useNoContactsState } from '../../hooks/chat/useNoContactsState'
import { Avatar } from '../ui/Avatar'
import { KeyboardAvoidingContainer } from '../ui/KeyboardAvoidingContainer'
import { PagedList } from '../ui/PagedList'
import { RowSkeleton } from '../ui/RowSkeleton'
import { ScreenFooter } from '../ui/ScreenFooter'
import { RecipientSearch } from './RecipientSearch'
import { SelectableRow } from './SelectableRow'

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
  const emptyState = useNoContactsState(searchText)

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
      <RecipientSearch
        selection={selection}
        label={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        grouped
        query={query}
        renderItem={renderContact}
        skeleton={<RowSkeleton />}
        empty={emptyState}
      />
      <ScreenFooter>{submitButton}</ScreenFooter>
    </KeyboardAvoidingContainer>
  )
}
