import { makeAutoObservable, observableRef, observableShallow, reaction } from 'mobx';
import { isDeepEqual, pickBy, takeLastWhile } from 'remeda';

import { linkHand } from '@/domain/situation/commands/hand-edits';
import { discardTile, drawTile, findForcedDiscard } from '@/domain/situation/commands/turns';
import type { SavedSituation } from '@/domain/situation/saved-situation';
import type { Situation } from '@/domain/situation/situation';
import type { Discard, PlayedTurn } from '@/domain/situation/turn-history';
import type { Tile } from '@/domain/tiles/tile';
import type { Draft, EditStep } from '@/storage/draft';
import type { DraftRepository } from '@/storage/draft-repository';
import { applySituationPatch, createSituationPatch } from '@/storage/situation-patch';

import type { ErrorStore } from './error-store';

/** A round of 18 turns with all three opponents' piles and passed tiles takes about 150 steps. */
const MAX_UNDO_STEP_COUNT = 300;

export type ReplacementReason = 'reset' | 'clear' | 'nextRound' | 'paste' | 'load';

type RoundState = Pick<Draft, 'situation' | 'playedTurns' | 'savedSituationId'>;
type UndoStep = EditStep | { replacedState: RoundState };

function isEditStep(step: UndoStep): step is EditStep {
  return 'patch' in step;
}

/** The working situation, its played turns and the undo history. Every change is written to storage. */
export class DraftStore {
  /** For domain functions: changes with every edit. */
  situation: Situation;
  /** For controls: the fields of `situation`, each observed separately. */
  readonly fields: Readonly<Situation>;
  playedTurns: PlayedTurn[];
  hasCalculated: boolean;
  savedSituationId: string | null;
  migratedSituation: Situation | null;
  /** The replacement that `undo` would revert, until it is dismissed. */
  lastReplacement: { reason: ReplacementReason } | null = null;
  private undoSteps: UndoStep[];
  private hasReportedWriteFailure = false;

  constructor(
    private readonly repository: DraftRepository,
    private readonly errors: ErrorStore,
  ) {
    const { draft, error } = repository.readDraft();
    if (error !== null) errors.reportError(error);
    this.situation = draft.situation;
    this.fields = draft.situation;
    this.playedTurns = draft.playedTurns;
    this.hasCalculated = draft.hasCalculated;
    this.savedSituationId = draft.savedSituationId;
    this.migratedSituation = draft.migratedSituation;
    this.undoSteps = draft.editSteps;

    makeAutoObservable<this, 'undoSteps'>(this, {
      situation: observableRef,
      fields: observableShallow,
      playedTurns: observableRef,
      migratedSituation: observableRef,
      lastReplacement: observableRef,
      undoSteps: observableRef,
    });
    reaction(
      () => this.createSnapshot(),
      (snapshot) => this.writeDraft(snapshot),
    );
  }

  get canUndo(): boolean {
    return this.undoSteps.length > 0 || this.playedTurns.length > 0;
  }

  /** Returns whether `command` changed the situation. If it did, the change is one undo step. */
  applyCommand<Args extends unknown[]>(
    command: (situation: Situation, ...args: Args) => Situation,
    ...args: Args
  ): boolean {
    return this.commitEdit(command(this.situation, ...args), this.playedTurns);
  }

  /** In riichi, a drawn tile that neither wins nor allows a kan is discarded within the same undo step. */
  playDraw(tile: Tile): boolean {
    const situation = drawTile(this.situation, tile);
    if (situation === this.situation) return false;

    const discard = findForcedDiscard(situation);
    return discard ? this.commitTurn({ situation, discard }) : this.commitEdit(situation, this.playedTurns);
  }

  playDiscard(discard: Discard): boolean {
    return this.commitTurn({ situation: linkHand(this.situation), discard });
  }

  /** Starts from `situation`, with no played turns and no link to a saved situation. */
  replaceSituation(situation: Situation, reason: ReplacementReason): void {
    this.commitReplacement({ situation, playedTurns: [], savedSituationId: null }, reason);
  }

  loadSavedSituation({ id, situation }: SavedSituation, playedTurns: PlayedTurn[]): void {
    this.commitReplacement({ situation, playedTurns, savedSituationId: id }, 'load');
    this.showResult();
  }

  /** Makes `id` the target of Update. Undoing an edit keeps the link. */
  linkSavedSituation(id: string): void {
    this.savedSituationId = id;
  }

  showResult(): void {
    this.hasCalculated = true;
  }

  undo(): void {
    const step = this.undoSteps.at(-1);
    this.undoSteps = this.undoSteps.slice(0, -1);

    if (step === undefined) this.revertPlayedTurn();
    else if (isEditStep(step)) this.revertEdit(step);
    else this.setRoundState(step.replacedState);
  }

  dismissReplacement(): void {
    this.lastReplacement = null;
  }

  clearMigratedSituation(): void {
    this.migratedSituation = null;
  }

  private commitTurn(turn: PlayedTurn): boolean {
    const situation = discardTile(turn.situation, turn.discard);
    return situation !== turn.situation && this.commitEdit(situation, [...this.playedTurns, turn]);
  }

  private commitEdit(situation: Situation, playedTurns: PlayedTurn[]): boolean {
    if (isDeepEqual(situation, this.situation)) return false;

    const patch = createSituationPatch(this.situation, situation);
    this.pushUndoStep({ patch, playedTurnCount: this.playedTurns.length });
    this.setRoundState({ situation, playedTurns, savedSituationId: this.savedSituationId });
    return true;
  }

  private revertEdit({ patch, playedTurnCount }: EditStep): void {
    const situation = applySituationPatch(patch, this.situation);
    if (situation === null) {
      // The patch was damaged in storage, and every earlier edit step depends on it.
      this.undoSteps = [];
      this.errors.reportError('invalidHistory');
      return;
    }
    const playedTurns =
      playedTurnCount < this.playedTurns.length
        ? this.playedTurns.slice(0, playedTurnCount)
        : this.playedTurns;
    this.setRoundState({ situation, playedTurns, savedSituationId: this.savedSituationId });
  }

  /** For turns without edit steps: those of a loaded round after a restart, or beyond the step limit. */
  private revertPlayedTurn(): void {
    const { playedTurns, savedSituationId } = this;
    const situation = playedTurns.at(-1)?.situation;
    if (situation) this.setRoundState({ situation, playedTurns: playedTurns.slice(0, -1), savedSituationId });
  }

  private commitReplacement(state: RoundState, reason: ReplacementReason): void {
    const { situation, playedTurns, savedSituationId } = this;
    const replacedState = { situation, playedTurns, savedSituationId };
    // After a repeated tap, `undo` must still return to the state before the first tap.
    if (isDeepEqual(state, replacedState)) return;

    this.pushUndoStep({ replacedState });
    this.setRoundState(state);
    this.lastReplacement = { reason };
  }

  private pushUndoStep(step: UndoStep): void {
    this.undoSteps = [...this.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT);
  }

  private setRoundState({ situation, playedTurns, savedSituationId }: RoundState): void {
    // An unchanged field keeps its identity, so that its observers do not render.
    const changedFields = pickBy(situation, (value, field) => !isDeepEqual(value, this.situation[field]));
    this.situation = { ...this.situation, ...changedFields };
    Object.assign(this.fields, changedFields);
    this.playedTurns = playedTurns;
    this.savedSituationId = savedSituationId;
    this.lastReplacement = null;
  }

  private createSnapshot(): Draft {
    const { situation, playedTurns, hasCalculated, savedSituationId, migratedSituation } = this;
    // A replacement holds a whole round, so only the edits after the last one are stored.
    const editSteps = takeLastWhile(this.undoSteps, isEditStep);
    return { situation, playedTurns, hasCalculated, savedSituationId, migratedSituation, editSteps };
  }

  /** A failed write never blocks input, and is reported only once. */
  private writeDraft(draft: Draft): void {
    const isStored = this.repository.writeDraft(draft);
    if (isStored || this.hasReportedWriteFailure) return;
    this.hasReportedWriteFailure = true;
    this.errors.reportError('draftWriteFailed');
  }
}
