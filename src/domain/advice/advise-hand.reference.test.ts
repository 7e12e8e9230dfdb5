import { adviseTable } from '@test/support/advise-table';
import { parseTable } from '@test/support/create-situation';
import { searchExhaustively } from '@test/support/search-reference';

/** The points by which the best pushing plan for `discardTile` differs from the reference. */
function measureError(text, discardTile) {
  const { plans, shanten } = adviseTable(text);
  const plan = plans.find((entry) => entry.action !== 'fold' && entry.discardTile === discardTile);
  const expected = searchExhaustively(parseTable(text), discardTile, {
    hasImprovingDraws: plan.shanten === shanten,
  });
  return Math.abs(plan.expectedPoints - expected);
}

it.each([
  ['dora', '234678m357p23455s; seat W; turn 9; dora 5s', '5p'],
  ['a riichi with its pile', '234678m357p23455s; turn 9; left riichi 4z9m1s6z2m9s7p1z', '2m'],
  ['the pon of a value honor', '340m135p789s55z [222s]; seat S; turn 7', '3p'],
  ['furiten and a red discard', '340678m357p23499s; turn 14; discards 4p', '0m'],
  ['seven pairs', '22m11499p224s6677z; dora 4p; turn 6', '2m'],
  ['a closed kan', '234678m357p55s (1111z); seat N; turn 8; indicators 1m9p', '5p'],
  ['the improvements of a one-shanten hand', '23m468p22s [555z] [678s]; turn 10; left riichi', null],
])('equals the exhaustive search on a small graph with %s', (_feature, text, discardTile) => {
  expect(measureError(text, discardTile)).toBeLessThan(0.001);
});

it.each([
  ['an open tenpai', '234m46p22s1z [555z] [678s]; seat S; turn 8', '1z'],
  ['a dead wait', '123789m1399p4567s; seen 2222p; turn 9', '7s'],
  ['a single wait with many improvements', '3458m3459p123678s; seat S; turn 6; dora 3s', '9p'],
  ['a closed one-shanten hand', '123789m13p46s155z; seat W; turn 9', null],
  ['an open one-shanten hand', '234m46p2278s1z [555z]; seat W; turn 6', null],
  ['a two-shanten hand', '455678m11566p234s; seat S; turn 6', '1p'],
])('is within 60 points of the exhaustive search on the pruned graph of %s', (_hand, text, discardTile) => {
  expect(measureError(text, discardTile)).toBeLessThan(60);
});
