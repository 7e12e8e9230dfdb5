import { isDealerRepeat, settleRound } from './settlement';

const STAKES = { dealer: 'across', honbaCount: 2, stickCount: 1 };
const RON = { winner: 'left', discarder: 'right', payments: [{ payer: 'discarder', points: 3900 }] };

describe('settleRound', () => {
  it('charges the discarder a ron with all honba', () => {
    expect(settleRound(RON, STAKES)).toEqual([0, 5500, 0, -4500]);
  });

  it('charges the dealer double for a tsumo, and shares the honba', () => {
    const payments = [
      { payer: 'nonDealer', points: 1000 },
      { payer: 'dealer', points: 2000 },
    ];

    expect(settleRound({ winner: 'player', discarder: null, payments }, STAKES)).toEqual([
      5600, -1200, -2200, -1200,
    ]);
  });

  it.each([
    [[], [0, 0, 0, 0]],
    [['player'], [3000, -1000, -1000, -1000]],
    [
      ['player', 'right'],
      [1500, -1500, -1500, 1500],
    ],
    [
      ['left', 'across', 'right'],
      [-3000, 1000, 1000, 1000],
    ],
    [
      ['player', 'left', 'across', 'right'],
      [0, 0, 0, 0],
    ],
  ])('settles a draw in which %j are tenpai', (tenpaiPositions, expected) => {
    expect(settleRound({ winner: null, tenpaiPositions }, STAKES)).toEqual(expected);
  });
});

describe('isDealerRepeat', () => {
  it.each([
    [true, 'left', RON],
    [false, 'right', RON],
    [true, 'left', { winner: null, tenpaiPositions: ['left'] }],
    [false, 'player', { winner: null, tenpaiPositions: ['left'] }],
  ])('is %s for the dealer %s after %j', (expected, dealer, end) => {
    expect(isDealerRepeat(end, dealer)).toBe(expected);
  });
});
