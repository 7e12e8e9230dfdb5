import { isTableDefending, type RateContext } from './opponent-rates';
import { getRank, isHonor } from '../scoring/tile-classes';
import { COPIES_PER_KIND, RANKS_PER_SUIT } from '../tiles/tile';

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

/** A slope has no effect at the first of these discards, and no further effect after the second. */
const SLOPE_ORIGIN_DISCARD_COUNT = 9;
const MAX_FITTED_DISCARD_COUNT = 16;

/** No published dama row has an unknown wait, so it is assumed to be released like a 3 or 7. */
const SIMPLE_RELEASE_NAMES = {
  rank28: 'rank28Release',
  rank37: 'rank37Release',
  rank456: 'rank456Release',
  unknown: 'rank37Release',
} as const;

const GUARDED_RELEASE_NAMES = {
  terminal: 'terminalReleaseUnderRiichi',
  rank28: 'rank28ReleaseUnderRiichi',
  rank37: 'rank37ReleaseUnderRiichi',
  rank456: 'rank456ReleaseUnderRiichi',
} as const;

export function getWaitTileClass(tileIndex: number): WaitTileClass {
  if (isHonor(tileIndex)) return 'honor';
  const rank = getRank(tileIndex);
  return SUIT_CLASSES_FROM_EDGE[Math.min(rank - 1, RANKS_PER_SUIT - rank)] ?? 'rank456';
}

/** The factor that a slope constant gives at the present discard. */
function applySlope({ inputs }: RateContext, slope: number): number {
  const discardCount = Math.min(inputs.discardCount, MAX_FITTED_DISCARD_COUNT);
  return Math.exp(slope * (discardCount - SLOPE_ORIGIN_DISCARD_COUNT));
}

/** Opponents collect simples and discard the rest, so an unseen honor or terminal is more often in the wall. */
export function estimateWallFactor(context: RateContext, wait: WaitFacts): number {
  const { constants } = context;
  if (wait.tileClass === 'honor') return constants.honorWallFactor;
  if (wait.tileClass === 'terminal') return constants.terminalWallFactor;
  return constants.simpleWallFactor * applySlope(context, constants.simpleWallSlope);
}

/** With nobody in riichi, simples come out freely at first, and less as hands near tenpai. */
function estimateUnguardedRelease(context: RateContext, wait: WaitFacts): number {
  const { constants } = context;
  switch (wait.tileClass) {
    case 'honor':
      if (wait.hasVisibleCopy) return constants.visibleHonorRelease;
      return constants.honorRelease * applySlope(context, constants.honorReleaseSlope);
    case 'terminal':
      return constants.terminalRelease;
    default:
      return (
        constants[SIMPLE_RELEASE_NAMES[wait.tileClass]] * applySlope(context, constants.simpleReleaseSlope)
      );
  }
}

/** Against a riichi, opponents avoid two-sided waits first, until they run short of safe tiles. */
function estimateGuardedRelease(context: RateContext, wait: WaitFacts): number {
  const { constants } = context;
  switch (wait.tileClass) {
    case 'honor':
      if (wait.hasVisibleCopy) return constants.visibleHonorReleaseUnderRiichi;
      return constants.honorReleaseUnderRiichi * applySlope(context, constants.honorReleaseSlope);
    case 'unknown': {
      // More copies than one kind has indicate a two-sided wait.
      const narrowShare = COPIES_PER_KIND / Math.max(wait.liveCount, COPIES_PER_KIND);
      return Math.max(
        narrowShare * constants.unknownReleaseUnderRiichi,
        constants.wideUnknownReleaseUnderRiichi,
      );
    }
    default: {
      const rate = constants[GUARDED_RELEASE_NAMES[wait.tileClass]];
      if (!wait.isTwoSided) return rate;
      return rate * constants.twoSidedFactor * applySlope(context, constants.twoSidedSlope);
    }
  }
}

/** The copies of `wait` that a Normal opponent discards per copy drawn. */
export function estimateNormalReleaseRate(context: RateContext, wait: WaitFacts): number {
  const { constants, riichiCount, isRiichi } = context;
  let rate =
    riichiCount > 0 ? estimateGuardedRelease(context, wait) : estimateUnguardedRelease(context, wait);
  // A lone 1 or 9 often looks safe by suji; one of a two-sided wait never does.
  if (wait.isTwoSided && wait.tileClass === 'terminal') rate *= constants.twoSidedTerminalFactor;
  if (wait.isSuji && isRiichi) rate += constants.sujiBonus;
  if (wait.isDora) rate *= constants.doraFactor;
  return isTableDefending(context) ? rate * constants.defenseReleaseFactor : rate;
}
