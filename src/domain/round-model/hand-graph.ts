import type { DiscardRisk } from './discard-risk';
import type { WinChances } from './win-chances';

/** A discard and the hand that it leaves. An option that leads to a riichi node declares the riichi. */
export type DiscardOption = { node: HandNode; risk: DiscardRisk };

/** The discards to choose from after a draw. Draws that share one array have it solved once. */
export type DiscardChoice = readonly DiscardOption[];

/** A draw that can change the hand. It arrives at the rate `copyCount / N`, and may be declined. */
export type Draw = { copyCount: number; options: DiscardChoice };

/** A 13-tile hand in a directed acyclic graph. Riichi and dama with the same tiles are two nodes. */
export type HandNode = {
  isRiichi: boolean;
  /** `null` short of tenpai. */
  wins: WinChances | null;
  /** A tenpai without any yaku, whose useless draws have the danger of a hand short of tenpai. */
  isFormalTenpai?: boolean;
  /** Empty in riichi. */
  draws: readonly Draw[];
};

/** The start of a plan. `risk` is `null` for a 13-tile hand, which has no present discard. */
export type PlanStart = { node: HandNode; risk: Pick<DiscardRisk, 'present'> | null };

/** The probability of drawing one given copy: 1 / N, or less if the node's copies add up to more than N. */
export function getCopyProbability({ wins, draws }: HandNode, unseenTileCount: number): number {
  const copyCount = draws.reduce((total, draw) => total + draw.copyCount, wins?.tsumoCopyCount ?? 0);
  return 1 / Math.max(unseenTileCount, copyCount);
}
