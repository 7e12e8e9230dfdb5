import { mapValues, once } from 'remeda';

import { describeAssumedWin } from './assumed-wins';
import { listCountsStarts, listTenpaiOptions } from './counts-graph';
import { findMinHan } from './find-han';
import { rankCountsPlans, type RankedPlans } from './rank-counts-plans';
import { DANGER_WEIGHTS } from '../../danger/danger-weights';
import { createPresentDealIn } from '../../round-model/discard-risk';
import { calculateFoldUtility } from '../../round-model/fold';
import { createInduction } from '../../round-model/induction';
import { createRoundModel } from '../../round-model/round-model';
import { isDealerSeat } from '../../rules/seats';
import { calculatePayments } from '../../scoring/payments';
import type { ModelSettings } from '../../settings/settings';
import type { DiscardClass } from '../../situation/hand-assumptions';
import type { ModelInputs } from '../model-inputs';
import { VERDICT_MARGIN_POINTS } from '../select-verdict';

export type CountsAdvice = RankedPlans & {
  /** The probability that the present discard deals in, for a tile of each class. */
  discardRisks: Record<DiscardClass, number>;
  /** The lowest han without riichi that is worth pushing; `null` if there is none, and in riichi. */
  minPushHan: number | null;
  /** The points of a ron. `dama` is 0 without a yaku, and `riichi` is `null` for an open hand. */
  handPoints: { dama: number; riichi: number | null };
};

function calculateRonPoints({ assumptions, round }: ModelInputs, isRiichi: boolean): number {
  const win = describeAssumedWin(assumptions, { winType: 'ron', isRiichi });
  if (win === null) return 0;
  return calculatePayments({ ...win, isDealer: isDealerSeat(round.seat), winType: 'ron' }).totalPoints;
}

/** Compares pushing with folding. Returns `null` for Tile target, which describes no hand. */
export function adviseCounts(inputs: ModelInputs, settings: ModelSettings): CountsAdvice | null {
  if (inputs.mode === 'target') return null;

  const model = createRoundModel(inputs.round, settings);
  const induction = createInduction(model);
  const starts = listCountsStarts(model, inputs, listTenpaiOptions(model, inputs.assumptions));
  const findMinPushHan = once(() =>
    findMinHan(
      induction,
      inputs,
      calculateFoldUtility(model, induction.foldOrder, 0) + VERDICT_MARGIN_POINTS,
    ),
  );
  return {
    ...rankCountsPlans(induction, starts),
    discardRisks: mapValues(DANGER_WEIGHTS, (weight) => createPresentDealIn(model, weight).probability),
    // A getter, because it takes four more inductions and only Push or fold shows it.
    get minPushHan() {
      return inputs.round.isInRiichi ? null : findMinPushHan();
    },
    handPoints: {
      dama: calculateRonPoints(inputs, false),
      riichi: inputs.assumptions.isOpen ? null : calculateRonPoints(inputs, true),
    },
  };
}
