import { describeAssumedWin } from './assumed-wins';
import { DEFAULT_HAND_ASSUMPTIONS } from '../../situation/hand-assumptions';

describe('describeAssumedWin', () => {
  it.each([
    ['pinfu', { han: 1, fu: 30 }, { han: 2, fu: 20 }],
    ['a 40-fu hand', { han: 1, fu: 40 }, { han: 2, fu: 30 }],
    ['seven pairs', { han: 2, fu: 25 }, { han: 3, fu: 25 }],
    ['a hand without another yaku', { han: 0, fu: 30 }, { han: 1, fu: 30 }],
    ['a 40-fu hand without another yaku', { han: 0, fu: 40 }, { han: 1, fu: 30 }],
    ['an open hand', { han: 2, fu: 30, isOpen: true }, { han: 2, fu: 30 }],
  ])('gives the han and fu of a tsumo with %s', (_title, overrides, expected) => {
    const assumptions = { ...DEFAULT_HAND_ASSUMPTIONS, ...overrides };

    expect(describeAssumedWin(assumptions, { winType: 'tsumo', isRiichi: false })).toEqual(expected);
  });
});
