import { useQueryClient } from '@tanstack/react-query'
import { useScrollToTop } from 'expo-router'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { dilemmaKeys } from '../../api/queryKeys/dilemmas'
import { useFeed } from '../../hooks/dilemmas/useDilemmaLists'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'
import { EmptyState } from '../ui/EmptyState'
import { SegmentedControl } from '../ui/SegmentedControl'
import { SuggestedUsers } from '../users/SuggestedUsers'
import { DilemmaList } from './DilemmaList'
import { NeedsVotesRow } from './NeedsVotesRow'

const TABS = ['for_you', 'following']

/**
 * One tab of the feed, under the control that switches tabs.
 *
 * @param {object} props
 * @param {'for_you' | 'following'} props.tab
 * @param {(tab: string) => void} props.onTabChange
 */
export function Feed({ tab, onTabChange }) {
  const { t } = useTranslation('dilemmas')
  const queryClient = useQueryClient()
  const feed = useFeed(tab)
  const listRef = useRef(null)
  useScrollToTop(listRef)

  function refresh() {
    queryClient.invalidateQueries({ queryKey: dilemmaKeys.needsVotes() })
    return feed.refresh()
  }

  return (
    <DilemmaList
      ref={listRef}
      query={{ ...feed, refresh }}
      header={
        <>
          <SegmentedControl
            label={t('feed.tabsLabel')}
            options={TABS.map((value) => ({ value, label: t(`feed.${value}`) }))}
            value={tab}
            onChange={onTabChange}
          />
          {tab === 'for_you' && <NeedsVotesRow />}
        </>
      }
      empty={tab === 'for_you' ? <EmptyForYou /> : <EmptyFollowing />}
    />
  )
}

function EmptyForYou() {
  const { t } = useTranslation('dilemmas')
  const { postDilemmaAction } = useEmptyStateActions()

  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
      action={postDilemmaAction}
    />
  )
}

function EmptyFollowing() {
  const { t } = useTranslation('dilemmas')
  const { findPeopleAction } = useEmptyStateActions()

  return (
    <>
      <EmptyState
        compact
        icon="people-outline"
        title={t('feed.followingEmptyTitle')}
        message={t('feed.followingEmptyMessage')}
        action={findPeopleAction}
      />
      <SuggestedUsers />
    </>
  )
}
