import type { HandPlan } from './hand-advice';
import type { TrendInputs } from '../odds/odds-inputs';
import { deriveRoundInputs, type RoundInputs } from '../round-model/round-inputs';
import type { GameRules } from '../rules/game-rules';
import type { HandAssumptions } from '../situation/hand-assumptions';
import { getModeTileCount } from '../situation/manual-counts';
import type { Situation } from '../situation/situation';
import { countAlignedWallTiles, DRAWS_PER_TURN } from '../situation/wall';

/** The situation as the Calculator's models see it: counts, whether typed or taken from a hand. */
export type ModelInputs = TrendInputs & {
  source: Situation['source'];
  /** `null` for a typed Tile target. From 2 on, `mode` is `target` and `tileCount` is the acceptance. */
  shanten: number | null;
  /** Winning tiles expected after an iishanten hand reaches tenpai. */
  finalWaitTileCount: number;
  assumptions: HandAssumptions;
  round: RoundInputs;
  /** The plan that the counts come from; `null` if `source` is `counts`. */
  handPlan: HandPlan | null;
};

const SHANTEN_BY_MODE = { tenpai: 0, iishanten: 1, target: null };

/** The inputs that the typed counts give, whatever `situation.source` is. */
export function deriveCountsInputs(situation: Situation, rules: GameRules): ModelInputs {
  const { counts, assumptions } = situation;
  const round = deriveRoundInputs(situation, rules);
  return {
    source: 'counts',
    mode: counts.mode,
    shanten: SHANTEN_BY_MODE[counts.mode],
    discardCount: round.discardCount,
    drawCount: round.drawCount,
    wallDrawCount: Math.floor(countAlignedWallTiles(situation) / DRAWS_PER_TURN),
    unseenTileCount: round.unseenTileCount,
    tileCount: getModeTileCount(counts),
    finalWaitTileCount: counts.finalWaitTileCount,
    requiredTileCount: counts.requiredTileCount,
    isTsumoOnly: assumptions.isFuriten,
    opponentStates: round.opponents.map(({ state }) => state),
    assumptions,
    // Only a tenpai hand can be in riichi.
    round: counts.mode === 'tenpai' ? round : { ...round, isInRiichi: false },
    handPlan: null,
  };
}
