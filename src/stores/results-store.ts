import { makeAutoObservable } from 'mobx';
import { fromKeys } from 'remeda';

import { hasEditedCounts, listOptionCounts, type ModeTileCount } from '@/domain/hand/apply-hand-option';
import { calculateOdds, type Odds } from '@/domain/odds/calculate-odds';
import { calculateTrend, type TrendRow } from '@/domain/odds/calculate-trend';
import {
  calculateDiscardRisk,
  calculatePushFold,
  type PushFoldResult,
} from '@/domain/push-fold/calculate-push-fold';
import { findPushLimit, type PushLimit } from '@/domain/push-fold/find-push-limit';
import { DISCARD_CLASSES, type DiscardClass } from '@/domain/situation/hand-assumptions';
import { hasTileCountConflict } from '@/domain/situation/tile-counts';

import type { DraftStore } from './draft-store';
import type { SettingsStore } from './settings-store';

/** Everything derived from the working inputs. A value is computed only while a screen shows it. */
export class ResultsStore {
  constructor(
    private readonly draft: DraftStore,
    private readonly settings: SettingsStore,
  ) {
    makeAutoObservable(this);
  }

  get hasConflict(): boolean {
    return hasTileCountConflict(this.draft.inputs);
  }

  get hasEditedCounts(): boolean {
    return hasEditedCounts(this.draft.inputFields, this.handOptionCounts);
  }

  get odds(): Odds {
    return calculateOdds(this.draft.inputs, this.settings.values.coefficients);
  }

  get trendRows(): TrendRow[] {
    return calculateTrend(this.draft.inputs, this.settings.values.coefficients);
  }

  get pushFold(): PushFoldResult | null {
    return this.hasVerdict ? calculatePushFold(this.draft.inputs) : null;
  }

  get pushLimit(): PushLimit | null {
    return this.hasVerdict ? findPushLimit(this.draft.inputs) : null;
  }

  get discardRisks(): Record<DiscardClass, number> {
    return fromKeys(DISCARD_CLASSES, (discardClass) => calculateDiscardRisk(this.draft.inputs, discardClass));
  }

  private get handOptionCounts(): ModeTileCount[] {
    return listOptionCounts(this.draft.inputFields.hand);
  }

  private get hasVerdict(): boolean {
    return this.draft.inputFields.mode !== 'target' && !this.hasConflict;
  }
}
