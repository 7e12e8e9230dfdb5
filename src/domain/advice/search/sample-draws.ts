import type { HandSearch } from './hand-search';
import { sortByWeight, type WeightedTile } from './hand-weights';

/** `weight` is the estimated gain of drawing one copy, and must be positive. */
export type WeightedDraw = WeightedTile & { copyCount: number };

/**
 * At most `maxCount` draws that stand for all of `draws`, by systematic sampling in order of weight. Their
 * copy counts are raised so that the total estimated gain stays the same.
 */
export function sampleDraws<Draw extends WeightedDraw>(
  search: HandSearch,
  draws: Draw[],
  maxCount: number,
): Draw[] {
  if (draws.length <= maxCount) return draws;
  const interval = draws.reduce((total, draw) => total + draw.copyCount * draw.weight, 0) / maxCount;

  const samples: Draw[] = [];
  let cumulativeGain = 0;
  let sampleCount = 0;
  sortByWeight(search, draws).forEach((draw) => {
    cumulativeGain += draw.copyCount * draw.weight;
    const hitCount = Math.round(Math.fround(cumulativeGain / interval)) - sampleCount;
    sampleCount += hitCount;
    if (hitCount > 0) samples.push({ ...draw, copyCount: (hitCount * interval) / draw.weight });
  });
  return samples;
}
