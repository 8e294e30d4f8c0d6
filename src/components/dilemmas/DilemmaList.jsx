import { PagedList } from '../ui/PagedList'
import { DilemmaCard } from './DilemmaCard'
import { DilemmaSkeleton } from './DilemmaSkeleton'

const renderCard = ({ item }) => <DilemmaCard dilemma={item} />
// Cells are recycled among cards of the same kind, which have the same views and a similar height.
const getCardKind = ({ media }) => media[0]?.kind ?? 'text'

/** @param {object} props - The props of PagedList, except `renderItem` and `skeleton`. */
export function DilemmaList(props) {
  return (
    <PagedList
      renderItem={renderCard}
      getItemType={getCardKind}
      skeleton={<DilemmaSkeleton />}
      {...props}
    />
  )
}
