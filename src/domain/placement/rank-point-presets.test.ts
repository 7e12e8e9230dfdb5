import { findRankPointPreset, RANK_POINT_PRESETS } from './rank-point-presets';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

it.each(RANK_POINT_PRESETS)('gives fewer rank points for each lower place in $id', ({ rankPoints }) => {
  const [first, second, third, fourth] = rankPoints;

  expect(Math.min(first - second, second - third, third - fourth)).toBeGreaterThan(0);
});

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
