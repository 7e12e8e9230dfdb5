import type { Plan, Verdict } from './plan';
import type { DangerReason } from '../danger/danger-reason';
import type { OpponentPosition } from '../rules/seats';
import type { HandScore } from '../scoring/hand-score';
import type { Tile } from '../tiles/tile';

export type AcceptedTile = { tile: Tile; liveCount: number };

/** The wins on one tile that raise the player's place in the last round. */
export type PlaceGain = { byTsumo: boolean; byRonFrom: OpponentPosition[] };

/** `ron` and `tsumo` include the plan's riichi, and exclude ippatsu and ura dora. */
export type Wait = AcceptedTile & { ron: HandScore; tsumo: HandScore; placeGain: PlaceGain | null };

export type PlanTag = 'noYaku' | 'furiten' | 'oneSidedYaku';

export type HandPlan = Plan & {
  /** The draws that lower shanten after the discard; at tenpai, the winning tiles. */
  acceptedTiles: AcceptedTile[];
  liveTileCount: number;
  /** At one-shanten, the mean number of live winning tiles on reaching tenpai; otherwise `null`. */
  finalWaitTileCount: number | null;
  /** Empty short of tenpai, and if the hand's value is assumed. */
  waits: Wait[];
  tags: PlanTag[];
  /** For Fold, the tiles in the hand that are safe against every threat; otherwise `null`. */
  safeTileCount: number | null;
};

type OpponentRisk = { dealInProbability: number; dealInPoints: number; reason: DangerReason };

export type TileRisk = {
  tile: Tile;
  /** Against all three opponents. */
  dealInProbability: number;
  isDora: boolean;
  byOpponent: Record<OpponentPosition, OpponentRisk>;
};

export type HandAdvice = {
  /** Of the whole hand; −1 if it is complete, and `Infinity` if it is incomplete. */
  shanten: number;
  /** Best first. The plans of a 13-tile hand name no tile. Empty for an incomplete hand. */
  plans: HandPlan[];
  /** `null` for an incomplete hand. */
  verdict: Verdict | null;
  /** One entry for each distinct concealed tile. */
  tileRisks: TileRisk[];
  /** For a complete hand, its score with the last concealed tile as the winning tile. */
  win: { winningTile: Tile; ron: HandScore; tsumo: HandScore } | null;
  /** The hand has implied melds, so its value is that of `Situation.assumptions`. */
  isValueAssumed: boolean;
  threatPositions: OpponentPosition[];
};
