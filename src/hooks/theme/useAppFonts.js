import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular'
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic'
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold'
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold'
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold'
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'

import { fonts } from '../../constants/theme'

const fontSources = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.italic]: Figtree_400Regular_Italic,
  [fonts.semiBold]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  [fonts.extraBold]: Figtree_800ExtraBold,
  [fonts.wordmark]: Pacifico_400Regular,
  ...Ionicons.font,
}

/** Loads the bundled fonts. Returns true once loading has settled; a failure leaves the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(fontSources)
  return isLoaded || error !== null
}
