import { makeAutoObservable } from 'mobx';

import { adviseHand } from '@/domain/advice/advise-hand';
import { adviseCounts, type CountsAdvice } from '@/domain/advice/counts/advise-counts';
import { adviseTrend, type TrendAdvice } from '@/domain/advice/counts/advise-trend';
import { deriveModelInputs } from '@/domain/advice/derive-model-inputs';
import { findPushPlan } from '@/domain/advice/find-push-plan';
import { findSelectedPlan } from '@/domain/advice/find-selected-plan';
import type { HandAdvice, HandPlan } from '@/domain/advice/hand-advice';
import type { ModelInputs } from '@/domain/advice/model-inputs';
import type { Verdict } from '@/domain/advice/plan';
import { selectPlanVerdict } from '@/domain/advice/select-plan-verdict';
import { calculateOdds, type Odds } from '@/domain/odds/calculate-odds';
import { hasTileCountConflict } from '@/domain/odds/odds-inputs';
import { linkHand } from '@/domain/situation/commands/hand-edits';
import { DEFAULT_SITUATION, type Situation } from '@/domain/situation/situation';

import type { EvaluationQueue } from './evaluation-queue';
import type { SettingsStore } from './settings-store';

/** Resets the fields that `adviseHand` does not read, so that changing them reuses the cached advice. */
function normalizeForSearch(situation: Situation): Situation {
  const { counts, selectedPlan } = DEFAULT_SITUATION;
  return { ...linkHand(situation), counts, selectedPlan };
}

/**
 * Everything derived from `source.situation`: the draft, a saved situation or a played turn.
 * A value is computed only while a screen shows it.
 */
export class ResultsStore {
  constructor(
    private readonly source: { readonly situation: Situation },
    private readonly settings: SettingsStore,
    private readonly evaluations: EvaluationQueue,
  ) {
    makeAutoObservable<this, 'source'>(this, { source: false });
  }

  /** `null` while the search is pending. */
  get handAdvice(): HandAdvice | null {
    const situation = normalizeForSearch(this.source.situation);
    return this.evaluations.getPriorityResult(adviseHand, situation, this.settings.modelSettings) ?? null;
  }

  /** `null` while the search is pending, and for an incomplete hand. */
  get selectedPlan(): HandPlan | null {
    return this.handAdvice && findSelectedPlan(this.handAdvice, this.source.situation.selectedPlan);
  }

  get handPushPlan(): HandPlan | null {
    return this.handAdvice && findPushPlan(this.handAdvice, this.source.situation.selectedPlan);
  }

  /** `null` while the source is `hand` and the search is pending; so are the values derived from it. */
  get modelInputs(): ModelInputs | null {
    const { situation } = this.source;
    const { modelSettings } = this.settings;
    if (situation.source === 'counts') return deriveModelInputs(situation, modelSettings);
    return this.handPushPlan && deriveModelInputs(situation, modelSettings, this.handPushPlan);
  }

  /** Whether the tile count exceeds the unseen tiles. */
  get hasConflict(): boolean {
    return this.modelInputs !== null && hasTileCountConflict(this.modelInputs);
  }

  get odds(): Odds | null {
    return this.modelInputs && calculateOdds(this.modelInputs, this.settings.values.coefficients);
  }

  /** `null` for Tile target. */
  get countsAdvice(): CountsAdvice | null {
    return this.modelInputs && adviseCounts(this.modelInputs, this.settings.modelSettings);
  }

  /** For a linked hand, that of `handPushPlan`. */
  get verdict(): Verdict | null {
    if (this.source.situation.source === 'counts') return this.countsAdvice?.verdict ?? null;
    return this.handAdvice && this.handPushPlan && selectPlanVerdict(this.handAdvice, this.handPushPlan);
  }

  get trend(): TrendAdvice | null {
    const { modelInputs } = this;
    if (modelInputs === null) return null;
    const handVerdict = modelInputs.source === 'hand' ? this.verdict : null;
    return adviseTrend(modelInputs, this.settings.modelSettings, handVerdict);
  }
}
