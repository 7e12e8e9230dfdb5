import { when } from 'mobx';

import { DraftRepository } from '@/storage/draft-repository';
import type { KeyValueStorage } from '@/storage/key-value-storage';
import { SettingsRepository } from '@/storage/settings-repository';

import { CalculatorStore } from './calculator-store';
import { DraftStore } from './draft-store';
import { ErrorStore } from './error-store';
import { EvaluationQueue, scheduleAfterFrame, type TaskScheduler } from './evaluation-queue';
import { ResultsStore } from './results-store';
import { ReviewStore } from './review-store';
import { SavedSituationsStore } from './saved-situations-store';
import { SettingsStore } from './settings-store';

export type Stores = {
  errors: ErrorStore;
  settings: SettingsStore;
  draft: DraftStore;
  evaluations: EvaluationQueue;
  results: ResultsStore;
  calculator: CalculatorStore;
  review: ReviewStore;
  savedSituations: SavedSituationsStore;
  createId: () => string;
};

type StoreDependencies = { storage: KeyValueStorage; createId: () => string; scheduleTask?: TaskScheduler };

export function createStores({
  storage,
  createId,
  scheduleTask = scheduleAfterFrame,
}: StoreDependencies): Stores {
  const errors = new ErrorStore();
  const settings = new SettingsStore(new SettingsRepository(storage), errors);
  const draft = new DraftStore(new DraftRepository(storage), errors);
  const evaluations = new EvaluationQueue(scheduleTask);
  const results = new ResultsStore(draft, settings, evaluations);
  const review = new ReviewStore(draft, settings, evaluations);
  const calculator = new CalculatorStore(draft, results);
  const savedSituations = new SavedSituationsStore(storage, errors, createId);
  saveMigratedSituation(draft, savedSituations);
  return { errors, settings, draft, evaluations, results, calculator, review, savedSituations, createId };
}

/** After a failed write the draft keeps the situation, and the next start tries again. */
function saveMigratedSituation(draft: DraftStore, savedSituations: SavedSituationsStore): void {
  const { migratedSituation } = draft;
  if (migratedSituation === null) return;
  when(
    () => savedSituations.status === 'loaded',
    () => {
      if (savedSituations.addMigratedSituation(migratedSituation)) draft.clearMigratedSituation();
    },
  );
}
