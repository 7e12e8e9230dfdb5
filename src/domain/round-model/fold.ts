import { createAverageRisk, type DiscardRisk } from './discard-risk';
import { ASSUMED_SAFE_TILE_COUNT, FOLD_RISK_DECAY } from './model-constants';
import { type EventVisitor, passEvent, type RoundEvent } from './round-event';
import type { RoundModel } from './round-model';

export type FoldTile = { risk: DiscardRisk; copyCount: number };

/** The discards of a fold, one for the present turn and each later one. `null` is a safe tile. */
export type FoldOrder = readonly (DiscardRisk | null)[];

/** The expected loss of the present discard, in points. */
function calculateExpectedLoss({ present }: DiscardRisk): number {
  return present.payoffs.reduce(
    (loss, payoff, opponentIndex) => loss - payoff.points * (present.probabilities[opponentIndex] ?? 0),
    0,
  );
}

function listSafeDiscards(count: number): null[] {
  return new Array<null>(count).fill(null);
}

/** `tiles` from the lowest expected loss up; further copies of a tile that passed are safe. */
function orderFoldTiles(tiles: readonly FoldTile[]): FoldOrder {
  return tiles
    .map((tile) => ({ ...tile, loss: calculateExpectedLoss(tile.risk) }))
    .sort((first, second) => first.loss - second.loss || second.copyCount - first.copyCount)
    .flatMap(({ risk, copyCount }) => [risk, ...listSafeDiscards(copyCount - 1)]);
}

/** Without `tiles`, the first discards are assumed to be safe. Average tiles follow the known ones. */
export function createFoldOrder(model: RoundModel, tiles?: readonly FoldTile[]): FoldOrder {
  const knownDiscards = tiles ? orderFoldTiles(tiles) : listSafeDiscards(ASSUMED_SAFE_TILE_COUNT);
  const unknownCount = Math.max(0, model.inputs.drawCount + 1 - knownDiscards.length);
  const averageRisk = createAverageRisk(model);
  return [...knownDiscards, ...new Array<DiscardRisk>(unknownCount).fill(averageRisk)];
}

type FoldStart = {
  order: FoldOrder;
  /** The draws before the fold's first discard: 0 for the present discard. */
  drawnCount: number;
  reachProbability: number;
};

function getDealIn(risk: DiscardRisk, drawnCount: number): RoundEvent | undefined {
  return drawnCount === 0 ? risk.present : risk.later[drawnCount - 1];
}

/** Visits every event of a fold, from its first discard to the exhaustive draw. */
export function traceFold(model: RoundModel, start: FoldStart, visit: EventVisitor): void {
  const { turns, finalPhase, notenDraw } = model.withoutRiichi;
  let probability = start.reachProbability;
  // Without a threat, the turns before a later fold add safe tiles and use up none.
  let unsafeShare = start.drawnCount > 0 && model.threatPositions.length === 0 ? FOLD_RISK_DECAY : 1;
  for (let drawnCount = start.drawnCount; drawnCount <= turns.length; drawnCount += 1) {
    const risk = start.order[drawnCount - start.drawnCount];
    const dealIn = risk && getDealIn(risk, drawnCount);
    if (dealIn) {
      const unsafeProbability = probability * unsafeShare;
      probability += passEvent(dealIn, unsafeProbability, visit) - unsafeProbability;
    }
    unsafeShare *= FOLD_RISK_DECAY;

    const phase = turns[drawnCount] ?? finalPhase;
    probability = passEvent(phase.otherRon, passEvent(phase.opponentTsumo, probability, visit), visit);
  }
  visit(notenDraw, probability);
}

/** The expected utility of a fold whose first discard follows `drawnCount` draws. */
export function calculateFoldUtility(model: RoundModel, order: FoldOrder, drawnCount: number): number {
  let utility = 0;
  traceFold(model, { order, drawnCount, reachProbability: 1 }, (event, reachProbability) => {
    utility += reachProbability * event.weightedUtility;
  });
  return utility;
}
