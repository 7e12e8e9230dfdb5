import { createI18n } from '@/i18n/create-i18n';
import { createSituation, parseTable } from '@test/support/create-situation';

import { hasSuggestedName, listContentFacts, suggestName } from './describe-situation';

const { t } = createI18n('en');

describe('suggestName', () => {
  it.each([
    ['Iishanten · 1 discard · 8 tiles', createSituation({ discardCount: 1, counts: { mode: 'iishanten' } })],
    ['South 3 · 1-shanten · 7 discards', parseTable('234678m35p2355s7z; round S3; turn 7')],
    ['East 1 · Incomplete hand · 0 discards', createSituation({ hand: { concealedTiles: ['1m'] } })],
    [
      'Tenpai · 0 discards · 6 tiles',
      createSituation({ hand: { concealedTiles: ['1m'] }, counts: { winningTileCount: 6 } }),
    ],
  ])('suggests "%s"', (expectedName, situation) => {
    expect(suggestName(t, situation)).toBe(expectedName);
  });
});

describe('hasSuggestedName', () => {
  it.each([
    ['Tenpai · 9 discards · 4 tiles', true],
    [suggestName(createI18n('ja').t, createSituation({ discardCount: 9 })), true],
    ['Tenpai · 8 discards · 4 tiles', false],
  ])('for "%s" at discard 9 is %s', (name, expected) => {
    expect(hasSuggestedName({ name, situation: createSituation({ discardCount: 9 }) })).toBe(expected);
  });
});

describe('listContentFacts', () => {
  it('lists the plan, the table and the played turns', () => {
    const situation = parseTable(
      '234678m357p23455s; seat W; dora 5s; seen 22z; left riichi 4z9m; right normal [777z]',
    );

    expect(
      listContentFacts(t, { situation, plan: { action: 'dama', discardTile: '7p' }, turnCount: 8 }),
    ).toEqual([
      'West seat',
      'Dora 5 sou',
      'Left: Riichi, 2 discards',
      'Right: 1 meld',
      '2 seen',
      '8 played turns',
      'Plan: Dama, 7 pin',
    ]);
  });
});
