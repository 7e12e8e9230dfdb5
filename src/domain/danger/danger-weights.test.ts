import { parseTable } from '@test/support/create-situation';

import { estimateDangerWeights } from './danger-weights';
import { getTileIndex } from '../tiles/tile';

describe('estimateDangerWeights', () => {
  const situation = parseTable('134679m2345p1234z; seen 2334445z; left riichi passed 2p');

  it.each([
    ['a terminal', '9m', 6.4],
    ['a 3', '3m', 7.8],
    ['a 4', '4m', 11.2],
    ['a 6', '6m', 11.2],
    ['a 7', '7m', 7.8],
    ['a passed tile', '2p', 0],
    ['a live honor', '1z', 3.7],
    ['an honor seen once', '2z', 1.6],
    ['an honor seen twice', '3z', 0.2],
    ['the last copy of an honor', '4z', 0],
    ['an honor seen once that is still to be drawn', '5z', 1.6],
  ])('weighs %s', (_title, tile, expected) => {
    expect(estimateDangerWeights(situation, 'left')[getTileIndex(tile)]).toBe(expected);
  });
});
