import { type BonusHan, createBonusHanCalculator, type HanDistribution } from './bonus-han';
import { getOrCreate } from './get-or-create';
import { countCompleteHand, type HandState, hashCompleteHand } from './hand-state';
import { mixPayoffs } from '../../round-model/payoff';
import type { RoundModel } from '../../round-model/round-model';
import { createWinValue, type WinValue } from '../../round-model/win-value';
import type { GameRules } from '../../rules/game-rules';
import { type DecomposedHand, decomposeHand } from '../../scoring/decompose-hand';
import type { WinType } from '../../scoring/hand-score';
import { evaluateWin } from '../../scoring/score-win';
import { createScoringContext, type ScoringContext } from '../../scoring/scoring-context';
import type { CompleteHand, TileCounts } from '../../shanten/complete-hand';
import type { Situation } from '../../situation/situation';
import type { Meld } from '../../tiles/hand';
import { getTileKind, isRedFive, TILE_KINDS } from '../../tiles/tile';
import { createAssumedWinValues, type WinValues } from '../counts/assumed-wins';

export type TenpaiAction = 'dama' | 'riichi';

/** The payoffs of winning on one tile. */
export type WaitValues = Record<TenpaiAction, WinValues>;

/** A complete hand and what is known of it so far. */
type ScoredHand = {
  concealedCounts: TileCounts;
  decomposedHand: DecomposedHand;
  yakuHan: number;
  bonusHan: BonusHan | null;
  /** By winning tile and the number of red fives kept. */
  waitValues: Map<number, WaitValues> | null;
};

/** `han` excludes riichi and the bonus han. */
type Win = { han: number; fu: number; yakumanCount: number; winType: WinType };

function createPon(tileIndex: number): Meld {
  const tile = getTileKind(tileIndex);
  return { kind: 'pon', tiles: [tile, tile, tile] };
}

/** The yaku of the groups, and half a han for a pinfu that still depends on the wait. */
function estimateYakuHan({ arrangements, context }: DecomposedHand): number {
  return arrangements.reduce((maxHan, { arrangement, groupYaku, groupFu }) => {
    const hasPinfuGroups = arrangement.form === 'regular' && groupFu === 0 && !context.isOpen;
    return Math.max(maxHan, groupYaku.han + (hasPinfuGroups ? 0.5 : 0));
  }, 0);
}

/** Values the wins of one search. Many paths reach the same complete hand, so each step is cached. */
export class WinValuer {
  private readonly scoringContexts = new Map<readonly number[], ScoringContext>();
  private readonly scoredHands = new Map<number, ScoredHand>();
  /** For each kind of win, the payoffs indexed by han. */
  private readonly payoffs = new Map<string, (WinValue | undefined)[]>();
  private readonly calculateBonusHan: (concealedCounts: TileCounts) => BonusHan;
  private readonly meldRedFiveCount: number;
  /** Replaces all scoring if the hand has implied melds. */
  private readonly assumedValues: WaitValues | null = null;

  constructor(
    private readonly situation: Situation,
    private readonly rules: GameRules,
    private readonly model: RoundModel,
    root: HandState,
  ) {
    this.calculateBonusHan = createBonusHanCalculator(situation, rules, root);
    this.meldRedFiveCount = situation.hand.melds.flatMap((meld) => meld.tiles).filter(isRedFive).length;
    if (situation.impliedMeldCount > 0) {
      const assumptions = { ...situation.assumptions, isOpen: true, isFuriten: false };
      const dama = createAssumedWinValues(model, assumptions, { isRiichi: false });
      this.assumedValues = { dama, riichi: { ron: null, tsumo: null } };
    }
  }

  /** The han of `completeHand` without riichi and dora, whichever tile wins. */
  getYakuHan(state: HandState, completeHand: CompleteHand): number {
    return this.assumedValues
      ? this.situation.assumptions.han
      : this.getScoredHand(state, completeHand).yakuHan;
  }

  /** `winningTileIndex` must be live and complete the hand of `state`. The values ignore furiten. */
  getWaitValues(state: HandState, winningTileIndex: number): WaitValues {
    if (this.assumedValues) return this.assumedValues;
    const hand = this.getScoredHand(state, { missingTiles: [winningTileIndex], unusedTiles: [] });
    const redFiveCount = this.rules.hasRedFives ? this.meldRedFiveCount + state.redFiveIndexes.length : 0;
    hand.waitValues ??= new Map();
    return getOrCreate(hand.waitValues, redFiveCount * TILE_KINDS.length + winningTileIndex, () => {
      const ron = this.valueWin(hand, winningTileIndex, 'ron', redFiveCount);
      const tsumo = this.valueWin(hand, winningTileIndex, 'tsumo', redFiveCount);
      return { dama: { ron: ron.dama, tsumo: tsumo.dama }, riichi: { ron: ron.riichi, tsumo: tsumo.riichi } };
    });
  }

  private getScoringContext({ ponIndexes }: HandState): ScoringContext {
    return getOrCreate(this.scoringContexts, ponIndexes, () => {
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

  private getScoredHand(state: HandState, completeHand: CompleteHand): ScoredHand {
    return getOrCreate(this.scoredHands, hashCompleteHand(state, completeHand), () => {
      const concealedCounts = countCompleteHand(state, completeHand);
      const decomposedHand = decomposeHand(concealedCounts, this.getScoringContext(state));
      return {
        concealedCounts,
        decomposedHand,
        yakuHan: estimateYakuHan(decomposedHand),
        bonusHan: null,
        waitValues: null,
      };
    });
  }

  private valueWin(
    hand: ScoredHand,
    winningTileIndex: number,
    winType: WinType,
    redFiveCount: number,
  ): Record<TenpaiAction, WinValue | null> {
    const { doraCount, context } = hand.decomposedHand;
    const { han, fu, yakumanCount } = evaluateWin(hand.decomposedHand, winningTileIndex, winType);
    const win = { han: han + doraCount + redFiveCount, fu, yakumanCount, winType };
    hand.bonusHan ??= this.calculateBonusHan(hand.concealedCounts);
    return {
      dama: han === 0 ? null : this.calculateMeanPayoff(win, 'dama', hand.bonusHan.dama),
      riichi: context.isOpen ? null : this.calculateMeanPayoff(win, 'riichi', hand.bonusHan.riichi),
    };
  }

  private calculateMeanPayoff(win: Win, action: TenpaiAction, bonusHan: HanDistribution): WinValue {
    const isRiichi = action === 'riichi';
    const key = `${action} ${win.winType} ${win.fu} ${win.yakumanCount}`;
    const payoffsByHan = getOrCreate(this.payoffs, key, () => []);
    const payoffs = bonusHan.map((_probability, extraHan) => {
      const han = win.han + extraHan + (isRiichi ? 1 : 0);
      return (payoffsByHan[han] ??= createWinValue(this.model, { ...win, han, isRiichi }));
    });
    return mixPayoffs(payoffs, bonusHan);
  }
}
