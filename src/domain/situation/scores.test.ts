import { parseTable } from '@test/support/create-situation';

import { setOpponentState } from './commands/opponents';
import { resolveScores } from './scores';

const resolveText = (text, ending = 'online') => resolveScores(parseTable(text), { ending });

describe('resolveScores', () => {
  it.each([
    ['no score', 'empty', 'turn 1'],
    ['two scores', 'incomplete', 'scores 25000 25000 - -'],
    ['a total of 100,000', 'valid', 'scores 22400 25700 38100 13800'],
    ['a total of 100,000 with two sticks', 'valid', 'scores 22400 25700 37100 12800; sticks 1; left riichi'],
    ['a score of 0', 'valid', 'scores 0 30000 30000 40000'],
    [
      'scores that predate a riichi, with a carried stick',
      'valid',
      'scores 24000 25000 25000 25000; sticks 1; left riichi',
    ],
    ['an online total of 120,000', 'wrongTotal', 'scores 30000 30000 30000 30000'],
  ])('reports %s as %s', (_name, expected, text) => {
    expect(resolveText(text).status).toBe(expected);
  });

  it.each([
    ['a total of 120,000', 'scores 30000 30000 30000 30000'],
    ['a negative score', 'scores -2000 34000 34000 34000'],
  ])('accepts %s in a tournament', (_name, text) => {
    expect(resolveText(text, 'tournament').status).toBe('valid');
  });

  it('rejects a total of 110,000 in a tournament', () => {
    expect(resolveText('scores 20000 30000 30000 30000', 'tournament').status).toBe('wrongTotal');
  });

  it('fills in one missing score, less the sticks', () => {
    expect(resolveText('scores 22400 - 37100 12800; sticks 1; right riichi')).toEqual({
      status: 'valid',
      scores: { player: 22400, left: 25700, across: 37100, right: 12800 },
      stickCount: 2,
    });
  });

  it('includes the sticks in a wrong total', () => {
    expect(resolveText('scores 25000 25000 25000 25000; sticks 2')).toEqual({
      status: 'wrongTotal',
      totalPoints: 102_000,
      expectedPoints: 100_000,
      stickCount: 2,
    });
  });

  it('reports a filled-in score below zero in an online game', () => {
    expect(resolveText('scores 50000 50000 50000')).toEqual({
      status: 'negativeScore',
      position: 'right',
      score: -50_000,
    });
  });

  it('deducts the deposit from scores that predate a riichi', () => {
    expect(resolveText('scores 25000 25000 25000 25000; left riichi').scores).toEqual({
      player: 25000,
      left: 24000,
      across: 25000,
      right: 25000,
    });
  });
});

describe('riichi deposits', () => {
  it.each([
    ['a declaration pays 1,000', 'scores 25000 25000 25000 25000', 'riichi', [25000, 24000, 25000, 25000]],
    [
      'a removed riichi is refunded',
      'scores 25000 24000 25000 25000; left riichi',
      'normal',
      [25000, 25000, 25000, 25000],
    ],
    [
      'an earlier unpaid riichi pays too',
      'scores 25000 25000 25000 25000; right riichi',
      'riichi',
      [25000, 24000, 25000, 24000],
    ],
    ['a missing score stays missing', 'scores 25000 - 25000 25000', 'riichi', [25000, null, 25000, 25000]],
  ])('%s', (_name, text, state, expected) => {
    const { scores } = setOpponentState(parseTable(text), 'left', state).round;

    expect([scores.player, scores.left, scores.across, scores.right]).toEqual(expected);
  });
});
