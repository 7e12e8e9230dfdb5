import type { ScoringContext } from './scoring-context';
import { isSimple, WHITE_DRAGON_INDEX } from './tile-classes';
import { isTripletCompletedByRon, type Interpretation, type WaitShape } from './win';
import type { MeldKind } from '../tiles/hand';

const BASE_FU = 20;
const SEVEN_PAIRS_FU = 25;
const MIN_OPEN_HAND_FU = 30;
const CLOSED_RON_FU = 10;
const TSUMO_FU = 2;
const VALUE_PAIR_FU = 2;

/** For a set of simples; terminals and honors double it. */
const SET_FU: Record<MeldKind | 'concealedTriplet', number> = {
  chi: 0,
  pon: 2,
  concealedTriplet: 4,
  openKan: 8,
  closedKan: 16,
};

const WAIT_FU: Record<WaitShape, number> = { ryanmen: 0, shanpon: 0, kanchan: 2, penchan: 2, tanki: 2 };

function calculateSetFu(kind: keyof typeof SET_FU, tileIndex: number): number {
  return SET_FU[kind] * (isSimple(tileIndex) ? 1 : 2);
}

/** A pair of a wind that is both the round's and the seat's counts twice. */
function calculatePairFu(
  pairIndex: number | null,
  { roundWindIndex, seatWindIndex }: ScoringContext,
): number {
  if (pairIndex === null) return 0;
  if (pairIndex >= WHITE_DRAGON_INDEX) return VALUE_PAIR_FU;
  return (
    (pairIndex === roundWindIndex ? VALUE_PAIR_FU : 0) + (pairIndex === seatWindIndex ? VALUE_PAIR_FU : 0)
  );
}

/** Pinfu is a closed hand whose sets, pair and wait earn no fu. */
export function isPinfu({ arrangement, waitShape }: Interpretation, context: ScoringContext): boolean {
  return (
    waitShape === 'ryanmen' &&
    arrangement.sequences.length === 4 &&
    calculatePairFu(arrangement.pairIndex, context) === 0
  );
}

function calculateWinTypeFu(interpretation: Interpretation, context: ScoringContext): number {
  if (interpretation.winType === 'ron') return context.isOpen ? 0 : CLOSED_RON_FU;
  return isPinfu(interpretation, context) ? 0 : TSUMO_FU;
}

/** The fu of a win, rounded up to a multiple of 10 except for seven pairs. */
export function calculateFu(interpretation: Interpretation, context: ScoringContext): number {
  const { arrangement, waitShape, winningTileIndex } = interpretation;
  if (arrangement.form === 'sevenPairs') return SEVEN_PAIRS_FU;

  let fu =
    BASE_FU +
    calculateWinTypeFu(interpretation, context) +
    WAIT_FU[waitShape] +
    calculatePairFu(arrangement.pairIndex, context);
  arrangement.triplets.forEach((tileIndex) => {
    const isOpenTriplet = tileIndex === winningTileIndex && isTripletCompletedByRon(interpretation);
    fu += calculateSetFu(isOpenTriplet ? 'pon' : 'concealedTriplet', tileIndex);
  });
  context.melds.forEach(({ kind, lowestTileIndex }) => {
    fu += calculateSetFu(kind, lowestTileIndex);
  });

  const roundedFu = Math.ceil(fu / 10) * 10;
  return context.isOpen ? Math.max(roundedFu, MIN_OPEN_HAND_FU) : roundedFu;
}
