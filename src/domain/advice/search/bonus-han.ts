import { getDoraTile } from '../../scoring/dora';
import type { TileCounts } from '../../shanten/complete-hand';
import { TILE_KINDS } from '../../tiles/tile';

/** The probability of 0, 1, 2 … extra han. */
export type HanDistribution = readonly number[];

export const NO_BONUS_HAN: HanDistribution = [1];

/** The `tileIndex` of the indicator that makes each kind a dora. */
const INDICATOR_INDEXES = TILE_KINDS.map((tile) =>
  TILE_KINDS.findIndex((kind) => getDoraTile(kind) === tile),
);

/** The distribution of the sum of two independent bonuses. */
export function addBonusHan(first: HanDistribution, second: HanDistribution): HanDistribution {
  if (first === NO_BONUS_HAN) return second;
  const probabilities = new Array<number>(first.length + second.length - 1).fill(0);
  first.forEach((firstProbability, firstHan) => {
    second.forEach((secondProbability, secondHan) => {
      const han = firstHan + secondHan;
      probabilities[han] = (probabilities[han] ?? 0) + firstProbability * secondProbability;
    });
  });
  return probabilities;
}

/** The han from one ura dora indicator, which is any of the `liveTileCount` tiles of `liveCounts`. */
export function calculateUraDoraHan(
  heldCounts: TileCounts,
  liveCounts: TileCounts,
  liveTileCount: number,
): HanDistribution {
  const indicatorCounts = [liveTileCount, 0, 0];
  for (let tileIndex = 0; tileIndex < heldCounts.length; tileIndex += 1) {
    const han = heldCounts[tileIndex] ?? 0;
    if (han === 0) continue;
    const indicatorCount = liveCounts[INDICATOR_INDEXES[tileIndex] ?? 0] ?? 0;
    while (indicatorCounts.length <= han) indicatorCounts.push(0);
    indicatorCounts[han] = (indicatorCounts[han] ?? 0) + indicatorCount;
    indicatorCounts[0] = (indicatorCounts[0] ?? 0) - indicatorCount;
  }
  return indicatorCounts.map((indicatorCount) => indicatorCount / liveTileCount);
}
