import { createAssumedWinValues, type WinValues } from './assumed-wins';
import { DANGER_WEIGHTS } from '../../danger/danger-weights';
import { createAverageRisk, createPresentDealIn } from '../../round-model/discard-risk';
import type { HandNode, PlanStart } from '../../round-model/hand-graph';
import { OPEN_HAND_DRAW_FACTOR } from '../../round-model/model-constants';
import type { RoundModel } from '../../round-model/round-model';
import type { WaitTileClass } from '../../round-model/wait-rates';
import { createWinChances } from '../../round-model/win-chances';
import type { HandAssumptions, WaitKind } from '../../situation/hand-assumptions';
import type { PlanAction } from '../../situation/situation';
import type { ModelInputs } from '../model-inputs';

/** The share of the winning tiles in each class. Every two-sided wait has one side among 4, 5 and 6. */
const WAIT_SHARES: Record<WaitKind, [WaitTileClass, number][]> = {
  any: [['unknown', 1]],
  twoSided: [
    ['rank456', 1 / 2],
    ['rank37', 1 / 6],
    ['rank28', 1 / 6],
    ['terminal', 1 / 6],
  ],
  middle: [['rank456', 1]],
  terminal: [['terminal', 1]],
  honor: [['honor', 1]],
};

/** One way to hold a tenpai, riichi or dama, with the payoffs of its wins. They do not depend on the turn. */
export type TenpaiOption = { isRiichi: boolean; winValues: WinValues };

export type CountsStart = PlanStart & { action: PlanAction; shanten: number };

export function listTenpaiOptions(model: RoundModel, assumptions: HandAssumptions): TenpaiOption[] {
  const createOption = (isRiichi: boolean) => ({
    isRiichi,
    winValues: createAssumedWinValues(model, assumptions, { isRiichi }),
  });
  if (model.inputs.isInRiichi) return [createOption(true)];
  if (assumptions.isOpen || !model.inputs.isRiichiAllowed) return [createOption(false)];
  return [createOption(true), createOption(false)];
}

function createTenpaiNodes(
  model: RoundModel,
  options: TenpaiOption[],
  { waitKind, tileCount }: { waitKind: WaitKind; tileCount: number },
): HandNode[] {
  const canBeInRiichi = model.inputs.isInRiichi || (tileCount > 0 && model.inputs.drawCount > 0);
  return options
    .filter(({ isRiichi }) => canBeInRiichi || !isRiichi)
    .map(({ isRiichi, winValues }) => {
      const waits = WAIT_SHARES[waitKind].map(([tileClass, share]) => ({
        tileClass,
        liveCount: share * tileCount,
        isTwoSided: waitKind === 'twoSided',
        isSuji: false,
        hasVisibleCopy: false,
        isDora: false,
        ...winValues,
      }));
      return { isRiichi, wins: createWinChances(model, waits, { isRiichi }), draws: [] };
    });
}

/** The pushing plans of Tenpai or Iishanten counts. */
export function listCountsStarts(
  model: RoundModel,
  inputs: ModelInputs,
  tenpaiOptions: TenpaiOption[],
): CountsStart[] {
  const { waitKind, discardClass, isOpen } = inputs.assumptions;
  const risk = { present: createPresentDealIn(model, DANGER_WEIGHTS[discardClass]) };

  if (inputs.mode === 'tenpai') {
    const nodes = createTenpaiNodes(model, tenpaiOptions, { waitKind, tileCount: inputs.tileCount });
    return nodes.map((node) => ({ action: node.isRiichi ? 'riichi' : 'dama', shanten: 0, node, risk }));
  }

  const averageRisk = createAverageRisk(model);
  const nodes = createTenpaiNodes(model, tenpaiOptions, { waitKind, tileCount: inputs.finalWaitTileCount });
  const draw = {
    copyCount: inputs.tileCount * (isOpen ? OPEN_HAND_DRAW_FACTOR : 1),
    options: nodes.map((node) => ({ node, risk: averageRisk })),
  };
  return [{ action: 'push', shanten: 1, node: { isRiichi: false, wins: null, draws: [draw] }, risk }];
}
