import { findPlan, formatPlanKey } from '@test/support/advise-table';
import { parseTable } from '@test/support/create-situation';

import { reviewTurn } from './review-turn';
import { DEFAULT_SETTINGS } from '../settings/settings';

const TENPAI = '234678m405p23499s; seat W; turn 9';
const DISTANT_HAND = '1348m2569p678s147z; seat W; turn 9; left riichi 4z7s9m';

function reviewDiscard(text, tile, { declaresRiichi = false } = {}) {
  return reviewTurn({ situation: parseTable(text), discard: { tile, declaresRiichi } }, DEFAULT_SETTINGS);
}

it('loses nothing on the best discard', () => {
  expect(reviewDiscard(TENPAI, '5p', { declaresRiichi: true })).toMatchObject({
    lostPoints: 0,
    isBest: true,
  });
});

it('loses the points between the best plan and the played one', () => {
  const expected = findPlan(TENPAI, 'riichi 5p').expectedPoints - findPlan(TENPAI, 'dama 5p').expectedPoints;

  expect(reviewDiscard(TENPAI, '5p')).toMatchObject({ lostPoints: expected, isBest: false });
});

it('values a red five that the advice does not list', () => {
  const { playedPlan } = reviewDiscard(TENPAI, '0p', { declaresRiichi: true });

  expect([formatPlanKey(playedPlan), playedPlan.waits[0].ron.totalPoints]).toEqual(['riichi 0p', 2000]);
});

it('values an unlisted discard without a declaration as dama', () => {
  expect(formatPlanKey(reviewDiscard(TENPAI, '0p').playedPlan)).toBe('dama 0p');
});

it('values a discard that goes back to three-shanten', () => {
  expect(reviewDiscard('12378m45p3499s134z; turn 5', '2m')).toMatchObject({
    playedPlan: { shanten: 3 },
    isBest: false,
  });
});

it('takes a safe tile that breaks up the hand as a fold', () => {
  expect(reviewDiscard(DISTANT_HAND, '7s')).toMatchObject({
    playedPlan: { action: 'fold', discardTile: '7s' },
    isBest: true,
  });
});

it.each([
  ['keeps a good tenpai', 'dama 5p', `${TENPAI}; left riichi 5p`, '5p'],
  ['breaks a tenpai without a threat', 'push 3m', '234678m405p23499s; seat W; turn 17', '3m'],
])('takes a safe tile that %s as %s', (_effect, expected, text, tile) => {
  expect(formatPlanKey(reviewDiscard(text, tile).playedPlan)).toBe(expected);
});

it('takes a dangerous tile as a push', () => {
  expect(reviewDiscard(DISTANT_HAND, '5p')).toMatchObject({ playedPlan: { action: 'push' }, isBest: false });
});

it('never faults the forced discard of a riichi', () => {
  expect(reviewDiscard('234678m35p23455s+5m; turn 12; riichi; left riichi', '5m').lostPoints).toBe(0);
});

it('rejects a tile that is not in the hand', () => {
  expect(() => reviewDiscard(TENPAI, '7z')).toThrow(
    new RangeError('discard.tile must be a legal discard, received "7z"'),
  );
});
