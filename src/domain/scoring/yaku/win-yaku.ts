import { addYaku, createYakuAccumulator, type YakuAccumulator } from './yaku-han';
import { hasPinfuShape } from '../fu';
import type { ScoringContext } from '../scoring-context';
import { isTripletCompletedByRon, type Interpretation, type Win } from '../win';

/** The yaku that depend on the wait or on the win type. */
export function findWaitYaku(
  interpretation: Interpretation,
  { isOpen, melds }: ScoringContext,
): YakuAccumulator {
  const found = createYakuAccumulator(isOpen);
  const concealedTripletCount =
    interpretation.arrangement.sets.tripletCount +
    melds.closedKanCount -
    (isTripletCompletedByRon(interpretation) ? 1 : 0);

  if (interpretation.winType === 'tsumo') addYaku(found, 'menzenTsumo');
  if (hasPinfuShape(interpretation)) addYaku(found, 'pinfu');
  if (concealedTripletCount === 3) addYaku(found, 'sanankou');
  if (concealedTripletCount === 4) addYaku(found, 'suuankou');
  return found;
}

/** The yaku that depend on the course of play, and not on the tiles. */
export function findPlayYaku(
  { isRiichi, winType, timing }: Win,
  { isOpen, isDealer }: ScoringContext,
): YakuAccumulator {
  const found = createYakuAccumulator(isOpen);
  if (isRiichi) addYaku(found, timing?.isDoubleRiichi ? 'doubleRiichi' : 'riichi');
  if (timing === undefined) return found;

  if (isRiichi && timing.isIppatsu) addYaku(found, 'ippatsu');
  if (timing.tileSource === 'lastTile') addYaku(found, winType === 'tsumo' ? 'haitei' : 'houtei');
  if (timing.tileSource === 'kan') addYaku(found, winType === 'tsumo' ? 'rinshan' : 'chankan');
  if (timing.tileSource === 'firstDraw') addYaku(found, isDealer ? 'tenhou' : 'chiihou');
  return found;
}
