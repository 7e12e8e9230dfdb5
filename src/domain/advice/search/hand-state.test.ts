import { parseTable } from '@test/support/create-situation';

import { applyDiscard, applyDraw, applyPon, createRootState, hashCompleteHand } from './hand-state';
import { getTileIndex } from '../../tiles/tile';

const ROOT = createRootState(parseTable('340m05p77z'));
const [THREE_MAN, FIVE_MAN, FIVE_PIN, RED_DRAGON] = ['3m', '5m', '5p', '7z'].map(getTileIndex);

describe('applyDiscard', () => {
  it.each([
    ['loses a red five that has no plain copy', FIVE_MAN, 'plain', [FIVE_PIN]],
    ['keeps a red five that has a plain copy', FIVE_PIN, 'plain', [FIVE_MAN, FIVE_PIN]],
    ['loses a red five that is preferred', FIVE_PIN, 'red', [FIVE_MAN]],
  ])('%s', (_title, tileIndex, preferredCopy, expected) => {
    expect(applyDiscard(ROOT, tileIndex, preferredCopy).redFiveIndexes).toEqual(expected);
  });
});

describe('applyPon', () => {
  it('leaves one live copy', () => {
    expect(applyPon(ROOT, RED_DRAGON).liveCounts[RED_DRAGON]).toBe(1);
  });
});

describe('handHash', () => {
  it('differs after a draw, a pon and a discard of the same kind', () => {
    const states = [
      ROOT,
      applyDraw(ROOT, RED_DRAGON),
      applyPon(ROOT, RED_DRAGON),
      applyDiscard(ROOT, RED_DRAGON),
    ];

    expect(new Set(states.map(({ handHash }) => handHash)).size).toBe(4);
  });

  it('is predicted by hashCompleteHand', () => {
    const { handHash } = applyDiscard(applyDraw(ROOT, RED_DRAGON), THREE_MAN);

    expect(hashCompleteHand(ROOT, { missingTiles: [RED_DRAGON], unusedTiles: [THREE_MAN] })).toBe(handHash);
  });
});
