// One family name per font file: with fontWeight set, Android falls back to the system font.
export const fontFamilies = {
  title: 'Fraunces_600SemiBold',
  body: 'Literata_400Regular',
  bodyStrong: 'Literata_600SemiBold',
  annotation: 'Caveat_600SemiBold',
};

export const textPresets = {
  display: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.title, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bodyStrong, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.body, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.bodyStrong,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  annotation: { fontFamily: fontFamilies.annotation, fontSize: 21, lineHeight: 26 },
};
