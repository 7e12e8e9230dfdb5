import { type Coefficients, DEFAULT_COEFFICIENTS } from '../odds/coefficients';
import { DEFAULT_GAME_RULES, type GameRules } from '../rules/game-rules';

export const LANGUAGE_SETTINGS = ['system', 'en', 'ja', 'zh-Hans', 'zh-Hant', 'ko'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const FOLD_THRESHOLD_RANGE = { min: 0, max: 100 };

/** The settings that results depend on. */
export type ModelSettings = { coefficients: Coefficients; gameRules: GameRules };

export type Settings = ModelSettings & {
  /** Net win rate, in whole percent, below which Trend marks a row. */
  foldThreshold: number;
  language: (typeof LANGUAGE_SETTINGS)[number];
  theme: (typeof THEME_SETTINGS)[number];
  haptics: boolean;
  /** `null` follows the language: labels are shown except in Japanese and Chinese. */
  showTileLabels: boolean | null;
};

export const DEFAULT_SETTINGS: Settings = {
  foldThreshold: 20,
  coefficients: DEFAULT_COEFFICIENTS,
  gameRules: DEFAULT_GAME_RULES,
  language: 'system',
  theme: 'system',
  haptics: true,
  showTileLabels: null,
};
