import { makeAutoObservable, observableRef } from 'mobx';

import type { OpponentPosition } from '@/domain/rules/seats';
import { type CallKind, findCallLimit } from '@/domain/situation/calls';
import { type OpponentState, replaceOpponentState } from '@/domain/situation/opponents';
import type { PushFoldInputs } from '@/domain/situation/push-fold-inputs';
import type { SavedSituation } from '@/domain/situation/saved-situation';
import { applyDiscardCount, type SituationInputs } from '@/domain/situation/situation-inputs';
import { countUnseenTiles, getModeTileCount, TILE_COUNT_FIELDS } from '@/domain/situation/tile-counts';
import { DEFAULT_DRAFT, type Draft } from '@/storage/draft-repository';

import type { DraftStore } from './draft-store';
import { createHandEditorState } from './hand-editor-state';

type UndoEntry = { action: 'reset' | 'load'; previousDraft: Draft };

/** The situation inputs and the rules for changing them. */
export class CalculatorStore {
  /** The input whose last step was refused because the tile count would exceed the unseen tiles. */
  refusedInput: 'tileCount' | 'unseenTileCount' | null = null;
  /** The last reset or load, until the next input change. */
  undoEntry: UndoEntry | null = null;
  /** Presses of Calculate while the result was already shown. */
  recalculationCount = 0;

  constructor(
    private readonly draft: DraftStore,
    private readonly createId: () => string,
  ) {
    makeAutoObservable(this, { undoEntry: observableRef });
  }

  /** For controls: each property is observed separately. */
  get fields(): Readonly<SituationInputs> {
    return this.draft.inputFields;
  }

  /** For domain functions: changes with every input. */
  get inputs(): SituationInputs {
    return this.draft.inputs;
  }

  get hasCalculated(): boolean {
    return this.draft.hasCalculated;
  }

  get loadedSituationId(): string | null {
    return this.draft.loadedSituationId;
  }

  get tileCount(): number {
    return getModeTileCount(this.inputs);
  }

  get unseenTileCount(): number {
    return countUnseenTiles(this.inputs);
  }

  updateInputs(changes: Partial<SituationInputs>): void {
    this.updateDraft({ inputs: { ...this.inputs, ...changes } });
  }

  updatePushFoldInputs(changes: Partial<PushFoldInputs>): void {
    this.updateInputs({ pushFoldInputs: { ...this.inputs.pushFoldInputs, ...changes } });
  }

  setDiscardCount(discardCount: number): void {
    this.updateInputs(applyDiscardCount(this.inputs, discardCount));
  }

  /** A decrease is always accepted, so that the player can resolve an existing conflict. */
  setTileCount(tileCount: number): void {
    if (tileCount > this.unseenTileCount && tileCount > this.tileCount) this.refusedInput = 'tileCount';
    else this.updateInputs({ [TILE_COUNT_FIELDS[this.inputs.mode]]: tileCount });
  }

  /** An increase is always accepted, so that the player can resolve an existing conflict. */
  setUnseenTileCount(unseenTileCount: number): void {
    if (unseenTileCount < this.tileCount && unseenTileCount < this.unseenTileCount) {
      this.refusedInput = 'unseenTileCount';
    } else {
      this.updateInputs({ unseenOverride: unseenTileCount });
    }
  }

  setOpponentState(position: OpponentPosition, state: OpponentState): void {
    this.updateInputs({ opponents: replaceOpponentState(this.inputs.opponents, position, state) });
  }

  addCall(kind: CallKind): void {
    const { calls } = this.inputs;
    if (findCallLimit(calls, kind) !== null) return;
    this.updateInputs({
      calls: [...calls, { id: this.createId(), kind, createdAt: new Date().toISOString() }],
    });
  }

  removeCall(id: string): void {
    this.updateInputs({ calls: this.inputs.calls.filter((call) => call.id !== id) });
  }

  showResult(): void {
    if (this.hasCalculated) this.recalculationCount += 1;
    this.updateDraft({ hasCalculated: true });
  }

  resetInputs(): void {
    this.replaceDraft('reset', { ...DEFAULT_DRAFT, hasCalculated: this.hasCalculated });
  }

  loadSituation({ id, inputs }: SavedSituation): void {
    const handEditor = inputs.hand === null ? DEFAULT_DRAFT.handEditor : createHandEditorState(inputs.hand);
    this.replaceDraft('load', { inputs, hasCalculated: true, loadedSituationId: id, handEditor });
  }

  /** Makes `id` the target of Update without changing the inputs. */
  attachSituation(id: string): void {
    this.updateDraft({ loadedSituationId: id });
  }

  undoReplacement(): void {
    if (this.undoEntry !== null) this.updateDraft(this.undoEntry.previousDraft);
  }

  clearUndoEntry(): void {
    this.undoEntry = null;
  }

  private replaceDraft(action: UndoEntry['action'], draft: Draft): void {
    // After a double tap, Undo must still return to the inputs from before the first tap.
    const previousDraft =
      this.undoEntry?.action === action ? this.undoEntry.previousDraft : this.draft.snapshot;
    this.updateDraft(draft);
    this.undoEntry = { action, previousDraft };
  }

  private updateDraft(changes: Partial<Draft>): void {
    this.refusedInput = null;
    this.undoEntry = null;
    this.draft.updateDraft(changes);
  }
}
