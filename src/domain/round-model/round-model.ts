import { mapValues } from 'remeda';

import { createEndPayoffs } from './end-payoffs';
import { FITTED_CONSTANTS } from './fitted-constants';
import type { Payoff } from './payoff';
import type { RoundInputs } from './round-inputs';
import { createTimeline, type Timeline } from './timeline';
import { createValuation, type Valuation } from './valuation';
import { type Coefficients, DEFAULT_COEFFICIENTS } from '../odds/coefficients';
import type { GameRules } from '../rules/game-rules';
import type { OpponentPosition } from '../rules/seats';
import { MIN_AUTO_UNSEEN_TILE_COUNT, TILES_REVEALED_PER_TURN } from '../situation/unseen-tiles';

/** The event rates and payoffs of the rest of the round, shared by every hand that the player may hold. */
export type RoundModel = {
  inputs: RoundInputs;
  valueEnd: Valuation;
  /** The cache of `createWinValue`. Many hands pay the same, and with scores a valuation is costly. */
  winPayoffs: Map<string, Payoff>;
  threatPositions: OpponentPosition[];
  withoutRiichi: Timeline;
  withRiichi: Timeline;
};

export function createRoundModel(
  inputs: RoundInputs,
  { coefficients, gameRules }: { coefficients: Coefficients; gameRules: GameRules },
  constants = FITTED_CONSTANTS,
): RoundModel {
  const valueEnd = createValuation(inputs, gameRules);
  const coefficientShifts = mapValues(coefficients, (values, state) =>
    mapValues(values, (value, name) => value - DEFAULT_COEFFICIENTS[state][name]),
  );
  const opponentRiichiCount = inputs.opponents.filter(({ state }) => state === 'riichi').length;

  function buildTimeline({ isRiichi }: { isRiichi: boolean }): Timeline {
    const riichiCount = opponentRiichiCount + Number(isRiichi);
    const context = { inputs, constants, coefficientShifts, isRiichi, riichiCount };
    return createTimeline(context, createEndPayoffs(context, valueEnd));
  }

  return {
    inputs,
    valueEnd,
    winPayoffs: new Map(),
    threatPositions: inputs.opponents.filter(({ isThreat }) => isThreat).map(({ position }) => position),
    withoutRiichi: buildTimeline({ isRiichi: false }),
    withRiichi: buildTimeline({ isRiichi: true }),
  };
}

export function getTimeline(model: RoundModel, isRiichi: boolean): Timeline {
  return isRiichi ? model.withRiichi : model.withoutRiichi;
}

/** The same table at a later turn with the given counts. The payoffs are reused. */
export function advanceRoundModel(
  model: RoundModel,
  {
    discardCount,
    drawCount,
    unseenTileCount,
  }: Pick<RoundInputs, 'discardCount' | 'drawCount' | 'unseenTileCount'>,
): RoundModel {
  const turnCount = discardCount - model.inputs.discardCount;
  const inputs = {
    ...model.inputs,
    discardCount,
    drawCount,
    unseenTileCount,
    tableUnseenTileCount: Math.max(
      model.inputs.tableUnseenTileCount - TILES_REVEALED_PER_TURN * turnCount,
      MIN_AUTO_UNSEEN_TILE_COUNT,
    ),
  };
  const advanceTimeline = ({ context, payoffs }: Timeline) => createTimeline({ ...context, inputs }, payoffs);
  return {
    ...model,
    inputs,
    withoutRiichi: advanceTimeline(model.withoutRiichi),
    withRiichi: advanceTimeline(model.withRiichi),
  };
}
