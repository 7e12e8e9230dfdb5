import { fromKeys, meanBy } from 'remeda';

import { createAssumedWinValues } from '@/domain/advice/counts/assumed-wins';
import { calculatePushOutcomes } from '@/domain/round-model/evaluate-plan';
import { FITTED_CONSTANTS, type FittedConstants } from '@/domain/round-model/fitted-constants';
import { calculateFoldUtility } from '@/domain/round-model/fold';
import { createInduction } from '@/domain/round-model/induction';
import { deriveRoundInputs } from '@/domain/round-model/round-inputs';
import { createRoundModel } from '@/domain/round-model/round-model';
import { createWinChances } from '@/domain/round-model/win-chances';
import {
  isDealerSeat,
  isOpponentDealer,
  OPPONENT_POSITIONS,
  type OpponentPosition,
  type Wind,
  WINDS,
} from '@/domain/rules/seats';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { setOpponentState } from '@/domain/situation/commands/opponents';
import { DEFAULT_SITUATION, type Situation } from '@/domain/situation/situation';

import { type FoldCostRow, type OutcomeRates, type OutcomeRow, RATE_NAMES } from './published-rows';

type TableKey = { seat: Wind; discardCount: number; riichiPositions: OpponentPosition[] };

export type Predictor = {
  /** Riichi opponents are assigned from the left. A published row pools all seats, so the prediction does too. */
  predictOutcomes: (row: Omit<OutcomeRow, 'group' | 'rates'>) => OutcomeRates;
  /** The points of a fold whose tiles are all safe, averaged over the tables that the row pools. */
  predictFoldCost: (row: Omit<FoldCostRow, 'points'>) => number;
};

const NO_WAIT_FLAGS = { isTwoSided: false, isSuji: false, hasVisibleCopy: false, isDora: false };

const POSITION_SUBSETS = OPPONENT_POSITIONS.reduce<OpponentPosition[][]>(
  (subsets, position) => subsets.flatMap((subset) => [subset, [...subset, position]]),
  [[]],
);

function createTable({ seat, discardCount, riichiPositions }: TableKey, constants: FittedConstants) {
  const situation = riichiPositions.reduce<Situation>(
    (previous, position) => setOpponentState(previous, position, 'riichi'),
    { ...DEFAULT_SITUATION, seat, discardCount },
  );
  const inputs = deriveRoundInputs(situation, DEFAULT_SETTINGS.gameRules);
  const model = createRoundModel(inputs, DEFAULT_SETTINGS, constants);
  // The outcomes of pushing one hand to the end do not depend on its value.
  const winValues = createAssumedWinValues(model, situation.assumptions, { isRiichi: false });
  return { model, winValues, induction: createInduction(model) };
}

function listFoldTables(row: Omit<FoldCostRow, 'points'>): TableKey[] {
  return WINDS.filter((seat) => isDealerSeat(seat) === row.isDealer).flatMap((seat) =>
    POSITION_SUBSETS.filter(
      (positions) =>
        positions.length === row.riichiOpponentCount &&
        positions.some((position) => isOpponentDealer(seat, position)) === row.hasDealerRiichi,
    ).map((riichiPositions) => ({ seat, discardCount: row.discardCount, riichiPositions })),
  );
}

/** The app's round model with `constants`, applied to published rows. */
export function createPredictor(constants: FittedConstants): Predictor {
  const tables = new Map<string, ReturnType<typeof createTable>>();

  function getTable(key: TableKey) {
    const cacheKey = JSON.stringify(key);
    const table = tables.get(cacheKey) ?? createTable(key, constants);
    tables.set(cacheKey, table);
    return table;
  }

  return {
    predictOutcomes({ discardCount, riichiOpponentCount, isRiichi, isFuriten, waits }) {
      const riichiPositions = OPPONENT_POSITIONS.slice(0, riichiOpponentCount);
      const seatRates = WINDS.map((seat) => {
        const { model, winValues, induction } = getTable({ seat, discardCount, riichiPositions });
        const ron = isFuriten ? null : winValues.ron;
        const modelWaits = waits.map((wait) => ({ ...NO_WAIT_FLAGS, ...wait, ...winValues, ron }));
        const node = { isRiichi, wins: createWinChances(model, modelWaits, { isRiichi }), draws: [] };
        const { ron: ronRate, ...outcomes } = calculatePushOutcomes(induction, { node, risk: null });
        return { ...outcomes, win: outcomes.tsumo + ronRate };
      });
      return fromKeys(RATE_NAMES, (name) => meanBy(seatRates, (rates) => rates[name]));
    },
    predictFoldCost: (row) =>
      meanBy(listFoldTables(row), (key) => calculateFoldUtility(getTable(key).model, [], 0)),
  };
}

export const { predictOutcomes, predictFoldCost } = createPredictor(FITTED_CONSTANTS);
