import { classifyPlayer } from './classify-player';

describe('classifyPlayer', () => {
  it.each([
    ['riichi', 'riichi', 0, 5],
    ['folded', 'folded', 3, 15],
    ['normal', 'pushing', 0, 17],
    ['normal', 'pushing', 1, 13],
    ['suspected', 'pushing', 1, 14],
    ['normal', 'pushing', 2, 7],
    ['suspected', 'pushing', 2, 8],
    ['suspected', 'pushing', 3, 3],
  ])('is %s for a %s player with %i calls and %i discards', (expected, status, callCount, discardCount) => {
    const player = { status, hand: { melds: new Array(callCount) }, discards: new Array(discardCount) };

    expect(classifyPlayer(player)).toBe(expected);
  });
});
