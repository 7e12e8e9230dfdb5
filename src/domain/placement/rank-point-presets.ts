import { isDeepEqual } from 'remeda';

import type { GameRules } from '../rules/game-rules';

type RankPointRules = Pick<GameRules, 'rankPoints' | 'isScoreCounted'>;

type RankPointPresetId =
  'placesOnly' | 'wrc' | 'mLeague' | 'mahjongSoulGold' | 'mahjongSoulJade' | 'tenhouTokujou';
export type RankPointPreset = RankPointRules & { id: RankPointPresetId };

/** The online presets are for East–South games at Expert 2, Master 2 and 5 dan. */
export const RANK_POINT_PRESETS: RankPointPreset[] = [
  { id: 'placesOnly', rankPoints: [15, 5, -5, -15], isScoreCounted: false },
  { id: 'wrc', rankPoints: [15, 5, -5, -15], isScoreCounted: true },
  { id: 'mLeague', rankPoints: [50, 10, -10, -30], isScoreCounted: true },
  { id: 'mahjongSoulGold', rankPoints: [95, 45, -5, -115], isScoreCounted: true },
  { id: 'mahjongSoulJade', rankPoints: [125, 60, -5, -195], isScoreCounted: true },
  { id: 'tenhouTokujou', rankPoints: [75, 30, 0, -105], isScoreCounted: false },
];

/** The preset that equals `rules`, or `null` for custom rank points. */
export function findRankPointPreset({ rankPoints, isScoreCounted }: RankPointRules): RankPointPreset | null {
  return (
    RANK_POINT_PRESETS.find(
      (preset) => preset.isScoreCounted === isScoreCounted && isDeepEqual(preset.rankPoints, rankPoints),
    ) ?? null
  );
}
