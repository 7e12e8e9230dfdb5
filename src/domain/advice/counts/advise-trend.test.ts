import { parseTable } from '@test/support/create-situation';
import { createModelInputs, LEFT_RIICHI } from '@test/support/model-inputs';

import { adviseCounts } from './advise-counts';
import { adviseTrend } from './advise-trend';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import { deriveModelInputs } from '../derive-model-inputs';

function adviseDefaultTrend(overrides) {
  return adviseTrend(createModelInputs(overrides), DEFAULT_SETTINGS);
}

describe('adviseTrend', () => {
  it.each(['tenpai', 'iishanten'])('gives a later %s row the result of entering that discard', (mode) => {
    const overrides = { mode, opponents: LEFT_RIICHI };
    const { pushPlan, verdict } = adviseCounts(
      createModelInputs({ ...overrides, discardCount: 12 }),
      DEFAULT_SETTINGS,
    );

    const { rows } = adviseDefaultTrend({ ...overrides, discardCount: 9 });

    expect(rows[3]).toMatchObject({ discardCount: 12, winProbability: pushPlan.winProbability, verdict });
  });

  it('follows dama for a hand that gains nothing from a riichi', () => {
    const overrides = { discardCount: 9, assumptions: { han: 13 } };
    const { plans } = adviseCounts(createModelInputs(overrides), DEFAULT_SETTINGS);

    expect(adviseDefaultTrend(overrides).rows[0].winProbability).toBe(
      plans.find(({ action }) => action === 'dama').winProbability,
    );
  });

  it('has no win rate or verdict for a tile target', () => {
    expect(adviseDefaultTrend({ mode: 'target', discardCount: 17 })).toMatchObject({
      rows: [{ winProbability: null, verdict: null }],
      pushLimit: null,
    });
  });

  it.each([
    [{ kind: 'toEnd' }, { winningTileCount: 8 }],
    [{ kind: 'toEnd' }, { winningTileCount: 0, discardCount: 16 }],
    [{ kind: 'notNow' }, { mode: 'iishanten', opponents: LEFT_RIICHI }],
    [null, { isInRiichi: true }],
  ])('has the push limit %j for %j', (expected, overrides) => {
    expect(adviseDefaultTrend({ discardCount: 9, ...overrides }).pushLimit).toEqual(expected);
  });

  it('puts the push limit on the last row that is worth pushing', () => {
    const { rows, pushLimit } = adviseDefaultTrend({ mode: 'iishanten' });

    const { discardCount } = rows.findLast(({ verdict }) => verdict.kind === 'push');
    expect(pushLimit).toEqual({ kind: 'through', discardCount });
  });
});

describe('adviseTrend for an entered hand', () => {
  function deriveHandInputs(text) {
    return deriveModelInputs(parseTable(text), DEFAULT_SETTINGS);
  }

  it('starts with the win rate and verdict of the hand', () => {
    const inputs = deriveHandInputs('234678m234p1155z9s; turn 8');
    const verdict = { kind: 'push', marginPoints: 1234, marginRankPoints: null };

    const { rows } = adviseTrend(inputs, DEFAULT_SETTINGS, verdict);

    expect(rows[0]).toMatchObject({ winProbability: inputs.handPlan.winProbability, verdict });
  });

  it('continues from the high win rate of an honor wait without a jump', () => {
    const { rows } = adviseTrend(deriveHandInputs('234678m234p1155z9s; turn 8'), DEFAULT_SETTINGS);

    expect(rows[1].winProbability).toBeCloseTo(rows[0].winProbability, 1);
  });

  it('ends with a win rate near 0', () => {
    const { rows } = adviseTrend(deriveHandInputs('234678m357p23455s; turn 8'), DEFAULT_SETTINGS);

    expect(rows.at(-1).winProbability).toBeLessThan(0.1);
  });

  it.each([
    ['points', { marginPoints: 12_000, marginRankPoints: null }],
    ['rank points', { marginPoints: 0, marginRankPoints: 12 }],
  ])('continues from a large margin in %s with a smaller one', (_unit, margins) => {
    const inputs = deriveHandInputs('234678m357p23455s; turn 8');

    const { marginPoints } = adviseTrend(inputs, DEFAULT_SETTINGS, { kind: 'push', ...margins }).rows[3]
      .verdict;

    expect(marginPoints).toBeGreaterThan(6000);
    expect(marginPoints).toBeLessThan(12_000);
  });

  it('keeps the value of a yakuman in later turns', () => {
    const inputs = deriveHandInputs('19m159p19s1234566z; turn 12; left riichi; right riichi');

    expect(adviseTrend(inputs, DEFAULT_SETTINGS).rows[1].verdict.marginPoints).toBeGreaterThan(5000);
  });
});
