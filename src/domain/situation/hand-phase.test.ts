import { parseTable } from '@test/support/create-situation';

import { countMissingTiles, getHandPhase, hasOpenHand, isWinningHand } from './hand-phase';
import { isRiichiAllowed } from './riichi';
import { DEFAULT_GAME_RULES } from '../rules/game-rules';

it.each([
  ['123456789m123p', 'incomplete'],
  ['123456789m1234p', 'draw'],
  ['123456789m12345p', 'discard'],
  ['123456789m1p (2222s)', 'draw'],
  ['234m46p22s1z', 'discard'],
])('puts %s in the %s phase', (text, expected) => {
  expect(getHandPhase(parseTable(text))).toBe(expected);
});

it('counts the tiles missing from 13', () => {
  expect(countMissingTiles(parseTable('123m [777z]'))).toBe(7);
});

describe('hasOpenHand', () => {
  it.each([
    ['implied melds', true, '234m46p22s1z'],
    ['a pon', true, '123456789m1p [222s]'],
    ['a closed kan', false, '123456789m1p (2222s)'],
  ])('for %s is %s', (_name, expected, text) => {
    expect(hasOpenHand(parseTable(text))).toBe(expected);
  });
});

describe('isWinningHand', () => {
  it.each([
    ['a complete hand', true, '123456789m11p [222s]'],
    ['14 tiles in tenpai', false, '123456789m12p [222s]'],
    ['a hand completed by a pon', false, '123456789m11p [222s]; called 2s'],
    ['an incomplete hand', false, '123m'],
  ])('for %s is %s', (_name, expected, text) => {
    expect(isWinningHand(parseTable(text))).toBe(expected);
  });
});

describe('isRiichiAllowed', () => {
  it.each([
    ['with one draw left', true, 'turn 16'],
    ['without a draw left', false, 'turn 17'],
    ['in riichi', false, 'riichi'],
    ['with 1,000 points', true, 'scores 1000 - -'],
    ['with 900 points', false, 'scores 900 - -'],
    ['with 900 points filled in', false, 'scores - 33000 33000 33100'],
  ])('%s is %s', (_name, expected, text) => {
    expect(isRiichiAllowed(parseTable(text), DEFAULT_GAME_RULES)).toBe(expected);
  });
});
