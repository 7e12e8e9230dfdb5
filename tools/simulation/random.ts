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

/** Fisher–Yates shuffle in place. It stops once the first `prefixLength` items are a uniform sample. */
export function shuffleItems(
  generator: RandomGenerator,
  items: unknown[],
  prefixLength = items.length,
): void {
  for (let index = 0; index < Math.min(prefixLength, items.length); index += 1) {
    const otherIndex = uniformInt(generator, index, items.length - 1);
    [items[index], items[otherIndex]] = [items[otherIndex], items[index]];
  }
}
