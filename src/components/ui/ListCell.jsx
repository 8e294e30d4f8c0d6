import { useCallback, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws when a layout event arrives for
 * an index that the list has lost meanwhile (https://github.com/Shopify/flash-list/issues/2291), so
 * an event goes to the cell's current handler, and nowhere once the cell has unmounted.
 */
export function ListCell({ index: _index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null)
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = null
    }
  }, [onLayout])
  const handleLayout = useCallback((event) => onLayoutRef.current?.(event), [])

  return <View {...viewProps} onLayout={handleLayout} />
}
