import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const FONT_SOURCES = { Manrope_500Medium, Manrope_600SemiBold, Manrope_800ExtraBold };

/** One family for each weight: Android ignores `fontWeight` on a font that is loaded at run time. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;
