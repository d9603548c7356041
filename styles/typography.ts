/** PostScript names, which are also the file names in assets/fonts. */
const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  heading: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
};

/** Sizes before the text scale is applied. */
export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.semiBold, fontSize: 14 },
  secondary: { fontFamily: FONTS.regular, fontSize: 16 },
  label: { fontFamily: FONTS.semiBold, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 18 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 18 },
  input: { fontFamily: FONTS.regular, fontSize: 20 },
  amount: { fontFamily: FONTS.heading, fontSize: 20 },
  heading: { fontFamily: FONTS.heading, fontSize: 20 },
  title: { fontFamily: FONTS.display, fontSize: 26 },
  display: { fontFamily: FONTS.display, fontSize: 40 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const LINE_HEIGHT_RATIO = 1.3;
/** The largest scale that the layouts are tested at. */
export const MAX_TEXT_SCALE = 1.5;
