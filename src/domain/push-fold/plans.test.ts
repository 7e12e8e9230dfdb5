import { createInputs } from '@test/support/create-inputs';

import { runFoldPlan, runPushPlan } from './plans';

/** Nobody else can win and the player cannot ron, so only the player's own draws decide the round. */
function runUnopposedPush(overrides) {
  const opponents = ['folded', 'folded', 'folded'];
  return runPushPlan(createInputs({ opponents, isTsumoOnly: true, unseenOverride: 40, ...overrides }));
}

describe('runPushPlan', () => {
  it('draws a winning tile at a constant rate', () => {
    const { outcomes } = runUnopposedPush({ discardCount: 15, winningTileCount: 4 });

    expect(outcomes.tsumo).toBeCloseTo(0.1 + 0.9 * 0.1, 12);
  });

  it('needs one draw for tenpai and another for the win from iishanten', () => {
    const tileCounts = { acceptanceTileCount: 10, finalWaitTileCount: 6 };

    const { outcomes } = runUnopposedPush({ mode: 'iishanten', discardCount: 15, ...tileCounts });

    expect(outcomes.tsumo).toBeCloseTo((10 / 40) * (6 / 36), 12);
  });

  it('pays the riichi stick', () => {
    const { nonWinPoints } = runUnopposedPush({ discardCount: 16, winningTileCount: 4 });

    expect(nonWinPoints).toBeCloseTo(0.9 * 3000 - 1000, 9);
  });

  it.each([
    ['winning tiles', { winningTileCount: 0 }],
    ['draws', { discardCount: 17 }],
  ])('declares no riichi without %s', (_title, overrides) => {
    expect(runUnopposedPush(overrides).nonWinPoints).toBe(3000);
  });

  it('rejects target mode', () => {
    expect(() => runPushPlan(createInputs({ mode: 'target' }))).toThrow(
      'inputs.mode must be "tenpai" or "iishanten", received "target"',
    );
  });
});

describe('runFoldPlan', () => {
  const opponents = ['riichi', 'folded', 'folded'];

  it('neither wins nor deals in', () => {
    const { outcomes } = runFoldPlan(createInputs({ discardCount: 8, opponents }));

    expect(outcomes).toMatchObject({ tsumo: 0, ron: 0, dealIn: 0 });
  });

  it('costs only the draw payment when no draw remains', () => {
    expect(runFoldPlan(createInputs({ discardCount: 17, opponents })).nonWinPoints).toBe(-1000);
  });
});
