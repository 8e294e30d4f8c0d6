import { Pressable as NativePressable } from 'react-native'

import { defineStyles } from '../../hooks/theme/defineStyles'

/**
 * @param {object} props - Also takes the props of React Native's Pressable.
 * @param {'opacity' | 'highlight' | 'none'} [props.feedback] - `highlight` suits full-width rows.
 */
export function Pressable({ feedback = 'opacity', role = 'button', style, ...pressableProps }) {
  const styles = useStyles()

  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  )
}

const useStyles = defineStyles((colors) => ({
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressedOverlay },
}))
