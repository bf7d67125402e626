/** PostScript names, which are also the font file names that Android uses. */
export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
} as const;

export const MAX_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  hero: {
    fontFamily: FONT_FAMILY.extrabold,
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1.5,
  },
  display: {
    fontFamily: FONT_FAMILY.extrabold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21},
  captionStrong: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 13,
    lineHeight: 18,
  },
  caption: {fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
