import { adviseTable, findPlan, formatPlanKey } from '@test/support/advise-table';
import { createSituation, parseTable } from '@test/support/create-situation';

import { adviseHand } from './advise-hand';
import { findSelectedPlan } from './find-selected-plan';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { setAssumptions, setUnseenOverride } from '../situation/commands/calculator';

const TENPAI = '234678m357p23455s; seat W; turn 9';
const RIICHI_PILE = 'left riichi 4z9m1s6z2m9s7p1z';

const listPlanKeys = (text) => adviseTable(text).plans.map(formatPlanKey);

describe('an incomplete hand', () => {
  it('has no plan and no verdict', () => {
    const situation = createSituation({ hand: { concealedTiles: ['1m', '2m'] } });

    expect(adviseHand(situation, DEFAULT_SETTINGS)).toMatchObject({ plans: [], verdict: null });
  });
});

describe('a 13-tile hand', () => {
  it('has plans that name no tile', () => {
    expect(listPlanKeys('234678m34p23455s; turn 6')).toEqual(['riichi', 'dama', 'fold']);
  });

  it('risks no present discard', () => {
    expect(findPlan(`234678m34p23455s; turn 9; ${RIICHI_PILE}`, 'dama').discardRisk).toBe(0);
  });
});

describe('a 14-tile hand', () => {
  it('scores each wait with the riichi of its plan', () => {
    expect(findPlan(TENPAI, 'riichi 7p').waits).toMatchObject([
      { tile: '4p', liveCount: 4, ron: { totalPoints: 2600 }, tsumo: { totalPoints: 4000 } },
    ]);
  });

  it('is neither a win nor of assumed value', () => {
    expect(adviseTable(TENPAI)).toMatchObject({ win: null, isValueAssumed: false });
  });

  it('lists a discard that goes back to one-shanten', () => {
    expect(findPlan(TENPAI, 'push 5p').shanten).toBe(1);
  });

  it('lists only the discards that keep two-shanten', () => {
    expect(
      listPlanKeys('12378m45p3499s134z; turn 5')
        .filter((key) => key.startsWith('push'))
        .sort(),
    ).toEqual(['push 1z', 'push 3z', 'push 4z']);
  });

  it('reports the mean final wait at one-shanten', () => {
    expect(findPlan('23m23p456789s1134z; turn 9', 'push 3z').finalWaitTileCount).toBe(8);
  });

  it('offers no riichi on the last discard', () => {
    expect(listPlanKeys('234678m357p23455s; turn 17').slice(0, 2)).toEqual(['dama 3p', 'dama 7p']);
  });

  it('offers no riichi on a dead wait', () => {
    expect(listPlanKeys(`${TENPAI}; seen 4444p`)).not.toContain('riichi 7p');
  });

  it('offers a riichi after a closed kan', () => {
    expect(listPlanKeys('234678m357p55s (1111z); turn 9')).toContain('riichi 7p');
  });
});

describe('a complete hand', () => {
  it('is scored on its last tile', () => {
    expect(adviseTable('234678m35p23455s+4p; turn 9').win).toMatchObject({
      winningTile: '4p',
      ron: { totalPoints: 1300 },
      tsumo: { totalPoints: 2000 },
    });
  });

  it('is scored with its riichi', () => {
    expect(adviseTable('234678m35p23455s+4p; turn 9; riichi').win.ron.totalPoints).toBe(2600);
  });

  it('scores nothing without a yaku', () => {
    expect(adviseTable('234m78p99s9p [123s] [456p]; turn 9').win.tsumo.totalPoints).toBe(0);
  });

  it('lists its discards as furiten', () => {
    expect(findPlan('234m78p99s9p [123s] [456p]; turn 9', 'dama 9p').tags).toEqual(['noYaku', 'furiten']);
  });
});

describe('a hand with implied melds', () => {
  it('is marked as assumed', () => {
    expect(adviseTable('234m46p22s1z; turn 9').isValueAssumed).toBe(true);
  });

  it('cannot declare riichi', () => {
    expect(listPlanKeys('234m46p22s1z; turn 9')).not.toContain('riichi 1z');
  });

  it('is worth more at more assumed han', () => {
    const adviseWithHan = (han) =>
      adviseHand(setAssumptions(parseTable('234m46p22s1z; turn 9'), { han }), DEFAULT_SETTINGS).plans[0];

    expect(adviseWithHan(4).expectedPoints).toBeGreaterThan(adviseWithHan(1).expectedPoints + 2000);
  });
});

describe('a hand in riichi', () => {
  it('can only discard its draw, whatever the danger', () => {
    expect(listPlanKeys('234678m35p23455s+5m; turn 12; riichi; left riichi; right riichi')).toEqual([
      'riichi 5m',
    ]);
  });

  it('has no verdict to decide', () => {
    expect(adviseTable('234678m35p23455s; turn 12; riichi').verdict.kind).toBe('inRiichi');
  });
});

describe('a hand just after a call', () => {
  it('has no plan, not even Fold, that discards a swap tile', () => {
    const text = '14m9p55z [777z] [678s] [123m]; turn 9; from - - left; called 1m; right riichi 1m4m';

    expect(new Set(adviseTable(text).plans.map(({ discardTile }) => discardTile))).toEqual(
      new Set(['9p', '5z']),
    );
  });
});

describe('a hand beyond three-shanten', () => {
  it('discards a guest wind before a value honor', () => {
    expect(listPlanKeys('1348m2569p377s147z; turn 1')[0]).toBe('push 4z');
  });

  it('keeps a lone dora', () => {
    expect(listPlanKeys('1348m2569p377s147z; turn 1; dora 4z').slice(0, 3)).not.toContain('push 4z');
  });

  it('cannot win if its melds rule out every yaku', () => {
    expect(findPlan('158m259p3z [123s] [789p]; seat S; turn 3', 'push').winProbability).toBe(0);
  });
});

describe('red fives', () => {
  it('discards the plain copy of a five', () => {
    expect(listPlanKeys('234678m405p23499s; turn 6')[0]).toBe('riichi 5p');
  });

  it.each([
    [true, 3900],
    [false, 2000],
  ])('with hasRedFives %s, scores a ron of %i', (hasRedFives, expected) => {
    const plan = findPlan('234678m405p23499s; turn 6', 'riichi 5p', { gameRules: { hasRedFives } });

    expect(plan.waits[0].ron.totalPoints).toBe(expected);
  });
});

describe('tags', () => {
  it.each([
    ['a closed dama without a yaku', '123678m13p23499s1z', 'dama 1z', ['noYaku']],
    ['the riichi of that hand', '123678m13p23499s1z', 'riichi 1z', []],
    ['tanyao on one side', '234m78p55s4z [234s] [456p]', 'dama 4z', ['oneSidedYaku']],
    ['an open one-shanten without a yaku', '23m78p99s34z [123s] [456p]', 'push 4z', ['noYaku']],
    ['a one-shanten with tanyao on some waits', '34m78p55s34z [234s] [456p]', 'push 4z', ['oneSidedYaku']],
    ['a final wait on the present discard', '234678m357p23455s', 'push 2m', ['furiten']],
  ])('describe %s', (_hand, text, planKey, expected) => {
    expect(findPlan(`${text}; turn 12`, planKey).tags).toEqual(expected);
  });
});

describe('Fold', () => {
  it('names a tile in the pile of the threat', () => {
    expect(listPlanKeys(`${TENPAI}; left riichi 4z9m1s6z8m`)).toContain('fold 8m');
  });

  it('counts the tiles that are safe against every threat', () => {
    expect(findPlan(`${TENPAI}; left riichi 5s8m; right riichi 5s2m`, 'fold 5s').safeTileCount).toBe(2);
  });

  it('names no tile while a threat has no entered discards', () => {
    expect(listPlanKeys(`${TENPAI}; ${RIICHI_PILE}; right suspected`)).toContain('fold');
  });

  it('is best for a distant hand against a riichi', () => {
    expect(listPlanKeys('1348m2569p377s147z; turn 9; left riichi')[0]).toBe('fold');
  });

  it('is not best for an early two-shanten hand without a threat', () => {
    expect(adviseTable('405m4579p34459s77z; seat S; turn 6').plans[0].action).toBe('push');
  });
});

describe('manual counts and settings', () => {
  const getWinRate = (text, settings) => findPlan(text, 'riichi 7p', settings).winProbability;

  it('wins more often among fewer unseen tiles', () => {
    const { plans } = adviseHand(setUnseenOverride(parseTable(TENPAI), 40), DEFAULT_SETTINGS);

    expect(plans[0].winProbability).toBeGreaterThan(getWinRate(TENPAI) + 0.1);
  });

  it('wins less often with a shorter wall', () => {
    expect(getWinRate(`${TENPAI}; wall 8`)).toBeLessThan(getWinRate(TENPAI) - 0.1);
  });

  it('wins more often at a higher release coefficient', () => {
    const settings = { coefficients: { normal: { release: 0.9 } } };

    expect(getWinRate(TENPAI, settings)).toBeGreaterThan(getWinRate(TENPAI) + 0.1);
  });

  it('has no open tanyao if the rules forbid it', () => {
    const plan = findPlan('234m67p55s4z [234s] [456p]; turn 9', 'dama 4z', {
      gameRules: { allowsOpenTanyao: false },
    });

    expect(plan).toMatchObject({ tags: ['noYaku'], winProbability: 0 });
  });
});

describe('findSelectedPlan', () => {
  it.each([
    ['the named plan', { action: 'dama', discardTile: '3p' }, 'dama 3p'],
    ['the best plan without a key', null, 'riichi 7p'],
    [
      'the best plan for a key that the hand does not offer',
      { action: 'dama', discardTile: '9p' },
      'riichi 7p',
    ],
  ])('returns %s', (_behavior, key, expected) => {
    expect(formatPlanKey(findSelectedPlan(adviseTable(`${TENPAI}; ${RIICHI_PILE}`), key))).toBe(expected);
  });
});
