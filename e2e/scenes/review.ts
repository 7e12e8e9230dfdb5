import { createSituation } from '../../test/support/create-situation';
import { playSampleRound } from '../../test/support/played-round';
import { createDraftRecord } from '../../test/support/stored-records';
import { waitUntilIdle } from '../support/open-app';
import type { Scenes } from '../support/scene';

function createRecords(turnCount, mapTurn = (turn) => turn) {
  const { situation, playedTurns } = playSampleRound(turnCount);
  return { draft: createDraftRecord(situation, { playedTurns: playedTurns.map(mapTurn) }) };
}

function addScores({ situation, discard }) {
  const scores = { player: 22_400, left: 25_700, across: 37_100, right: 14_800 };
  return { situation: createSituation({ ...situation, round: { ...situation.round, scores } }), discard };
}

const ROUND_RECORDS = createRecords(10);

function locateSummary(page, t) {
  return page.getByText(t('review.bestDiscards'), { exact: true });
}

export const REVIEW_SCENES: Scenes = {
  review: {
    path: '/review',
    records: ROUND_RECORDS,
    isDense: true,
    locateState: (page) => page.getByRole('img', { name: /%$/ }),
  },
  'review-one-turn': { path: '/review', records: createRecords(1), locateState: locateSummary },
  'review-scores': {
    path: '/review',
    records: createRecords(3, addScores),
    locateState: (page, t) => page.getByText(t('review.lostRankPoints')),
  },
  'review-empty': { path: '/review', locateState: (page, t) => page.getByText(t('review.emptyTitle')) },
  'review-turn': {
    path: '/review/7',
    records: ROUND_RECORDS,
    locateState: (page) => page.getByTestId('plan-list'),
  },
  'review-turn-details': {
    path: '/review/8',
    records: ROUND_RECORDS,
    async runSteps(page) {
      await page.getByTestId('selected-plan').click();
      await waitUntilIdle(page);
    },
    locateState: (page, t) => page.getByText(t('plans.details.outcomes')),
  },
};
