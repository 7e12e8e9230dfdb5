import { getSingletonSet, type KindSet } from './kind-set';
import { addSequences, addTriplet, createSets, type Sets } from './sets';
import { isHonor, isSimple, startsSequence } from './tile-classes';

/** One way to split the concealed tiles of a complete hand. Only the regular form has sets. */
export type Arrangement = {
  form: 'regular' | 'sevenPairs' | 'thirteenOrphans';
  suitPairs: KindSet;
  honorPairs: KindSet;
  sets: Sets;
};

/** The concealed tiles of a 14-tile hand. */
type ConcealedTiles = {
  counts: readonly number[];
  /** The kinds present, in ascending order. */
  kinds: number[];
  /** The kinds with at least two copies. */
  pairedKinds: number[];
  /** The sum of every tile's `tileIndex`. */
  indexSum: number;
};

const SEVEN_PAIRS_KIND_COUNT = 7;
const THIRTEEN_ORPHANS_KIND_COUNT = 13;

/**
 * Splits the tiles other than the pair at `pairIndex`, or returns `null` if they form no sets. From the lowest
 * kind up, copies first continue unfinished sequences. Three of the rest form a triplet, except at
 * `sequencesOnlyIndex`, and the others start sequences.
 */
function splitIntoSets(
  { counts, kinds }: ConcealedTiles,
  pairIndex: number,
  sequencesOnlyIndex?: number,
): Sets | null {
  const sets = createSets();
  // The unfinished sequences, by the number of tiles that they lack.
  let lackingOneCount = 0;
  let lackingTwoCount = 0;

  for (let index = 0; index < kinds.length; index += 1) {
    const kind = kinds[index] ?? 0;
    let freeCount = (counts[kind] ?? 0) - lackingOneCount - lackingTwoCount - (kind === pairIndex ? 2 : 0);
    lackingOneCount = lackingTwoCount;
    lackingTwoCount = 0;
    if (freeCount === 0) continue;
    if (freeCount < 0) return null;

    if (freeCount >= 3 && kind !== sequencesOnlyIndex) {
      addTriplet(sets, kind, 'concealedTriplet');
      freeCount -= 3;
    }
    if (freeCount > 0) {
      if (kinds[index + 2] !== kind + 2 || !startsSequence(kind)) return null;
      addSequences(sets, kind, freeCount);
      lackingTwoCount = freeCount;
    }
  }
  return sets;
}

function createRegularArrangement(pairIndex: number, sets: Sets): Arrangement {
  const pair = getSingletonSet(pairIndex);
  return isHonor(pairIndex)
    ? { form: 'regular', suitPairs: 0, honorPairs: pair, sets }
    : { form: 'regular', suitPairs: pair, honorPairs: 0, sets };
}

function createIrregularArrangement(form: Arrangement['form'], pairedKinds: number[]): Arrangement {
  const arrangement = { form, suitPairs: 0, honorPairs: 0, sets: createSets() };
  for (const kind of pairedKinds) {
    arrangement[isHonor(kind) ? 'honorPairs' : 'suitPairs'] |= getSingletonSet(kind);
  }
  return arrangement;
}

/** Every arrangement of `tiles`; none if the hand is not complete. */
export function listArrangements(tiles: ConcealedTiles): Arrangement[] {
  const { kinds, pairedKinds, indexSum } = tiles;
  const arrangements: Arrangement[] = [];

  pairedKinds.forEach((pairIndex) => {
    // The indexes of any set sum to a multiple of 3, which rules out most pairs.
    const sets = (indexSum - 2 * pairIndex) % 3 === 0 ? splitIntoSets(tiles, pairIndex) : null;
    if (sets === null) return;
    arrangements.push(createRegularArrangement(pairIndex, sets));
    if (sets.tripletCount < 3) return;

    // Three consecutive triplets are also three identical sequences. No other split has the same pair.
    pairedKinds.forEach((kind, index) => {
      const sequenceSets =
        pairedKinds[index + 2] === kind + 2 && kind !== pairIndex
          ? splitIntoSets(tiles, pairIndex, kind)
          : null;
      if (sequenceSets !== null) arrangements.push(createRegularArrangement(pairIndex, sequenceSets));
    });
  });

  if (pairedKinds.length === SEVEN_PAIRS_KIND_COUNT) {
    arrangements.push(createIrregularArrangement('sevenPairs', pairedKinds));
  }
  if (kinds.length === THIRTEEN_ORPHANS_KIND_COUNT && !kinds.some(isSimple)) {
    arrangements.push(createIrregularArrangement('thirteenOrphans', pairedKinds));
  }
  return arrangements;
}
