import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'

/** Lays out its children as portrait tiles, four to a row. */
export function TileGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          <View style={styles.tile}>{child}</View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: { aspectRatio: 5 / 6 },
})
