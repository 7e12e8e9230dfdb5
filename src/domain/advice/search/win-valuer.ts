import { sum } from 'remeda';

import { addBonusHan, calculateUraDoraHan, type HanDistribution, NO_BONUS_HAN } from './bonus-han';
import { getOrCreate } from './get-or-create';
import { applyDraw, type HandState } from './hand-state';
import { mixPayoffs } from '../../round-model/payoff';
import type { RoundModel } from '../../round-model/round-model';
import { createWinValue, type WinValue } from '../../round-model/win-value';
import type { GameRules } from '../../rules/game-rules';
import { type DecomposedHand, decomposeHand } from '../../scoring/decompose-hand';
import type { WinType } from '../../scoring/hand-score';
import { calculateBasePoints } from '../../scoring/payments';
import { evaluateWin } from '../../scoring/score-win';
import { createScoringContext, type ScoringContext } from '../../scoring/scoring-context';
import type { TileCounts } from '../../shanten/complete-hand';
import type { Situation } from '../../situation/situation';
import { listVisibleTiles } from '../../situation/visible-tiles';
import type { Meld } from '../../tiles/hand';
import { countCopies, getTileIndex, getTileKind, isRedFive, ALL_TILES } from '../../tiles/tile';
import { createAssumedWinValues, type WinValues } from '../counts/assumed-wins';

/** The payoffs of winning on one tile, without and with a riichi. */
export type WaitValues = { dama: WinValues; riichi: WinValues };

/** What all the winning tiles of one complete hand share. `doraHan` includes the red fives held now. */
type WinningHand = {
  decomposedHand: DecomposedHand;
  doraHan: number;
  damaBonusHan: HanDistribution;
  riichiBonusHan: HanDistribution;
  valuesByWinningTile: Map<number, WaitValues>;
};

type WinKind = { winType: WinType; isRiichi: boolean };

const NO_WIN: WinValues = { ron: null, tsumo: null };

/** From chienshyong/houou-statistics at 80dc535: a fifth of riichi wins are ippatsu. */
const IPPATSU_HAN: HanDistribution = [0.8, 0.2];

function createPon(tileIndex: number): Meld {
  const tile = getTileKind(tileIndex);
  return { kind: 'pon', tiles: [tile, tile, tile] };
}

/** Values the wins of one search. Many paths reach the same complete hand, so each step is cached. */
export class WinValuer {
  private readonly winningHands = new Map<number, WinningHand>();
  private readonly scoringContexts = new Map<string, ScoringContext>();
  private readonly payoffs = new Map<number, WinValue>();
  private readonly meldCounts: TileCounts;
  private readonly liveTileCount: number;
  private readonly meldRedFiveCount: number;
  private readonly unseenRedFiveIndexes: number[];
  /** Replaces all scoring if the hand has implied melds. */
  private readonly assumedValues: WaitValues | null;

  constructor(
    private readonly situation: Situation,
    private readonly rules: GameRules,
    private readonly model: RoundModel,
    private readonly root: HandState,
  ) {
    const meldTiles = situation.hand.melds.flatMap((meld) => meld.tiles);
    const visibleTiles = listVisibleTiles(situation);
    const assumptions = { ...situation.assumptions, isOpen: true, isFuriten: false };
    this.meldCounts = countCopies(meldTiles);
    this.liveTileCount = sum(root.liveCounts);
    this.meldRedFiveCount = meldTiles.filter(isRedFive).length;
    this.unseenRedFiveIndexes = ALL_TILES.filter(
      (tile) => rules.hasRedFives && isRedFive(tile) && !visibleTiles.includes(tile),
    ).map(getTileIndex);
    this.assumedValues =
      situation.impliedMeldCount > 0
        ? { dama: createAssumedWinValues(model, assumptions, { isRiichi: false }), riichi: NO_WIN }
        : null;
  }

  /** `winningTileIndex` must be live and complete the hand of `state`. The values ignore furiten. */
  getWaitValues(state: HandState, winningTileIndex: number): WaitValues {
    if (this.assumedValues) return this.assumedValues;
    const winningState = applyDraw(state, winningTileIndex);
    const hand = getOrCreate(this.winningHands, winningState.handHash, () =>
      this.createWinningHand(winningState),
    );
    return getOrCreate(hand.valuesByWinningTile, winningTileIndex, () =>
      this.valueWait(hand, winningTileIndex),
    );
  }

  private getScoringContext({ ponIndexes }: HandState): ScoringContext {
    return getOrCreate(this.scoringContexts, ponIndexes.join(), () => {
      const { hand, round, seat } = this.situation;
      return createScoringContext({
        melds: hand.melds.concat(ponIndexes.map(createPon)),
        roundWind: round.wind,
        seatWind: seat,
        doraIndicators: round.doraIndicators,
        rules: this.rules,
      });
    });
  }

  /** Each five drawn on the path to `state` may be its suit's unseen red copy. */
  private calculateDrawnRedFiveHan(state: HandState): HanDistribution {
    return this.unseenRedFiveIndexes.reduce((bonusHan, tileIndex) => {
      const drawnCount =
        (state.concealedCounts[tileIndex] ?? 0) - (this.root.concealedCounts[tileIndex] ?? 0);
      if (drawnCount <= 0) return bonusHan;
      const probability = drawnCount / (this.root.liveCounts[tileIndex] ?? 0);
      return addBonusHan(bonusHan, [1 - probability, probability]);
    }, NO_BONUS_HAN);
  }

  /** A riichi has one ura dora indicator for each dora indicator, and at least one. */
  private addUraDoraHan(bonusHan: HanDistribution, state: HandState): HanDistribution {
    const { hand, round } = this.situation;
    const heldCounts =
      hand.melds.length === 0
        ? state.concealedCounts
        : state.concealedCounts.map((count, tileIndex) => count + (this.meldCounts[tileIndex] ?? 0));
    const uraDoraHan = calculateUraDoraHan(heldCounts, this.root.liveCounts, this.liveTileCount);
    return round.doraIndicators
      .slice(1)
      .reduce((total) => addBonusHan(total, uraDoraHan), addBonusHan(bonusHan, uraDoraHan));
  }

  private createWinningHand(state: HandState): WinningHand {
    const context = this.getScoringContext(state);
    const decomposedHand = decomposeHand(state.concealedCounts, context);
    const redFiveCount = this.rules.hasRedFives ? this.meldRedFiveCount + state.redFiveIndexes.length : 0;
    const damaBonusHan = this.calculateDrawnRedFiveHan(state);
    return {
      decomposedHand,
      doraHan: decomposedHand.doraCount + redFiveCount,
      damaBonusHan,
      riichiBonusHan: context.isOpen ? NO_BONUS_HAN : this.addUraDoraHan(damaBonusHan, state),
      valuesByWinningTile: new Map(),
    };
  }

  private valueWait(hand: WinningHand, winningTileIndex: number): WaitValues {
    const ron = this.valueWin(hand, winningTileIndex, 'ron');
    const tsumo = this.valueWin(hand, winningTileIndex, 'tsumo');
    return { dama: { ron: ron.dama, tsumo: tsumo.dama }, riichi: { ron: ron.riichi, tsumo: tsumo.riichi } };
  }

  private valueWin(hand: WinningHand, winningTileIndex: number, winType: WinType) {
    const { han: yakuHan, fu, yakumanCount } = evaluateWin(hand.decomposedHand, winningTileIndex, winType);
    const mixBonusHan = (bonusHan: HanDistribution, kind: WinKind) => {
      const han = yakuHan + hand.doraHan + Number(kind.isRiichi);
      const payoffs = bonusHan.map((_probability, extraHan) =>
        this.getPayoff({ han: han + extraHan, fu, yakumanCount }, kind),
      );
      return mixPayoffs(payoffs, bonusHan);
    };
    return {
      dama: yakuHan === 0 ? null : mixBonusHan(hand.damaBonusHan, { winType, isRiichi: false }),
      riichi: hand.decomposedHand.context.isOpen
        ? null
        : mixBonusHan(hand.riichiBonusHan, { winType, isRiichi: true }),
    };
  }

  private getPayoff(value: { han: number; fu: number; yakumanCount: number }, kind: WinKind): WinValue {
    // Base points are a multiple of 10, which leaves the last digit for the kind of win.
    const key = calculateBasePoints(value) + (kind.winType === 'ron' ? 1 : 0) + (kind.isRiichi ? 2 : 0);
    return getOrCreate(this.payoffs, key, () => {
      const { riichi, discardCount } = this.situation;
      const canBeIppatsu = kind.isRiichi && (riichi === null || riichi.discardCount === discardCount);
      return createWinValue(this.model, {
        ...value,
        ...kind,
        bonusHanProbabilities: canBeIppatsu ? IPPATSU_HAN : NO_BONUS_HAN,
      });
    });
  }
}
