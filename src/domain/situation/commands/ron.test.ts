import { parseTable } from '@test/support/create-situation';

import { declareRon } from './ron';

it('moves the last discard of a pile, red or not, into the hand', () => {
  const situation = parseTable('234678m46p23455s; turn 8; left normal 55p9m; right normal 5p1z0p');

  expect(declareRon(situation, '5p')).toEqual(
    parseTable('234678m46p23455s+0p; turn 9; left normal 55p9m; right normal 5p1z0p^'),
  );
});

it.each([
  ['a tile that does not complete the hand', '234678m46p23455s; left normal 9m', '9m'],
  ['a discard that is not the last of its pile', '234678m46p23455s; left normal 5p9m', '5p'],
  ['a discard that is already called', '234678m46p23455s; left normal 5p^', '5p'],
  ['a hand of 14 tiles', '234678m456p23455s; left normal 5p', '5p'],
])('rejects %s', (_name, text, tile) => {
  const situation = parseTable(text);

  expect(declareRon(situation, tile)).toBe(situation);
});
