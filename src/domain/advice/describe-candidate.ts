import { sumBy } from 'remeda';

import type { HandPlan, PlanTag, Wait } from './hand-advice';
import { findPlaceGain } from './place-gain';
import type { Candidate } from './search/candidates';
import { listKinds, narrowByDiscard, narrowByDraw } from './search/complete-hands';
import type { HandSearch } from './search/hand-search';
import { applyDiscard, applyDraw, type HandState } from './search/hand-state';
import { isFuriten } from './search/tenpai-nodes';
import type { HandScore, WinType } from '../scoring/hand-score';
import { scoreHand } from '../scoring/score-hand';
import { expandProduct } from '../shanten/complete-hand';
import { calculateFinalWait } from '../shanten/final-wait';
import { removeConcealedTiles } from '../tiles/edit-hand';
import type { Hand } from '../tiles/hand';
import { getTileKind, type Tile } from '../tiles/tile';

type CandidateFacts = Pick<
  HandPlan,
  'acceptedTiles' | 'liveTileCount' | 'finalWaitTileCount' | 'waits' | 'tags'
>;

type FinalWait = { state: HandState; waitIndexes: number[] };

/** A one-shanten hand is tagged as furiten if this share of its accepted tiles leaves only furiten waits. */
const MIN_FURITEN_SHARE = 1 / 3;

/** The ron and the tsumo of `hand` on `winningTile`, without ippatsu and ura dora. */
export function scoreWinTypes(
  { situation, rules }: HandSearch,
  win: { hand: Hand; winningTile: Tile; isRiichi: boolean },
): Record<WinType, HandScore> {
  const { round, seat } = situation;
  const parameters = {
    ...win,
    roundWind: round.wind,
    seatWind: seat,
    doraIndicators: round.doraIndicators,
    rules,
  };
  return {
    ron: scoreHand({ ...parameters, winType: 'ron' }),
    tsumo: scoreHand({ ...parameters, winType: 'tsumo' }),
  };
}

/** `hasYakuByWait` has one entry for each winning tile that the hand has or can reach. */
function listTags(hasYakuByWait: boolean[], { hasFuriten }: { hasFuriten: boolean }): PlanTag[] {
  const tags: PlanTag[] = [];
  if (hasYakuByWait.includes(false)) tags.push(hasYakuByWait.includes(true) ? 'oneSidedYaku' : 'noYaku');
  if (hasFuriten) tags.push('furiten');
  return tags;
}

function listWaits(search: HandSearch, candidate: Candidate, { isRiichi }: { isRiichi: boolean }): Wait[] {
  const { situation, rules } = search;
  if (situation.impliedMeldCount > 0) return [];
  const { discardTile, acceptedIndexes, state } = candidate;
  const hand = removeConcealedTiles(situation.hand, discardTile ? [discardTile] : []);
  return acceptedIndexes.map((tileIndex) => {
    const tile = getTileKind(tileIndex);
    const scores = scoreWinTypes(search, { hand, winningTile: tile, isRiichi });
    return {
      tile,
      liveCount: state.liveCounts[tileIndex] ?? 0,
      ...scores,
      placeGain: findPlaceGain(situation, rules, scores),
    };
  });
}

function describeTenpai(search: HandSearch, candidate: Candidate, options: { isRiichi: boolean }) {
  const waits = listWaits(search, candidate, options);
  const hasFuriten = isFuriten(candidate.state, candidate.acceptedIndexes);
  return {
    waits,
    tags: listTags(
      waits.map(({ ron }) => ron.totalPoints > 0),
      { hasFuriten },
    ),
  };
}

function describeOneShanten(
  search: HandSearch,
  { state, products, acceptedIndexes, liveTileCount }: Candidate,
) {
  const completeHands = products.flatMap(expandProduct);
  const draws = acceptedIndexes
    .filter((tileIndex) => state.liveCounts[tileIndex] !== 0)
    .map((tileIndex) => {
      const drawnHands = narrowByDraw(completeHands, tileIndex);
      const finalWaits = listKinds(drawnHands, 'unusedTiles').map((discardIndex): FinalWait => ({
        state: applyDiscard(applyDraw(state, tileIndex), discardIndex),
        waitIndexes: listKinds(narrowByDiscard(drawnHands, discardIndex), 'missingTiles'),
      }));
      return { liveCount: state.liveCounts[tileIndex] ?? 0, finalWaits };
    });
  const furitenTileCount = sumBy(draws, ({ liveCount, finalWaits }) =>
    finalWaits.every((wait) => isFuriten(wait.state, wait.waitIndexes)) ? liveCount : 0,
  );
  const listHasYaku = (wait: FinalWait) =>
    wait.waitIndexes
      .filter((tileIndex) => wait.state.liveCounts[tileIndex] !== 0)
      .map((tileIndex) => search.winValuer.getWaitValues(wait.state, tileIndex).dama.ron !== null);
  // A closed hand can still get its yaku from a riichi.
  const hasYakuByWait = search.isOpen
    ? draws.flatMap(({ finalWaits }) => finalWaits.flatMap(listHasYaku))
    : [];

  return {
    finalWaitTileCount: calculateFinalWait(completeHands, acceptedIndexes, state.liveCounts),
    tags: listTags(hasYakuByWait, {
      hasFuriten: furitenTileCount > 0 && furitenTileCount >= MIN_FURITEN_SHARE * liveTileCount,
    }),
  };
}

/** What a plan shows about the hand that it leaves, apart from its value. */
export function describeCandidate(
  search: HandSearch,
  candidate: Candidate,
  options: { isRiichi: boolean },
): CandidateFacts {
  const { state, shanten, acceptedIndexes, liveTileCount } = candidate;
  return {
    acceptedTiles: acceptedIndexes.map((tileIndex) => ({
      tile: getTileKind(tileIndex),
      liveCount: state.liveCounts[tileIndex] ?? 0,
    })),
    liveTileCount,
    finalWaitTileCount: null,
    waits: [],
    tags: [],
    ...(shanten === 0 && describeTenpai(search, candidate, options)),
    ...(shanten === 1 && describeOneShanten(search, candidate)),
  };
}
