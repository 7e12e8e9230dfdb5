import { computedStruct, makeAutoObservable, observableRef } from 'mobx';
import { createContext, use } from 'react';
import { mapValues } from 'remeda';

import type { AdvisedPlan } from '@/components/plans/format-plan';
import { createGameState } from '@/domain/advice/game-state';
import { isThreat } from '@/domain/danger/opponent-tenpai';
import { OPPONENT_POSITIONS, type OpponentPosition } from '@/domain/rules/seats';
import type { WinType } from '@/domain/scoring/hand-score';
import { scoreHand } from '@/domain/scoring/score-hand';
import { addHandTile, linkHand } from '@/domain/situation/commands/hand-edits';
import { declareRon } from '@/domain/situation/commands/ron';
import {
  calculateHandShanten,
  countMissingTiles,
  getHandPhase,
  isWinningHand,
} from '@/domain/situation/hand-phase';
import { listLegalCalls, listOwnKans } from '@/domain/situation/legal-calls';
import type { OpponentState } from '@/domain/situation/opponents';
import { contradictsRiichi } from '@/domain/situation/riichi';
import type { Situation } from '@/domain/situation/situation';
import { listExhaustedTiles } from '@/domain/situation/visible-tiles';
import { countRemainingDraws } from '@/domain/situation/wall';
import type { Hand, MeldKind } from '@/domain/tiles/hand';
import type { Tile } from '@/domain/tiles/tile';
import type { Stores } from '@/stores/create-stores';

import type { TileTarget } from './edit/tile-target';

/** `win` is a complete hand with a yaku; the others are the phases of a hand. */
export type PlayView = 'incomplete' | 'draw' | 'discard' | 'win';

type HandSheet = 'menu' | 'details' | 'calls' | 'dora' | 'discardCount' | 'nextRound' | 'clearOtherTiles';

/** The winds that are a yaku for only some non-dealer seats. */
const NON_DEALER_WIND_TILES: Tile[] = ['2z', '3z', '4z'];

/** What the Hand tab shows besides the situation. Most getters are primitives, so that few observers re-render. */
export class HandTabState {
  meldKind: MeldKind = 'pon';
  winType: WinType = 'tsumo';
  openSheet: HandSheet | null = null;
  private selectedTarget: TileTarget | null = null;
  private lastTypedSituation: Situation | null = null;
  private declinedWinningHand: Hand | null = null;

  constructor(private readonly stores: Stores) {
    makeAutoObservable<this, 'stores' | 'selectedTarget' | 'lastTypedSituation' | 'declinedWinningHand'>(
      this,
      {
        stores: false,
        lastTypedSituation: false,
        selectedTarget: observableRef,
        editTarget: computedStruct,
        opponentStates: computedStruct,
        declinedWinningHand: observableRef,
      },
    );
  }

  /** The situation for which the hand is advised, even while the Calculator uses its own counts. */
  get situation(): Situation {
    const { situation } = this.stores.draft;
    return situation.source === 'hand' ? situation : linkHand(situation);
  }

  get view(): PlayView {
    const isDeclined = this.situation.hand === this.declinedWinningHand;
    return this.canWin && !isDeclined ? 'win' : getHandPhase(this.situation);
  }

  get isComplete(): boolean {
    return isWinningHand(this.situation);
  }

  /** Known before the search has run. A tsumo has every yaku of a ron, and left-out melds may hold one. */
  get canWin(): boolean {
    const { hand, impliedMeldCount, riichi, round, seat } = this.situation;
    const winningTile = hand.concealedTiles.at(-1);
    if (!this.isComplete || winningTile === undefined) return false;
    if (impliedMeldCount > 0) return true;
    const score = scoreHand({
      hand,
      winningTile,
      winType: 'tsumo',
      isRiichi: riichi !== null,
      roundWind: round.wind,
      seatWind: seat,
      doraIndicators: [],
      rules: this.stores.settings.modelSettings.gameRules,
    });
    return score.totalPoints > 0;
  }

  /** The plan on the card; `null` while the search is pending. A 13-tile hand shows a pushing plan. */
  get shownPlan(): AdvisedPlan | null {
    if (this.view === 'incomplete') return null;
    const { handAdvice: advice, handPushPlan, selectedPlan } = this.stores.results;
    const plan = this.view === 'draw' ? handPushPlan : selectedPlan;
    return advice && plan && { situation: this.situation, advice, plan };
  }

  /** The list that the keyboard edits; `null` while the round is played. Only a riichi has passed tiles. */
  get editTarget(): TileTarget | null {
    const target = this.selectedTarget;
    return target?.area === 'passedTiles' && this.opponentStates[target.owner] !== 'riichi'
      ? { owner: target.owner, area: 'discards' }
      : target;
  }

  get opponentStates(): Record<OpponentPosition, OpponentState> {
    return mapValues(this.situation.opponents, ({ state }) => state);
  }

  get discardCount(): number {
    return this.situation.discardCount;
  }

  get hasPlacement(): boolean {
    return createGameState(this.situation, this.stores.settings.modelSettings.gameRules) !== null;
  }

  get isEditing(): boolean {
    return this.editTarget !== null;
  }

  get hasKeyboard(): boolean {
    return this.isEditing || this.view === 'incomplete' || this.view === 'draw';
  }

  get isInRiichi(): boolean {
    return this.situation.riichi !== null;
  }

  /** The hand has 13 tiles and is tenpai. */
  get isWaiting(): boolean {
    return this.view === 'draw' && calculateHandShanten(this.situation.hand) === 0;
  }

  get canBeInRiichi(): boolean {
    return !contradictsRiichi(this.situation);
  }

  get isReplacementDraw(): boolean {
    return this.situation.pendingStep?.kind === 'replacementDraw';
  }

  get hasDrawsLeft(): boolean {
    return countRemainingDraws(this.situation) > 0;
  }

  /** The opponents may still discard after the player's last draw. */
  get canCallAfterLastDraw(): boolean {
    return !this.hasDrawsLeft && listLegalCalls(this.situation).length > 0;
  }

  get canDeclareKan(): boolean {
    return listOwnKans(this.situation).length > 0;
  }

  get missingTileCount(): number {
    return countMissingTiles(this.situation);
  }

  /** Once the round is under way, only Edit removes a tile from a whole hand. */
  get canRemoveHandTiles(): boolean {
    return this.view === 'incomplete' || (this.stores.draft.playedTurns.length === 0 && !this.isInRiichi);
  }

  /** The first threatening opponent with no entered discards, unless the player has no choice left. */
  get threatWithoutDiscards(): OpponentPosition | null {
    const { situation } = this;
    if (this.isInRiichi) return null;
    const needsDiscards = (position: OpponentPosition) =>
      situation.opponents[position].discards.length === 0 && isThreat(situation, position);
    return OPPONENT_POSITIONS.find(needsDiscards) ?? null;
  }

  /** The seat is unknown, and the hand has two or more of a wind that may be the seat wind. */
  get needsSeat(): boolean {
    const { seat, hand } = this.situation;
    const tiles = [...hand.concealedTiles, ...hand.melds.flatMap((meld) => meld.tiles)];
    return (
      seat === null && NON_DEALER_WIND_TILES.some((wind) => tiles.indexOf(wind) !== tiles.lastIndexOf(wind))
    );
  }

  /** A 14th tile typed directly after the 13th completes the entry, so it does not advance the discard count. */
  enterHandTile(tile: Tile): void {
    const { draft } = this.stores;
    const isTyping = draft.situation === this.lastTypedSituation && draft.playedTurns.length === 0;
    // With every copy already entered, `tile` can only be an opponent's last discard.
    const isRon = listExhaustedTiles(draft.situation).includes(tile);
    if (isRon) {
      draft.applyCommand(declareRon, tile);
    } else if (this.view === 'incomplete' || isTyping) {
      draft.applyCommand(addHandTile, 'concealedTiles', tile);
      this.lastTypedSituation = draft.situation;
    } else {
      draft.playDraw(tile);
    }
    this.winType = isRon ? 'ron' : 'tsumo';
  }

  setEditTarget(target: TileTarget | null): void {
    this.selectedTarget = target;
  }

  setMeldKind(kind: MeldKind): void {
    this.meldKind = kind;
  }

  setWinType(winType: WinType): void {
    this.winType = winType;
  }

  setIsWinDeclined(isDeclined: boolean): void {
    this.declinedWinningHand = isDeclined ? this.situation.hand : null;
  }

  showSheet(sheet: HandSheet): void {
    this.openSheet = sheet;
  }

  hideSheet(): void {
    this.openSheet = null;
  }
}

export const HandTabContext = createContext<HandTabState | null>(null);

export function useHandTab(): HandTabState {
  const state = use(HandTabContext);
  if (state === null) throw new Error('useHandTab requires an enclosing HandTabContext');
  return state;
}
