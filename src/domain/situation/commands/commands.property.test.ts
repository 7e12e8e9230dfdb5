import * as fc from 'fast-check';
import { isDeepEqual, keys } from 'remeda';

import { commandSequenceArbitrary } from '@test/support/command-arbitraries';

import { startNextRound } from './round';
import { listLegalDiscards } from '../legal-discards';
import { DEFAULT_SITUATION } from '../situation';
import { findSituationError } from '../validate-situation';

/** Each step of a command sequence, as `{ command, previous, next }`. */
const transitionsArbitrary = commandSequenceArbitrary.map((steps) => {
  let next = DEFAULT_SITUATION;
  return steps.map(([command, ...commandArguments]) => {
    const previous = next;
    next = command(previous, ...commandArguments);
    return { command, previous, next };
  });
});
const transitions = fc.sample(transitionsArbitrary, { seed: 1, numRuns: 300 }).flat();
const situations = transitions.map(({ next }) => next);

function countHandSize({ hand, impliedMeldCount }) {
  return hand.concealedTiles.length + 3 * (hand.melds.length + impliedMeldCount);
}

/** Counts tiles in the JSON of the table, independently of the domain's own counting. */
function countMostCopies({ hand, opponents, round }) {
  const pile = hand.discardedTiles.filter((_tile, index) => !hand.calledDiscardIndexes?.includes(index));
  const json = JSON.stringify([{ ...hand, discardedTiles: pile }, opponents, round], (key, value) =>
    key === 'passedTiles' || value?.isCalled ? null : value,
  );
  const tiles = json.replaceAll('"0', '"5').match(/"\d[mpsz]"/g) ?? [];
  return Math.max(...tiles.map((tile) => tiles.filter((otherTile) => otherTile === tile).length));
}

function lacksLegalDiscard(situation) {
  return countHandSize(situation) === 14 && listLegalDiscards(situation).length === 0;
}

function isCountBelowPile({ isHandDetached, discardCount, hand }) {
  return !isHandDetached && discardCount < hand.discardedTiles.length;
}

function isOpenRiichi({ source, riichi, hand }) {
  return source === 'hand' && riichi !== null && hand.melds.some(({ kind }) => kind !== 'closedKan');
}

it.each([
  ['an invalid situation', (situation) => findSituationError(situation) !== null],
  ['a fifth copy of a tile', (situation) => countMostCopies(situation) > 4],
  ['more than 14 tiles', (situation) => countHandSize(situation) > 14],
  ['14 tiles without a legal discard', lacksLegalDiscard],
  ['a discard count below an attached pile', isCountBelowPile],
  ['a linked riichi with a called meld', isOpenRiichi],
])('no command sequence leaves %s', (_name, isViolation) => {
  expect(situations.find(isViolation)).toBeUndefined();
});

it('keeps the identity of each field that an edit leaves unchanged', () => {
  const copiedFields = transitions
    .filter(({ command }) => command !== startNextRound)
    .flatMap(({ previous, next }) =>
      keys(next)
        .filter((field) => next[field] !== previous[field])
        .filter((field) => isDeepEqual(next[field], previous[field])),
    );

  expect(copiedFields).toEqual([]);
});

it.each(['discardAfterCall', 'replacementDraw'])('reaches a pending %s in the sampled sequences', (kind) => {
  expect(situations.map(({ pendingStep }) => pendingStep?.kind)).toContain(kind);
});
