import { makeAutoObservable, observableRef } from 'mobx';

import { applyHandOption } from '@/domain/hand/apply-hand-option';
import { type HandOption, rankHandOptions } from '@/domain/hand/rank-hand-options';
import { type ParseError, parseHand } from '@/domain/notation/parse-hand';
import { analyzeHand, type HandAnalysis } from '@/domain/shanten/analyze-hand';
import type { Hand } from '@/domain/tiles/hand';
import type { Tile } from '@/domain/tiles/tile';
import { findHandError } from '@/domain/tiles/validate-hand';
import type { HandEditorState } from '@/storage/draft-repository';

import type { CalculatorStore } from './calculator-store';
import type { DraftStore } from './draft-store';
import { applyHandEdit, countMissingTiles, createHandEditorState } from './hand-editor-state';
import type { SettingsStore } from './settings-store';

const MAX_UNDO_COUNT = 100;

type HandEdit = { previousState: HandEditorState; nextState: HandEditorState };

/** The tiles on the Hand screen and their analysis. Only `applySelectedOption` changes the calculator. */
export class HandEditorStore {
  private edits: HandEdit[] = [];
  private selection: { hand: Hand; discardTile: Tile | null } | null = null;

  constructor(
    private readonly draft: DraftStore,
    private readonly calculator: CalculatorStore,
    private readonly settings: SettingsStore,
  ) {
    makeAutoObservable<this, 'edits' | 'selection'>(this, { edits: observableRef, selection: observableRef });
  }

  get hand(): Hand {
    return this.draft.handEditor.hand;
  }

  get impliedMeldCount(): number {
    return this.draft.handEditor.impliedMeldCount;
  }

  get missingTileCount(): number {
    return countMissingTiles(this.draft.handEditor);
  }

  /** `null` while tiles are missing. */
  get analysis(): HandAnalysis | null {
    return this.missingTileCount === 0 ? analyzeHand(this.hand) : null;
  }

  /** Best first. */
  get options(): HandOption[] {
    if (this.analysis === null) return [];
    return rankHandOptions(this.hand, this.analysis, this.draft.inputs, this.settings.values.coefficients);
  }

  /** The option that the player selected for the current hand, otherwise the best one. */
  get selectedOption(): HandOption | undefined {
    const { selection } = this;
    if (selection?.hand !== this.hand) return this.options[0];
    return this.options.find((option) => option.discardTile === selection.discardTile);
  }

  /** False after a reset or load, which replace the tiles without an edit. */
  get canUndo(): boolean {
    return this.edits.at(-1)?.nextState === this.draft.handEditor;
  }

  setHand(hand: Hand): void {
    this.recordEdit(applyHandEdit(this.draft.handEditor, hand));
  }

  /** Replaces the concealed tiles and melds. On an error the hand stays unchanged. */
  importNotation(text: string): ParseError | null {
    const result = parseHand(text);
    if (!result.ok) return result.error;

    const hand = { ...this.hand, concealedTiles: result.hand.concealedTiles, melds: result.hand.melds };
    const error = findHandError(hand);
    if (error === null) this.recordEdit(createHandEditorState(hand));
    return error;
  }

  undoEdit(): void {
    const lastEdit = this.edits.at(-1);
    if (lastEdit === undefined || !this.canUndo) return;
    this.edits = this.edits.slice(0, -1);
    this.draft.updateDraft({ handEditor: lastEdit.previousState });
  }

  selectOption({ discardTile }: HandOption): void {
    this.selection = { hand: this.hand, discardTile };
  }

  applySelectedOption(): void {
    if (this.selectedOption === undefined) return;
    this.calculator.updateInputs(applyHandOption(this.draft.inputs, this.hand, this.selectedOption));
    this.calculator.showResult();
  }

  private recordEdit(nextState: HandEditorState): void {
    this.edits = [...this.edits, { previousState: this.draft.handEditor, nextState }].slice(-MAX_UNDO_COUNT);
    this.draft.updateDraft({ handEditor: nextState });
  }
}
