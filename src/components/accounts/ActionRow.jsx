import { ListRow } from '../ui/ListRow'
import { Spinner } from '../ui/Spinner'

/**
 * A row that runs a request instead of opening a screen.
 *
 * @param {object} props - Also takes the props of ListRow.
 * @param {boolean} props.isPending - Shows a spinner and ignores presses.
 */
export function ActionRow({ isPending, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      showChevron={false}
      disabled={isPending}
      trailing={isPending ? <Spinner /> : undefined}
    />
  )
}
