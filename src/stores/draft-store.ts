import { makeAutoObservable, observableRef, observableShallow, reaction } from 'mobx';

import type { SituationInputs } from '@/domain/situation/situation-inputs';
import type { Draft, DraftRepository, HandEditorState } from '@/storage/draft-repository';

import type { ErrorStore } from './error-store';

/** The working state behind the calculator and the hand editor, stored on each change. */
export class DraftStore {
  /** Each property is observed separately, so a control re-renders only for its own input. */
  readonly inputFields: Readonly<SituationInputs>;
  hasCalculated: boolean;
  loadedSituationId: string | null;
  handEditor: HandEditorState;
  private hasReportedWriteFailure = false;

  constructor(
    private readonly repository: DraftRepository,
    private readonly errors: ErrorStore,
  ) {
    const { draft, wasInvalid } = repository.readDraft();
    if (wasInvalid) errors.reportError('invalidDraft');
    this.inputFields = draft.inputs;
    this.hasCalculated = draft.hasCalculated;
    this.loadedSituationId = draft.loadedSituationId;
    this.handEditor = draft.handEditor;

    makeAutoObservable(this, { inputFields: observableShallow, handEditor: observableRef });
    reaction(
      () => this.snapshot,
      (snapshot) => this.writeDraft(snapshot),
    );
  }

  /** A plain copy of `inputFields` for domain functions; it changes with every input. */
  get inputs(): SituationInputs {
    return { ...this.inputFields };
  }

  get snapshot(): Draft {
    const { inputs, hasCalculated, loadedSituationId, handEditor } = this;
    return { inputs, hasCalculated, loadedSituationId, handEditor };
  }

  updateDraft({ inputs, ...otherChanges }: Partial<Draft>): void {
    Object.assign(this.inputFields, inputs);
    Object.assign(this, otherChanges);
  }

  /** A failed write never blocks input, and is reported only once. */
  private writeDraft(draft: Draft): void {
    const isStored = this.repository.writeDraft(draft);
    if (isStored || this.hasReportedWriteFailure) return;
    this.hasReportedWriteFailure = true;
    this.errors.reportError('draftWriteFailed');
  }
}
