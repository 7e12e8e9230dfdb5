import { createMemoryStorage } from '@test/support/memory-storage';
import { playSampleRound } from '@test/support/played-round';

import { HistoryRepository } from './history-repository';

const STORED_TURN = {
  patch: { hand: { concealedTiles: ['1m'] } },
  discard: { tile: '1m', declaresRiichi: false },
};

function readStoredTurns(turns) {
  const storage = createMemoryStorage({ 'history-first': { schemaVersion: 2, turns } });
  return { storage, playedTurns: new HistoryRepository(storage).readHistory('first') };
}

describe('readHistory', () => {
  it('adds no backup of a valid history', () => {
    expect(readStoredTurns([STORED_TURN]).storage.getBackupTexts()).toEqual([]);
  });

  it.each([
    ['an invalid situation', { patch: { discardCount: 35 } }],
    ['a discard that is not in the hand', { discard: { tile: '2m', declaresRiichi: false } }],
    ['an incomplete discard', { discard: { tile: '1m' } }],
    ['no discard', { discard: null }],
  ])('rejects a turn with %s', (_description, changes) => {
    expect(readStoredTurns([STORED_TURN, { ...STORED_TURN, ...changes }]).playedTurns).toBeNull();
  });

  it('keeps an invalid history in the backup', () => {
    expect(readStoredTurns([null]).storage.getBackupTexts()).toEqual(['{"schemaVersion":2,"turns":[null]}']);
  });
});

describe('writeHistory', () => {
  it('rejects turns that readHistory would reject', () => {
    const [{ situation }] = playSampleRound(1).playedTurns;
    const playedTurns = [{ situation, discard: { tile: '1z', declaresRiichi: false } }];

    expect(new HistoryRepository(createMemoryStorage()).writeHistory('first', playedTurns)).toBe(false);
  });
});
