import { addSequences, addTriplet, createSets, type Sets } from './sets';
import type { Meld } from '../tiles/hand';
import { COPIES_PER_KIND, getTileIndex, isRedFive } from '../tiles/tile';

/** What the melds contribute to any score of their hand. */
export type MeldSummary = {
  meldCount: number;
  sets: Sets;
  kanCount: number;
  closedKanCount: number;
  doraCount: number;
  redFiveCount: number;
};

function addMeld(summary: MeldSummary, { kind, tiles }: Meld, doraIndexes: readonly number[]): void {
  const tileIndexes = tiles.map(getTileIndex);
  const lowestTileIndex = Math.min(...tileIndexes);
  if (kind === 'chi') addSequences(summary.sets, lowestTileIndex, 1);
  else addTriplet(summary.sets, lowestTileIndex, kind);
  if (tiles.length === COPIES_PER_KIND) summary.kanCount += 1;
  if (kind === 'closedKan') summary.closedKanCount += 1;

  doraIndexes.forEach((doraIndex) => {
    if (tileIndexes.includes(doraIndex)) summary.doraCount += kind === 'chi' ? 1 : tiles.length;
  });
  summary.redFiveCount += tiles.filter(isRedFive).length;
}

export function summarizeMelds(melds: readonly Meld[], doraIndexes: readonly number[]): MeldSummary {
  const summary = {
    meldCount: melds.length,
    sets: createSets(),
    kanCount: 0,
    closedKanCount: 0,
    doraCount: 0,
    redFiveCount: 0,
  };
  melds.forEach((meld) => addMeld(summary, meld, doraIndexes));
  return summary;
}

export const NO_MELDS = summarizeMelds([], []);
