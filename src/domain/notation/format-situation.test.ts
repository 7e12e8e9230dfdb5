import * as fc from 'fast-check';
import { pick } from 'remeda';

import { situationArbitrary } from '@test/support/command-arbitraries';
import { parseTable } from '@test/support/create-situation';

import { formatSituation } from './format-situation';
import { linkHand } from '../situation/commands/hand-edits';
import { getHandPhase } from '../situation/hand-phase';

/** The facts that the notation carries. Of the order of the concealed tiles, that is only the drawn tile. */
function getTable(situation) {
  const { hand, calls } = situation;
  return {
    ...pick(situation, [
      'seat',
      'discardCount',
      'unseenOverride',
      'riichi',
      'impliedMeldCount',
      'pendingStep',
      'opponents',
      'round',
    ]),
    calls: calls.map(pick(['kind', 'discardCount'])),
    hand: { ...hand, concealedTiles: [...hand.concealedTiles].sort() },
    drawnTile: getHandPhase(situation) === 'discard' ? hand.concealedTiles.at(-1) : null,
  };
}

it.each([
  [
    'a whole table',
    [
      '234678m357p23455s',
      'round E2; seat W; turn 9; indicators 4s; honba 1; sticks 1; wall 35',
      'discards 9p3z1m7z9s2z1p5z; seen 22z',
      'left riichi 4z9m1s6z2m9s7p1z*8s passed 3m',
      'right suspected 9p1s^ [777z]',
      'scores 22400 25700 37100 12800',
    ].join('\n'),
  ],
  ['a hand with nothing else, without fields', '234m406p345568s11z'],
  ['a drawn tile that does not sort last', '3578899m234789p+6m'],
  ['a pending discard', '19p [234m] [777z]\nround E1; turn 5\nfrom - across; called 7z'],
  [
    'a pending replacement draw',
    '1p (7777z)\nround E1; turn 12; unseen 70; calls extra 3, kan 12\nreplacement',
  ],
  ['an incomplete hand without implied melds', '1234m\nround E1; turn 0\nimplied 0'],
  ['a riichi of unknown turn', '123456789m2399p\nround E1; turn 9\nriichi'],
  ['an empty table', 'round E1; turn 0'],
])('writes %s', (_name, text) => {
  expect(formatSituation(parseTable(text))).toBe(text);
});

it('returns the table of any reachable situation after formatting and parsing', () => {
  fc.assert(
    fc.property(situationArbitrary.map(linkHand), (situation) => {
      expect(getTable(parseTable(formatSituation(situation)))).toEqual(getTable(situation));
    }),
    { seed: 1, numRuns: 300 },
  );
});
