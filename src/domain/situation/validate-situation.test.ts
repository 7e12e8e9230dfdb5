import { times } from 'remeda';

import { createSituation } from '@test/support/create-situation';
import { listTiles } from '@test/support/hand-notation';

import { findSituationError } from './validate-situation';

const createCalls = (count, kind) => times(count, (index) => ({ id: `${index}`, kind, discardCount: 0 }));
const createPon = (tile) => ({ kind: 'pon', tiles: [tile, tile, tile] });

it.each([
  ['the default situation', {}],
  ['a stored third red five', { hand: { concealedTiles: listTiles('000m') } }],
  ['more winning tiles than unseen tiles', { unseenOverride: 3 }],
  [
    '18 discards of a non-dealer with skipped turns',
    { discardCount: 18, calls: createCalls(16, 'skippedTurn') },
  ],
  ['a detached pile above the discard count', { isHandDetached: true, hand: { discardedTiles: ['1m'] } }],
  [
    'a detached kan beside four kan events',
    {
      isHandDetached: true,
      calls: createCalls(4, 'opponentKan'),
      hand: { melds: [{ kind: 'closedKan', tiles: listTiles('1111z') }] },
    },
  ],
])('accepts %s', (_name, overrides) => {
  expect(findSituationError(createSituation(overrides))).toBeNull();
});

it.each([
  ['discardCount', { discardCount: 35 }],
  ['discardCount', { discardCount: 1.5 }],
  ['unseenOverride', { unseenOverride: 0 }],
  ['han', { assumptions: { han: 14 } }],
  ['winningTileCount', { counts: { winningTileCount: 40 } }],
  ['requiredTileCount', { counts: { requiredTileCount: 0 } }],
  ['roundNumber', { round: { number: 5 } }],
  ['wallOverride', { round: { wallOverride: 71 } }],
  ['honbaCount', { round: { honbaCount: NaN } }],
  ['score', { round: { scores: { left: 300_100 } } }],
])('rejects an invalid %s in %j', (input, overrides) => {
  expect(findSituationError(createSituation(overrides))).toEqual({ code: 'outOfRange', input });
});

it.each([
  ['calls', 16, { calls: createCalls(17, 'extraTurn') }],
  ['kans', 4, { calls: createCalls(5, 'ownKan') }],
  ['kans', 4, { calls: createCalls(5, 'opponentKan') }],
  ['discards', 34, { opponents: { left: { discards: Array(35).fill({ tile: '1m', isCalled: true }) } } }],
  ['indicators', 5, { round: { doraIndicators: listTiles('123456m') } }],
  ['melds', 4, { opponents: { right: { melds: listTiles('12345z').map(createPon) } } }],
])('rejects more %s than %i', (list, maxCount, overrides) => {
  expect(findSituationError(createSituation(overrides))).toEqual({ code: 'tooManyEntries', list, maxCount });
});

it.each([
  ['invalidMeld', { opponents: { left: { melds: [{ kind: 'chi', tiles: listTiles('135m') }] } } }],
  ['tooManyTiles', { hand: { concealedTiles: listTiles('123m') }, impliedMeldCount: 4 }],
  ['fifthCopy', { hand: { seenTiles: ['1z', '1z'] }, opponents: { left: { melds: [createPon('1z')] } } }],
])('reports %s across the table', (code, overrides) => {
  expect(findSituationError(createSituation(overrides)).code).toBe(code);
});

it.each([
  ['source', { source: 'hand' }],
  ['pendingStep', { pendingStep: { kind: 'replacementDraw' } }],
  [
    'pendingStep',
    { hand: { melds: [createPon('7z')] }, pendingStep: { kind: 'discardAfterCall', calledTile: '7z' } },
  ],
  ['calledDiscardIndexes', { hand: { discardedTiles: ['1m'], calledDiscardIndexes: [0, 1] } }],
  ['riichiDiscardIndex', { opponents: { left: { state: 'riichi', riichiDiscardIndex: 0 } } }],
])('rejects %s without its tiles', (field, overrides) => {
  expect(findSituationError(createSituation(overrides))).toEqual({ code: 'inconsistentField', field });
});
