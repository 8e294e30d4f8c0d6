import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useTaggedDilemmas } from '../../hooks/search/useSearchQueries'
import { DilemmaList } from '../dilemmas/DilemmaList'

/**
 * @param {object} props - Also takes the props of PagedList.
 * @param {string} props.tag - Without the #.
 */
export function TaggedDilemmaList({ tag, ...listProps }) {
  const { t } = useTranslation('search')
  const router = useRouter()
  const query = useTaggedDilemmas(tag)

  return (
    <DilemmaList
      query={query}
      empty={{
        compact: Boolean(listProps.header),
        icon: 'pricetag-outline',
        title: t('noDilemmas.title', { tag }),
        message: t('noDilemmas.message'),
        action: {
          label: t('common:postDilemma'),
          onPress: () => router.push({ pathname: '/compose', params: { tag } }),
        },
      }}
      {...listProps}
    />
  )
}
