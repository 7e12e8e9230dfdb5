import { mapValues } from 'remeda';

import { createModelInputs, LEFT_RIICHI } from '@test/support/model-inputs';
import { findBestPoints, pushToEnd } from '@test/support/round-reference';

import { adviseCounts } from './advise-counts';
import { DEFAULT_SETTINGS } from '../../settings/settings';

const OPPONENT_LISTS = [
  ['normal', 'normal', 'normal'],
  LEFT_RIICHI,
  ['normal', 'riichi', 'riichi'],
  ['folded', 'suspected', 'normal'],
].map((opponents) => ({ opponents }));

function findPlan(overrides, action) {
  const { plans } = adviseCounts(createModelInputs({ seat: 'west', ...overrides }), DEFAULT_SETTINGS);
  return plans.find((plan) => plan.action === action);
}

describe.each(OPPONENT_LISTS)('Tenpai against $opponents', ({ opponents }) => {
  const table = { opponents, discardCount: 9, winningTileCount: 4 };

  it.each(['riichi', 'dama', 'fold'])('gives %s the outcomes of a forward calculation', (action) => {
    const expected = mapValues(pushToEnd(table, action).outcomes, (value) => expect.closeTo(value, 9));

    expect(findPlan(table, action).outcomes).toEqual(expected);
  });

  it.each(['riichi', 'fold'])('gives %s the points of a forward calculation', (action) => {
    expect(findPlan(table, action).expectedPoints).toBeCloseTo(pushToEnd(table, action).expectedPoints, 6);
  });

  it('gives dama the points of the best of all strategies', () => {
    const lateTable = { opponents, discardCount: 14, winningTileCount: 1 };

    expect(findPlan(lateTable, 'dama').expectedPoints).toBeCloseTo(findBestPoints(lateTable, 'dama'), 6);
  });
});

// Trying every strategy is slow, so this runs without a threat and against one riichi only.
describe.each(OPPONENT_LISTS.slice(0, 2))('Iishanten against $opponents', ({ opponents }) => {
  it('gives push the points of the best of all strategies', () => {
    const table = { opponents, discardCount: 15, acceptanceTileCount: 20, winningTileCount: 4 };

    const plan = findPlan({ ...table, mode: 'iishanten', finalWaitTileCount: 4 }, 'push');

    expect(plan.expectedPoints).toBeCloseTo(findBestPoints(table, 'iishanten'), 6);
  });
});
