import { parseTable } from '@test/support/create-situation';
import { listTiles } from '@test/support/hand-notation';

import { selectPlan } from './hand-edits';
import { addOpponentDiscard } from './opponents';
import { declareKan, discardTile, drawTile, findForcedDiscard, makeCall } from './turns';
import { getRiichiDiscardIndex } from '../opponents';
import { listVisibleTiles } from '../visible-tiles';
import { countRemainingDraws, countWallTiles } from '../wall';

const TENPAI_HAND = '123456789m2399p';
const CHI = { kind: 'chi', calledTile: '5m', handTiles: ['3m', '4m'] };
const PON = { kind: 'pon', calledTile: '7z', handTiles: ['7z', '7z'] };
const OPEN_KAN = { kind: 'openKan', calledTile: '7z', handTiles: ['7z', '7z', '7z'] };

const playDiscard = (text, tile, declaresRiichi = false) =>
  discardTile(parseTable(text), { tile, declaresRiichi });

describe('drawTile', () => {
  it('appends the tile and advances the discard count', () => {
    expect(drawTile(parseTable('2399p; turn 8'), '1m')).toMatchObject({
      hand: { concealedTiles: listTiles('2399p1m') },
      discardCount: 9,
    });
  });

  it('moves the manual counts by 4', () => {
    expect(drawTile(parseTable('2399p; turn 8; unseen 80; wall 39'), '1m')).toMatchObject({
      unseenOverride: 76,
      round: { wallOverride: 35 },
    });
  });

  it("clears the previous turn's selected plan", () => {
    const situation = selectPlan(parseTable('2399p'), { action: 'fold', discardTile: null });

    expect(drawTile(situation, '1m').selectedPlan).toBeNull();
  });

  it.each([
    ['an incomplete hand', '123p'],
    ['a hand of 14 tiles', '12399p'],
    ['a fifth copy', '2399p; seen 1111m'],
  ])('rejects %s', (_name, text) => {
    const situation = parseTable(text);

    expect(drawTile(situation, '1m')).toBe(situation);
  });
});

describe('discardTile', () => {
  it('moves one copy to the pile and keeps the discard count', () => {
    expect(playDiscard('23999p; turn 9; discards 1z', '9p')).toMatchObject({
      hand: { concealedTiles: listTiles('2399p'), discardedTiles: ['1z', '9p'] },
      discardCount: 9,
    });
  });

  it('marks the tile as passed only for opponents in riichi', () => {
    expect(playDiscard('23999p; left riichi; across suspected', '9p').opponents).toMatchObject({
      left: { passedTiles: ['9p'] },
      across: { passedTiles: [] },
      right: { passedTiles: [] },
    });
  });

  it('pins a default riichi tile against later discards', () => {
    const situation = addOpponentDiscard(playDiscard('23999p; left riichi 123z', '9p'), 'left', '4z');

    expect(getRiichiDiscardIndex(situation.opponents.left)).toBe(2);
  });

  it('records the turn of a riichi declaration', () => {
    expect(playDiscard(`${TENPAI_HAND}1z; turn 7`, '1z', true).riichi).toEqual({ discardCount: 7 });
  });

  it('pays the riichi deposit from an entered score', () => {
    expect(playDiscard(`${TENPAI_HAND}1z; scores 25000 - -`, '1z', true).round.scores.player).toBe(24000);
  });

  it.each([
    ['a tile outside the hand', `${TENPAI_HAND}1z`, '2z', false],
    ['a riichi that breaks tenpai', `${TENPAI_HAND}1z`, '1m', true],
    ['a riichi with implied melds', '234m46p22s1z', '1z', true],
    ['a held tile in riichi', `${TENPAI_HAND}1z; riichi`, '1m', false],
    ['a swap discard', '25m199p [234m]; called 2m', '5m', false],
  ])('rejects %s', (_name, text, tile, declaresRiichi) => {
    const situation = parseTable(text);

    expect(discardTile(situation, { tile, declaresRiichi })).toBe(situation);
  });
});

describe('findForcedDiscard', () => {
  it('gives the drawn tile in riichi', () => {
    expect(findForcedDiscard(parseTable(`${TENPAI_HAND}1z; riichi`))).toEqual({
      tile: '1z',
      declaresRiichi: false,
    });
  });

  it.each([
    ['without riichi', `${TENPAI_HAND}1z`],
    ['for a single legal discard without riichi', '3m9p [234m]; called 3m'],
    ['if the last typed tile is not the drawn one', `1z${TENPAI_HAND}; riichi`],
    ['for a winning tile', `${TENPAI_HAND}+1p; riichi`],
    ['for a tile that allows a kan', '111m456789p2399s+1m; riichi'],
  ])('gives nothing %s', (_name, text) => {
    expect(findForcedDiscard(parseTable(text))).toBeNull();
  });
});

describe('makeCall', () => {
  const HAND = '34m19p777z; turn 8';

  it('forms the meld and starts the next turn', () => {
    expect(makeCall(parseTable(HAND), CHI, 'left')).toMatchObject({
      hand: { concealedTiles: listTiles('19p777z'), melds: [{ kind: 'chi', tiles: listTiles('345m') }] },
      discardCount: 9,
      calls: [],
    });
  });

  it.each([
    ['right', 38],
    ['across', 37],
    ['left', 36],
  ])('after a pon from the %s leaves %i of 39 wall tiles', (position, expected) => {
    expect(countWallTiles(makeCall(parseTable(HAND), PON, position))).toBe(expected);
  });

  it('moves a manual wall count by the draws before the call', () => {
    expect(makeCall(parseTable(`${HAND}; wall 20`), PON, 'across').round.wallOverride).toBe(18);
  });

  it('counts an entered discard once', () => {
    const situation = makeCall(parseTable(`${HAND}; left 1z5m`), CHI, 'left');

    expect(listVisibleTiles(situation).filter((tile) => tile === '5m')).toHaveLength(1);
  });

  it.each(['left 1z5m', 'left 1z'])('ends the pile of "%s" with the called discard', (field) => {
    expect(makeCall(parseTable(`${HAND}; ${field}`), CHI, 'left').opponents.left.discards).toEqual([
      { tile: '1z', isCalled: false },
      { tile: '5m', isCalled: true },
    ]);
  });

  it('keeps the discards before the called one', () => {
    const { discards } = makeCall(parseTable(`${HAND}; left 123z5m`), CHI, 'left').opponents.left;

    expect(discards.map(({ tile }) => tile)).toEqual(listTiles('123z5m'));
  });

  it('leaves a pile that is not entered empty', () => {
    expect(makeCall(parseTable(HAND), CHI, 'left').opponents.left.discards).toEqual([]);
  });

  it.each([
    ['named in the call', HAND, { ...CHI, calledTile: '0m' }],
    ['entered as the last discard', `${HAND}; left 0m`, CHI],
  ])('takes a red five that is %s', (_name, text, call) => {
    expect(makeCall(parseTable(text), call, 'left').hand.melds[0].tiles).toEqual(listTiles('340m'));
  });

  it.each([
    ['05p', '5p1z'],
    ['55p', '0p1z'],
  ])('calls with %s and keeps %s', (handTiles, expected) => {
    const call = { kind: 'pon', calledTile: '5p', handTiles: listTiles(handTiles) };

    expect(makeCall(parseTable('055p1z'), call, 'right').hand.concealedTiles).toEqual(listTiles(expected));
  });

  it('rejects a chi from across', () => {
    const situation = parseTable(HAND);

    expect(makeCall(situation, CHI, 'across')).toBe(situation);
  });

  it('advances the discard count once for an open kan and its replacement draw', () => {
    expect(drawTile(makeCall(parseTable(HAND), OPEN_KAN, 'right'), '2m')).toMatchObject({
      hand: { concealedTiles: listTiles('34m19p2m'), melds: [{ kind: 'openKan' }] },
      discardCount: 9,
    });
  });
});

describe('declareKan', () => {
  const afterKan = declareKan(parseTable('2222m1z; seat S; turn 9'), {
    kind: 'closedKan',
    tiles: listTiles('2222m'),
  });

  it('moves four concealed tiles to a closed kan', () => {
    expect(afterKan.hand).toMatchObject({ concealedTiles: ['1z'], melds: [{ kind: 'closedKan' }] });
  });

  it('counts the replacement draw until it is drawn', () => {
    expect([afterKan, drawTile(afterKan, '9s')].map(countRemainingDraws)).toEqual([9, 8]);
  });

  it('keeps the discard count through the replacement draw', () => {
    expect(drawTile(afterKan, '9s').discardCount).toBe(9);
  });

  it('extends only the matching pon to a kan', () => {
    const { hand } = declareKan(parseTable('0p1z [777z] [555p]'), {
      kind: 'addedKan',
      tiles: listTiles('0555p'),
    });

    expect(hand.melds).toEqual([
      { kind: 'pon', tiles: listTiles('777z') },
      { kind: 'openKan', tiles: listTiles('0555p') },
    ]);
  });

  it.each([
    ['that the hand does not hold', '222m11z'],
    ['on the last tile', '2222m1z; wall 0'],
  ])('rejects a kan %s', (_name, text) => {
    const situation = parseTable(text);

    expect(declareKan(situation, { kind: 'closedKan', tiles: listTiles('2222m') })).toBe(situation);
  });
});
