import { makeAutoObservable } from 'mobx';

import type { Situation } from '@/domain/situation/situation';

import type { EvaluationQueue } from './evaluation-queue';
import type { SettingsStore } from './settings-store';

/** Everything derived from `source.situation`. A value is computed only while a screen shows it. */
export class ResultsStore {
  constructor(
    private readonly source: { readonly situation: Situation },
    private readonly settings: SettingsStore,
    private readonly evaluations: EvaluationQueue,
  ) {
    makeAutoObservable<this, 'source'>(this, { source: false });
  }
}
