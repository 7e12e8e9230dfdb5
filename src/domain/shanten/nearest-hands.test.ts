import { listTiles } from '@test/support/hand-notation';

import { listAcceptedTiles } from './accepted-tiles';
import { findNearestHands } from './nearest-hands';
import { countCopies } from '../tiles/tile';

const findForText = (text, hints) => findNearestHands(countCopies(listTiles(text)), countCopies(), hints);

describe('findNearestHands', () => {
  it('distinguishes similar hands that share a cache', () => {
    const cache = new Map();

    const distances = ['1m111z', '2222m', '234m5p', '258m5p', '5m234p'].map(
      (text) => findForText(text, { cache }).distance,
    );

    expect(distances).toEqual([1, 2, 1, 3, 1]);
  });

  it('accepts every absent kind for seven pairs with only six kinds', () => {
    expect(listAcceptedTiles(findForText('11199m1199p1199s').listProducts())).toHaveLength(34 - 6);
  });
});
