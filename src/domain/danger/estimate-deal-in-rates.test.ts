import * as fc from 'fast-check';

import DANGER_CASES from '@test/fixtures/danger-cases.json';
import { situationArbitrary } from '@test/support/command-arbitraries';
import { parseTable } from '@test/support/create-situation';

import { estimateDealInRates } from './estimate-deal-in-rates';
import { getTileIndex } from '../tiles/tile';

function estimateRate(fields, tile) {
  return estimateDealInRates(parseTable(`3456m2367p34599s1z; ${fields}`), 'left')[getTileIndex(tile)];
}

function isProbability(rate) {
  return rate >= 0 && rate <= 1;
}

describe('estimateDealInRates', () => {
  it.each(DANGER_CASES)(
    'matches an independent implementation in case %#',
    ({ situation, position, expected }) => {
      expect(estimateDealInRates(parseTable(situation), position)).toEqual(
        expected.map((rate) => expect.closeTo(rate, 6)),
      );
    },
  );

  it.each([
    ['a discard', 'left riichi 5m9p'],
    ['a called discard', 'left riichi 5m^9p'],
    ['a discarded red five', 'left riichi 0m9p'],
    ['a passed tile', 'left riichi 9p passed 5m'],
  ])('is 0 for the kind of %s', (_title, fields) => {
    expect(estimateRate(fields, '5m')).toBe(0);
  });

  it("does not treat another opponent's discard as safe", () => {
    expect(estimateRate('left riichi 9p; right riichi 5m', '5m')).toBeGreaterThan(0.03);
  });

  it('rates an honor with two copies seen as nearly safe', () => {
    expect(estimateRate('seen 11z; left riichi 9p2z1s8m', '1z')).toBeLessThan(0.005);
  });

  it('lowers the waits around a red five discarded before the riichi', () => {
    expect(estimateRate('left riichi 0m9p', '4m')).toBeLessThan(0.8 * estimateRate('left riichi 5m9p', '4m'));
  });

  it('ignores that a five discarded after the riichi was red', () => {
    expect(estimateRate('left riichi 9p*0m', '4m')).toBe(estimateRate('left riichi 9p*5m', '4m'));
  });

  it('gives a probability for every kind of any situation', () => {
    const property = fc.property(situationArbitrary, (situation) => {
      expect(estimateDealInRates(situation, 'left').filter(isProbability)).toHaveLength(34);
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
