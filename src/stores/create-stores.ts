import { DraftRepository } from '@/storage/draft-repository';
import type { KeyValueStorage } from '@/storage/key-value-storage';
import { SettingsRepository } from '@/storage/settings-repository';

import { CalculatorStore } from './calculator-store';
import { DraftStore } from './draft-store';
import { ErrorStore } from './error-store';
import { HandEditorStore } from './hand-editor-store';
import { ResultsStore } from './results-store';
import { SavedSituationsStore } from './saved-situations-store';
import { SettingsStore } from './settings-store';

export type Stores = {
  errors: ErrorStore;
  settings: SettingsStore;
  calculator: CalculatorStore;
  results: ResultsStore;
  handEditor: HandEditorStore;
  savedSituations: SavedSituationsStore;
};

type StoreDependencies = { storage: KeyValueStorage; createId: () => string };

export function createStores({ storage, createId }: StoreDependencies): Stores {
  const errors = new ErrorStore();
  const settings = new SettingsStore(new SettingsRepository(storage), errors);
  const draft = new DraftStore(new DraftRepository(storage), errors);
  const calculator = new CalculatorStore(draft, createId);
  return {
    errors,
    settings,
    calculator,
    results: new ResultsStore(draft, settings),
    handEditor: new HandEditorStore(draft, calculator, settings),
    savedSituations: new SavedSituationsStore(storage, errors, createId),
  };
}
