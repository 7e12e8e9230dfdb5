/*
 * A slow implementation of `analyzeHand` that follows the definitions and shares no code with the app.
 * It compares each suit with every possible complete suit, and tries every draw and every discard.
 */
import { range, sum, sumBy, uniqueBy } from 'remeda';

const TILE_INDEXES = range(0, 34);
const ORPHAN_INDEXES = [0, 8, 9, 17, 18, 26, 27, 28, 29, 30, 31, 32, 33];

function getIndex([digit, suit]) {
  return 'mpsz'.indexOf(suit) * 9 + (digit === '0' ? 4 : digit - 1);
}

function countTiles(tiles) {
  return TILE_INDEXES.map((index) => tiles.filter((tile) => getIndex(tile) === index).length);
}

function changeCounts(counts, indexes, change) {
  const result = [...counts];
  for (const index of indexes) result[index] += change;
  return result;
}

/** The counts of every combination of sets and a pair in one suit, as `[pairCount][setCount][]`. */
function listCompleteSuits({ kindCount, hasSequences }) {
  const pairs = range(0, kindCount).map((rank) => [rank, rank]);
  const triplets = range(0, kindCount).map((rank) => [rank, rank, rank]);
  const sequences = hasSequences ? range(0, 7).map((rank) => [rank, rank + 1, rank + 2]) : [];

  function addBlock(suits, blocks) {
    const extendedSuits = suits.flatMap((counts) => blocks.map((block) => changeCounts(counts, block, 1)));
    const possibleSuits = extendedSuits.filter((counts) => counts.every((count) => count <= 4));
    return uniqueBy(possibleSuits, (counts) => counts.join());
  }

  const emptySuit = new Array(kindCount).fill(0);
  return [[emptySuit], addBlock([emptySuit], pairs)].map((suitsWithoutSets) => {
    const suitsBySetCount = [suitsWithoutSets];
    while (suitsBySetCount.length <= 4) {
      suitsBySetCount.push(addBlock(suitsBySetCount.at(-1), [...triplets, ...sequences]));
    }
    return suitsBySetCount;
  });
}

const COMPLETE_NUMBER_SUITS = listCompleteSuits({ kindCount: 9, hasSequences: true });
const COMPLETE_HONOR_SUITS = listCompleteSuits({ kindCount: 7, hasSequences: false });
const UNREACHABLE = 99;

/** The fewest tiles that `heldCounts` lacks of any of `completeHands` that needs no fifth copy. */
function findMinDistance(completeHands, heldCounts, meldCounts) {
  let minDistance = UNREACHABLE;
  for (const completeHand of completeHands) {
    let distance = 0;
    for (let index = 0; index < completeHand.length && distance < minDistance; index += 1) {
      if (completeHand[index] + meldCounts[index] > 4) distance += UNREACHABLE;
      if (completeHand[index] > heldCounts[index]) distance += completeHand[index] - heldCounts[index];
    }
    if (distance < minDistance) minDistance = distance;
  }
  return minDistance;
}

const distancesBySuit = new Map();

/** The fewest missing tiles of one suit, as `[pairCount][setCount]`. */
function findSuitDistances(heldCounts, meldCounts) {
  const key = `${heldCounts.join('')} ${meldCounts.join('')}`;
  if (!distancesBySuit.has(key)) {
    const completeSuits = heldCounts.length === 9 ? COMPLETE_NUMBER_SUITS : COMPLETE_HONOR_SUITS;
    distancesBySuit.set(
      key,
      completeSuits.map((lists) => lists.map((suits) => findMinDistance(suits, heldCounts, meldCounts))),
    );
  }
  return distancesBySuit.get(key);
}

/** The distances of two groups of suits taken together. */
function combineDistances(first, second) {
  const combined = [0, 1].map(() => [0, 1, 2, 3, 4].map(() => UNREACHABLE));
  for (const [firstPairs, secondPairs] of [
    [0, 0],
    [0, 1],
    [1, 0],
  ]) {
    const distances = combined[firstPairs + secondPairs];
    for (let firstSets = 0; firstSets <= 4; firstSets += 1) {
      for (let secondSets = 0; firstSets + secondSets <= 4; secondSets += 1) {
        const distance = first[firstPairs][firstSets] + second[secondPairs][secondSets];
        if (distance < distances[firstSets + secondSets]) distances[firstSets + secondSets] = distance;
      }
    }
  }
  return combined;
}

const ORPHAN_TARGETS = ORPHAN_INDEXES.map((pair) =>
  changeCounts(countTiles([]), [...ORPHAN_INDEXES, pair], 1),
);

function calculateShanten(counts, meldCounts) {
  const setCount = Math.floor(sum(counts) / 3);
  const regularDistance = [0, 9, 18, 27]
    .map((start) => findSuitDistances(counts.slice(start, start + 9), meldCounts.slice(start, start + 9)))
    .reduce(combineDistances)[1][setCount];
  if (setCount < 4) return regularDistance - 1;

  const pairDistances = counts.map((count) => (count >= 2 ? 0 : 2 - count));
  const sevenPairsDistance = sum(pairDistances.sort((first, second) => first - second).slice(0, 7));
  const orphansDistance = findMinDistance(ORPHAN_TARGETS, counts, meldCounts);
  return Math.min(regularDistance, sevenPairsDistance, orphansDistance) - 1;
}

function listAcceptedTiles(counts, meldCounts) {
  const shanten = calculateShanten(counts, meldCounts);
  return TILE_INDEXES.filter((index) => counts[index] + meldCounts[index] < 4).filter(
    (index) => calculateShanten(changeCounts(counts, [index], 1), meldCounts) < shanten,
  );
}

function listBestDiscards(counts, meldCounts) {
  const shanten = Math.max(calculateShanten(counts, meldCounts), 0);
  return TILE_INDEXES.filter((index) => counts[index] > 0).filter(
    (index) => calculateShanten(changeCounts(counts, [index], -1), meldCounts) === shanten,
  );
}

function countWidestWait(counts, meldCounts, liveCounts) {
  const waits = listBestDiscards(counts, meldCounts).map((discard) =>
    listAcceptedTiles(changeCounts(counts, [discard], -1), meldCounts),
  );
  return Math.max(...waits.map((wait) => sumBy(wait, (index) => liveCounts[index])));
}

export function analyzeHandExhaustively({ concealedTiles, melds, discardedTiles, seenTiles }) {
  const meldTiles = melds.flatMap((meld) => meld.tiles);
  const concealedCounts = countTiles(concealedTiles);
  const meldCounts = countTiles(meldTiles);
  const visibleCounts = countTiles([...concealedTiles, ...meldTiles, ...discardedTiles, ...seenTiles]);
  const liveCounts = visibleCounts.map((count) => 4 - count);
  const shanten = calculateShanten(concealedCounts, meldCounts);

  /** The mean over every live copy of the accepted tiles. */
  function calculateFinalWait(counts, acceptedIndexes) {
    const waitSizes = acceptedIndexes.flatMap((draw) => {
      const waitSize = countWidestWait(
        changeCounts(counts, [draw], 1),
        meldCounts,
        changeCounts(liveCounts, [draw], -1),
      );
      return new Array(liveCounts[draw]).fill(waitSize);
    });
    return waitSizes.length === 0 ? 0 : sum(waitSizes) / waitSizes.length;
  }

  function describeAcceptance(counts, discardIndexes) {
    const acceptedIndexes = listAcceptedTiles(counts, meldCounts);
    return {
      acceptedTiles: acceptedIndexes.map((tileIndex) => ({ tileIndex, liveCount: liveCounts[tileIndex] })),
      liveTileCount: sumBy(acceptedIndexes, (index) => liveCounts[index]),
      isFuriten: shanten <= 0 && acceptedIndexes.some((index) => discardIndexes.includes(index)),
      finalWaitTileCount: shanten === 1 ? calculateFinalWait(counts, acceptedIndexes) : null,
    };
  }

  const discardIndexes = discardedTiles.map(getIndex);
  if (concealedTiles.length % 3 === 1) {
    return { kind: 'acceptance', shanten, ...describeAcceptance(concealedCounts, discardIndexes) };
  }
  const discardOptions = listBestDiscards(concealedCounts, meldCounts).map((tileIndex) => ({
    tileIndex,
    ...describeAcceptance(changeCounts(concealedCounts, [tileIndex], -1), [...discardIndexes, tileIndex]),
  }));
  return { kind: shanten === -1 ? 'complete' : 'discard', shanten, discardOptions };
}
