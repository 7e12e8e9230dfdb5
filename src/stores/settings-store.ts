import { makeAutoObservable, observableShallow } from 'mobx';

import type { CoefficientName } from '@/domain/odds/coefficients';
import type { ModelSettings, Settings } from '@/domain/settings/settings';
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
    const { settings, error } = repository.readSettings();
    if (error !== null) errors.reportError(error);
    this.values = settings;
    makeAutoObservable(this, { values: observableShallow });
  }

  /** The argument for domain functions. Its identity changes only with a setting that results depend on. */
  get modelSettings(): ModelSettings {
    return { coefficients: this.values.coefficients, gameRules: this.values.gameRules };
  }

  /** Returns whether `changes` were stored; if not, the settings stay as they were. */
  updateSettings(changes: Partial<Settings>): boolean {
    const isStored = this.repository.writeSettings(changes);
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
