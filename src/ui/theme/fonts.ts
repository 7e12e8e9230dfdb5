import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { FontFamilyDefinition } from 'expo-font';

import { FONT_FAMILY, FONT_WEIGHTS } from './theme';

/** One family with three weights: Android selects the weight of fallback CJK glyphs by `fontWeight` alone. */
export const FONT_SOURCES: FontFamilyDefinition[] = [
  {
    fontFamily: FONT_FAMILY,
    fontDefinitions: [
      { path: Manrope_500Medium, weight: FONT_WEIGHTS.medium },
      { path: Manrope_600SemiBold, weight: FONT_WEIGHTS.semibold },
      { path: Manrope_800ExtraBold, weight: FONT_WEIGHTS.bold },
    ],
  },
];
