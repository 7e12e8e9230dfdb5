import { computedStruct, makeAutoObservable } from 'mobx';

import type { PlanTag } from '@/domain/advice/hand-advice';
import type { Plan } from '@/domain/advice/plan';
import { getPrimaryProbability, type Odds } from '@/domain/odds/calculate-odds';
import { findZeroReason, type ZeroReason } from '@/domain/odds/find-zero-reason';
import { countCalls, isReplacementDrawn } from '@/domain/situation/calls';
import {
  getHandStatus,
  setMode,
  setTileCount,
  setUnseenOverride,
} from '@/domain/situation/commands/calculator';
import { type DiscardClass, type HandStatus, hasAssumedYaku } from '@/domain/situation/hand-assumptions';
import { calculateHandShanten, getHandPhase, isWinningHand } from '@/domain/situation/hand-phase';
import {
  INPUT_RANGES,
  MAX_MANUAL_WINNING_TILE_COUNT,
  type NumberRange,
} from '@/domain/situation/input-ranges';
import { type Mode, TILE_COUNT_FIELDS } from '@/domain/situation/manual-counts';
import {
  countAutoUnseenTiles,
  countUnseenTiles,
  isUnseenOverrideImplausible,
} from '@/domain/situation/unseen-tiles';
import { countKans, countRemainingDraws, getDiscardCountRange } from '@/domain/situation/wall';

import type { DraftStore } from './draft-store';
import type { ResultsStore } from './results-store';

/** `shanten` is a linked hand of two-shanten or more; `win` is a complete one with a yaku. */
export type ResultKind = Mode | 'shanten' | 'win';

export type ResultHint = ZeroReason | 'noYaku' | 'belowDisplayPrecision';

/** The lowest probability that is displayed as 0.1%. */
const MIN_DISPLAYED_PROBABILITY = 0.0005;

/**
 * The values of the Calculator screen for either source, each computed separately so that an input
 * re-renders only the views whose value it changes.
 */
export class CalculatorStore {
  constructor(
    private readonly draft: DraftStore,
    private readonly results: ResultsStore,
  ) {
    makeAutoObservable(this, {
      tileCountRange: computedStruct,
      discardCountRange: computedStruct,
      callSummary: computedStruct,
      discardRisks: computedStruct,
      tags: computedStruct,
    });
  }

  /** `unlinked` is a whole hand that the results do not use. */
  get handLink(): 'linked' | 'unlinked' | 'noHand' {
    if (this.draft.fields.source === 'hand') return 'linked';
    return getHandPhase(this.draft.fields) === 'incomplete' ? 'noHand' : 'unlinked';
  }

  get resultKind(): ResultKind {
    const { fields } = this.draft;
    if (fields.source === 'counts') return fields.counts.mode;
    if (isWinningHand(fields) && this.results.handAdvice?.win?.tsumo.totalPoints !== 0) return 'win';
    if (this.handShanten <= 0) return 'tenpai';
    return this.handShanten === 1 ? 'iishanten' : 'shanten';
  }

  /** Requires a whole hand. While the search is pending, this is the shanten of the hand itself. */
  get handShanten(): number {
    return this.results.handPushPlan?.shanten ?? calculateHandShanten(this.draft.fields.hand);
  }

  /** The mode in which the counts continue when the hand is unlinked. */
  get mode(): Mode {
    if (this.resultKind === 'win') return 'tenpai';
    return this.resultKind === 'shanten' ? 'target' : this.resultKind;
  }

  /** `null` while the search is pending, and for a winning hand. */
  get tileCount(): number | null {
    return this.resultKind === 'win' ? null : (this.results.modelInputs?.tileCount ?? null);
  }

  get tileCountRange(): NumberRange {
    const range = INPUT_RANGES[TILE_COUNT_FIELDS[this.mode]];
    if (this.mode !== 'tenpai') return range;
    return { ...range, max: Math.max(MAX_MANUAL_WINNING_TILE_COUNT, this.tileCount ?? 0) };
  }

  /** The part of `tileCountRange` that does not exceed the unseen tiles. */
  get validTileCountRange(): NumberRange {
    const { min, max } = this.tileCountRange;
    return { min, max: Math.min(max, this.unseenTileCount) };
  }

  get unseenTileCount(): number {
    return countUnseenTiles(this.draft.situation);
  }

  get isUnseenTileCountAuto(): boolean {
    return this.draft.fields.unseenOverride === null;
  }

  /** The unseen tile counts that can hold `tileCount` tiles. */
  get validUnseenTileCountRange(): NumberRange {
    const { min, max } = INPUT_RANGES.unseenOverride;
    return { min: Math.max(min, this.tileCount ?? 0), max };
  }

  /** The automatic unseen tile count if the manual one is implausibly far above it, otherwise `null`. */
  get suggestedUnseenTileCount(): number | null {
    const { situation } = this.draft;
    return isUnseenOverrideImplausible(situation) ? countAutoUnseenTiles(situation) : null;
  }

  get drawCount(): number {
    return countRemainingDraws(this.draft.situation);
  }

  get discardCountRange(): NumberRange {
    return getDiscardCountRange(this.draft.situation);
  }

  /** `kanCount` includes the kans among entered melds. */
  get callSummary(): { gainedDrawCount: number; lostDrawCount: number; kanCount: number } {
    const { situation } = this.draft;
    const calls = situation.calls.filter((call) => !isReplacementDrawn(call, situation.discardCount));
    return {
      gainedDrawCount: countCalls(calls, 'extraTurn') + countCalls(calls, 'ownKan'),
      lostDrawCount: countCalls(calls, 'skippedTurn'),
      kanCount: countKans(situation),
    };
  }

  /** Whether Push or fold has anything to compare. */
  get hasCountsVerdict(): boolean {
    return this.handLink !== 'linked' && this.resultKind !== 'target' && !this.results.hasConflict;
  }

  get hasTrend(): boolean {
    return !this.results.hasConflict && this.resultKind !== 'win';
  }

  /** Counts wait for the first Calculate. A hand does not, because the Hand tab already shows its result. */
  get isResultShown(): boolean {
    return this.draft.hasCalculated || this.handLink === 'linked';
  }

  /** Like `pushPlan` and `probability`, this is `null` until there is a result to show. */
  get odds(): Odds | null {
    return this.isResultShown ? this.results.odds : null;
  }

  get pushPlan(): Plan | null {
    if (this.handLink === 'linked') return this.results.handPushPlan;
    return this.isResultShown ? (this.results.countsAdvice?.pushPlan ?? null) : null;
  }

  get discardRisks(): Record<DiscardClass, number> | null {
    return this.results.countsAdvice?.discardRisks ?? null;
  }

  /** The large number of the result card. */
  get probability(): number | null {
    if (this.resultKind === 'iishanten' || this.resultKind === 'target') {
      return this.odds && getPrimaryProbability(this.odds);
    }
    return this.pushPlan?.winProbability ?? null;
  }

  /** Why the large number, or the specification's rates, are displayed as 0.0%. */
  get hint(): ResultHint | null {
    const inputs = this.results.modelInputs;
    if (inputs === null || this.probability === null || this.resultKind === 'win') return null;
    if (this.probability === 0 && inputs.assumptions.isOpen && this.tags.includes('noYaku')) return 'noYaku';

    const isBeyondIishanten = this.resultKind === 'shanten';
    const zeroReason = findZeroReason(isBeyondIishanten ? { ...inputs, mode: 'iishanten' } : inputs);
    if (zeroReason !== null || this.probability >= MIN_DISPLAYED_PROBABILITY) return zeroReason;
    if (this.probability > 0) return 'belowDisplayPrecision';
    return isBeyondIishanten && inputs.drawCount <= this.handShanten ? 'noDrawAfterTenpai' : 'noWinningTiles';
  }

  /** The status that the counts assume. Only Tenpai can be in riichi. */
  get handStatus(): HandStatus {
    const { assumptions, riichi } = this.draft.fields;
    return getHandStatus({ assumptions, riichi: this.mode === 'tenpai' ? riichi : null });
  }

  get tags(): PlanTag[] {
    if (this.resultKind === 'target' || this.resultKind === 'win') return [];
    if (this.handLink === 'linked') return this.results.handPushPlan?.tags ?? [];

    const { assumptions } = this.draft.fields;
    const tags: PlanTag[] = this.handStatus !== 'riichi' && !hasAssumedYaku(assumptions) ? ['noYaku'] : [];
    return assumptions.isFuriten ? [...tags, 'furiten'] : tags;
  }

  /** Unlinks the hand. */
  changeMode(mode: Mode): void {
    this.keepResultShown();
    this.draft.applyCommand(setMode, mode);
  }

  /** Unlinks the hand. Returns false if `tileCount` is rejected because it exceeds the unseen tiles. */
  changeTileCount(tileCount: number): boolean {
    if (tileCount === this.tileCount) return true;
    this.keepResultShown();
    return this.draft.applyCommand(setTileCount, this.mode, tileCount);
  }

  /** Returns false for a decrease below `tileCount`. An increase always applies, to resolve a conflict. */
  changeUnseenTileCount(unseenTileCount: number): boolean {
    if (unseenTileCount < Math.min(this.validUnseenTileCountRange.min, this.unseenTileCount)) return false;
    this.draft.applyCommand(setUnseenOverride, unseenTileCount);
    return true;
  }

  private keepResultShown(): void {
    if (this.isResultShown) this.draft.showResult();
  }
}
