import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import { radii, rankGradients } from '../../constants/theme'
import { Icon } from '../ui/Icon'

const RANK_ICONS = {
  unknown: 'leaf',
  noticed: 'eye',
  known: 'star',
  respected: 'ribbon',
  influential: 'flame',
  legendary: 'trophy',
  mythic: 'diamond',
}

/**
 * A decorative disc with the rank's gradient and icon.
 *
 * @param {object} props
 * @param {keyof typeof RANK_ICONS} props.rank
 * @param {number} props.size
 */
export function RankMedal({ rank, size }) {
  return (
    <LinearGradient
      colors={rankGradients[rank]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.medal, { width: size, height: size }]}
    >
      <Icon name={RANK_ICONS[rank]} size={Math.round(size / 2)} color="onBrand" />
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
