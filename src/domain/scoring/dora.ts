import { getDoraTile } from '../tiles/dora';
import { countCopies, type Tile } from '../tiles/tile';

/** The han that one copy of each kind adds, indexed by `tileIndex`. */
export function countDoraByKind(indicators: readonly Tile[]): number[] {
  return countCopies(indicators.map(getDoraTile));
}
