import { makeAutoObservable, observableRef } from 'mobx';
import { reverse, sortBy } from 'remeda';

import {
  MAX_SITUATION_COUNT,
  type SavedSituation,
  type SituationText,
} from '@/domain/situation/saved-situation';
import type { SituationInputs } from '@/domain/situation/situation-inputs';
import type { KeyValueStorage } from '@/storage/key-value-storage';
import { SituationRepository } from '@/storage/situation-repository';

import type { ErrorStore } from './error-store';

/** A change is written first and reaches `situations` only if the write succeeded. */
export class SavedSituationsStore {
  /** Newest first. Empty until `isLoaded`. */
  situations: SavedSituation[] = [];
  private repository: SituationRepository | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly errors: ErrorStore,
    private readonly createId: () => string,
  ) {
    makeAutoObservable<this, 'storage'>(this, { situations: observableRef, storage: false });
  }

  get isLoaded(): boolean {
    return this.repository !== null;
  }

  get isFull(): boolean {
    return this.situations.length >= MAX_SITUATION_COUNT;
  }

  /** Records that only a later release can open. */
  get newerRecordCount(): number {
    return this.repository?.countNewerRecords() ?? 0;
  }

  findSituation(id: string | null): SavedSituation | undefined {
    return id === null ? undefined : this.situations.find((situation) => situation.id === id);
  }

  /** Reads the list once. The constructor does not, so that the first render never waits for it. */
  loadSituations(): void {
    this.openRepository();
  }

  /** Returns the id of the new situation, or `null` if it was not stored. */
  addSituation({ name, note }: SituationText, inputs: SituationInputs): string | null {
    const repository = this.openRepository();
    if (this.isFull) return null;

    const createdAt = new Date().toISOString();
    const situation = {
      id: this.createId(),
      name: name.trim(),
      note,
      inputs,
      createdAt,
      updatedAt: createdAt,
    };
    return this.handleWriteResult(repository.putSituation(situation)) ? situation.id : null;
  }

  /** Returns whether `changes` were stored. */
  updateSituation(situation: SavedSituation, changes: SituationText & { inputs?: SituationInputs }): boolean {
    const updatedAt = new Date().toISOString();
    const updatedSituation = { ...situation, ...changes, name: changes.name.trim(), updatedAt };
    return this.handleWriteResult(this.openRepository().putSituation(updatedSituation));
  }

  deleteSituation(id: string): void {
    this.handleWriteResult(this.openRepository().deleteSituation(id));
  }

  private openRepository(): SituationRepository {
    if (this.repository === null) {
      this.repository = new SituationRepository(this.storage);
      if (this.repository.hadInvalidRecords) this.errors.reportError('invalidSituations');
      this.refreshSituations();
    }
    return this.repository;
  }

  private handleWriteResult(isStored: boolean): boolean {
    if (isStored) this.refreshSituations();
    else this.errors.reportError('writeFailed');
    return isStored;
  }

  private refreshSituations(): void {
    // Reversing first puts the later of two equal timestamps on top.
    const situations = reverse(this.openRepository().listSituations());
    this.situations = sortBy(situations, [(situation) => situation.createdAt, 'desc']);
  }
}
