import { isFuritenWait, listSafeTileIndexes } from './opponent-facts';
import { countUnseenCopies, countUnseenCopiesAtDiscard } from './unseen-copies';
import { calculateWaitWeight, collectWaitEvidence } from './wait-weights';
import { POSSIBLE_WAITS, type PossibleWait } from './waits';
import type { OpponentPosition } from '../rules/seats';
import type { Situation } from '../situation/situation';
import { TILE_KINDS } from '../tiles/tile';

/** Higher rates are overconfident, and are displayed as "20%+". */
export const MAX_RELIABLE_DEAL_IN_RATE = 0.2;

/** Fitted: a hand can have several of the enumerated waits at once. */
const MULTIPLE_WAIT_FACTOR = 1.08;

/** The relative number of ways in which unseen tiles can form `wait`. */
function countCombinations({ shape, heldIndexes }: PossibleWait, unseenCounts: number[]): number {
  const product = heldIndexes.reduce((total, tileIndex) => total * (unseenCounts[tileIndex] ?? 0), 1);
  if (shape === 'tanki') return product;
  if (shape === 'shanpon') return (product * (product - 1)) / 2;
  return Math.sqrt(product);
}

/** The probability that each kind deals in, given that the opponent is tenpai, indexed by `tileIndex`. */
export function estimateDealInRates(situation: Situation, position: OpponentPosition): number[] {
  const opponent = situation.opponents[position];
  const safeTileIndexes = listSafeTileIndexes(opponent);
  const evidence = collectWaitEvidence(opponent, situation.round.doraIndicators);
  const unseenCounts = countUnseenCopies(situation);
  const unseenCountsAtDiscard = countUnseenCopiesAtDiscard(situation);

  const winningWeights = TILE_KINDS.map(() => 0);
  let totalWeight = 0;
  for (const wait of POSSIBLE_WAITS) {
    if (isFuritenWait(wait, safeTileIndexes)) continue;
    const weight = calculateWaitWeight(wait, evidence);
    const combinationCount = countCombinations(wait, unseenCounts);
    // One shanpon hand is enumerated twice, once for each of its pairs.
    totalWeight += weight * combinationCount * (wait.shape === 'shanpon' ? 0.5 : 1);

    const holdsWinningKind = wait.shape === 'shanpon' || wait.shape === 'tanki';
    const winningWeight =
      weight * (holdsWinningKind ? countCombinations(wait, unseenCountsAtDiscard) : combinationCount);
    for (const tileIndex of wait.winningIndexes) {
      winningWeights[tileIndex] = (winningWeights[tileIndex] ?? 0) + winningWeight;
    }
  }
  return winningWeights.map((weight) =>
    weight > 0 ? Math.min(1, (MULTIPLE_WAIT_FACTOR * weight) / totalWeight) : 0,
  );
}
