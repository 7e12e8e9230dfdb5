import { omit } from 'remeda';

import type { Acceptance, HandAnalysis } from '../shanten/analyze-hand';
import type { Hand } from '../tiles/hand';
import { getTileIndex, getTileKind, type Tile } from '../tiles/tile';

/** One row of the comparison: a discard and the hand that it leaves. */
export type HandOption = Acceptance & {
  shanten: number;
  /** `null` for a 3n + 1 hand, which has nothing to discard. */
  discardTile: Tile | null;
  /** Net at tenpai, the round model's win rate at one-shanten, and `null` beyond. */
  winProbability: number | null;
};

export type UnratedHandOption = Omit<HandOption, 'winProbability'>;

/** The concealed tile of kind `tileIndex` to discard: a red five only if there is no plain one. */
function selectDiscardTile({ concealedTiles }: Hand, tileIndex: number): Tile {
  const plainTile = getTileKind(tileIndex);
  if (concealedTiles.includes(plainTile)) return plainTile;
  return concealedTiles.find((tile) => getTileIndex(tile) === tileIndex) ?? plainTile;
}

/** One option for each discard, or a single one for a 3n + 1 hand. */
export function listHandOptions(hand: Hand, analysis: HandAnalysis): UnratedHandOption[] {
  if (analysis.kind === 'acceptance') return [{ ...omit(analysis, ['kind']), discardTile: null }];
  return analysis.discardOptions.map(({ tileIndex, ...acceptance }) => ({
    ...acceptance,
    shanten: analysis.kind === 'complete' ? 0 : analysis.shanten,
    discardTile: selectDiscardTile(hand, tileIndex),
  }));
}
