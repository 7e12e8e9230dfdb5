import { createSituation, parseTable } from '@test/support/create-situation';
import { createHand, listTiles } from '@test/support/hand-notation';

import {
  addHandMeld,
  addHandTile,
  clearOtherTiles,
  clearTiles,
  linkHand,
  removeFromHand,
  replaceHand,
  selectPlan,
  toggleOwnDiscardCalled,
} from './hand-edits';
import { listVisibleTiles } from '../visible-tiles';

const DRAGON_PON = { kind: 'pon', tile: '7z', hasRedFive: false };

describe('the source', () => {
  it('becomes the hand with the 13th tile', () => {
    expect(addHandTile(parseTable('123456789m123p'), 'concealedTiles', '1z').source).toBe('hand');
  });

  it('returns to the counts when the hand is incomplete', () => {
    expect(removeFromHand(parseTable('123456789m1234p'), 'concealedTiles', 0).source).toBe('counts');
  });

  it('attaches a detached hand when it is linked', () => {
    const situation = createSituation({
      isHandDetached: true,
      hand: createHand('123456789m1234p', { discarded: '123m' }),
    });

    expect(linkHand(situation)).toMatchObject({ source: 'hand', isHandDetached: false, discardCount: 3 });
  });

  it('keeps the assumptions when a hand is entered', () => {
    const assumptions = { isFuriten: true, discardClass: 'safe' };
    const situation = createSituation({ discardCount: 9, assumptions });

    expect(replaceHand(situation, createHand('234m406p345568s11z')).assumptions).toMatchObject(assumptions);
  });
});

describe('the discard count', () => {
  it('stays when a 14th tile is typed', () => {
    expect(addHandTile(parseTable('123456789m1234p; turn 9'), 'concealedTiles', '1z').discardCount).toBe(9);
  });

  it('rises with the pile', () => {
    expect(addHandTile(parseTable('1z; discards 12m'), 'discardedTiles', '3m').discardCount).toBe(3);
  });

  it('includes the turn of a pending replacement draw', () => {
    const situation = parseTable('1z (2222p); discards 12m; replacement');

    expect(addHandTile(situation, 'discardedTiles', '3m').discardCount).toBe(4);
  });

  it('falls with the pile that implied it', () => {
    expect(removeFromHand(parseTable('1z; discards 123m'), 'discardedTiles', 0).discardCount).toBe(2);
  });

  it('moves no manual count when it follows an edit', () => {
    expect(addHandTile(parseTable('1z; wall 35'), 'discardedTiles', '3m').round.wallOverride).toBe(35);
  });
});

it('keeps the selected plan through an edit', () => {
  const plan = { action: 'riichi', discardTile: '5s' };
  const situation = selectPlan(parseTable('234m406p345568s11z'), { ...plan, expectedPoints: 100 });

  expect(addHandTile(situation, 'seenTiles', '9m').selectedPlan).toEqual(plan);
});

describe('adding a tile', () => {
  it.each([
    ['a fifth copy across the table', '11m; left 1m; indicators 1m', 'seenTiles', '1m'],
    ['a third red five', '0m; left 0m', 'seenTiles', '0m'],
    ['a 15th tile', '123456789m12345p', 'concealedTiles', '1z'],
  ])('rejects %s', (_name, text, area, tile) => {
    const situation = parseTable(text);

    expect(addHandTile(situation, area, tile)).toBe(situation);
  });

  it('applies to a stored hand that has a third red five', () => {
    const situation = createSituation({ hand: { concealedTiles: listTiles('000m') } });

    expect(addHandTile(situation, 'concealedTiles', '1z').hand.concealedTiles).toEqual(listTiles('000m1z'));
  });
});

describe('adding a meld', () => {
  it('keeps the earlier melds', () => {
    expect(addHandMeld(parseTable('[123m]'), DRAGON_PON).hand).toEqual(createHand('[123m] [777z]'));
  });

  it('takes its tiles from a full hand', () => {
    expect(addHandMeld(parseTable('234678m35p55s777z'), DRAGON_PON).hand).toEqual(
      createHand('234678m35p55s [777z]'),
    );
  });

  it.each([
    ['a pon of which a full hand holds only a pair', '234678m35p55s177z', DRAGON_PON],
    ['a chi of honors', '123m', { kind: 'chi', tile: '1z', hasRedFive: false }],
    [
      'a fifth kan on the table',
      'left [1111z] [2222z] [3333z] [4444z]',
      { kind: 'closedKan', tile: '7z', hasRedFive: false },
    ],
  ])('rejects %s', (_name, text, meld) => {
    const situation = parseTable(text);

    expect(addHandMeld(situation, meld)).toBe(situation);
  });
});

describe('implied melds', () => {
  it('decrease by one for an entered meld', () => {
    expect(addHandMeld(parseTable('234m46p22s1z'), DRAGON_PON).impliedMeldCount).toBe(1);
  });

  it('stay when a tile is removed', () => {
    expect(removeFromHand(parseTable('234m46p22s'), 'concealedTiles', 0).impliedMeldCount).toBe(2);
  });

  it('end when the concealed tiles exceed their limit', () => {
    expect(addHandTile(parseTable('234m46p22s1z'), 'concealedTiles', '9m').impliedMeldCount).toBe(0);
  });

  it('end when the hand is emptied', () => {
    expect(removeFromHand(parseTable('1z'), 'concealedTiles', 0).impliedMeldCount).toBe(0);
  });
});

describe('an edit in riichi', () => {
  const situation = removeFromHand(parseTable('123456789m2399p; riichi'), 'concealedTiles', 12);

  it('keeps the riichi if the hand is tenpai again', () => {
    expect(addHandTile(situation, 'concealedTiles', '1p').riichi).toEqual({ discardCount: null });
  });

  it('ends the riichi if the whole hand is short of tenpai', () => {
    expect(addHandTile(situation, 'concealedTiles', '1z').riichi).toBeNull();
  });
});

describe('an edit after a call', () => {
  const situation = parseTable('12p [777z]; called 7z');

  it('keeps the pending discard if the hand is unchanged', () => {
    expect(addHandTile(situation, 'seenTiles', '1m').pendingStep.calledTile).toBe('7z');
  });

  it('drops the pending discard with the meld', () => {
    expect(removeFromHand(situation, 'melds', 0).pendingStep).toBeNull();
  });
});

describe('called discards', () => {
  it.each([
    [0, [0, 1, 2]],
    [1, [2]],
  ])('toggles the mark at index %i only', (index, expected) => {
    expect(toggleOwnDiscardCalled(parseTable('discards 1m2m^3m^'), index).hand.calledDiscardIndexes).toEqual(
      expected,
    );
  });

  it('keeps the marks when a concealed tile is removed', () => {
    const { hand } = removeFromHand(parseTable('123p; discards 1m^2m3m^'), 'concealedTiles', 0);

    expect(hand.calledDiscardIndexes).toEqual([0, 2]);
  });

  it('keeps the other marks on their tiles when a discard is removed', () => {
    expect(removeFromHand(parseTable('discards 1m^2m^3m4m^'), 'discardedTiles', 1).hand).toMatchObject({
      discardedTiles: ['1m', '3m', '4m'],
      calledDiscardIndexes: [0, 2],
    });
  });
});

it.each([
  [0, ['2m', '9p']],
  [1, ['1m', '2m', '9p']],
])('removing own discard %i leaves the passed tiles %j', (index, expected) => {
  const situation = parseTable('discards 122m; left riichi passed 12m9p');

  expect(removeFromHand(situation, 'discardedTiles', index).opponents.left.passedTiles).toEqual(expected);
});

describe('clearing', () => {
  const situation = parseTable('1z; seat S; discards 1m; seen 2m; indicators 3m; left riichi 4m');

  it('the other tiles keeps the hand', () => {
    expect(listVisibleTiles(clearOtherTiles(situation))).toEqual(['1z']);
  });

  it('all tiles removes the riichi and the selected plan', () => {
    const inRiichi = selectPlan(parseTable('123456789m2399p; riichi'), {
      action: 'riichi',
      discardTile: null,
    });

    expect(clearTiles(inRiichi)).toMatchObject({ riichi: null, selectedPlan: null });
  });

  it('all tiles keeps the seat and the opponent states', () => {
    expect(clearTiles(situation)).toEqual(
      createSituation({ seat: 'south', opponents: { left: { state: 'riichi' } } }),
    );
  });
});
