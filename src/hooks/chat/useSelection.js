import { useState } from 'react'

import { showToast } from '../../components/ui/Toast'

/**
 * An ordered selection of objects that have an `id`.
 *
 * @param {{ maxCount: number, limitMessage: string }} options
 */
export function useSelection({ maxCount, limitMessage }) {
  const [selectedItems, setSelectedItems] = useState([])
  const isSelected = (item) => selectedItems.some(({ id }) => id === item.id)
  const deselect = (item) => setSelectedItems((items) => items.filter(({ id }) => id !== item.id))

  function toggle(item) {
    if (isSelected(item)) deselect(item)
    else if (selectedItems.length >= maxCount) showToast(limitMessage)
    else setSelectedItems([...selectedItems, item])
  }

  return { selectedItems, isSelected, toggle, deselect }
}
