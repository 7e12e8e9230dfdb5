import { times } from 'remeda';

import { findSituationError } from '@/domain/situation/validate-situation';
import { countVisibleCopies } from '@/domain/situation/visible-tiles';
import { createDiscards, createTable } from '@test/support/simulated-table';

import { observeTable } from './observe-table';
import { playRound } from './play-round';
import { dealTable } from './table';
import { createGenerator } from '../random';

function observeRound(seed) {
  const table = dealTable(createGenerator(seed));
  const observations = [];
  playRound(table, {
    onDiscardChosen: ({ player }) =>
      observations.push({ situation: observeTable(table, player), unseenCounts: [...player.unseenCounts] }),
  });
  return observations;
}

function observeSouth(southOverrides) {
  const table = createTable('123456m789p2399s', southOverrides);
  return observeTable(table, table.players.east).opponents.right;
}

describe('observeTable', () => {
  const observations = times(10, observeRound).flat();

  it('gives a situation that the app accepts in every turn', () => {
    expect(new Set(observations.map(({ situation }) => findSituationError(situation)))).toEqual(
      new Set([null]),
    );
  });

  it('enters each tile that the player has seen exactly once', () => {
    const copyCounts = observations.flatMap(({ situation, unseenCounts }) =>
      countVisibleCopies(situation).map((visibleCount, tileIndex) => visibleCount + unseenCounts[tileIndex]),
    );

    expect(new Set(copyCounts)).toEqual(new Set([4]));
  });

  it('shows a riichi with its tile and the kinds passed since', () => {
    const south = {
      status: 'riichi',
      discards: createDiscards('19m'),
      riichiDiscardIndex: 0,
      passedTiles: ['2p', '3p', '2p'],
    };

    expect(observeSouth(south)).toMatchObject({
      state: 'riichi',
      riichiDiscardIndex: 0,
      passedTiles: ['2p', '3p'],
    });
  });

  it('hides that an opponent has folded', () => {
    expect(observeSouth({ status: 'folded' }).state).toBe('normal');
  });
});
