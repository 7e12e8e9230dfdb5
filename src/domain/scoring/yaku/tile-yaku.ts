import { YAKUMAN, type YakuDefinition } from './yaku-definition';
import { getTileIndex, RANKS_PER_SUIT, type Tile } from '../../tiles/tile';
import {
  DRAGON_INDEXES,
  getRank,
  GREEN_DRAGON_INDEX,
  isHonor,
  isSimple,
  RED_DRAGON_INDEX,
  WHITE_DRAGON_INDEX,
  WIND_INDEXES,
} from '../tile-classes';

/** The tiles of a complete hand, melds included, whatever their arrangement. */
type TileFacts = {
  counts: readonly number[];
  /** The `tileIndex` of each kind present. */
  kinds: readonly number[];
  /** Of man, pin and sou. */
  suitCount: number;
  hasHonors: boolean;
  hasSimples: boolean;
  dragons: HonorGroups;
  winds: HonorGroups;
};

type HonorGroups = { tripletCount: number; pairCount: number };

const GREEN_TILES: Tile[] = ['2s', '3s', '4s', '6s', '8s', '6z'];
const GREEN_TILE_INDEXES = GREEN_TILES.map(getTileIndex);

/** Honors form no sequences, so three or four copies are always a triplet or a kan. */
function countHonorGroups(counts: readonly number[], tileIndexes: number[]): HonorGroups {
  const groups = { tripletCount: 0, pairCount: 0 };
  tileIndexes.forEach((tileIndex) => {
    const count = counts[tileIndex] ?? 0;
    if (count >= 3) groups.tripletCount += 1;
    if (count === 2) groups.pairCount += 1;
  });
  return groups;
}

/** `kinds` must be in ascending order. */
function countSuits(kinds: readonly number[]): number {
  let suitCount = 0;
  let nextSuitStartIndex = 0;
  kinds.forEach((kind) => {
    if (kind < nextSuitStartIndex || isHonor(kind)) return;
    suitCount += 1;
    nextSuitStartIndex = kind - getRank(kind) + 1 + RANKS_PER_SUIT;
  });
  return suitCount;
}

export function describeTiles(counts: readonly number[], kinds: readonly number[]): TileFacts {
  return {
    counts,
    kinds,
    suitCount: countSuits(kinds),
    hasHonors: kinds.some(isHonor),
    hasSimples: kinds.some(isSimple),
    dragons: countHonorGroups(counts, DRAGON_INDEXES),
    winds: countHonorGroups(counts, WIND_INDEXES),
  };
}

function hasThreeCopies({ counts }: TileFacts, tileIndex: number | null): boolean {
  return tileIndex !== null && (counts[tileIndex] ?? 0) >= 3;
}

/** The yaku that depend only on which tiles the hand holds. */
export const TILE_YAKU: YakuDefinition<TileFacts>[] = [
  {
    id: 'tanyao',
    han: { closed: 1, open: 1 },
    isSatisfied: ({ kinds }, { isOpen, rules }) =>
      (!isOpen || rules.allowsOpenTanyao) && kinds.every(isSimple),
  },
  {
    id: 'whiteDragon',
    han: { closed: 1, open: 1 },
    isSatisfied: (tiles) => hasThreeCopies(tiles, WHITE_DRAGON_INDEX),
  },
  {
    id: 'greenDragon',
    han: { closed: 1, open: 1 },
    isSatisfied: (tiles) => hasThreeCopies(tiles, GREEN_DRAGON_INDEX),
  },
  {
    id: 'redDragon',
    han: { closed: 1, open: 1 },
    isSatisfied: (tiles) => hasThreeCopies(tiles, RED_DRAGON_INDEX),
  },
  {
    id: 'roundWind',
    han: { closed: 1, open: 1 },
    isSatisfied: (tiles, { roundWindIndex }) => hasThreeCopies(tiles, roundWindIndex),
  },
  {
    id: 'seatWind',
    han: { closed: 1, open: 1 },
    isSatisfied: (tiles, { seatWindIndex }) => hasThreeCopies(tiles, seatWindIndex),
  },
  {
    id: 'shousangen',
    han: { closed: 2, open: 2 },
    isSatisfied: ({ dragons }) => dragons.tripletCount === 2 && dragons.pairCount === 1,
  },
  { id: 'honroutou', han: { closed: 2, open: 2 }, isSatisfied: ({ hasSimples }) => !hasSimples },
  {
    id: 'honitsu',
    han: { closed: 3, open: 2 },
    isSatisfied: ({ suitCount, hasHonors }) => suitCount === 1 && hasHonors,
  },
  {
    id: 'chinitsu',
    han: { closed: 6, open: 5 },
    isSatisfied: ({ suitCount, hasHonors }) => suitCount === 1 && !hasHonors,
  },
  { id: 'daisangen', han: YAKUMAN, isSatisfied: ({ dragons }) => dragons.tripletCount === 3 },
  {
    id: 'shousuushii',
    han: YAKUMAN,
    isSatisfied: ({ winds }) => winds.tripletCount === 3 && winds.pairCount === 1,
  },
  { id: 'daisuushii', han: YAKUMAN, isSatisfied: ({ winds }) => winds.tripletCount === 4 },
  { id: 'tsuuiisou', han: YAKUMAN, isSatisfied: ({ suitCount }) => suitCount === 0 },
  { id: 'chinroutou', han: YAKUMAN, isSatisfied: ({ hasSimples, hasHonors }) => !hasSimples && !hasHonors },
  {
    id: 'ryuuiisou',
    han: YAKUMAN,
    isSatisfied: ({ kinds }) => kinds.every((kind) => GREEN_TILE_INDEXES.includes(kind)),
  },
  {
    id: 'chuurenPoutou',
    han: YAKUMAN,
    isSatisfied: (tiles, { melds }) =>
      tiles.suitCount === 1 &&
      !tiles.hasHonors &&
      melds.length === 0 &&
      tiles.kinds.length === RANKS_PER_SUIT &&
      tiles.kinds.every((kind) => isSimple(kind) || hasThreeCopies(tiles, kind)),
  },
];
