import { firstBy, range, sortedIndexWith } from 'remeda';

import { listCountsStarts, listTenpaiOptions } from './counts-graph';
import { calculatePlanUtility } from '../../round-model/evaluate-plan';
import type { Induction } from '../../round-model/induction';
import { INPUT_RANGES } from '../../situation/input-ranges';
import type { ModelInputs } from '../model-inputs';

const HAN_VALUES = range(INPUT_RANGES.han.min, INPUT_RANGES.han.max + 1);

/** The utility of the best pushing plan with `han`. More han never lower it. */
function calculatePushUtility(induction: Induction, inputs: ModelInputs, han: number): number {
  const { model } = induction;
  const starts = listCountsStarts(model, inputs, listTenpaiOptions(model, { ...inputs.assumptions, han }));
  return Math.max(...starts.map((start) => calculatePlanUtility(induction, start)));
}

/** The lowest han at which pushing has a utility above `minUtility`, or `null`. */
export function findMinHan(induction: Induction, inputs: ModelInputs, minUtility: number): number | null {
  const isTooLow = (han: number) => calculatePushUtility(induction, inputs, han) <= minUtility;
  return HAN_VALUES[sortedIndexWith(HAN_VALUES, isTooLow)] ?? null;
}

/** The han at which the utility of pushing is nearest to `utility`. */
export function findNearestHan(induction: Induction, inputs: ModelInputs, utility: number): number {
  const upperHan = findMinHan(induction, inputs, utility) ?? INPUT_RANGES.han.max;
  const lowerHan = Math.max(upperHan - 1, INPUT_RANGES.han.min);
  return firstBy([upperHan, lowerHan], (han) =>
    Math.abs(calculatePushUtility(induction, inputs, han) - utility),
  );
}
