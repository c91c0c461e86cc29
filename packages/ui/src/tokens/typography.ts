import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';

export const fontSources = { Fredoka_600SemiBold, Lexend_400Regular, Lexend_600SemiBold };

// Android does not select a custom font by `fontWeight`, so each weight is its own family.
export const fontFamilies = {
  heading: 'Fredoka_600SemiBold',
  regular: 'Lexend_400Regular',
  strong: 'Lexend_600SemiBold',
} as const;

/** Fredoka lacks letters such as Ş and ř, so text that a user typed takes a Lexend variant. */
export const textStyles = {
  display: { fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamilies.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24 },
  name: { fontFamily: fontFamilies.strong, fontSize: 24, lineHeight: 32 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
