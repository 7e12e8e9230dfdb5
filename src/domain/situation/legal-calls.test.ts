import Majiang from '@kobalab/majiang-core';
import * as fc from 'fast-check';

import { parseTable } from '@test/support/create-situation';
import { listTiles } from '@test/support/hand-notation';

import { makeCall } from './commands/turns';
import {
  findCallRestriction,
  findUnseenRedFive,
  calculateShantenAfterCall,
  listLegalCalls,
  listOwnKans,
} from './legal-calls';
import { listLegalDiscards } from './legal-discards';

const describeCall = ({ kind, calledTile, handTiles }) => `${kind} ${calledTile} ${handTiles.join('')}`;
const describeCalls = (text) => listLegalCalls(parseTable(text)).map(describeCall);
const describeKans = (text) =>
  listOwnKans(parseTable(text)).map(({ kind, tiles }) => `${kind} ${tiles.join('')}`);

describe('listLegalCalls', () => {
  it.each([
    ['both sides of a two-sided shape', '34m19p', ['chi 2m 3m4m', 'chi 5m 3m4m']],
    ['a pon and a kan of a triplet', '777z1m', ['pon 7z 7z7z', 'openKan 7z 7z7z7z']],
    ['a pon with and without the red five', '055p1m', ['pon 5p 0p5p', 'pon 5p 5p5p', 'openKan 5p 0p5p5p']],
    ['a chi with and without the red five', '057s1m', ['pon 5s 0s5s', 'chi 6s 0s7s', 'chi 6s 5s7s']],
    ['no chi of honors', '1234z', []],
    ['no chi across suits', '9m1p19s', []],
    ['no call on a tile whose four copies are seen', '13m19p; seen 2222m', []],
    ['a call on the fourth copy if it is the last discard', '13m19p; seen 222m; left 2m', ['chi 2m 1m3m']],
    ['no fifth kan', '777z1m; calls otherkan otherkan otherkan otherkan', ['pon 7z 7z7z']],
    ["no chi on the round's last discard", '34m19p; turn 17; wall 3', []],
  ])('lists %s', (_name, text, expected) => {
    expect(describeCalls(text)).toEqual(expected);
  });

  it('omits a chi that would leave only swap discards', () => {
    expect(describeCalls('1234m')).not.toContain('chi 1m 2m3m');
  });

  it.each([
    ['a chi only from the left', '13m19p', ['left']],
    ['a pon from everyone', '11z19p', ['left', 'across', 'right']],
    ['a pon only from those who discard before the last tile', '11z19p; turn 17; wall 2', ['right']],
  ])('allows %s', (_name, text, expected) => {
    expect(listLegalCalls(parseTable(text))[0].positions).toEqual(expected);
  });

  it('agrees with majiang-core on each chi and pon and the discards after it', () => {
    const wall = listTiles('111122223333444405556666777788889999m11112222z');
    const toSuitFirst = (tile) => tile[1] + tile[0];
    const describeOption = (meldTiles, discards) => `${[...meldTiles].sort()} then ${[...discards].sort()}`;

    function listPeerOptions(tiles) {
      const hand = new Majiang.Shoupai(tiles.map(toSuitFirst));
      return listTiles('123456789m12z')
        .filter((tile) => hand._bingpai[tile[1]][tile[0]] < 4)
        .map((tile) => `${toSuitFirst(tile)}-`)
        .flatMap((discard) => [...hand.get_chi_mianzi(discard), ...hand.get_peng_mianzi(discard)])
        .map((meld) =>
          describeOption(
            meld.match(/\d/g).map((digit) => meld[0] + digit),
            hand.clone().fulou(meld).get_dapai(),
          ),
        );
    }

    function listOwnOptions(tiles) {
      const situation = parseTable(tiles.join(''));
      return listLegalCalls(situation)
        .filter(({ kind }) => kind !== 'openKan')
        .map((call) => makeCall(situation, call, 'left'))
        .map((next) =>
          describeOption(next.hand.melds[0].tiles.map(toSuitFirst), listLegalDiscards(next).map(toSuitFirst)),
        );
    }

    const handArbitrary = fc
      .constantFrom(4, 7, 13)
      .chain((length) => fc.shuffledSubarray(wall, { minLength: length, maxLength: length }));
    fc.assert(
      fc.property(handArbitrary, (tiles) => {
        expect(listOwnOptions(tiles).sort()).toEqual(listPeerOptions(tiles).sort());
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

it.each([
  ['123m', 'incompleteHand'],
  ['11345m', 'discardPending'],
  ['1134m (2222p); replacement', 'replacementPending'],
  ['1134m123456789p; riichi', 'inRiichi'],
  ['1134m; seat E; turn 18', 'lastTile'],
  ['1134m', null],
])('finds the call restriction of "%s": %s', (text, expected) => {
  expect(findCallRestriction(parseTable(text))).toBe(expected);
});

it.each([
  [{ kind: 'chi', calledTile: '2m', handTiles: ['3m', '4m'] }, 0],
  [{ kind: 'chi', calledTile: '7s', handTiles: ['8s', '9s'] }, 1],
])('takes a one-shanten hand through %j to shanten %i', (call, expected) => {
  expect(calculateShantenAfterCall(parseTable('34m67p789s115z').hand, call)).toBe(expected);
});

it.each([
  ['34m19p', '5m', '0m'],
  ['34m19p; seen 0m', '5m', undefined],
  ['34m19p', '2m', undefined],
])('in "%s", finds for a call on %s the red five %s', (text, calledTile, expected) => {
  expect(findUnseenRedFive(parseTable(text), { calledTile })).toBe(expected);
});

describe('listOwnKans', () => {
  it.each([
    ['a closed kan', '5550p1z', ['closedKan 0p5p5p5p']],
    ['an added kan', '7z1m [777z]', ['addedKan 7z7z7z7z']],
    ['no kan with a tile of a chi', '222m19p [123m]', []],
    ['no kan before the draw', '2222m', []],
    ['no kan right after a pon', '2222m1z [777z]; called 7z', []],
    ['no kan on the last tile', '2222m1z; wall 0', []],
    ['no fifth kan', '2222m1z; calls otherkan otherkan otherkan otherkan', []],
    ['a kan in riichi that keeps the waits', '111m456789p23s99s+1m; riichi', ['closedKan 1m1m1m1m']],
    ['no kan in riichi that changes the waits', '1112m456789p789s+1m; riichi', []],
    ['no kan in riichi without the drawn tile', '111123m456p23s99s+4m; riichi', []],
  ])('lists %s', (_name, text, expected) => {
    expect(describeKans(text)).toEqual(expected);
  });
});

describe('listLegalDiscards', () => {
  it.each([
    ['each distinct tile', '11055m', '105m'],
    ['nothing before the draw', '1234m', ''],
    ['only the drawn tile in riichi', '123456789m2399p+1z; riichi', '1z'],
    [
      'each tile in riichi if the last typed tile is not the drawn one',
      '1z111555999m2399p; riichi',
      '1z159m239p',
    ],
    ['the other tiles of the meld after a chi', '3489m5p [234m]; called 2m', '3489m5p'],
    ['neither the called tile nor its suji after a two-sided chi', '2589m5p [234m]; called 2m', '89m5p'],
    ['the suji of the called tile after a middle chi', '1478m5p [345m]; called 4m', '178m5p'],
    ['no red copy of a called five', '0128m5p [555m]; called 5m', '128m5p'],
  ])('lists %s', (_name, text, expected) => {
    expect(listLegalDiscards(parseTable(text))).toEqual(listTiles(expected));
  });
});
