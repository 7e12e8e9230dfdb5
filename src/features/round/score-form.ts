import { makeAutoObservable, observableRef } from 'mobx';

import type { TablePosition } from '@/domain/rules/seats';
import { setScores } from '@/domain/situation/commands/round';
import { type ResolvedScores, resolveScores } from '@/domain/situation/scores';
import type { Stores } from '@/stores/create-stores';

import { createScoreEntry, reduceScoreEntry, type ScoreAction, type ScoreEntry } from './score-entry';

/** The scores being typed. They are observable, so that a key does not re-render the sheet around them. */
export class ScoreForm {
  entry: ScoreEntry;

  constructor(
    private readonly stores: Stores,
    initialPosition: TablePosition,
  ) {
    this.entry = createScoreEntry(stores.draft.situation.round.scores, initialPosition);
    makeAutoObservable<this, 'stores'>(this, { stores: false, entry: observableRef });
  }

  get resolvedScores(): ResolvedScores {
    const { draft, settings } = this.stores;
    return resolveScores(setScores(draft.situation, this.entry.scores), settings.modelSettings.gameRules);
  }

  get isEmpty(): boolean {
    return this.resolvedScores.status === 'empty';
  }

  /** No score of an earlier round has been edited yet. */
  get isOutdated(): boolean {
    const { hasOutdatedScores, round } = this.stores.draft.situation;
    return hasOutdatedScores && this.entry.scores === round.scores;
  }

  dispatchAction = (action: ScoreAction): void => {
    this.entry = reduceScoreEntry(this.entry, action);
  };

  submitScores(): void {
    this.stores.draft.applyCommand(setScores, this.entry.scores);
  }
}
