import { createHand } from '@test/support/hand-notation';

import { removeConcealedTiles, removeHandEntry } from './edit-hand';
import { EMPTY_HAND } from './hand';

it.each(['concealedTiles', 'discardedTiles', 'seenTiles'])(
  'removes only the tile at the index of %s',
  (area) => {
    const hand = Object.freeze({ ...EMPTY_HAND, [area]: Object.freeze(['9s', '1m', '9s']) });

    expect(removeHandEntry(hand, area, 2)).toEqual({ ...EMPTY_HAND, [area]: ['9s', '1m'] });
  },
);

it('removes only the meld at the index', () => {
  expect(removeHandEntry(createHand('1m [123p] [777z]'), 'melds', 0)).toEqual(createHand('1m [777z]'));
});

it('removes the last copy of a concealed tile', () => {
  expect(removeConcealedTiles(createHand('5p1m50p'), ['5p'])).toEqual(createHand('5p1m0p'));
});
