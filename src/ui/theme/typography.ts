import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

export const FONT_ASSETS = { Barlow_400Regular, Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold };

export const fonts = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
} as const;

export type TextVariant = keyof typeof typography;
