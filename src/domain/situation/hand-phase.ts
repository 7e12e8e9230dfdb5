import { INPUT_RANGES } from './input-ranges';
import type { Situation } from './situation';
import { analyzeHand } from '../shanten/analyze-hand';
import { countHandTiles, EMPTY_HAND, type Hand, isOpenHand, MAX_HAND_TILE_COUNT } from '../tiles/hand';

/** Fewer than 13 tiles, 13 tiles or 14 tiles, implied melds included. */
export type HandPhase = 'incomplete' | 'draw' | 'discard';

type HandFields = Pick<Situation, 'hand' | 'impliedMeldCount'>;

/** The tiles to enter before the hand can be analyzed. */
export function countMissingTiles({ hand, impliedMeldCount }: HandFields): number {
  return Math.max(0, MAX_HAND_TILE_COUNT - 1 - countHandTiles(hand, impliedMeldCount));
}

export function getHandPhase(fields: HandFields): HandPhase {
  if (countMissingTiles(fields) > 0) return 'incomplete';
  return countHandTiles(fields.hand, fields.impliedMeldCount) < MAX_HAND_TILE_COUNT ? 'draw' : 'discard';
}

/** Whether the hand has a called meld. Implied melds are called melds. */
export function hasOpenHand({ hand, impliedMeldCount }: HandFields): boolean {
  return impliedMeldCount > 0 || isOpenHand(hand);
}

/** `hand` must have 3n + 1 or 3n + 2 tiles. */
export function calculateHandShanten(hand: Hand): number {
  return analyzeHand(hand, { skipFinalWaits: true }).shanten;
}

/** Whether the 14 tiles are a complete hand, with or without a yaku. A chi or pon never wins. */
export function isWinningHand(fields: HandFields & Pick<Situation, 'pendingStep'>): boolean {
  return (
    getHandPhase(fields) === 'discard' && fields.pendingStep === null && calculateHandShanten(fields.hand) < 0
  );
}

/** The lowest `discardCount` that agrees with the entered pile and the discard being decided. */
export function countImpliedDiscards(situation: Situation): number {
  const isOwnTurn = getHandPhase(situation) === 'discard' || situation.pendingStep !== null;
  return Math.min(situation.hand.discardedTiles.length + Number(isOwnTurn), INPUT_RANGES.discardCount.max);
}

/** The hand whose tiles and melds count for the wall and the unseen tiles. */
export function getCountedHand({ hand, isHandDetached }: Situation): Hand {
  return isHandDetached ? EMPTY_HAND : hand;
}
