import { countRiichiOpponents, getOpponentState, replaceOpponentState } from './opponents';

describe('getOpponentState', () => {
  it.each([
    ['left', 'folded'],
    ['across', 'suspected'],
    ['right', 'riichi'],
  ])('reads the %s opponent', (position, expected) => {
    expect(getOpponentState(['folded', 'suspected', 'riichi'], position)).toBe(expected);
  });
});

describe('replaceOpponentState', () => {
  it('replaces only the given position', () => {
    const opponents = replaceOpponentState(['folded', 'normal', 'normal'], 'right', 'riichi');

    expect(opponents).toEqual(['folded', 'normal', 'riichi']);
  });

  it('does not mutate its argument', () => {
    const opponents = ['normal', 'normal', 'normal'];

    replaceOpponentState(opponents, 'left', 'riichi');

    expect(opponents).toEqual(['normal', 'normal', 'normal']);
  });
});

describe('countRiichiOpponents', () => {
  it.each([
    [['folded', 'normal', 'suspected'], 0],
    [['riichi', 'suspected', 'riichi'], 2],
  ])('counts %j as %i', (opponents, expected) => {
    expect(countRiichiOpponents(opponents)).toBe(expected);
  });
});
