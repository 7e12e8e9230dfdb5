import { findRankPointPreset } from './rank-point-presets';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

describe('findRankPointPreset', () => {
  it('recognizes the default rules', () => {
    expect(findRankPointPreset(DEFAULT_GAME_RULES).id).toBe('placesOnly');
  });

  it.each([{ rankPoints: [15, 5, -5, -20] }, { rankPoints: [75, 30, 0, -105], isScoreCounted: true }])(
    'is null after the edit %j',
    (edit) => {
      expect(findRankPointPreset({ ...DEFAULT_GAME_RULES, ...edit })).toBeNull();
    },
  );
});
