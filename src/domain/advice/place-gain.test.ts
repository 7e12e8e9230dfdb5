import { fromKeys } from 'remeda';

import { createSituation } from '@test/support/create-situation';
import { createHand } from '@test/support/hand-notation';

import { findPlaceGain } from './place-gain';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';
import { scoreHand } from '../scoring/score-hand';

/** The player is North, 4,700 behind the dealer on the right. */
const LAST_ROUND = {
  wind: 'south',
  number: 4,
  scores: { player: 30000, left: 20000, across: 15300, right: 34700 },
};

function findGain(handText, winningTile, roundOverrides = {}) {
  const situation = createSituation({ seat: 'north', round: { ...LAST_ROUND, ...roundOverrides } });
  const win = {
    hand: createHand(handText),
    winningTile,
    isRiichi: false,
    roundWind: 'south',
    seatWind: 'north',
    doraIndicators: [],
  };
  const scores = fromKeys(['ron', 'tsumo'], (winType) => scoreHand({ ...win, winType }));
  return findPlaceGain(situation, DEFAULT_GAME_RULES, scores);
}

const TOITOI_HAND = '222m44s66z [888p] [777s]';

describe('findPlaceGain', () => {
  it('gains the place by any win on the green dragon', () => {
    expect(findGain(TOITOI_HAND, '6z')).toEqual({ byTsumo: true, byRonFrom: ['left', 'across', 'right'] });
  });

  it('gains the place by ron on 4 sou only from the dealer', () => {
    expect(findGain(TOITOI_HAND, '4s')).toEqual({ byTsumo: false, byRonFrom: ['right'] });
  });

  it('gains nothing without a yaku, even if the sticks would close the gap', () => {
    const round = {
      carriedStickCount: 1,
      scores: { player: 30000, left: 20000, across: 18500, right: 30500 },
    };

    expect(findGain('234m44s66z [888p] [789s]', '4s', round)).toEqual({ byTsumo: false, byRonFrom: [] });
  });

  it.each([
    ['before the last round', { number: 3 }],
    ['in first place', { scores: { player: 40000, left: 20000, across: 20000, right: 20000 } }],
  ])('is null %s', (_title, roundOverrides) => {
    expect(findGain(TOITOI_HAND, '6z', roundOverrides)).toBeNull();
  });
});
