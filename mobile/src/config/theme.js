// app.config.js reads the same brand colours for the icon and the splash screen.
import brand from './brandColors.json'

export const colors = {
  ...brand.colors,
  text: brand.colors.header,
  textMuted: '#68635A',
  textOnHeader: '#FFFFFF',
  textMutedOnHeader: '#B9B4A8',
  headerRaised: '#47443D',
  surface: '#FFFFFF',
  fill: '#EEEAE1',
  border: '#E7E3DA',
  inputBorder: '#D5D0C4',
  selected: '#FFFBEB',
  accentSoft: '#FFE8A3',
  accentDark: '#E0A100',
  accentOverlay: 'rgba(255, 194, 26, 0.35)',
  backdrop: 'rgba(27, 26, 23, 0.55)',
  transparent: 'transparent',
  warning: '#7A5600',
  danger: '#B42318',
  success: '#06704A',
  steel: '#8A857B',
  steelOnHeader: '#58544B',
  glass: '#DCEBF2',
}

/** A text colour and its background, for badges and banners. */
export const tones = {
  warning: { color: colors.warning, backgroundColor: '#FFF3CC' },
  danger: { color: colors.danger, backgroundColor: '#FDE7E4' },
  info: { color: '#1D4ED8', backgroundColor: '#E4EDFC' },
  success: { color: colors.success, backgroundColor: '#DFF5E9' },
  neutral: { color: colors.textMuted, backgroundColor: colors.fill },
}

export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  extraBold: 'Pretendard-ExtraBold',
}

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 25 },
  navigation: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const radii = { badge: 6, button: 12, card: 14, sheet: 24, pill: 999 }
export const sizes = { touchTarget: 48, button: 56 }

export const MAX_FONT_SCALE = 1.5
