import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export function createGenerator(seed: number): RandomGenerator {
  return mersenne(seed);
}

/** `true` with the given `probability`. */
export function sampleEvent(generator: RandomGenerator, probability: number): boolean {
  return uniformFloat64(generator) < probability;
}

export function sampleItem<Item>(generator: RandomGenerator, items: readonly Item[]): Item {
  const item = items[uniformInt(generator, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Fisher–Yates shuffle in place. It stops once the first `prefixLength` tiles are a uniform sample. */
export function shuffleTiles(generator: RandomGenerator, tiles: number[], prefixLength = tiles.length): void {
  for (let index = 0; index < Math.min(prefixLength, tiles.length); index += 1) {
    const otherIndex = uniformInt(generator, index, tiles.length - 1);
    const tile = tiles[index] ?? 0;
    tiles[index] = tiles[otherIndex] ?? 0;
    tiles[otherIndex] = tile;
  }
}
