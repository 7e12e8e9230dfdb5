import { unique } from 'remeda';

import { createRiskLookup, type KindRisk } from './discard-risks';
import { createRootState, type HandState } from './hand-state';
import { listTieBreakRanks } from './tie-break-ranks';
import { WinValuer } from './win-valuer';
import { createAverageRisk } from '../../round-model/discard-risk';
import type { DiscardChoice, DiscardOption, HandNode } from '../../round-model/hand-graph';
import { createInduction, type Induction } from '../../round-model/induction';
import { deriveRoundInputs } from '../../round-model/round-inputs';
import { createRoundModel, type RoundModel } from '../../round-model/round-model';
import { createWinChances } from '../../round-model/win-chances';
import type { GameRules } from '../../rules/game-rules';
import { countDoraByKind } from '../../scoring/dora';
import { DRAGON_INDEXES, getWindTileIndex } from '../../scoring/tile-classes';
import type { ModelSettings } from '../../settings/settings';
import type { HandPart, NearestHands, TileCounts } from '../../shanten/complete-hand';
import { findNearestHands } from '../../shanten/nearest-hands';
import { findRegularHands, type SuitSearchCache } from '../../shanten/regular-hands';
import { linkHand } from '../../situation/commands/hand-edits';
import { hasOpenHand } from '../../situation/hand-phase';
import { listLegalDiscards } from '../../situation/legal-discards';
import type { Situation } from '../../situation/situation';
import { countUnenteredTiles } from '../../situation/unseen-tiles';
import { TILES_PER_SET } from '../../tiles/hand';
import { countCopies, getTileIndex, sortTiles } from '../../tiles/tile';

/** The facts and caches that all the hands searched for one situation share. */
export type HandSearch = {
  situation: Situation;
  rules: GameRules;
  model: RoundModel;
  induction: Induction;
  root: HandState;
  /** Of the entered hand; −1 if it is complete. */
  shanten: number;
  isOpen: boolean;
  meldCounts: TileCounts;
  doraCounts: TileCounts;
  /** The dragons, the round wind and the seat wind. A double wind is listed twice. */
  valueHonorIndexes: number[];
  /** Of the tiles that are not entered, the share that is unseen: of all kinds, and of useful ones. */
  unseenShare: number;
  liveShare: number;
  winValuer: WinValuer;
  /** A tenpai that cannot win, reached by discarding an average tile. */
  formalTenpai: DiscardOption;
  getRisk: (tileIndex: number) => KindRisk;
  findNearestHands: (concealedCounts: TileCounts, maxDistance: number) => NearestHands;
  findRegularHands: (concealedCounts: TileCounts) => NearestHands;
  tieBreakRanks: number[];
  /** Nodes of equal chances and payoffs, and the results of `weighBestBlocks` for each part. */
  tenpaiNodes: Map<string, HandNode>;
  partWeights: Map<HandPart, number>;
  /** The distinct choices so far, by the node of their last option. */
  choicesByLastNode: Map<HandNode | undefined, DiscardChoice[]>;
};

/** Assumed from simulated live counts: useful tiles are rarer among discards than among all tiles. */
const LIVE_SHARE_EXPONENT = 0.6;

/** The hand of `enteredSituation` must have 13 or 14 tiles, implied melds included. */
export function createHandSearch(enteredSituation: Situation, settings: ModelSettings): HandSearch {
  const situation = linkHand(enteredSituation);
  const { hand, round, seat } = situation;
  const rules = settings.gameRules;
  const model = createRoundModel(deriveRoundInputs(situation, rules), settings);
  const root = createRootState(situation);
  const getRisk = createRiskLookup(situation, model);
  const discardableTiles =
    situation.pendingStep?.kind === 'discardAfterCall' ? listLegalDiscards(situation) : hand.concealedTiles;
  const foldTiles = unique(sortTiles(discardableTiles).map(getTileIndex)).map((tileIndex) => ({
    risk: getRisk(tileIndex),
    copyCount: root.concealedCounts[tileIndex] ?? 0,
  }));
  const meldCounts = countCopies(...hand.melds.map((meld) => meld.tiles));
  const unseenShare = Math.min(1, model.inputs.unseenTileCount / countUnenteredTiles(situation));
  const setCount = Math.floor(hand.concealedTiles.length / TILES_PER_SET);
  const cache: SuitSearchCache = new Map();

  return {
    situation,
    rules,
    model,
    induction: createInduction(model, foldTiles),
    root,
    shanten: findNearestHands(root.concealedCounts, meldCounts, { cache }).distance - 1,
    isOpen: hasOpenHand(situation),
    meldCounts,
    doraCounts: countDoraByKind(round.doraIndicators),
    valueHonorIndexes: DRAGON_INDEXES.concat(
      (seat ? [round.wind, seat] : [round.wind]).map(getWindTileIndex),
    ),
    unseenShare,
    liveShare: unseenShare ** LIVE_SHARE_EXPONENT,
    winValuer: new WinValuer(situation, rules, model, root),
    formalTenpai: {
      node: {
        isRiichi: false,
        isFormalTenpai: true,
        wins: createWinChances(model, [], { isRiichi: false }),
        draws: [],
      },
      risk: createAverageRisk(model),
    },
    getRisk,
    findNearestHands: (concealedCounts, maxDistance) =>
      findNearestHands(concealedCounts, meldCounts, { cache, maxDistance }),
    findRegularHands: (concealedCounts) => findRegularHands(concealedCounts, meldCounts, setCount, { cache }),
    tieBreakRanks: listTieBreakRanks(root),
    tenpaiNodes: new Map(),
    partWeights: new Map(),
    choicesByLastNode: new Map(),
  };
}

export function isOpenState(search: HandSearch, state: HandState): boolean {
  return search.isOpen || state.ponIndexes.length > 0;
}
