import { render, screen } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { PagedList } from '../../../src/components/ui/PagedList'
import { Text } from '../../../src/components/ui/Text'
import { flushUpdates } from '../../support/time'

const renderItem = ({ item }) => <Text>{item.id}</Text>

function List({ ids }) {
  const query = { items: ids.map((id) => ({ id })), data: {}, isRefreshing: false }
  return <PagedList query={query} renderItem={renderItem} />
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent)
}

test.each([
  ['has unmounted', ['first']],
  ['has a lower index', ['second']],
])('a late layout event of a cell that %s does not throw', async (_description, remainingIds) => {
  render(<List ids={['first', 'second']} />, { wrapper: SafeAreaProvider })
  await flushUpdates()
  const onLayout = findLayoutHandler(screen.getByText('second'))

  screen.rerender(<List ids={remainingIds} />)
  await flushUpdates()

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow()
})
