import { findPlan } from '@test/support/advise-table';
import { parseTable } from '@test/support/create-situation';
import { listTiles } from '@test/support/hand-notation';

import { findAlternativeGoal } from './alternative-goals';
import { createCandidate } from './candidates';
import { createHandSearch } from './hand-search';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import { getTileIndex } from '../../tiles/tile';

function findHandGoal(hand) {
  const search = createHandSearch(parseTable(`${hand}; turn 3`), DEFAULT_SETTINGS);
  return findAlternativeGoal(search, createCandidate(search, null));
}

describe('findAlternativeGoal', () => {
  it.each([
    ['tanyao', '789m46p8s3z [234s] [678s]', '6m5p8s'],
    ['a half flush', '99m34z [123s] [234s] [678s]', '34z'],
    ['a triplet of its value honor', '239m789p7z [123s] [456p]', '239m7z'],
  ])('aims a one-shanten hand without a yaku at %s', (_yaku, hand, acceptedTiles) => {
    expect(findHandGoal(hand)).toMatchObject({
      shanten: 2,
      acceptedIndexes: listTiles(acceptedTiles).map(getTileIndex),
    });
  });

  it.each([
    ['a hand with a yaku', '234m67p55s [234s] [456p]'],
    ['melds that rule out tanyao and a flush', '234m46p8s3z [123s] [678m]'],
  ])('is null for %s', (_description, hand) => {
    expect(findHandGoal(hand)).toBeNull();
  });
});

it('gives a distant open hand a chance to win by tanyao', () => {
  expect(findPlan('258m2589p8s34z [234s]; turn 1', 'push').winProbability).toBeGreaterThan(0);
});
