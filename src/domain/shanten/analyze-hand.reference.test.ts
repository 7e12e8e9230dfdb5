import { createHand } from '@test/support/hand-notation';
import { analyzeHandExhaustively } from '@test/support/hand-reference';

import { analyzeHand } from './analyze-hand';
import { generateHands, HAND_FAMILIES } from '../../../tools/benchmark/hand/generate-hands';
import { removeHandEntry } from '../tiles/edit-hand';
import { formatHand } from '../tiles/format-hand';

const HANDS_PER_FAMILY = 4;

const addNotation = (hand) => [formatHand(hand), hand];

describe.each(HAND_FAMILIES)('seeded hands of the %s family', (family) => {
  const fullHands = generateHands({ family, seed: 20_270_108, count: HANDS_PER_FAMILY });
  const waitingHands = fullHands.map((hand) => removeHandEntry(hand, 'concealedTiles', 0));

  it.each(fullHands.map(addNotation))('has the discards of the reference for %s', (_text, hand) => {
    expect(analyzeHand(hand)).toEqual(analyzeHandExhaustively(hand));
  });

  it.each(waitingHands.map(addNotation))('has the accepted tiles of the reference for %s', (_text, hand) => {
    expect(analyzeHand(hand)).toEqual(analyzeHandExhaustively(hand));
  });
});

it.each([
  ['a pair drawn from nothing', '123m123p33334444z'],
  ['a set drawn from nothing', '11112222333344z'],
  ['seven pairs with only six kinds', '1111m2222p55s1122z'],
  ['a tie between seven pairs and a regular hand', '223344m6677p159s1z'],
  ['one-shanten for thirteen orphans', '159m159p19s123456z'],
  ['a single wait beside four kans', '25m [1111m] [3333m] (4444m) [6666m]'],
  ['a wait on the tile of a pon', '1m [111m] [222p] [333s] [444z]'],
  ['a short hand', '1111z5m'],
  ['final waits that differ between discards', '3778999p1119s777z'],
])('agrees with the reference on %s', (_behavior, text) => {
  const hand = createHand(text);

  expect(analyzeHand(hand)).toEqual(analyzeHandExhaustively(hand));
});
