export const palettes = {
  light: {
    brand: '#0A5C55',
    onBrand: '#FFFFFF',
    onBrandSecondary: '#D7F2EB',
    brandOverlay: 'rgba(255, 255, 255, 0.14)',
    primary: '#0A6B62',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D7F2EB',
    resultFill: '#9FE0D1',
    otherResultFill: '#D8E0DE',
    surfaceVariant: '#EDF2F1',
    background: '#F2F5F4',
    surface: '#FFFFFF',
    text: '#14211F',
    textSecondary: '#566663',
    outline: '#DFE6E4',
    auraContainer: '#FFEFC7',
    aura: '#7A4B00',
    auraBar: '#F2A81D',
    error: '#C2362B',
    onError: '#FFFFFF',
    errorContainer: '#FDEEEC',
    online: '#1FA750',
    pressedOverlay: 'rgba(20, 33, 31, 0.07)',
    scrim: 'rgba(6, 14, 13, 0.55)',
    mediaBackground: '#000000',
    onMedia: '#FFFFFF',
  },
  dark: {
    brand: '#0E4F49',
    onBrand: '#FFFFFF',
    onBrandSecondary: '#D7F2EB',
    brandOverlay: 'rgba(255, 255, 255, 0.14)',
    primary: '#6FDCC8',
    onPrimary: '#06211E',
    primaryContainer: '#173B36',
    resultFill: '#1F5F56',
    otherResultFill: '#344240',
    surfaceVariant: '#232E2C',
    background: '#0D1312',
    surface: '#182120',
    text: '#E9F1EF',
    textSecondary: '#9BAEAA',
    outline: '#2A3634',
    auraContainer: '#3D2E0C',
    aura: '#FFD27A',
    auraBar: '#F2A81D',
    error: '#FF8A7E',
    onError: '#3A0A05',
    errorContainer: '#3D1C18',
    online: '#3DD473',
    pressedOverlay: 'rgba(233, 241, 239, 0.08)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    mediaBackground: '#000000',
    onMedia: '#FFFFFF',
  },
}

export const rankGradients = {
  unknown: ['#6B7775', '#56615F'],
  noticed: ['#187A4F', '#0F7566'],
  known: ['#2273C9', '#3F5BC4'],
  respected: ['#6A4BD0', '#8A3FA8'],
  influential: ['#C2367A', '#C2412D'],
  legendary: ['#A86000', '#9A5B00'],
  mythic: ['#0F7566', '#8A3FA8'],
}

/** Backgrounds for avatars without a picture. White text has a contrast of at least 4.5 on each. */
export const avatarColors = ['#B5472B', '#3F5BC4', '#8A3FA8', '#9A5B00', '#0F7566', '#B3386B']

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = { picture: 14, card: 20, bubble: 20, sheet: 28, pill: 999 }

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(6, 33, 30, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(6, 33, 30, 0.22)' },
}

export const MIN_TOUCH_TARGET = 44
export const CONTROL_HEIGHT = 48
export const HEADER_HEIGHT = 56

/**
 * Each weight and style is its own family. For a font loaded at run time, Android answers
 * `fontWeight` and `fontStyle` with the system font.
 */
export const fonts = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
  wordmark: 'Pacifico_400Regular',
}

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  question: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
}

/** The largest system font scale that each variant follows. Reading text scales the furthest. */
export const fontScaleCaps = {
  display: 1.3,
  title: 1.3,
  question: 1.6,
  heading: 1.4,
  subheading: 1.6,
  button: 1.4,
  body: 2,
  bodyStrong: 2,
  caption: 1.8,
  captionStrong: 1.5,
  badge: 1.2,
}
