import { getOrCreate } from './get-or-create';
import { type HandSearch, isOpenState } from './hand-search';
import type { HandState } from './hand-state';
import type { TenpaiAction } from './win-valuer';
import type { HandNode } from '../../round-model/hand-graph';
import { getWaitTileClass, type WaitTileClass } from '../../round-model/wait-rates';
import { createWinChances, type ModelWait, type WinChances } from '../../round-model/win-chances';
import { getRank, isHonor } from '../../scoring/tile-classes';
import { COPIES_PER_KIND, RANKS_PER_SUIT, TILE_KINDS } from '../../tiles/tile';

/** For each kind, the kinds three ranks away: the other sides of the two-sided waits that win on it. */
const SUJI_INDEXES = TILE_KINDS.map((_tile, tileIndex) =>
  (isHonor(tileIndex) ? [] : [-3, 3])
    .filter((offset) => getRank(tileIndex) + offset >= 1 && getRank(tileIndex) + offset <= RANKS_PER_SUIT)
    .map((offset) => tileIndex + offset),
);

/** Assumed: how often a tile of each class is among the discards, relative to an average tile. */
const DISCARD_RATES: Record<WaitTileClass, number> = {
  honor: 2,
  terminal: 1.5,
  rank28: 0.8,
  rank37: 0.5,
  rank456: 0.45,
  unknown: 1,
};

/** The waits of a candidate count as displayed. Later ones lose copies to discards that are not entered. */
type Tenpai = { state: HandState; waitIndexes: readonly number[]; isCandidate: boolean };

export function isFuriten({ discardedIndexes }: HandState, waitIndexes: readonly number[]): boolean {
  return waitIndexes.some((tileIndex) => discardedIndexes.includes(tileIndex));
}

function describeWait(search: HandSearch, tenpai: Tenpai, tileIndex: number): ModelWait {
  const { state, waitIndexes, isCandidate } = tenpai;
  const liveCount = state.liveCounts[tileIndex] ?? 0;
  const tileClass = getWaitTileClass(tileIndex);
  const sujiIndexes = SUJI_INDEXES[tileIndex] ?? [];
  return {
    tileClass,
    liveCount: isCandidate ? liveCount : liveCount * search.unseenShare ** DISCARD_RATES[tileClass],
    isTwoSided: sujiIndexes.some((index) => waitIndexes.includes(index)),
    isSuji: sujiIndexes.length > 0 && sujiIndexes.every((index) => state.discardedIndexes.includes(index)),
    hasVisibleCopy: liveCount + (state.concealedCounts[tileIndex] ?? 0) < COPIES_PER_KIND,
    isDora: search.doraCounts[tileIndex] !== 0,
    ron: null,
    tsumo: null,
  };
}

/** Hands with the same chances and payoffs share a node, which the induction then solves once. */
function createNodeKey(action: TenpaiAction, { tsumoCopyCount, ronRate, tsumo, ron }: WinChances): string {
  const points = tsumo.payoffs.concat(ron.payoffs).reduce((total, payoff) => total + payoff.points, 0);
  return [action, tsumoCopyCount, ronRate, tsumo.weightedUtility, ron.weightedUtility, points].join();
}

/** The dama node and the riichi node of `tenpai`, in that order, without the one that is not possible. */
export function createTenpaiNodes(search: HandSearch, tenpai: Tenpai): HandNode[] {
  const { model, winValuer } = search;
  const { state, waitIndexes } = tenpai;
  const canRon = !isFuriten(state, waitIndexes);
  const liveWaits = waitIndexes
    .filter((tileIndex) => state.liveCounts[tileIndex] !== 0)
    .map((tileIndex) => ({
      wait: describeWait(search, tenpai, tileIndex),
      values: winValuer.getWaitValues(state, tileIndex),
    }));

  function createNode(action: TenpaiAction): HandNode {
    const isRiichi = action === 'riichi';
    const waits = liveWaits.map(({ wait, values }) => ({
      ...wait,
      ron: canRon ? values[action].ron : null,
      tsumo: values[action].tsumo,
    }));
    const wins = createWinChances(model, waits, { isRiichi });
    if (waits.length > 0 && wins.tsumoCopyCount === 0) return search.formalTenpai.node;
    return getOrCreate(search.tenpaiNodes, createNodeKey(action, wins), () => ({
      isRiichi,
      wins,
      draws: [],
    }));
  }

  if (model.inputs.isInRiichi) return [createNode('riichi')];
  const canDeclare = model.inputs.isRiichiAllowed && !isOpenState(search, state) && liveWaits.length > 0;
  return canDeclare ? [createNode('dama'), createNode('riichi')] : [createNode('dama')];
}
