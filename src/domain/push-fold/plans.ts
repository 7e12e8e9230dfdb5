import { AVERAGE_DANGER_WEIGHT, DANGER_WEIGHTS, RIICHI_STICK_POINTS } from './model-constants';
import {
  createDiscardEvents,
  createOpponentModels,
  createOpponentTurnEvents,
  type RoundEvent,
} from './round-events';
import {
  applyEvents,
  applyTurns,
  createRoundState,
  finishRound,
  type PlanResult,
  type RoundState,
} from './round-state';
import { countRemainingDraws } from '../situation/draw-count';
import type { SituationInputs } from '../situation/situation-inputs';
import { advanceTurns, getTileRate } from '../situation/tile-counts';

const NOTEN_PLAYER = { isInRiichi: false, ronTileRate: 0 };

/** A part of the round that starts with a discard of `dangerWeight` and is reached with `probability`. */
type Branch = { probability: number; dangerWeight: number; drawCount: number };

function pushFromTenpai(state: RoundState, inputs: SituationInputs, branch: Branch): void {
  const opponents = createOpponentModels(inputs);
  const tileRate = getTileRate(inputs);
  const isInRiichi = inputs.pushFoldInputs.handStatus === 'riichi' && tileRate > 0 && branch.drawCount > 0;
  const turnEvents: RoundEvent[] = [
    ...createOpponentTurnEvents(opponents, { isInRiichi, ronTileRate: inputs.isTsumoOnly ? 0 : tileRate }),
    { outcome: 'tsumo', rate: tileRate, points: 0 },
    ...createDiscardEvents(opponents, AVERAGE_DANGER_WEIGHT),
  ];

  const firstDiscardEvents = createDiscardEvents(opponents, branch.dangerWeight);
  const survivalProbability = applyEvents(state, firstDiscardEvents, branch.probability);
  if (isInRiichi) state.nonWinPoints -= RIICHI_STICK_POINTS * survivalProbability;
  state.tenpaiDrawProbability += applyTurns(state, turnEvents, {
    startProbability: survivalProbability,
    turnCount: branch.drawCount,
  });
}

/** Returns the probability that the wall runs out before the hand reaches tenpai. */
function pushFromIishanten(state: RoundState, inputs: SituationInputs, branch: Branch): number {
  const opponents = createOpponentModels(inputs);
  const acceptanceRate = getTileRate(inputs);
  const opponentTurnEvents = createOpponentTurnEvents(opponents, NOTEN_PLAYER);
  const laterDiscardEvents = createDiscardEvents(opponents, AVERAGE_DANGER_WEIGHT);
  const tenpaiInputs = { ...inputs, mode: 'tenpai', winningTileCount: inputs.finalWaitTileCount } as const;

  const firstDiscardEvents = createDiscardEvents(opponents, branch.dangerWeight);
  let survivalProbability = applyEvents(state, firstDiscardEvents, branch.probability);
  for (let turnCount = 1; turnCount <= branch.drawCount; turnCount += 1) {
    survivalProbability = applyEvents(state, opponentTurnEvents, survivalProbability);
    pushFromTenpai(state, advanceTurns(tenpaiInputs, turnCount), {
      probability: survivalProbability * acceptanceRate,
      dangerWeight: AVERAGE_DANGER_WEIGHT,
      drawCount: branch.drawCount - turnCount,
    });
    survivalProbability = applyEvents(state, laterDiscardEvents, survivalProbability * (1 - acceptanceRate));
  }
  return survivalProbability;
}

/** The player discards a tile of the selected class and keeps pushing until the round ends. */
export function runPushPlan(inputs: SituationInputs): PlanResult {
  const state = createRoundState();
  const branch = {
    probability: 1,
    dangerWeight: DANGER_WEIGHTS[inputs.pushFoldInputs.discardClass],
    drawCount: countRemainingDraws(inputs),
  };

  switch (inputs.mode) {
    case 'tenpai':
      pushFromTenpai(state, inputs, branch);
      return finishRound(state, inputs.opponents, 0);
    case 'iishanten':
      return finishRound(state, inputs.opponents, pushFromIishanten(state, inputs, branch));
    case 'target':
      throw new RangeError('inputs.mode must be "tenpai" or "iishanten", received "target"');
  }
}

/** The player discards only safe tiles and gives up tenpai. */
export function runFoldPlan(inputs: SituationInputs): PlanResult {
  const state = createRoundState();
  const turnEvents = createOpponentTurnEvents(createOpponentModels(inputs), NOTEN_PLAYER);
  const turnCount = countRemainingDraws(inputs);
  const survivalProbability = applyTurns(state, turnEvents, { startProbability: 1, turnCount });
  return finishRound(state, inputs.opponents, survivalProbability);
}
