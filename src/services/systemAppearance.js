import { Appearance } from 'react-native'

export const systemAppearance = {
  /**
   * Sets the colour scheme of what the system draws in the app: dialogs, pickers and share sheets.
   *
   * @param {'system' | 'light' | 'dark'} appearance
   */
  set: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
}
