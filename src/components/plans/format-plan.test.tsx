import { createI18n } from '@/i18n/create-i18n';

import { formatDiscardSafety, formatPlaceGain, formatPlanRank, formatWaitPoints } from './format-plan';

const { t } = createI18n('en');

it.each([
  [1300, 'Equally good'],
  [1250, '150 less'],
])('ranks a plan of %i points against one of 1,400 as "%s"', (expectedPoints, expectedText) => {
  const plan = { expectedPoints, placement: null };
  const advice = { plans: [{ expectedPoints: 1400, placement: null }, plan] };

  expect(formatPlanRank(t, { advice, plan })).toBe(expectedText);
});

it('gives the difference between the rounded points of two plans', () => {
  const plan = { expectedPoints: 720, placement: null };
  const advice = { plans: [{ expectedPoints: 1230, placement: null }, plan] };

  expect(formatPlanRank(t, { advice, plan })).toBe('550 less');
});

it('gives the distance to the best plan in rank points if there are scores', () => {
  const plan = { expectedPoints: 2000, placement: { expectedRankPoints: 1 } };
  const advice = { plans: [{ expectedPoints: 0, placement: { expectedRankPoints: 3.5 } }, plan] };

  expect(formatPlanRank(t, { advice, plan })).toBe('2.5 pt less');
});

it.each([
  [['left'], 'safe against Left'],
  [['left', 'across'], 'safe tile'],
  [['left', 'right'], 'risk 0.0%'],
  [[], null],
])('calls a tile safe against %j only from recorded facts', (threatPositions, expectedText) => {
  const byOpponent = {
    left: { reason: 'theirDiscard' },
    across: { reason: 'passed' },
    right: { reason: 'noChance' },
  };
  const advice = { threatPositions, tileRisks: [{ tile: '9p', dealInProbability: 0, byOpponent }] };

  expect(formatDiscardSafety(t, { advice, plan: { discardTile: '9p' } })).toBe(expectedText);
});

it.each([
  ['one value', [], [3900, 3900], '3,900'],
  ['a range', [], [7700, 2000], '2,000–7,700'],
  ['the tsumo value for a wait without a yaku by ron', [], [0, 3900], '1,100–3,900'],
  ['the tsumo value in furiten', ['furiten'], [3900, 3900], '1,100'],
])('formats the points of two waits as %s', (_title, tags, ronPoints, expectedText) => {
  const waits = ronPoints.map((totalPoints) => ({ ron: { totalPoints }, tsumo: { totalPoints: 1100 } }));

  expect(formatWaitPoints({ tags, waits })).toBe(expectedText);
});

it.each([
  [true, ['left', 'across', 'right'], 'Any win gains a place'],
  [false, [], 'No win gains a place'],
  [true, [], 'Gains a place by tsumo'],
  [false, ['left', 'across', 'right'], 'Gains a place by any ron'],
  [true, ['left', 'right'], 'Gains a place by tsumo or ron from Left or Right'],
])('formats a place gain with byTsumo %s and byRonFrom %j', (byTsumo, byRonFrom, expectedText) => {
  expect(formatPlaceGain(t, { byTsumo, byRonFrom })).toBe(expectedText);
});
