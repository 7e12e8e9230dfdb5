import { parseTable } from '@test/support/create-situation';

import {
  addDoraIndicator,
  removeDoraIndicator,
  setCarriedStickCount,
  setHonbaCount,
  setRoundNumber,
  setRoundWind,
  setScores,
  setWallOverride,
  startNextRound,
} from './round';
import { DEFAULT_SITUATION } from '../situation';

it.each([
  ['appends a dora indicator', addDoraIndicator, '1m', '2m', '12m'],
  ['rejects a sixth dora indicator', addDoraIndicator, '12345m', '6m', '12345m'],
  ['removes one dora indicator', removeDoraIndicator, '123m', 1, '13m'],
])('%s', (_name, command, tiles, argument, expected) => {
  expect(command(parseTable(`indicators ${tiles}`), argument)).toEqual(parseTable(`indicators ${expected}`));
});

it.each([
  ['round S1', setRoundWind, 'south'],
  ['round E3', setRoundNumber, 3],
  ['wall 35', setWallOverride, 35],
  ['honba 2', setHonbaCount, 2],
  ['sticks 1', setCarriedStickCount, 1],
  ['scores 22400 - 38100 -', setScores, { player: 22400, left: null, across: 38100, right: null }],
])('sets "%s" and keeps the rest of the round', (field, command, value) => {
  expect(command(parseTable('indicators 4s'), value)).toEqual(parseTable(`indicators 4s; ${field}`));
});

it('rejects a score that is not a multiple of 100', () => {
  const scores = { player: 25050, left: null, across: null, right: null };

  expect(setScores(DEFAULT_SITUATION, scores)).toBe(DEFAULT_SITUATION);
});

it('confirms outdated scores when the same scores are set', () => {
  const expected = parseTable('scores 22400 25700 38100');

  expect(setScores({ ...expected, hasOutdatedScores: true }, expected.round.scores)).toEqual(expected);
});

describe('startNextRound', () => {
  const OTHER_WIN = { isDealerRepeat: false, isDraw: false };

  it.each([
    ["the dealer's win", { isDealerRepeat: true, isDraw: false }, 'round E2; seat W; honba 2'],
    ["a non-dealer's win", OTHER_WIN, 'round E3; seat S'],
    ['a draw with a repeat', { isDealerRepeat: true, isDraw: true }, 'round E2; seat W; honba 2; sticks 2'],
    [
      'a draw without a repeat',
      { isDealerRepeat: false, isDraw: true },
      'round E3; seat S; honba 2; sticks 2',
    ],
  ])('follows %s with only the scores kept', (_name, result, expected) => {
    const scores = 'scores 22400 25700 37100 12800';
    const situation = parseTable(
      `1234m; round E2; seat W; turn 9; honba 1; sticks 1; wall 35; dora 1z; left riichi 9m; ${scores}`,
    );

    expect(startNextRound(situation, result)).toEqual({
      ...parseTable(`${expected}; ${scores}`),
      hasOutdatedScores: true,
    });
  });

  it.each([
    ['changes the wind after the fourth round', 'round E4; seat S', 'round S1; seat E'],
    ['makes the dealer North', 'seat E', 'round E2; seat N'],
    ['leaves an unknown seat unknown', 'round E1', 'round E2'],
  ])('%s', (_name, text, expected) => {
    expect(startNextRound(parseTable(text), OTHER_WIN)).toEqual(parseTable(expected));
  });
});
