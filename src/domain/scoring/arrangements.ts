import { getRank, isHonor, isSimple } from './tile-classes';

/** One way to split the concealed tiles of a complete hand. A set is named by its lowest `tileIndex`. */
export type Arrangement = {
  form: 'regular' | 'sevenPairs' | 'thirteenOrphans';
  /** `null` unless the form is regular. */
  pairIndex: number | null;
  sequences: number[];
  triplets: number[];
};

const SEVEN_PAIRS_KIND_COUNT = 7;
const THIRTEEN_ORPHANS_KIND_COUNT = 13;
const MAX_SEQUENCE_START_RANK = 7;

/** Every split of `counts` into sets and one pair. `kinds` lists the kinds present, in ascending order. */
function listRegularArrangements(counts: readonly number[], kinds: readonly number[]): Arrangement[] {
  const arrangements: Arrangement[] = [];
  const remainingCounts = counts.slice();
  const sequences: number[] = [];
  const triplets: number[] = [];

  function addCopies(tileIndex: number, copyCount: number): void {
    remainingCounts[tileIndex] = (remainingCounts[tileIndex] ?? 0) + copyCount;
  }

  function addSequences(tileIndex: number, sequenceCount: number): void {
    for (let offset = 0; offset < 3; offset += 1) addCopies(tileIndex + offset, sequenceCount);
  }

  function canStartSequence(tileIndex: number): boolean {
    return (
      remainingCounts[tileIndex + 1] !== 0 &&
      remainingCounts[tileIndex + 2] !== 0 &&
      !isHonor(tileIndex) &&
      getRank(tileIndex) <= MAX_SEQUENCE_START_RANK
    );
  }

  /** The lowest remaining tile must start a triplet, the pair or a sequence. */
  function splitFrom(kindIndex: number, pairIndex: number | null): void {
    const tileIndex = kinds[kindIndex];
    if (tileIndex === undefined) {
      arrangements.push({
        form: 'regular',
        pairIndex,
        sequences: sequences.slice(),
        triplets: triplets.slice(),
      });
      return;
    }
    const count = remainingCounts[tileIndex] ?? 0;
    if (count === 0) {
      splitFrom(kindIndex + 1, pairIndex);
      return;
    }
    // A kind's triplet or pair precedes its sequences, so that no arrangement is listed twice.
    const hasSequence = sequences[sequences.length - 1] === tileIndex;
    if (count >= 3 && !hasSequence) {
      triplets.push(tileIndex);
      addCopies(tileIndex, -3);
      splitFrom(kindIndex, pairIndex);
      addCopies(tileIndex, 3);
      triplets.pop();
    }
    if (count >= 2 && !hasSequence && pairIndex === null) {
      addCopies(tileIndex, -2);
      splitFrom(kindIndex, tileIndex);
      addCopies(tileIndex, 2);
    }
    if (canStartSequence(tileIndex)) {
      sequences.push(tileIndex);
      addSequences(tileIndex, -1);
      splitFrom(kindIndex, pairIndex);
      addSequences(tileIndex, 1);
      sequences.pop();
    }
  }

  splitFrom(0, null);
  return arrangements;
}

function findIrregularForm(counts: readonly number[], kinds: readonly number[]): Arrangement['form'] | null {
  if (kinds.length === SEVEN_PAIRS_KIND_COUNT && kinds.every((kind) => counts[kind] === 2))
    return 'sevenPairs';
  if (kinds.length === THIRTEEN_ORPHANS_KIND_COUNT && !kinds.some(isSimple)) return 'thirteenOrphans';
  return null;
}

/** The arrangements of a 14-tile hand's concealed `counts`; empty if the hand is not complete. */
export function listArrangements(counts: readonly number[], kinds: readonly number[]): Arrangement[] {
  const arrangements = listRegularArrangements(counts, kinds);
  const form = findIrregularForm(counts, kinds);
  if (form !== null) arrangements.push({ form, pairIndex: null, sequences: [], triplets: [] });
  return arrangements;
}
