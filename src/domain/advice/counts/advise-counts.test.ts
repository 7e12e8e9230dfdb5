import { mergeDeep } from 'remeda';

import { createModelInputs, LEFT_RIICHI } from '@test/support/model-inputs';

import { adviseCounts } from './advise-counts';
import { DEFAULT_SETTINGS } from '../../settings/settings';

const ALL_FOLDED = ['folded', 'folded', 'folded'];
const LONE_RIICHI = ['riichi', 'folded', 'folded'];
const AGAINST_RIICHI = { discardCount: 9, winningTileCount: 6, opponents: LEFT_RIICHI };

function getAdvice(overrides, coefficients = {}) {
  return adviseCounts(createModelInputs(overrides), mergeDeep(DEFAULT_SETTINGS, { coefficients }));
}

function listActions(overrides) {
  return getAdvice(overrides).plans.map((plan) => plan.action);
}

function findPlan(action, overrides, coefficients) {
  return getAdvice(overrides, coefficients).plans.find((plan) => plan.action === action);
}

describe('the plans', () => {
  it('are ranked best first', () => {
    expect(listActions(AGAINST_RIICHI)).toEqual(['riichi', 'dama', 'fold']);
  });

  it('are push and fold for iishanten', () => {
    expect(listActions({ mode: 'iishanten' })).toEqual(['push', 'fold']);
  });

  it('do not exist for a tile target', () => {
    expect(getAdvice({ mode: 'target' })).toBeNull();
  });

  it.each([
    ['an open hand', { assumptions: { isOpen: true } }],
    ['a hand without a draw left', { discardCount: 17 }],
    ['a hand without winning tiles', { winningTileCount: 0 }],
    ['a player with 900 points', { round: { scores: { player: 900 } } }],
  ])('do not include riichi for %s', (_title, overrides) => {
    expect(listActions(overrides).toSorted()).toEqual(['dama', 'fold']);
  });

  it('give six tiles at discard 9 about a 40% win rate against a riichi', () => {
    expect(getAdvice(AGAINST_RIICHI).pushPlan.winProbability).toBeCloseTo(0.41, 1);
  });

  it('win over 15 points more often on honors than on as many middle tiles', () => {
    const getWinRate = (waitKind) =>
      findPlan('riichi', { discardCount: 8, assumptions: { waitKind } }).winProbability;

    expect(getWinRate('honor') - getWinRate('middle')).toBeGreaterThan(0.15);
  });

  it('let a dead dama pass one safe tile and then fold', () => {
    const overrides = {
      discardCount: 6,
      winningTileCount: 0,
      opponents: LEFT_RIICHI,
      assumptions: { discardClass: 'safe' },
    };

    expect(findPlan('dama', overrides).expectedPoints).toBeGreaterThan(
      findPlan('fold', overrides).expectedPoints,
    );
  });

  it('let a fold deal in with a quarter of the average risk on its third discard', () => {
    const tileRate = 5.2 / 62;
    const turnSurvival = (1 - tileRate) * (1 - 2 * 0.08 * tileRate);

    const { outcomes } = findPlan('fold', { discardCount: 15, opponents: LONE_RIICHI });

    expect(outcomes.dealIn).toBeCloseTo((turnSurvival ** 2 * tileRate) / 4, 12);
  });
});

describe('a player in riichi', () => {
  const unfavorableRiichi = {
    isInRiichi: true,
    discardCount: 9,
    winningTileCount: 1,
    opponents: ['riichi', 'riichi', 'normal'],
    assumptions: { han: 0 },
  };

  it('is never told to fold', () => {
    expect(getAdvice(unfavorableRiichi)).toMatchObject({
      plans: [{ action: 'riichi' }],
      verdict: { kind: 'inRiichi' },
      minPushHan: null,
    });
  });

  it('does not pay the stick again', () => {
    const plan = findPlan('riichi', { isInRiichi: true, winningTileCount: 0, opponents: ALL_FOLDED });

    expect(plan.expectedPoints).toBeCloseTo(3000, 9);
  });
});

describe('the assumed hand', () => {
  it('counts the han of a riichi once', () => {
    expect(getAdvice({ assumptions: { han: 1 } }).handPoints).toEqual({ dama: 1000, riichi: 2000 });
  });

  it('scores seven pairs with 25 fu', () => {
    expect(getAdvice({ assumptions: { fu: 25 } }).handPoints).toEqual({ dama: 1600, riichi: 3200 });
  });

  it('has no riichi value if it is open', () => {
    expect(getAdvice({ seat: 'east', assumptions: { isOpen: true } }).handPoints).toEqual({
      dama: 2900,
      riichi: null,
    });
  });

  it.each([{ han: 0 }, { hasYaku: false }])('cannot ron in dama with %j', (assumptions) => {
    expect(findPlan('dama', { assumptions }).outcomes.ron).toBe(0);
  });

  it('can ron with riichi as its only yaku', () => {
    expect(findPlan('riichi', { assumptions: { han: 0 } }).outcomes.ron).toBeGreaterThan(0.2);
  });

  it('cannot win if it is open and has no yaku', () => {
    expect(findPlan('dama', { assumptions: { isOpen: true, hasYaku: false } }).winProbability).toBe(0);
  });

  it('cannot ron in furiten', () => {
    expect(findPlan('riichi', { assumptions: { isFuriten: true } }).outcomes.ron).toBe(0);
  });
});

describe('the verdict', () => {
  it.each(['safe', 'honorTwoVisible', 'nonSuji2378'])(
    'folds iishanten without draws and with a %s tile',
    (discardClass) => {
      expect(
        getAdvice({ mode: 'iishanten', discardCount: 17, assumptions: { discardClass } }).verdict.kind,
      ).toBe('fold');
    },
  );

  it.each([13, 14, 15, 16])('folds a poor iishanten at discard %i without any threat', (discardCount) => {
    const overrides = {
      mode: 'iishanten',
      discardCount,
      acceptanceTileCount: 4,
      assumptions: { han: 1, discardClass: 'nonSuji456' },
    };

    expect(getAdvice(overrides).verdict.kind).toBe('fold');
  });

  it('keeps a tenpai that cannot win near the draw', () => {
    expect(getAdvice({ discardCount: 16, winningTileCount: 0 }).verdict.kind).toBe('keepTenpai');
  });
});

describe('the risk of the present discard', () => {
  it('is the danger weight over the unseen tiles against one riichi', () => {
    expect(getAdvice({ discardCount: 9, opponents: LONE_RIICHI }).discardRisks).toMatchObject({
      safe: 0,
      suji19: expect.closeTo(1.6 / 86, 12),
      nonSuji456: expect.closeTo(11.2 / 86, 12),
    });
  });

  it('ignores a manual unseen count', () => {
    const { pushPlan } = getAdvice({ discardCount: 9, opponents: LONE_RIICHI, unseenOverride: 20 });

    expect(pushPlan.discardRisk).toBeCloseTo(7.8 / 86, 12);
  });

  it('is the whole deal-in rate on the last discard', () => {
    const { pushPlan } = getAdvice({ discardCount: 17 });

    expect(pushPlan.outcomes.dealIn).toBeCloseTo(pushPlan.discardRisk, 12);
  });
});

describe('an edited coefficient', () => {
  const lastDiscard = { discardCount: 17, opponents: LONE_RIICHI };

  it('shifts the tsumo rate by the change in hazard', () => {
    const { outcomes } = findPlan('fold', lastDiscard, { riichi: { hazard: 0.16 } });

    expect(outcomes.opponentTsumo).toBeCloseTo(5.2 / 54 + 0.1, 12);
  });

  it('shifts the release rate by the change in release', () => {
    const { outcomes } = findPlan('fold', lastDiscard, { folded: { release: 0.3 } });

    expect(outcomes.otherRon).toBeCloseTo((1 - 5.2 / 54) * 2 * (0.08 + 0.2) * (5.2 / 54), 12);
  });

  it('stops every ron once the release rates reach 0', () => {
    expect(findPlan('dama', { opponents: ALL_FOLDED }, { folded: { release: 0 } }).outcomes.ron).toBe(0);
  });

  it('scales each tile by the change in the deal-in risk of an average one', () => {
    expect(getAdvice(lastDiscard, { riichi: { dealIn: 0.18 } }).discardRisks).toMatchObject({
      safe: 0,
      nonSuji2378: expect.closeTo(1.5 * (5.2 / 54 + 0.1), 12),
    });
  });
});

describe('with scores', () => {
  const round = { wind: 'south', number: 4, scores: { player: 42000, left: 31000, across: 15000 } };

  it('keeps a leader dama in the last round when only the place counts', () => {
    const settings = mergeDeep(DEFAULT_SETTINGS, { gameRules: { isScoreCounted: false } });
    const inputs = createModelInputs({ seat: 'west', discardCount: 8, winningTileCount: 6, round });

    expect(adviseCounts(inputs, settings).plans[0].action).toBe('dama');
  });

  it('has no placement while the seat is unknown', () => {
    expect(getAdvice({ round }).pushPlan.placement).toBeNull();
  });
});
