import { type HandSearch, isOpenState } from './hand-search';
import type { HandState } from './hand-state';
import type { HandNode } from '../../round-model/hand-graph';
import { getWaitTileClass, type WaitFacts } from '../../round-model/wait-rates';
import { createWinChances } from '../../round-model/win-chances';
import { getRank, isHonor } from '../../scoring/tile-classes';
import { COPIES_PER_KIND, RANKS_PER_SUIT, TILE_KINDS } from '../../tiles/tile';

/** For each kind, the kinds three ranks away: the other sides of the two-sided waits that win on it. */
const SUJI_INDEXES = TILE_KINDS.map((_tile, tileIndex) =>
  (isHonor(tileIndex) ? [] : [-3, 3])
    .filter((offset) => getRank(tileIndex) + offset >= 1 && getRank(tileIndex) + offset <= RANKS_PER_SUIT)
    .map((offset) => tileIndex + offset),
);

/** A tenpai hand with its winning kinds. `liveShare` multiplies their live counts. */
type Tenpai = { state: HandState; waitIndexes: readonly number[]; liveShare: number };

export function isFuriten({ discardedIndexes }: HandState, waitIndexes: readonly number[]): boolean {
  return waitIndexes.some((tileIndex) => discardedIndexes.includes(tileIndex));
}

function describeWait(
  search: HandSearch,
  { state, waitIndexes, liveShare }: Tenpai,
  tileIndex: number,
): WaitFacts {
  const liveCount = state.liveCounts[tileIndex] ?? 0;
  const sujiIndexes = SUJI_INDEXES[tileIndex] ?? [];
  return {
    tileClass: getWaitTileClass(tileIndex),
    liveCount: liveCount * liveShare,
    isTwoSided: sujiIndexes.some((index) => waitIndexes.includes(index)),
    isSuji: sujiIndexes.length > 0 && sujiIndexes.every((index) => state.discardedIndexes.includes(index)),
    hasVisibleCopy: liveCount + (state.concealedCounts[tileIndex] ?? 0) < COPIES_PER_KIND,
    isDora: search.doraCounts[tileIndex] !== 0,
  };
}

/** The dama node and the riichi node of `tenpai`, in that order, without the one that is not possible. */
export function createTenpaiNodes(search: HandSearch, tenpai: Tenpai): HandNode[] {
  const { model, winValuer } = search;
  const { state, waitIndexes } = tenpai;
  const canRon = !isFuriten(state, waitIndexes);
  const liveWaits = waitIndexes
    .filter((tileIndex) => state.liveCounts[tileIndex] !== 0)
    .map((tileIndex) => ({
      facts: describeWait(search, tenpai, tileIndex),
      values: winValuer.getWaitValues(state, tileIndex),
    }));

  function createNode(action: 'dama' | 'riichi'): HandNode {
    const isRiichi = action === 'riichi';
    const waits = liveWaits.map(({ facts, values }) => ({
      ...facts,
      ron: canRon ? values[action].ron : null,
      tsumo: values[action].tsumo,
    }));
    return { isRiichi, wins: createWinChances(model, waits, { isRiichi }), draws: [] };
  }

  if (model.inputs.isInRiichi) return [createNode('riichi')];
  const canDeclare = model.inputs.isRiichiAllowed && !isOpenState(search, state) && liveWaits.length > 0;
  return canDeclare ? [createNode('dama'), createNode('riichi')] : [createNode('dama')];
}
