import { parseTable } from '@test/support/create-situation';

import { createHandSearch } from './hand-search';
import { applyDiscard, applyDraw, applyPon } from './hand-state';
import { createTenpaiNodes } from './tenpai-nodes';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import { getTileIndex } from '../../tiles/tile';

describe('createTenpaiNodes', () => {
  it.each([
    ['has dama and riichi after the draw of a third dragon', applyDraw, [false, true]],
    ['has only dama after its pon', applyPon, [false]],
  ])('%s', (_title, addTile, expected) => {
    const search = createHandSearch(parseTable('123456m23p99s377z; turn 9'), DEFAULT_SETTINGS);
    const state = applyDiscard(addTile(search.root, getTileIndex('7z')), getTileIndex('3z'));

    const nodes = createTenpaiNodes(search, {
      state,
      waitIndexes: ['1p', '4p'].map(getTileIndex),
      isCandidate: false,
    });

    expect(nodes.map(({ isRiichi }) => isRiichi)).toEqual(expected);
  });
});
