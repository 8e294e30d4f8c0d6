import memoize from 'lodash/memoize'
import { StyleSheet } from 'react-native'

import { useTheme } from './useTheme'

/**
 * Returns a hook for a themed style sheet. The sheet is built once per palette and shared by all
 * instances of the component.
 *
 * @param {(colors: object) => object} buildStyles
 */
export function defineStyles(buildStyles) {
  const getStyleSheet = memoize((colors) => StyleSheet.create(buildStyles(colors)))

  return function useStyles() {
    return getStyleSheet(useTheme().colors)
  }
}
