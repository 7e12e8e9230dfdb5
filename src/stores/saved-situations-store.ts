import { makeAutoObservable, observableRef } from 'mobx';
import { isDeepEqual } from 'remeda';

import {
  MAX_SITUATION_COUNT,
  type SavedSituation,
  type SituationText,
} from '@/domain/situation/saved-situation';
import type { Situation } from '@/domain/situation/situation';
import type { PlayedTurn } from '@/domain/situation/turn-history';
import { formatHand } from '@/domain/tiles/format-hand';
import { HistoryRepository } from '@/storage/history-repository';
import type { KeyValueStorage } from '@/storage/key-value-storage';
import { SituationRepository } from '@/storage/situation-repository';

import type { ErrorStore } from './error-store';

type RoundContent = { situation: Situation; playedTurns: PlayedTurn[] };

/** A saved situation with its played turns instead of the reference to them. */
type CompleteRecord = Omit<SavedSituation, 'history'> & RoundContent;

function compareNewestFirst(first: SavedSituation, second: SavedSituation): number {
  return Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt);
}

/** A change is written first and reaches `situations` only if the write succeeded. */
export class SavedSituationsStore {
  /** Newest first. Empty until `status` is `loaded`. */
  situations: SavedSituation[] = [];
  status: 'pending' | 'loaded' | 'failed' = 'pending';
  /** The situation that was added last since the app started. */
  lastAddedId: string | null = null;
  private repository: SituationRepository | null = null;
  private readonly histories: HistoryRepository;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly errors: ErrorStore,
    private readonly createId: () => string,
  ) {
    this.histories = new HistoryRepository(storage);
    makeAutoObservable<this, 'storage'>(this, { situations: observableRef, storage: false });
  }

  get isFull(): boolean {
    return this.situations.length >= MAX_SITUATION_COUNT;
  }

  /** Records that only a later release can open. */
  get newerRecordCount(): number {
    return this.repository?.countNewerRecords() ?? 0;
  }

  findSituation(id: string | null): SavedSituation | undefined {
    return id === null ? undefined : this.situations.find((savedSituation) => savedSituation.id === id);
  }

  /** Reads the list, unless a read has succeeded. The constructor does not, so the first render never waits. */
  loadSituations(): void {
    this.openRepository();
  }

  /** Reports an unreadable history, and returns no turns for it. */
  readPlayedTurns({ history }: SavedSituation): PlayedTurn[] {
    if (history === null) return [];
    const playedTurns = this.histories.readHistory(history.id);
    if (playedTurns === null) this.errors.reportError('invalidHistory');
    return playedTurns ?? [];
  }

  /** Returns the id of the new situation, or `null` if it was not stored. */
  addSituation(text: SituationText, content: RoundContent): string | null {
    this.openRepository();
    return this.isFull ? null : this.insertRecord(text, content);
  }

  /**
   * Stores the second hand of a version 1 draft under its notation, even in a full list.
   * Returns whether the list has that hand afterwards.
   */
  addMigratedSituation(situation: Situation): boolean {
    this.openRepository();
    if (this.situations.some((saved) => isDeepEqual(saved.situation.hand, situation.hand))) return true;
    const text = { name: formatHand(situation.hand), note: '' };
    return this.insertRecord(text, { situation, playedTurns: [] }) !== null;
  }

  /** Replaces `savedSituation`. Returns a function that restores it, or `null` if nothing was stored. */
  updateSituation(
    savedSituation: SavedSituation,
    text: SituationText,
    { situation, playedTurns }: RoundContent,
  ): (() => void) | null {
    const previousRecord = { ...savedSituation, playedTurns: this.readPlayedTurns(savedSituation) };
    const isStored = this.putRecord({ ...applyText(savedSituation, text), situation, playedTurns });
    return isStored ? () => this.putRecord(previousRecord) : null;
  }

  /** Returns whether `text` was stored. */
  updateText(savedSituation: SavedSituation, text: SituationText): boolean {
    return this.handleWriteResult(this.openRepository().putSituation(applyText(savedSituation, text)));
  }

  deleteSituation({ id, history }: SavedSituation): void {
    const isDeleted = this.handleWriteResult(this.openRepository().deleteSituation(id));
    if (isDeleted && history !== null) this.histories.deleteHistory(history.id);
  }

  private insertRecord(text: SituationText, { situation, playedTurns }: RoundContent): string | null {
    const record = applyText({ id: this.createId(), situation, playedTurns }, text);
    if (!this.putRecord({ ...record, createdAt: record.updatedAt })) return null;
    this.lastAddedId = record.id;
    return record.id;
  }

  /** The turns get a new key, so that the stored list refers to its own history whichever write fails. */
  private putRecord({ playedTurns, ...fields }: CompleteRecord): boolean {
    const repository = this.openRepository();
    const previousHistory = this.findSituation(fields.id)?.history ?? null;
    const history = playedTurns.length === 0 ? null : { id: this.createId(), turnCount: playedTurns.length };

    const isHistoryStored = history === null || this.histories.writeHistory(history.id, playedTurns);
    const isStored = isHistoryStored && repository.putSituation({ ...fields, history });

    const unusedHistory = isStored ? previousHistory : history;
    if (unusedHistory !== null) this.histories.deleteHistory(unusedHistory.id);
    return this.handleWriteResult(isStored);
  }

  private openRepository(): SituationRepository {
    if (this.repository !== null && this.status === 'loaded') return this.repository;

    const repository = new SituationRepository(this.storage);
    if (repository.readError !== null) this.errors.reportError(repository.readError);
    this.repository = repository;
    this.status = repository.readError === 'readFailed' ? 'failed' : 'loaded';
    this.refreshSituations();
    return repository;
  }

  private handleWriteResult(isStored: boolean): boolean {
    if (isStored) this.refreshSituations();
    else this.errors.reportError('writeFailed');
    return isStored;
  }

  private refreshSituations(): void {
    // The sort is stable, so reversing first orders equal timestamps from the last created.
    this.situations = this.repository?.listSituations().reverse().sort(compareNewestFirst) ?? [];
  }
}

function applyText<Fields>(fields: Fields, { name, note }: SituationText) {
  return { ...fields, name: name.trim(), note, updatedAt: new Date().toISOString() };
}
