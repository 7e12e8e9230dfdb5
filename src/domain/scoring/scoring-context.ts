import { countDoraByKind } from './dora';
import { getWindTileIndex } from './tile-classes';
import type { GameRules } from '../rules/game-rules';
import { isDealerSeat, type Seat, type Wind } from '../rules/seats';
import type { Meld, MeldKind } from '../tiles/hand';
import { getTileIndex, type Tile } from '../tiles/tile';

export type ScoringRules = Pick<GameRules, 'allowsOpenTanyao' | 'hasRedFives'>;

type IndexedMeld = { kind: MeldKind; tileIndexes: number[]; lowestTileIndex: number };

/** The facts that a score depends on, apart from the concealed tiles and the win. */
export type ScoringContext = {
  melds: IndexedMeld[];
  closedKanCount: number;
  isOpen: boolean;
  isDealer: boolean;
  roundWindIndex: number;
  /** `null` if the seat is unknown, which leaves the hand without a seat wind. */
  seatWindIndex: number | null;
  /** The han that one copy of each kind adds, indexed by `tileIndex`. */
  doraCounts: number[];
  rules: ScoringRules;
};

type ContextParameters = {
  melds: readonly Meld[];
  roundWind: Wind;
  seatWind: Seat;
  doraIndicators: readonly Tile[];
  rules: ScoringRules;
};

function indexMeld({ kind, tiles }: Meld): IndexedMeld {
  const tileIndexes = tiles.map(getTileIndex);
  return { kind, tileIndexes, lowestTileIndex: Math.min(...tileIndexes) };
}

export function createScoringContext({
  melds,
  roundWind,
  seatWind,
  doraIndicators,
  rules,
}: ContextParameters): ScoringContext {
  const closedKanCount = melds.filter((meld) => meld.kind === 'closedKan').length;
  return {
    melds: melds.map(indexMeld),
    closedKanCount,
    isOpen: melds.length > closedKanCount,
    isDealer: isDealerSeat(seatWind),
    roundWindIndex: getWindTileIndex(roundWind),
    seatWindIndex: seatWind === null ? null : getWindTileIndex(seatWind),
    doraCounts: countDoraByKind(doraIndicators),
    rules,
  };
}
