/*
 * A slow second hand search, written from docs/hand-search.md. It analyzes and scores every hand afresh,
 * follows every draw and discard, and recurses turn by turn. It shares no code with advice/search or the
 * induction, but takes the round's rates and payoffs from the round model. A hand's useful draws must not
 * outnumber the unseen tiles.
 */
import { range, sum, sumBy, unique } from 'remeda';

import { estimateDangerWeights } from '@/domain/danger/danger-weights';
import { estimateDealInCost } from '@/domain/danger/deal-in-cost';
import { estimateDealInRates } from '@/domain/danger/estimate-deal-in-rates';
import { createDiscardRisk, createAverageRisk, getWeightRate } from '@/domain/round-model/discard-risk';
import { calculateFoldUtility, createFoldOrder } from '@/domain/round-model/fold';
import { deriveRoundInputs } from '@/domain/round-model/round-inputs';
import { createRoundModel, getTimeline } from '@/domain/round-model/round-model';
import { getWaitTileClass } from '@/domain/round-model/wait-rates';
import { createWinChances } from '@/domain/round-model/win-chances';
import { createWinValue } from '@/domain/round-model/win-value';
import { getDoraTile } from '@/domain/scoring/dora';
import { scoreHand } from '@/domain/scoring/score-hand';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { analyzeHand } from '@/domain/shanten/analyze-hand';
import { listVisibleTiles } from '@/domain/situation/visible-tiles';
import { removeConcealedTiles } from '@/domain/tiles/edit-hand';
import { isOpenHand } from '@/domain/tiles/hand';
import { getTileIndex, isSameKind, TILE_KINDS } from '@/domain/tiles/tile';

const POSITIONS = ['left', 'across', 'right'];
const WIND_TILES = { east: '1z', south: '2z', west: '3z', north: '4z' };
const DISCARD_RATES = { honor: 2, terminal: 1.5, rank28: 0.8, rank37: 0.5, rank456: 0.45 };

const countKind = (tiles, kind) => tiles.filter((tile) => isSameKind(tile, kind)).length;
const drawTile = (hand, tile) => ({ ...hand, concealedTiles: [...hand.concealedTiles, tile] });
const applyEvent = (event, laterPoints) => event.weightedUtility + (1 - event.probability) * laterPoints;
const listAcceptedKinds = ({ acceptedTiles }) => acceptedTiles.map(({ tileIndex }) => TILE_KINDS[tileIndex]);

function listNeighbors([rank, suit], offsets) {
  const kinds = suit === 'z' ? [] : offsets.map((offset) => `${Number(rank) + offset}${suit}`);
  return kinds.filter((kind) => TILE_KINDS.includes(kind));
}

function discardKind(hand, kind) {
  const tile = hand.concealedTiles.includes(kind) ? kind : `0${kind[1]}`;
  return { ...removeConcealedTiles(hand, [tile]), discardedTiles: [...hand.discardedTiles, tile] };
}

function callPon(hand, tile) {
  const meld = { kind: 'pon', tiles: [tile, tile, tile] };
  return { ...removeConcealedTiles(hand, [tile, tile]), melds: [...hand.melds, meld] };
}

function getCallRate({ concealedTiles }, kind) {
  const countHeld = (offsets) =>
    listNeighbors(kind, offsets).filter((tile) => countKind(concealedTiles, tile) > 0).length;
  if (countKind(concealedTiles, kind) >= 2) return 0.9;
  return Math.max(countHeld([-2, -1]), countHeld([-1, 1]), countHeld([1, 2])) === 2 ? 0.3 : 0;
}

function convolveDistributions(first, second) {
  return range(0, first.length + second.length - 1).map((han) =>
    sumBy(first, (probability, firstHan) => probability * (second[han - firstHan] ?? 0)),
  );
}

/** The expected points of the best play after `discardTile`, or of a 13-tile hand if it is `null`. */
export function searchExhaustively(situation, discardTile, { hasImprovingDraws }) {
  const { round, seat, opponents } = situation;
  const model = createRoundModel(deriveRoundInputs(situation, DEFAULT_SETTINGS.gameRules), DEFAULT_SETTINGS);
  const { drawCount, unseenTileCount } = model.inputs;
  const enteredTiles = listVisibleTiles(situation);
  const unseenShare = Math.min(1, unseenTileCount / (136 - enteredTiles.length));
  const doraKinds = round.doraIndicators.map(getDoraTile);
  const valueHonors = ['5z', '6z', '7z', WIND_TILES[round.wind], WIND_TILES[seat]];
  const countLive = (hand, kind) => 4 - countKind(listVisibleTiles({ ...situation, hand }), kind);

  const ratesByOpponent = POSITIONS.map((position) =>
    opponents[position].discards.length > 0
      ? estimateDealInRates(situation, position)
      : estimateDangerWeights(situation, position).map((weight) => getWeightRate(model, weight)),
  );
  const risks = TILE_KINDS.map((kind, tileIndex) => {
    const getCost = (position, timing) =>
      (doraKinds.includes(kind) ? 1.4 : 1) * estimateDealInCost(situation, position, timing);
    const [left, across, right] = POSITIONS.map((position, index) => ({
      rate: ratesByOpponent[index][tileIndex],
      points: getCost(position, 'currentRon'),
      laterPoints: getCost(position, 'ron'),
    }));
    return createDiscardRisk(model, { left, across, right });
  });
  const foldOrder = createFoldOrder(
    model,
    unique(situation.hand.concealedTiles.map(getTileIndex)).map((tileIndex) => ({
      risk: risks[tileIndex],
      copyCount: countKind(situation.hand.concealedTiles, TILE_KINDS[tileIndex]),
    })),
  );
  const foldPoints = range(1, drawCount + 1).map((count) => calculateFoldUtility(model, foldOrder, count));
  const { probability, probabilities } = model.withoutRiichi.turns[0].averageDealIn;
  const notenFactor =
    sumBy(model.inputs.opponents, ({ isThreat }, index) => probabilities[index] * (isThreat ? 1 : 0.5)) /
    probability;
  const uraDoraOptions = TILE_KINDS.map((kind) => [
    getDoraTile(kind),
    (4 - countKind(enteredTiles, kind)) / (136 - enteredTiles.length),
  ]);

  function listBonusHan(winningHand, isRiichi) {
    const tiles = [...winningHand.concealedTiles, ...winningHand.melds.flatMap((meld) => meld.tiles)];
    const redFives = ['0m', '0p', '0s']
      .filter((tile) => !enteredTiles.includes(tile) && countKind(enteredTiles, tile) < 4)
      .map((tile) => {
        const drawnCount =
          countKind(winningHand.concealedTiles, tile) - countKind(situation.hand.concealedTiles, tile);
        return drawnCount / (4 - countKind(enteredTiles, tile));
      })
      .filter((share) => share > 0)
      .map((share) => [1 - share, share]);
    const uraDora = [0, 0, 0, 0, 0];
    for (const [kind, share] of uraDoraOptions) uraDora[countKind(tiles, kind)] += share;
    const riichiBonuses = [[0.8, 0.2], uraDora, ...doraKinds.slice(1).map(() => uraDora)];
    return [...redFives, ...(isRiichi ? riichiBonuses : [])].reduce(convolveDistributions, [1]);
  }

  function describeWins(hand, waits, isRiichi) {
    const isDiscarded = (kind) => countKind(hand.discardedTiles, kind) > 0;
    function valueWin(winningTile, winType) {
      const { han, fu } = scoreHand({
        ...round,
        hand,
        winningTile,
        winType,
        isRiichi,
        roundWind: round.wind,
        seatWind: seat,
      });
      if (han === 0 || (winType === 'ron' && waits.some(isDiscarded))) return null;
      const bonusHanProbabilities = listBonusHan(drawTile(hand, winningTile), isRiichi);
      return createWinValue(model, { han, fu, winType, isRiichi, bonusHanProbabilities });
    }
    return waits
      .filter((kind) => countLive(hand, kind) > 0)
      .map((kind) => ({
        tileClass: getWaitTileClass(getTileIndex(kind)),
        liveCount: countLive(hand, kind),
        isTwoSided: listNeighbors(kind, [-3, 3]).some((tile) => waits.includes(tile)),
        isSuji: kind[1] !== 'z' && listNeighbors(kind, [-3, 3]).every(isDiscarded),
        hasVisibleCopy: countLive(hand, kind) + countKind(hand.concealedTiles, kind) < 4,
        isDora: doraKinds.includes(kind),
        ron: valueWin(kind, 'ron'),
        tsumo: valueWin(kind, 'tsumo'),
      }));
  }

  /** Returns the expected points of a hand before each turn, as a memoized function. `waits` is `null` short of tenpai. */
  function createValuation({ isRiichi = false, isFormal = false, waits = null, draws = [] }) {
    const { turns, finalPhase, tenpaiDraw, notenDraw } = getTimeline(model, isRiichi);
    const wins = createWinChances(model, waits ?? [], { isRiichi });
    const usesNotenDanger =
      isFormal || waits === null || (waits.length > 0 && waits.every(({ tsumo }) => !tsumo));
    const pointsByTurn = [];

    function valueOwnTurn(turn) {
      const laterPoints = getPoints(turn + 1);
      const loss =
        (laterPoints - applyEvent(turns[turn].averageDealIn, laterPoints)) *
        (usesNotenDanger ? notenFactor : 1);
      const pushOrFold = (danger) =>
        Math.max(laterPoints - danger * loss, isRiichi ? -Infinity : foldPoints[turn]);
      const uselessPoints = 0.3 * pushOrFold(0) + 0.35 * pushOrFold(0.8) + 0.35 * pushOrFold(0.72 / 0.35);
      const gains = draws.map(
        ({ copyCount, options }) =>
          copyCount * Math.max(0, ...options.map((valueOption) => valueOption(turn) - uselessPoints)),
      );
      const tsumoGain = wins.tsumoCopyCount * (wins.tsumo.weightedUtility - uselessPoints);
      return uselessPoints + (tsumoGain + sum(gains)) / unseenTileCount;
    }

    function valueTurn(turn) {
      const phase = turns[turn] ?? finalPhase;
      const ownPoints =
        turn < drawCount ? valueOwnTurn(turn) : (waits ? tenpaiDraw : notenDraw).weightedUtility;
      const missRate = Math.exp(-wins.ronRate * phase.ronFactor);
      return applyEvent(
        phase.opponentTsumo,
        (1 - missRate) * wins.ron.weightedUtility + missRate * applyEvent(phase.otherRon, ownPoints),
      );
    }

    const getPoints = (turn) => (pointsByTurn[turn] ??= valueTurn(turn));
    // A riichi needs a draw after its declaration.
    return (turn) => (isRiichi && turn === drawCount ? -Infinity : getPoints(turn));
  }

  const createOption = (risk, getPoints) => (turn) => applyEvent(risk.later[turn], getPoints(turn + 1));

  function listOptions(fullHand, drawnKind) {
    return analyzeHand(fullHand, { skipFinalWaits: true })
      .discardOptions.filter(({ tileIndex }) => TILE_KINDS[tileIndex] !== drawnKind)
      .map(({ tileIndex }) =>
        createOption(risks[tileIndex], valueHand(discardKind(fullHand, TILE_KINDS[tileIndex]))),
      );
  }

  function valueHand(hand, isCandidate = false) {
    const analysis = analyzeHand(hand, { skipFinalWaits: true });
    const acceptedKinds = listAcceptedKinds(analysis);
    const countDrawable = (kind) => countLive(hand, kind) * unseenShare ** 0.6;
    const createDraws = (kinds, getFactor, addTile = drawTile) =>
      kinds
        .filter((kind) => countDrawable(kind) > 0)
        .map((kind) => ({
          copyCount: countDrawable(kind) * getFactor(kind),
          options: listOptions(addTile(hand, kind), kind),
        }));
    const otherKinds =
      isCandidate && hasImprovingDraws ? TILE_KINDS.filter((kind) => !acceptedKinds.includes(kind)) : [];
    const draws = createDraws(otherKinds, () => (analysis.shanten === 1 ? 1.5 : 1));

    if (analysis.shanten === 0) {
      const valuations = (isOpenHand(hand) ? [false] : [false, true]).map((isRiichi) => {
        const waits = describeWins(hand, acceptedKinds, isRiichi).map((wait) =>
          isCandidate
            ? wait
            : { ...wait, liveCount: wait.liveCount * unseenShare ** DISCARD_RATES[wait.tileClass] },
        );
        return createValuation({ isRiichi, waits, draws: isRiichi ? [] : draws });
      });
      return (turn) => Math.max(...valuations.map((getPoints) => getPoints(turn)));
    }

    const factor = analysis.shanten === 1 && hand.melds.length < 2 ? 1.2 : 1;
    const ponKinds = acceptedKinds.filter(
      (kind) => valueHonors.includes(kind) && countKind(hand.concealedTiles, kind) === 2,
    );
    const getOtherCallRate = (kind) => (ponKinds.includes(kind) ? 0 : getCallRate(hand, kind));
    draws.push(
      ...createDraws(acceptedKinds, (kind) => factor * (isOpenHand(hand) ? 1 + getOtherCallRate(kind) : 1)),
    );
    draws.push(...createDraws(ponKinds, () => factor * 2, callPon));
    if (analysis.shanten === 1 && !isOpenHand(hand)) {
      draws.push({
        copyCount: sumBy(acceptedKinds, (kind) => countDrawable(kind) * factor * getOtherCallRate(kind)),
        options: [createOption(createAverageRisk(model), createValuation({ waits: [], isFormal: true }))],
      });
    }
    return createValuation({ draws });
  }

  if (discardTile === null) return valueHand(situation.hand, true)(0);
  return applyEvent(
    risks[getTileIndex(discardTile)].present,
    valueHand(discardKind(situation.hand, discardTile), true)(0),
  );
}
