import * as fc from 'fast-check';

import { createSituation, parseTable } from '@test/support/create-situation';

import {
  countFinalOpponentDraws,
  countKans,
  countRemainingDraws,
  countWallTiles,
  getDiscardCountRange,
} from './wall';
import { WINDS } from '../rules/seats';

describe('countRemainingDraws', () => {
  it.each([
    ['the dealer', 'seat E', 18],
    ['South', 'seat S', 18],
    ['North', 'seat N', 17],
    ['an unknown seat', 'turn 0', 17],
    ['a skipped turn', 'turn 10; calls skipped', 6],
    ['an extra turn', 'turn 10; calls extra', 8],
    ['an own kan before its replacement draw', 'turn 10; calls kan', 8],
    ['an own kan after its replacement draw', 'turn 10; calls kan 9', 7],
    ['South, who loses the last tile to a kan', 'seat S; turn 10; calls otherkan', 7],
    ['more skipped turns than draws', 'turn 17; calls skipped', 0],
    ['extra turns before the first draw', 'calls extra extra extra', 18],
    ['extra turns after two kans', 'calls extra extra extra otherkan otherkan', 17],
    ['a manual wall count', 'turn 3; wall 11', 2],
    ['the dealer with a manual wall count and no discard count', 'seat E; wall 11', 2],
    ['the dealer before a full manual wall', 'seat E; wall 70', 18],
  ])('counts the draws of %s', (_name, text, expected) => {
    expect(countRemainingDraws(parseTable(text))).toBe(expected);
  });

  it('agrees with dealing the wall tile by tile', () => {
    fc.assert(
      fc.property(fc.nat(3), fc.nat(17), (seatIndex, discardCount) => {
        const ownTiles = Array.from({ length: 70 }).filter((_tile, index) => index % 4 === seatIndex);

        expect(countRemainingDraws(createSituation({ seat: WINDS[seatIndex], discardCount }))).toBe(
          ownTiles.length - discardCount,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('countWallTiles', () => {
  it.each([
    ['before the first draw', 'seat E', 70],
    ["after the dealer's first draw", 'seat E; turn 1', 69],
    ["after West's ninth draw", 'seat W; turn 9', 35],
    ['after a typed meld', '1z [777z]; seat W; turn 9', 35],
    ['after a pon from the right', '1z [777z]; seat W; turn 9; from right', 38],
    ['after the last draw', 'turn 18', 0],
    ['that is entered manually', 'turn 9; wall 20', 20],
  ])('counts the wall %s', (_name, text, expected) => {
    expect(countWallTiles(parseTable(text))).toBe(expected);
  });
});

describe('countKans', () => {
  it.each([
    ['a kan in the hand', '1z (2222m)', 1],
    ["an opponent's kan", 'left [3333p]', 1],
    ['a kan that is also a call event', '1z (2222m); calls kan', 1],
    ["an opponent's kan that is also a call event", 'left [3333p]; calls otherkan', 1],
    ["an own kan and an opponent's call event", '1z (2222m); calls otherkan', 2],
    ['an own kan that is only a call event', 'calls kan', 1],
    ["an opponent's pon", 'left [333p]', 0],
    ['a pon', '1z [222m]', 0],
  ])('counts %s', (_name, text, expected) => {
    expect(countKans(parseTable(text))).toBe(expected);
  });

  it('ignores the kan of a detached hand', () => {
    expect(countKans({ ...parseTable('1z (2222m)'), source: 'counts', isHandDetached: true })).toBe(0);
  });
});

describe('countFinalOpponentDraws', () => {
  it.each([
    ['seat E', 1],
    ['seat S', 0],
    ['seat W', 3],
    ['seat N', 2],
    ['turn 5; wall 10', 2],
  ])('gives "%s" %i', (text, expected) => {
    expect(countFinalOpponentDraws(parseTable(text))).toBe(expected);
  });
});

describe('getDiscardCountRange', () => {
  it.each([
    ['ends at 18 by default', 'turn 3', { min: 0, max: 18 }],
    ['ends at the last draw with extra turns', 'seat E; calls extra extra', { min: 0, max: 20 }],
    ['starts at the pile of a linked hand', '11z; discards 123m', { min: 4, max: 18 }],
  ])('%s', (_name, text, expected) => {
    expect(getDiscardCountRange(parseTable(text))).toEqual(expected);
  });
});
