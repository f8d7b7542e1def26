export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  titleLarge: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.45 },
  headline: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  subhead: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.15 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** For controls that share a row, where a larger word would break, and for bars that do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** For text in a control of fixed size, such as a tab or a count badge. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
