// Each weight is its own family, so no style may set fontWeight: Android would drop the font.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  displayMedium: 'SpaceGrotesk-Medium',
  displaySemiBold: 'SpaceGrotesk-SemiBold',
  displayBold: 'SpaceGrotesk-Bold',
};

export const typography = {
  display: { fontFamily: fonts.displayBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.displayBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.displaySemiBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};
