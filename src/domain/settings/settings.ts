import { type Coefficients, DEFAULT_COEFFICIENTS } from '../odds/coefficients';

export const LANGUAGE_SETTINGS = ['system', 'en', 'ja', 'zh-Hans', 'zh-Hant', 'ko'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const FOLD_THRESHOLD_RANGE = { min: 0, max: 100 };

export type Settings = {
  /** Net win rate, in whole percent, below which Trend marks a row. */
  foldThreshold: number;
  coefficients: Coefficients;
  language: (typeof LANGUAGE_SETTINGS)[number];
  theme: (typeof THEME_SETTINGS)[number];
  haptics: boolean;
  /** `null` follows the language: labels are shown except in Japanese and Chinese. */
  showTileLabels: boolean | null;
};

export const DEFAULT_SETTINGS: Settings = {
  foldThreshold: 20,
  coefficients: DEFAULT_COEFFICIENTS,
  language: 'system',
  theme: 'system',
  haptics: true,
  showTileLabels: null,
};
