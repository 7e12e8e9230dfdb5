import { mergeDeep } from 'remeda';

import storedRecords from '@test/fixtures/storage-version-1.json';
import { listTiles } from '@test/support/hand-notation';

import { situationRecordSchemaV1 } from './version-1';

function allowsInputs(changes) {
  return situationRecordSchemaV1.allows(mergeDeep(storedRecords.situations[0], { inputs: changes }));
}

describe('situationRecordSchemaV1', () => {
  it.each([
    ['a discard count of 19', { discardCount: 19 }],
    ['0 han', { pushFoldInputs: { han: 0 } }],
    ['no seat', { seat: null }],
    ['an unknown tile', { hand: { seenTiles: ['8z'] } }],
    ['a fifth copy', { hand: { seenTiles: ['2p'] } }],
  ])('rejects inputs with %s', (_description, changes) => {
    expect(allowsInputs(changes)).toBe(false);
  });

  it.each([
    [14, true, '123456789m12345s'],
    [15, false, '123456789m123456s'],
  ])('allows a hand of %i tiles: %s', (_tileCount, expected, text) => {
    expect(allowsInputs({ hand: { concealedTiles: listTiles(text), melds: [] } })).toBe(expected);
  });

  it('accepts a third red five of one suit', () => {
    expect(allowsInputs({ hand: { seenTiles: ['0p', '0p'] } })).toBe(true);
  });
});
