import { fromKeys } from 'remeda';

import { getDoraIndex } from './dora';
import { getSingletonSet, type KindSet } from './kind-set';
import { NO_MELDS, summarizeMelds, type MeldSummary } from './meld-summary';
import { getWindTileIndex } from './tile-classes';
import type { GameRules } from '../rules/game-rules';
import { isDealerSeat, WINDS, type Seat, type Wind } from '../rules/seats';
import type { Meld } from '../tiles/hand';
import type { Tile } from '../tiles/tile';

export type ScoringRules = Pick<GameRules, 'allowsOpenTanyao' | 'hasRedFives'>;

/** The facts that a score depends on, apart from the concealed tiles and the win. */
export type ScoringContext = {
  melds: MeldSummary;
  isOpen: boolean;
  isDealer: boolean;
  roundWind: KindSet;
  /** Empty if the seat is unknown. */
  seatWind: KindSet;
  /** The `tileIndex` of each indicator's dora. */
  doraIndexes: number[];
  rules: ScoringRules;
};

type ContextParameters = {
  melds: readonly Meld[];
  roundWind: Wind;
  seatWind: Seat;
  doraIndicators: readonly Tile[];
  rules: ScoringRules;
};

const WIND_SETS = fromKeys(WINDS, (wind) => getSingletonSet(getWindTileIndex(wind)));

export function createScoringContext({
  melds,
  roundWind,
  seatWind,
  doraIndicators,
  rules,
}: ContextParameters): ScoringContext {
  const doraIndexes = doraIndicators.map(getDoraIndex);
  const meldSummary = melds.length === 0 ? NO_MELDS : summarizeMelds(melds, doraIndexes);
  return {
    melds: meldSummary,
    isOpen: melds.length > meldSummary.closedKanCount,
    isDealer: isDealerSeat(seatWind),
    roundWind: WIND_SETS[roundWind],
    seatWind: seatWind === null ? 0 : WIND_SETS[seatWind],
    doraIndexes,
    rules,
  };
}
