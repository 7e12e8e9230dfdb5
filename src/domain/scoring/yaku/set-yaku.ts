import { YAKUMAN, type YakuDefinition } from './yaku-definition';
import { RANKS_PER_SUIT } from '../../tiles/tile';
import type { Arrangement } from '../arrangements';
import type { ScoringContext } from '../scoring-context';
import { getRank, isHonor, isSimple, isTerminal } from '../tile-classes';

/** An arrangement together with the melds. Kans are among the triplets. */
type SetFacts = Arrangement & { kanCount: number };

export function describeSets(
  { form, pairIndex, sequences, triplets }: Arrangement,
  { melds }: ScoringContext,
): SetFacts {
  const sets = { form, pairIndex, sequences: sequences.slice(), triplets: triplets.slice(), kanCount: 0 };
  melds.forEach(({ kind, lowestTileIndex }) => {
    (kind === 'chi' ? sets.sequences : sets.triplets).push(lowestTileIndex);
    if (kind === 'openKan' || kind === 'closedKan') sets.kanCount += 1;
  });
  return sets;
}

/** The disjoint pairs of identical sequences. Those of a closed hand are adjacent in `sequences`. */
function countSequencePairs({ sequences }: SetFacts): number {
  let pairCount = 0;
  for (let index = 1; index < sequences.length; index += 1) {
    if (sequences[index] !== sequences[index - 1]) continue;
    pairCount += 1;
    index += 1;
  }
  return pairCount;
}

function hasRankInEverySuit(sets: number[]): boolean {
  return sets.some(
    (set) =>
      set < RANKS_PER_SUIT && sets.includes(set + RANKS_PER_SUIT) && sets.includes(set + 2 * RANKS_PER_SUIT),
  );
}

/** Whether the hand has a sequence, and a terminal or an honor in the pair and in every set. */
function isOutsideHand({ pairIndex, sequences, triplets }: SetFacts): boolean {
  return (
    pairIndex !== null &&
    !isSimple(pairIndex) &&
    sequences.length > 0 &&
    sequences.every((sequence) => isTerminal(sequence) || isTerminal(sequence + 2)) &&
    !triplets.some(isSimple)
  );
}

function hasHonors({ pairIndex, triplets }: SetFacts): boolean {
  return (pairIndex !== null && isHonor(pairIndex)) || triplets.some(isHonor);
}

/** The yaku that depend on how the tiles are arranged, but not on the winning tile. */
export const SET_YAKU: YakuDefinition<SetFacts>[] = [
  { id: 'chiitoitsu', han: { closed: 2, open: 0 }, isSatisfied: ({ form }) => form === 'sevenPairs' },
  { id: 'iipeikou', han: { closed: 1, open: 0 }, isSatisfied: (sets) => countSequencePairs(sets) === 1 },
  { id: 'ryanpeikou', han: { closed: 3, open: 0 }, isSatisfied: (sets) => countSequencePairs(sets) === 2 },
  {
    id: 'sanshokuDoujun',
    han: { closed: 2, open: 1 },
    isSatisfied: ({ sequences }) => hasRankInEverySuit(sequences),
  },
  {
    id: 'sanshokuDoukou',
    han: { closed: 2, open: 2 },
    isSatisfied: ({ triplets }) => hasRankInEverySuit(triplets),
  },
  {
    id: 'ittsu',
    han: { closed: 2, open: 1 },
    isSatisfied: ({ sequences }) =>
      sequences.some(
        (first) => getRank(first) === 1 && sequences.includes(first + 3) && sequences.includes(first + 6),
      ),
  },
  {
    id: 'chanta',
    han: { closed: 2, open: 1 },
    isSatisfied: (sets) => isOutsideHand(sets) && hasHonors(sets),
  },
  {
    id: 'junchan',
    han: { closed: 3, open: 2 },
    isSatisfied: (sets) => isOutsideHand(sets) && !hasHonors(sets),
  },
  { id: 'toitoi', han: { closed: 2, open: 2 }, isSatisfied: ({ triplets }) => triplets.length === 4 },
  { id: 'sankantsu', han: { closed: 2, open: 2 }, isSatisfied: ({ kanCount }) => kanCount === 3 },
  { id: 'suukantsu', han: YAKUMAN, isSatisfied: ({ kanCount }) => kanCount === 4 },
  { id: 'kokushiMusou', han: YAKUMAN, isSatisfied: ({ form }) => form === 'thirteenOrphans' },
];
