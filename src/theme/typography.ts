import { Platform, StyleSheet } from 'react-native';

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/**
 * Each weight is a family, named after its file and PostScript name. Styles
 * never set `fontWeight`: with it, Android falls back to the system font.
 */
type FontName =
  | 'Metropolis-Medium'
  | 'Metropolis-Bold'
  | 'Metropolis-ExtraBold'
  | 'Poppins-Regular'
  | 'Poppins-Medium'
  | 'Poppins-SemiBold';

/** Metropolis has no Devanagari, and neither do some computers. */
const DEVANAGARI_FALLBACKS: Partial<Record<FontName, FontName>> = {
  'Metropolis-Medium': 'Poppins-Regular',
  'Metropolis-Bold': 'Poppins-SemiBold',
  'Metropolis-ExtraBold': 'Poppins-SemiBold',
};

function createTypeStyle(
  fontName: FontName,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  // A browser draws missing glyphs in a serif font unless a fallback is listed.
  const fontStack = [
    fontName,
    DEVANAGARI_FALLBACKS[fontName],
    'system-ui',
    'sans-serif',
  ];
  const fontFamily =
    Platform.OS === 'web' ? fontStack.filter(Boolean).join(', ') : fontName;
  return { fontFamily, fontSize, lineHeight };
}

const latinTypography = {
  display: createTypeStyle('Metropolis-ExtraBold', 32, 38),
  title: createTypeStyle('Metropolis-ExtraBold', 26, 32),
  figure: createTypeStyle('Metropolis-ExtraBold', 22, 28),
  subtitle: createTypeStyle('Metropolis-Bold', 21, 28),
  heading: createTypeStyle('Metropolis-Bold', 18, 24),
  button: createTypeStyle('Metropolis-Bold', 16, 20),
  label: createTypeStyle('Metropolis-Bold', 15, 20),
  smallLabel: createTypeStyle('Metropolis-Bold', 13, 18),
  tab: createTypeStyle('Metropolis-Bold', 11, 14),
  lead: createTypeStyle('Metropolis-Medium', 16, 22),
  body: createTypeStyle('Metropolis-Medium', 14, 20),
  caption: createTypeStyle('Metropolis-Medium', 13, 18),
  question: createTypeStyle('Poppins-Medium', 17, 27),
  largeQuestion: createTypeStyle('Poppins-Medium', 20, 30),
  option: createTypeStyle('Poppins-Medium', 16, 24),
  largeOption: createTypeStyle('Poppins-Medium', 19, 28),
  explanation: createTypeStyle('Poppins-Regular', 15, 24),
  largeExplanation: createTypeStyle('Poppins-Regular', 18, 28),
};

export type Typography = typeof latinTypography;
export type TextVariant = keyof Typography;

// Devanagari vowel signs extend above and below the letters, so lines are taller.
const devanagariTypography: Typography = {
  ...latinTypography,
  display: createTypeStyle('Poppins-SemiBold', 30, 44),
  title: createTypeStyle('Poppins-SemiBold', 25, 38),
  figure: createTypeStyle('Poppins-SemiBold', 21, 30),
  subtitle: createTypeStyle('Poppins-SemiBold', 20, 30),
  heading: createTypeStyle('Poppins-SemiBold', 18, 27),
  button: createTypeStyle('Poppins-SemiBold', 16, 24),
  label: createTypeStyle('Poppins-SemiBold', 15, 23),
  smallLabel: createTypeStyle('Poppins-SemiBold', 13, 20),
  tab: createTypeStyle('Poppins-SemiBold', 11, 17),
  lead: createTypeStyle('Poppins-Regular', 16, 25),
  body: createTypeStyle('Poppins-Regular', 14, 22),
  caption: createTypeStyle('Poppins-Regular', 13, 20),
};

// A browser applies a style sheet as class names, which costs less than inline styles.
export const typographyByLanguage = {
  en: StyleSheet.create(latinTypography),
  hi: StyleSheet.create(devanagariTypography),
};
