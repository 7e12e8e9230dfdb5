import type { FittedConstants } from './fitted-constants';
import { UNKNOWN_TILE_RELEASE_RATE } from './model-constants';
import type { RateContext } from './opponent-rates';
import { getRank, isHonor } from '../scoring/tile-classes';

export type WaitTileClass = 'honor' | 'terminal' | 'rank28' | 'rank37' | 'rank456' | 'unknown';

/** The facts about one winning tile that decide how often it appears. */
export type WaitFacts = {
  tileClass: WaitTileClass;
  liveCount: number;
  /** The tile three ranks away also wins. */
  isTwoSided: boolean;
  /** The player's own discards make the tile full suji. */
  isSuji: boolean;
  /** A copy is visible outside the hand. */
  hasVisibleCopy: boolean;
  isDora: boolean;
};

const SUIT_CLASSES_FROM_EDGE: WaitTileClass[] = ['terminal', 'rank28', 'rank37'];

/** A wait on one kind has at most this many copies. */
const NARROW_WAIT_COPY_COUNT = 4;

const RELEASE_CONSTANT_NAMES = {
  honor: ['honorRelease', 'honorReleaseUnderRiichi'],
  terminal: ['terminalRelease', 'terminalReleaseUnderRiichi'],
  rank28: ['rank28Release', 'rank28ReleaseUnderRiichi'],
  rank37: ['rank37Release', 'rank37ReleaseUnderRiichi'],
  rank456: ['rank456Release', 'rank456ReleaseUnderRiichi'],
} as const satisfies Record<string, (keyof FittedConstants)[]>;

export function getWaitTileClass(tileIndex: number): WaitTileClass {
  if (isHonor(tileIndex)) return 'honor';
  const rank = getRank(tileIndex);
  return SUIT_CLASSES_FROM_EDGE[Math.min(rank - 1, 9 - rank)] ?? 'rank456';
}

/** Opponents keep simples and discard the rest, so an unseen honor or terminal is more often in the wall. */
export function estimateWallFactor({ constants, inputs }: RateContext, wait: WaitFacts): number {
  if (wait.tileClass === 'honor') return constants.honorWallFactor;
  if (wait.tileClass === 'terminal') return constants.terminalWallFactor;
  return 1 + constants.simpleWallSlope * inputs.discardCount;
}

function getClassReleaseRate({ constants, riichiCount }: RateContext, wait: WaitFacts): number {
  const { tileClass, liveCount } = wait;
  if (tileClass !== 'unknown') return constants[RELEASE_CONSTANT_NAMES[tileClass][riichiCount > 0 ? 1 : 0]];
  if (riichiCount === 0) return UNKNOWN_TILE_RELEASE_RATE;

  // More copies than one kind has mean a two-sided wait, which opponents defend against first.
  const narrowShare = NARROW_WAIT_COPY_COUNT / Math.max(liveCount, NARROW_WAIT_COPY_COUNT);
  return Math.max(narrowShare * constants.unknownReleaseUnderRiichi, constants.wideUnknownReleaseUnderRiichi);
}

/** The copies of `wait` that a Normal opponent discards per copy drawn. */
export function estimateNormalReleaseRate(context: RateContext, wait: WaitFacts): number {
  const { constants, riichiCount, isRiichi } = context;
  let rate = getClassReleaseRate(context, wait);
  if (wait.isTwoSided && riichiCount > 0) rate *= constants.twoSidedFactor;
  if (wait.isSuji && isRiichi) rate += constants.sujiBonus;
  if (wait.hasVisibleCopy && wait.tileClass === 'honor') rate += constants.visibleHonorBonus;
  return wait.isDora ? rate * constants.doraFactor : rate;
}
