import { sumBy } from 'remeda';

import { adviseHand } from './advise-hand';
import { findPushPlan } from './find-push-plan';
import type { HandPlan } from './hand-advice';
import { deriveCountsInputs, type ModelInputs } from './model-inputs';
import type { ModelSettings } from '../settings/settings';
import { hasOpenHand } from '../situation/hand-phase';
import type { Mode } from '../situation/manual-counts';
import type { Situation } from '../situation/situation';

const MODES_BY_SHANTEN: Mode[] = ['tenpai', 'iishanten'];

/** The live tiles of `plan`, without the waits that have no yaku even by tsumo. */
function countUsefulTiles({ waits, liveTileCount }: HandPlan): number {
  return liveTileCount - sumBy(waits, ({ tsumo, liveCount }) => (tsumo.totalPoints === 0 ? liveCount : 0));
}

function applyHandPlan(inputs: ModelInputs, situation: Situation, plan: HandPlan): ModelInputs {
  const isFuriten = plan.tags.includes('furiten');
  const hasYaku = !plan.tags.includes('noYaku');
  return {
    ...inputs,
    source: 'hand',
    mode: MODES_BY_SHANTEN[plan.shanten] ?? 'target',
    shanten: plan.shanten,
    tileCount: countUsefulTiles(plan),
    finalWaitTileCount: plan.finalWaitTileCount ?? inputs.finalWaitTileCount,
    requiredTileCount: 1,
    isTsumoOnly: isFuriten || !hasYaku,
    assumptions: { ...inputs.assumptions, isOpen: hasOpenHand(situation), isFuriten, hasYaku },
    round: { ...inputs.round, isInRiichi: situation.riichi !== null },
    handPlan: plan,
  };
}

/** For `source: 'hand'`, this searches the hand unless the caller passes the result of `findPushPlan`. */
export function deriveModelInputs(
  situation: Situation,
  settings: ModelSettings,
  pushPlan?: HandPlan,
): ModelInputs {
  const inputs = deriveCountsInputs(situation, settings.gameRules);
  if (situation.source === 'counts') return inputs;

  const plan = pushPlan ?? findPushPlan(adviseHand(situation, settings), situation.selectedPlan);
  return plan ? applyHandPlan(inputs, situation, plan) : inputs;
}
