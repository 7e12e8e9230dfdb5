import { YAKUMAN, type YakuDefinition } from './yaku-definition';
import { isPinfu } from '../fu';
import type { ScoringContext } from '../scoring-context';
import { isTripletCompletedByRon, type Interpretation, type Win, type WinTiming } from '../win';

function countConcealedTriplets(interpretation: Interpretation, { closedKanCount }: ScoringContext): number {
  const tripletCount = interpretation.arrangement.triplets.length + closedKanCount;
  return isTripletCompletedByRon(interpretation) ? tripletCount - 1 : tripletCount;
}

/** The yaku that depend on the winning tile or the win type. */
export const WIN_YAKU: YakuDefinition<Interpretation>[] = [
  { id: 'menzenTsumo', han: { closed: 1, open: 0 }, isSatisfied: ({ winType }) => winType === 'tsumo' },
  { id: 'pinfu', han: { closed: 1, open: 0 }, isSatisfied: isPinfu },
  {
    id: 'sanankou',
    han: { closed: 2, open: 2 },
    isSatisfied: (interpretation, context) => countConcealedTriplets(interpretation, context) === 3,
  },
  {
    id: 'suuankou',
    han: YAKUMAN,
    isSatisfied: (interpretation, context) => countConcealedTriplets(interpretation, context) === 4,
  },
];

export const RIICHI_YAKU: YakuDefinition<Win>[] = [
  {
    id: 'riichi',
    han: { closed: 1, open: 0 },
    isSatisfied: ({ isRiichi, timing }) => isRiichi && timing?.isDoubleRiichi !== true,
  },
];

/** The yaku that depend on the moment of the win. */
export const TIMING_YAKU: YakuDefinition<Win & WinTiming>[] = [
  {
    id: 'doubleRiichi',
    han: { closed: 2, open: 0 },
    isSatisfied: ({ isRiichi, isDoubleRiichi = false }) => isRiichi && isDoubleRiichi,
  },
  {
    id: 'ippatsu',
    han: { closed: 1, open: 0 },
    isSatisfied: ({ isRiichi, isIppatsu = false }) => isRiichi && isIppatsu,
  },
  {
    id: 'haitei',
    han: { closed: 1, open: 1 },
    isSatisfied: ({ winType, isLastTile = false, isKanTile = false }) =>
      isLastTile && !isKanTile && winType === 'tsumo',
  },
  {
    id: 'houtei',
    han: { closed: 1, open: 1 },
    isSatisfied: ({ winType, isLastTile = false }) => isLastTile && winType === 'ron',
  },
  {
    id: 'rinshan',
    han: { closed: 1, open: 1 },
    isSatisfied: ({ winType, isKanTile = false }) => isKanTile && winType === 'tsumo',
  },
  {
    id: 'chankan',
    han: { closed: 1, open: 1 },
    isSatisfied: ({ winType, isKanTile = false }) => isKanTile && winType === 'ron',
  },
  {
    id: 'tenhou',
    han: YAKUMAN,
    isSatisfied: ({ winType, isFirstDraw = false }, { isDealer }) =>
      isFirstDraw && winType === 'tsumo' && isDealer,
  },
  {
    id: 'chiihou',
    han: YAKUMAN,
    isSatisfied: ({ winType, isFirstDraw = false }, { isDealer }) =>
      isFirstDraw && winType === 'tsumo' && !isDealer,
  },
];
