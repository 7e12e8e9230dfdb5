import { firstBy } from 'remeda';

import { findNearestHan } from './find-han';
import { DANGER_WEIGHTS } from '../../danger/danger-weights';
import { createPresentDealIn } from '../../round-model/discard-risk';
import { calculateFoldUtility } from '../../round-model/fold';
import { createInduction } from '../../round-model/induction';
import type { RoundModel } from '../../round-model/round-model';
import { getWaitTileClass } from '../../round-model/wait-rates';
import { DEFAULT_HAND_ASSUMPTIONS, DISCARD_CLASSES, type WaitKind } from '../../situation/hand-assumptions';
import { getTileIndex } from '../../tiles/tile';
import type { HandPlan } from '../hand-advice';
import type { ModelInputs } from '../model-inputs';
import { getMarginUtility, getPlanUtility, type Verdict } from '../plan';

function findWaitKind({ waits }: HandPlan): WaitKind {
  const tileClasses = new Set(waits.map(({ tile }) => getWaitTileClass(getTileIndex(tile))));
  if (tileClasses.size !== 1) return 'any';
  if (tileClasses.has('honor')) return 'honor';
  if (tileClasses.has('terminal')) return 'terminal';
  return tileClasses.has('rank456') ? 'middle' : 'any';
}

/**
 * `inputs` with the assumptions that behave like `plan` in the present turn: a tile class of the same risk,
 * and the han that give about the same margin. They stand for the hand in turns whose tiles are unknown.
 */
export function matchHandPlan(
  model: RoundModel,
  inputs: ModelInputs,
  plan: HandPlan,
  verdict: Verdict | null,
): ModelInputs {
  const discardClass = firstBy(DISCARD_CLASSES, (candidate) =>
    Math.abs(createPresentDealIn(model, DANGER_WEIGHTS[candidate]).probability - plan.discardRisk),
  );
  const { fu } = DEFAULT_HAND_ASSUMPTIONS;
  const assumptions = { ...inputs.assumptions, fu, waitKind: findWaitKind(plan), discardClass };
  const induction = createInduction(model);
  const utility =
    verdict === null || verdict.kind === 'inRiichi'
      ? getPlanUtility(plan)
      : calculateFoldUtility(model, induction.foldOrder, 0) + getMarginUtility(verdict);
  const han = findNearestHan(induction, { ...inputs, assumptions }, utility);
  return { ...inputs, assumptions: { ...assumptions, han } };
}
