import { makeAutoObservable, observableShallow } from 'mobx';

import type { CoefficientName } from '@/domain/odds/coefficients';
import type { Settings } from '@/domain/settings/settings';
import type { OpponentState } from '@/domain/situation/opponents';
import type { SettingsRepository } from '@/storage/settings-repository';

import type { ErrorStore } from './error-store';

export class SettingsStore {
  /** Each property is observed separately. */
  readonly values: Readonly<Settings>;

  constructor(
    private readonly repository: SettingsRepository,
    private readonly errors: ErrorStore,
  ) {
    this.values = repository.readSettings();
    makeAutoObservable(this, { values: observableShallow });
  }

  /** Returns whether `changes` were stored; if not, the settings stay as they were. */
  updateSettings(changes: Partial<Settings>): boolean {
    const isStored = this.repository.writeSettings({ ...this.values, ...changes });
    if (isStored) Object.assign(this.values, changes);
    else this.errors.reportError('writeFailed');
    return isStored;
  }

  setCoefficient(state: OpponentState, name: CoefficientName, coefficient: number): boolean {
    const { coefficients } = this.values;
    return this.updateSettings({
      coefficients: { ...coefficients, [state]: { ...coefficients[state], [name]: coefficient } },
    });
  }
}
