import { useTranslation } from 'react-i18next'

import { useTaggedDilemmas } from '../../hooks/search/useSearchQueries'
import { useEmptyStateActions } from '../../hooks/useEmptyStateActions'
import { DilemmaList } from '../dilemmas/DilemmaList'

/**
 * @param {object} props - Also takes the props of PagedList.
 * @param {string} props.tag - Without the #.
 */
export function TaggedDilemmaList({ tag, ...listProps }) {
  const { t } = useTranslation('search')
  const { postDilemmaAction } = useEmptyStateActions()
  const query = useTaggedDilemmas(tag)

  return (
    <DilemmaList
      query={query}
      empty={{
        compact: Boolean(listProps.header),
        icon: 'pricetag-outline',
        title: t('noDilemmas.title', { tag }),
        message: t('noDilemmas.message'),
        action: postDilemmaAction,
      }}
      {...listProps}
    />
  )
}
