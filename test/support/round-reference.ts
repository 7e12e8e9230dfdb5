/**
 * A second implementation of the round model for typed counts, written from docs/model.md. It runs forward
 * under one fixed strategy, and finds the best by trying them all. It shares only the fitted constants.
 *
 * The player sits West with a closed hand of 2 han 30 fu and any wait of at most four tiles, and the present
 * discard is a no-suji 2, 3, 7 or 8.
 */
import { firstBy, range, sum, sumBy } from 'remeda';

import { FITTED_CONSTANTS as constants } from '@/domain/round-model/fitted-constants';

const DEALER_INDEX = 1;
const LAST_DISCARD = 17;
const AVERAGE_WEIGHT = 5.2;
const USELESS_DRAWS = [
  [0.3, 0],
  [0.35, 0.8],
  [0.35, 0.72 / 0.35],
];
const WIN_POINTS = {
  dama: { ron: 2000, tsumo: 2700 },
  riichi: { ron: 0.56 * 3900 + 0.31 * 7700 + 0.13 * 8000, tsumo: 0.56 * 5200 + 0.31 * 8000 + 0.13 * 12000 },
};
/** A non-dealer's ron and tsumo, then the dealer's. */
const OPPONENT_POINTS = {
  folded: [0, 0, 0, 0],
  normal: [4800, 6200, 7200, 9000],
  suspected: [4000, 4000, 6200, 6200],
  riichi: [5800, 7600, 8300, 10900],
};

const isThreat = (state) => state === 'suspected' || state === 'riichi';

function describeOpponents({ opponents, discardCount }, hand, turn) {
  const riichiCount = [...opponents, hand].filter((state) => state === 'riichi').length;
  const select = (...values) => values[Math.min(riichiCount, values.length - 1)];
  const growth = select(constants.tenpaiGrowth, constants.tenpaiGrowthUnderRiichi);
  const normalTenpai = constants.tenpaiPerDiscard * (discardCount - 3) + growth * turn;
  const playerRelease = select(
    constants.rank37Release * Math.exp(constants.simpleReleaseSlope * (discardCount - 9)),
    constants.unknownReleaseUnderRiichi,
    constants.unknownReleaseUnderRiichi * constants.defenseReleaseFactor,
  );
  const otherRelease = select(
    constants.opponentRelease,
    constants.opponentReleaseUnderRiichi,
    constants.opponentReleaseUnderTwoRiichi,
  );

  return opponents.map((state, index) => {
    const getTenpai = (normal) => ({ folded: 0, normal, suspected: 0.7, riichi: 1 })[state];
    const getRelease = (normal) => ({ folded: 0.08, normal, suspected: (1 + normal) / 2, riichi: 1 })[state];
    const [ronPoints, tsumoPoints] = OPPONENT_POINTS[state].slice(index === DEALER_INDEX ? 2 : 0);
    return {
      tenpai: getTenpai(normalTenpai * select(1, 1, 0.1)),
      finalTenpai: getTenpai(select(constants.finalTenpai, constants.finalTenpaiUnderRiichi)),
      playerRelease: getRelease(playerRelease),
      otherRelease: getRelease(otherRelease),
      ronPoints,
      tsumoPayment: tsumoPoints / (index === DEALER_INDEX ? 3 : 4),
    };
  });
}

function calculateDrawPoints(opponents, isTenpai) {
  const pointsByTenpaiCount = isTenpai ? [3000, 1500, 1000, 0] : [0, -1000, -1500, -3000];
  return sumBy(listSequences([0, 1], 3), (flags) =>
    opponents.reduce(
      (points, { finalTenpai }, index) => points * (flags[index] ? finalTenpai : 1 - finalTenpai),
      pointsByTenpaiCount[sum(flags)],
    ),
  );
}

function listSequences(values, length) {
  if (length === 0) return [[]];
  return listSequences(values, length - 1).flatMap((rest) => values.map((value) => [value, ...rest]));
}

/**
 * `hand` is `iishanten`, `dama`, `riichi` or `fold`. `strategy` has, for each turn, how many of the three
 * danger levels each hand discards rather than folds, and `onAccept`, the hand taken on an accepted draw.
 */
function runStrategy(table, firstHand, strategy) {
  const unseenCount = 122 - 4 * table.discardCount;
  const wallFactor =
    constants.simpleWallFactor * Math.exp(constants.simpleWallSlope * (table.discardCount - 9));
  const winRate = (wallFactor * table.winningTileCount) / unseenCount;
  const outcomes = { tsumo: 0, ron: 0, dealIn: 0, opponentTsumo: 0, otherRon: 0, exhaustiveDraw: 0 };
  const hasThreat = table.opponents.some(isThreat);
  let expectedPoints = 0;

  function endRound(path, outcome, rate, points) {
    outcomes[outcome] += path.probability * rate;
    expectedPoints += path.probability * rate * (points - (path.hand === 'riichi' ? 1000 : 0));
    path.probability *= 1 - rate;
  }

  function applyWin(path, winType, rate) {
    const stickCount = [...table.opponents, path.hand].filter((state) => state === 'riichi').length;
    if (path.hand in WIN_POINTS)
      endRound(path, winType, rate, WIN_POINTS[path.hand][winType] + 1000 * stickCount);
  }

  function applyDiscard(path, weight, nextHand) {
    for (const { tenpai, ronPoints } of describeOpponents(table, path.hand, path.turn)) {
      endRound(path, 'dealIn', (tenpai * weight) / unseenCount, -ronPoints);
    }
    playTurn({ ...path, hand: nextHand, turn: path.turn + 1 });
  }

  /** The deal-in probability of an average tile against each opponent, who ron in order. */
  function listAverageDealIns(hand, turn) {
    let passProbability = 1;
    return describeOpponents(table, hand, turn).map(({ tenpai, ronPoints }, index) => {
      const probability = (passProbability * tenpai * AVERAGE_WEIGHT) / unseenCount;
      passProbability -= probability;
      return { probability, ronPoints, notenFactor: isThreat(table.opponents[index]) ? 1 : 0.5 };
    });
  }

  function discardUselessDraw(path, relativeDanger) {
    const firstDealIns = listAverageDealIns('iishanten', 1);
    const notenFactor =
      sumBy(firstDealIns, (dealIn) => dealIn.probability * dealIn.notenFactor) /
      sumBy(firstDealIns, (dealIn) => dealIn.probability);
    const exposure = path.probability * relativeDanger * (path.hand === 'iishanten' ? notenFactor : 1);
    const dealIns = listAverageDealIns(path.hand, path.turn);
    for (const { probability, ronPoints } of dealIns) {
      endRound({ ...path, probability: exposure }, 'dealIn', probability, -ronPoints);
    }
    const probability = path.probability - exposure * sumBy(dealIns, (dealIn) => dealIn.probability);
    playTurn({ ...path, probability, turn: path.turn + 1 });
  }

  function applyFold(path) {
    const startedLater = path.turn > path.foldedCount;
    const unsafeShare =
      path.foldedCount < 2 ? 0 : 0.5 ** (path.foldedCount + Number(startedLater && !hasThreat));
    const next = { ...path, foldedCount: path.foldedCount + 1 };
    applyDiscard({ ...next, probability: path.probability * (1 - unsafeShare) }, 0, 'fold');
    if (unsafeShare > 0)
      applyDiscard({ ...next, probability: path.probability * unsafeShare }, AVERAGE_WEIGHT, 'fold');
  }

  function playOwnTurn(path) {
    applyWin(path, 'tsumo', winRate);
    if (path.hand === 'fold') return applyFold(path);
    if (path.hand === 'riichi') return applyDiscard(path, AVERAGE_WEIGHT, 'riichi');

    const { onAccept, [path.hand]: pushedLevelCount } = strategy[path.turn - 1];
    const acceptRate = path.hand === 'iishanten' && onAccept ? table.acceptanceTileCount / unseenCount : 0;
    if (acceptRate > 0)
      applyDiscard({ ...path, probability: path.probability * acceptRate }, AVERAGE_WEIGHT, onAccept);
    USELESS_DRAWS.forEach(([share, relativeDanger], level) => {
      const branch = { ...path, probability: path.probability * (1 - acceptRate) * share };
      if (level < pushedLevelCount) discardUselessDraw(branch, relativeDanger);
      else applyFold(branch);
    });
  }

  function playTurn(path) {
    const opponents = describeOpponents(table, path.hand, path.turn);
    for (const { tenpai, tsumoPayment } of describeOpponents(table, path.hand, path.turn - 1)) {
      endRound(path, 'opponentTsumo', (tenpai * AVERAGE_WEIGHT) / unseenCount, -tsumoPayment);
    }
    applyWin(path, 'ron', 1 - Math.exp(-winRate * sumBy(opponents, (opponent) => opponent.playerRelease)));
    for (const winner of opponents) {
      const release = sumBy(opponents, (other) => (other === winner ? 0 : other.otherRelease));
      endRound(path, 'otherRon', (release * winner.tenpai * AVERAGE_WEIGHT) / unseenCount, 0);
    }
    if (table.discardCount + path.turn <= LAST_DISCARD) playOwnTurn(path);
    else endRound(path, 'exhaustiveDraw', 1, calculateDrawPoints(opponents, path.hand in WIN_POINTS));
  }

  const start = { hand: 'undeclared', turn: 0, foldedCount: 0, probability: 1 };
  if (firstHand === 'fold') applyFold(start);
  else applyDiscard(start, 7.8, firstHand);
  return { expectedPoints, outcomes };
}

export function pushToEnd(table, hand) {
  return runStrategy(
    table,
    hand,
    range(table.discardCount, LAST_DISCARD).map(() => ({ dama: 3 })),
  );
}

/** The highest expected points of any strategy. Their number is exponential in the draws left. */
export function findBestPoints(table, hand) {
  const levelCounts = [0, 1, 2, 3];
  const turnChoices =
    hand === 'dama'
      ? levelCounts.map((dama) => ({ dama }))
      : listSequences(levelCounts, 2).flatMap(([dama, iishanten]) =>
          ['riichi', 'dama', null].map((onAccept) => ({ dama, iishanten, onAccept })),
        );
  const results = listSequences(turnChoices, LAST_DISCARD - table.discardCount)
    // A riichi needs a draw after it.
    .filter((strategy) => strategy.at(-1).onAccept !== 'riichi')
    .map((strategy) => runStrategy(table, hand, strategy));
  return firstBy(results, [(result) => result.expectedPoints, 'desc']).expectedPoints;
}
