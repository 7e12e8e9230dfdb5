import type { Arrangement } from './arrangements';
import { DRAGONS, hasAny, type KindSet } from './kind-set';
import type { ScoringContext } from './scoring-context';
import { isSimple } from './tile-classes';
import { isTripletCompletedByRon, type Interpretation, type WaitShape } from './win';
import type { MeldKind } from '../tiles/hand';

const BASE_FU = 20;
export const SEVEN_PAIRS_FU = 25;
const MIN_OPEN_HAND_FU = 30;
export const CLOSED_RON_FU = 10;
const TSUMO_FU = 2;
const VALUE_PAIR_FU = 2;

export type TripletKind = Exclude<MeldKind, 'chi'> | 'concealedTriplet';

/** For simples; terminals and honors double it. */
const TRIPLET_FU: Record<TripletKind, number> = {
  pon: 2,
  concealedTriplet: 4,
  openKan: 8,
  closedKan: 16,
};

const WAIT_FU: Record<WaitShape, number> = { ryanmen: 0, shanpon: 0, kanchan: 2, penchan: 2, tanki: 2 };

export function calculateTripletFu(kind: TripletKind, tileIndex: number): number {
  return TRIPLET_FU[kind] * (isSimple(tileIndex) ? 1 : 2);
}

/** A pair of a wind that is both the round's and the seat's counts twice. */
function calculateHonorPairFu(pair: KindSet, { roundWind, seatWind }: ScoringContext): number {
  if (hasAny(pair, DRAGONS)) return VALUE_PAIR_FU;
  return (pair === roundWind ? VALUE_PAIR_FU : 0) + (pair === seatWind ? VALUE_PAIR_FU : 0);
}

/** The fu of the pair, the concealed triplets and the melds. */
export function calculateGroupFu({ honorPairs, sets }: Arrangement, context: ScoringContext): number {
  return sets.fu + context.melds.sets.fu + (honorPairs === 0 ? 0 : calculateHonorPairFu(honorPairs, context));
}

/** Whether the sets, the pair and the wait earn no fu. In a closed hand this is the yaku pinfu. */
export function hasPinfuShape({ waitShape, groupFu }: Interpretation): boolean {
  return waitShape === 'ryanmen' && groupFu === 0;
}

/** The fu of a win, rounded up to a multiple of 10 except for seven pairs. */
export function calculateFu(interpretation: Interpretation, { isOpen }: ScoringContext): number {
  const { arrangement, groupFu, waitShape, winningTileIndex, winType } = interpretation;
  if (arrangement.form === 'sevenPairs') return SEVEN_PAIRS_FU;

  let fu = BASE_FU + groupFu + WAIT_FU[waitShape];
  if (winType === 'ron' && !isOpen) fu += CLOSED_RON_FU;
  if (winType === 'tsumo' && !hasPinfuShape(interpretation)) fu += TSUMO_FU;
  if (isTripletCompletedByRon(interpretation)) {
    fu +=
      calculateTripletFu('pon', winningTileIndex) - calculateTripletFu('concealedTriplet', winningTileIndex);
  }
  return isOpen && fu === BASE_FU ? MIN_OPEN_HAND_FU : Math.ceil(fu / 10) * 10;
}
