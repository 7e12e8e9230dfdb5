import { createScoreEntry, reduceScoreEntry } from './score-entry';

const SCORES = { player: 25000, left: 26000, across: 27000, right: 22000 };
const KEY_ACTIONS = { '<': 'backspace', '-': 'negate', '>': 'next', c: 'clear' };

function typeKeys(keys) {
  return [...keys]
    .map((key) => (key in KEY_ACTIONS ? { type: KEY_ACTIONS[key] } : { type: 'digit', digit: key }))
    .reduce(reduceScoreEntry, createScoreEntry(SCORES, 'left')).scores;
}

it.each([
  ['reads digits as hundreds', '224', 22400],
  ['ignores digits after the third', '22400', 22400],
  ['ignores leading zeros', '00224', 22400],
  ['enters zero', '0', 0],
  ['removes the last digit', '224<', 2200],
  ['removes a score that was not typed now', '<', null],
  ['negates before the digits', '-12', -1200],
  ['negates between the digits', '1-2', -1200],
  ['negates back', '12--', 1200],
  ['never gives a negative zero', '-0', 0],
])('%s', (_name, keys, expected) => {
  expect(typeKeys(keys)).toEqual({ ...SCORES, left: expected });
});

it('starts a new positive score for the next player', () => {
  expect(typeKeys('-12>34')).toEqual({ ...SCORES, left: -1200, across: 3400 });
});

it('returns to the player after the right opponent', () => {
  expect(typeKeys('>>>5')).toEqual({ ...SCORES, player: 500 });
});

it('clears all scores and selects the player', () => {
  expect(typeKeys('c5')).toEqual({ player: 500, left: null, across: null, right: null });
});
