import { isDeepEqual, unique, uniqueBy } from 'remeda';

import { MAX_KAN_COUNT } from './calls';
import { calculateHandShanten, getHandPhase } from './hand-phase';
import { isSwapDiscard } from './legal-discards';
import type { Opponent } from './opponents';
import type { Situation } from './situation';
import { listExhaustedTiles, listVisibleTiles } from './visible-tiles';
import { countKans, countWallTiles } from './wall';
import { OPPONENT_POSITIONS, type OpponentPosition, TURN_OFFSETS } from '../rules/seats';
import { analyzeHand } from '../shanten/analyze-hand';
import { removeConcealedTiles } from '../tiles/edit-hand';
import type { Hand } from '../tiles/hand';
import {
  COPIES_PER_KIND,
  findRedFive,
  getTileRank,
  getTileSuit,
  isSameKind,
  sortTiles,
  type Tile,
  TILE_KINDS,
} from '../tiles/tile';

/** A meld of an opponent's discard, `calledTile`, and the player's `handTiles`. */
export type Call = { kind: 'chi' | 'pon' | 'openKan'; calledTile: Tile; handTiles: Tile[] };

/** `positions` are the opponents from whom the call is possible; never empty. */
export type LegalCall = Call & { positions: OpponentPosition[] };

/** A kan in the player's own turn. `tiles` are all four. */
export type OwnKan = { kind: 'closedKan' | 'addedKan'; tiles: Tile[] };

/** The ranks of the two hand tiles of a chi, relative to the called tile. */
const CHI_RANK_OFFSETS = [
  [-2, -1],
  [-1, 1],
  [1, 2],
] as const;

/** The last entered discard of `opponent`, if it is of the same kind as `tile` and not called yet. */
export function findOfferedDiscard({ discards }: Opponent, tile: Tile): Tile | undefined {
  const discard = discards.at(-1);
  return discard && !discard.isCalled && isSameKind(discard.tile, tile) ? discard.tile : undefined;
}

/** Every meld of `calledTile` and sorted `concealedTiles`, once with a held red five and once without. */
function listMeldOptions(concealedTiles: Tile[], calledTile: Tile): Call[] {
  const suitTiles = concealedTiles.filter((tile) => getTileSuit(tile) === getTileSuit(calledTile));
  const listCopies = (rankOffset: number) =>
    suitTiles.filter((tile) => getTileRank(tile) === getTileRank(calledTile) + rankOffset);

  const chiOffsets = getTileSuit(calledTile) === 'z' ? [] : CHI_RANK_OFFSETS;
  const chiPairs = chiOffsets.flatMap(([lowOffset, highOffset]) =>
    unique(listCopies(lowOffset)).flatMap((low) => unique(listCopies(highOffset)).map((high) => [low, high])),
  );
  const copies = listCopies(0);
  const ponPairs = copies.length < 2 ? [] : uniqueBy([copies.slice(0, 2), copies.slice(-2)], String);
  const kanTriplets = copies.length === 3 ? [copies] : [];
  return [
    ...chiPairs.map((handTiles): Call => ({ kind: 'chi', calledTile, handTiles })),
    ...ponPairs.map((handTiles): Call => ({ kind: 'pon', calledTile, handTiles })),
    ...kanTriplets.map((handTiles): Call => ({ kind: 'openKan', calledTile, handTiles })),
  ];
}

function leavesLegalDiscard(hand: Hand, { calledTile, handTiles }: Call): boolean {
  const { concealedTiles } = removeConcealedTiles(hand, handTiles);
  return concealedTiles.some((tile) => !isSwapDiscard(tile, calledTile, handTiles));
}

/** The opponents whose next discard is not the last tile of the round, which nobody may call. */
function listCallablePositions(situation: Situation): OpponentPosition[] {
  return OPPONENT_POSITIONS.filter((position) => countWallTiles(situation) > TURN_OFFSETS[position]);
}

type CallRestriction = 'incompleteHand' | 'discardPending' | 'replacementPending' | 'inRiichi' | 'lastTile';

/** The reason why the player may call no discard, whatever the hand holds, or `null`. */
export function findCallRestriction(situation: Situation): CallRestriction | null {
  const phase = getHandPhase(situation);
  if (phase === 'incomplete') return 'incompleteHand';
  if (phase === 'discard') return 'discardPending';
  if (situation.pendingStep !== null) return 'replacementPending';
  if (situation.riichi !== null) return 'inRiichi';
  return listCallablePositions(situation).length === 0 ? 'lastTile' : null;
}

/** Each chi, pon and open kan that a 13-tile hand may make, in tile order. `calledTile` is never red. */
export function listLegalCalls(situation: Situation): LegalCall[] {
  if (findCallRestriction(situation) !== null) return [];
  const { hand, opponents } = situation;
  const concealedTiles = sortTiles(hand.concealedTiles);
  const exhaustedTiles = listExhaustedTiles(situation);
  const callablePositions = listCallablePositions(situation);

  function canCallFrom(position: OpponentPosition, { kind, calledTile }: Call): boolean {
    if (kind === 'chi' && position !== 'left') return false;
    return (
      !exhaustedTiles.includes(calledTile) ||
      findOfferedDiscard(opponents[position], calledTile) !== undefined
    );
  }

  return TILE_KINDS.flatMap((calledTile) => listMeldOptions(concealedTiles, calledTile))
    .filter((call) =>
      call.kind === 'openKan' ? countKans(situation) < MAX_KAN_COUNT : leavesLegalDiscard(hand, call),
    )
    .map((call) => ({
      ...call,
      positions: callablePositions.filter((position) => canCallFrom(position, call)),
    }))
    .filter(({ positions }) => positions.length > 0);
}

/** The shanten of the 13-tile `hand` after `call` and its most efficient discard. */
export function calculateShantenAfterCall(hand: Hand, call: Call): number {
  return calculateHandShanten(applyCall(hand, call));
}

/** The red five that the discard of `call` may be, if `calledTile` is a five whose red copy is unseen. */
export function findUnseenRedFive(situation: Situation, { calledTile }: Call): Tile | undefined {
  const redFive = findRedFive(calledTile);
  return redFive && !listVisibleTiles(situation).includes(redFive) ? redFive : undefined;
}

export function listCallTiles({ calledTile, handTiles }: Call): Tile[] {
  return sortTiles([...handTiles, calledTile]);
}

/** `hand` after `call`, before its discard or replacement draw. */
export function applyCall(hand: Hand, call: Call, calledFrom?: OpponentPosition): Hand {
  const meld = { kind: call.kind, tiles: listCallTiles(call), calledFrom };
  return { ...removeConcealedTiles(hand, call.handTiles), melds: [...hand.melds, meld] };
}

/** `hand` after `kan`, before its replacement draw. */
export function applyOwnKan(hand: Hand, { kind, tiles }: OwnKan): Hand {
  const melds: Hand['melds'] =
    kind === 'closedKan'
      ? [...hand.melds, { kind, tiles }]
      : hand.melds.map((meld) =>
          meld.kind === 'pon' && meld.tiles.every((tile) => tiles.includes(tile))
            ? { ...meld, kind: 'openKan', tiles }
            : meld,
        );
  return { ...removeConcealedTiles(hand, tiles), melds };
}

export function listWaitIndexes(hand: Hand): number[] {
  const analysis = analyzeHand(hand);
  const isTenpai = analysis.kind === 'acceptance' && analysis.shanten === 0;
  return isTenpai ? analysis.acceptedTiles.map(({ tileIndex }) => tileIndex) : [];
}

/** In riichi, a kan must use the drawn tile and leave the waits unchanged. */
function isKanAllowedInRiichi(hand: Hand, kan: OwnKan): boolean {
  const drawnTiles = hand.concealedTiles.slice(-1);
  return (
    drawnTiles.every((tile) => kan.tiles.includes(tile)) &&
    isDeepEqual(
      listWaitIndexes(removeConcealedTiles(hand, drawnTiles)),
      listWaitIndexes(applyOwnKan(hand, kan)),
    )
  );
}

/** Each closed or added kan that a hand may declare after its draw. */
export function listOwnKans(situation: Situation): OwnKan[] {
  if (getHandPhase(situation) !== 'discard' || situation.pendingStep) return [];
  if (countWallTiles(situation) === 0 || countKans(situation) >= MAX_KAN_COUNT) return [];
  const { hand, riichi } = situation;
  const ponTiles = hand.melds.flatMap(({ kind, tiles }) => (kind === 'pon' ? tiles : []));
  const heldTiles = sortTiles([...hand.concealedTiles, ...ponTiles]);

  return TILE_KINDS.map((tileKind) => heldTiles.filter((tile) => isSameKind(tile, tileKind)))
    .filter((tiles) => tiles.length === COPIES_PER_KIND)
    .map((tiles): OwnKan => ({
      kind: tiles.some((tile) => ponTiles.includes(tile)) ? 'addedKan' : 'closedKan',
      tiles,
    }))
    .filter((kan) => riichi === null || isKanAllowedInRiichi(hand, kan));
}
