import { discardTile, drawTile } from '@/domain/situation/commands/turns';

import { parseTable } from '../../test/support/create-situation';
import { createDraftRecord } from '../../test/support/stored-records';
import { tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

const TABLE = 'round E2; seat W; indicators 4s; left riichi 4z9m1s6z2m9s7p1z*8s';
const RIICHI_DECISION = `234678m357p23455s; turn 9; discards 9p3z1m7z9s2z1p5z; ${TABLE}`;
const LAST_ROUND = '222m44s66z9m [888p] [777s]; round S4; seat N; turn 9; scores 24000 32300 15000 28700';
const CROWDED_TABLE = `2340678m1p [777z] (9999s); round S3; seat E; turn 15; indicators 4m6z8s1z2p
  discards 9p3z1p2z2z4z5z6z3p4p1s2s3s4s; seen 55p
  left riichi 4z9m1s6z2m8p^7p1z*8s3z3z4p5s6s passed 3m7s; right suspected 9p1s [567p] [222s]`;

function createHandScene(table, scene) {
  return { path: '/hand', records: { draft: createDraftRecord(parseTable(table)) }, ...scene };
}

/** A 13-tile hand after its eighth discard, which is in the history. */
function createPlayedDraft() {
  const situation = drawTile(parseTable(`234678m357p2355s; turn 7; discards 9p3z1m7z9s2z1p; ${TABLE}`), '4z');
  const discard = { tile: '4z', declaresRiichi: false };
  return createDraftRecord(discardTile(situation, discard), { playedTurns: [{ situation, discard }] });
}

const locatePlan = (page) => page.getByTestId('selected-plan');
const locateText = (key, values) => (page, t) => page.getByText(t(key, values));
const openPlanDetails = (page) => locatePlan(page).click();
const openLeftPanel = (page, t) => tapControl(page, `${t('opponents.positions.left')} · `);

function openEditArea(area) {
  return async (page, t) => {
    await tapControl(page, t('hand.actions.edit'));
    await tapControl(page, t(`hand.areas.${area}`), { role: 'radio' });
  };
}

export const HAND_SCENES: Scenes = {
  'hand-empty': { path: '/hand', locateState: locateText('hand.start.example') },
  'hand-outdated-scores': {
    path: '/hand',
    records: { draft: createDraftRecord({ round: { scores: { player: 25_000 } }, hasOutdatedScores: true }) },
    locateState: locateText('hand.requests.scoresCaption'),
  },
  'hand-incomplete': createHandScene('234m406p', {
    locateState: locateText('hand.missingTiles', { count: 7 }),
  }),
  'hand-draw': {
    path: '/hand',
    records: { draft: createPlayedDraft() },
    isDense: true,
    locateState: locateText('plans.details.accepts'),
  },
  'hand-in-riichi': createHandScene(
    `234678m45p23455s; riichi; turn 9; discards 9p3z1m7z9s2z1p5z7p; ${TABLE}`,
    {
      locateState: locateText('plans.details.waits'),
    },
  ),
  'hand-furiten': createHandScene('234m78p99s [123s] [456p]; turn 8; discards 9p; left riichi', {
    locateState: locateText('plans.tags.furiten'),
  }),
  'hand-no-draws': createHandScene('34m678p234s99s177z; seat W; turn 17', {
    locateState: locateText('hints.noDraws'),
  }),
  'hand-discard': createHandScene(RIICHI_DECISION, { isDense: true, locateState: locatePlan }),
  'hand-seat-question': createHandScene('1348m2569p377s337z; turn 2', { locateState: locatePlan }),
  'hand-fold': createHandScene('23578m23456p5689s; turn 10; across riichi', {
    locateState: locateText('hand.requests.discardsCaption'),
  }),
  'hand-kan': createHandScene('2222m456p3479s [777z]; turn 6; seat S', { locateState: locatePlan }),
  'hand-implied-melds': createHandScene('234m46p22s1z; turn 9', { locateState: locatePlan }),
  'hand-placement': createHandScene(LAST_ROUND, { locateState: locatePlan }),
  'hand-crowded': createHandScene(CROWDED_TABLE, { locateState: locatePlan }),
  'hand-win': createHandScene(`234678m35p23455s+4p; riichi; turn 12; honba 1; ${TABLE}`, {
    locateState: locateText('scoring.payers.dealer'),
  }),
  'hand-no-yaku': createHandScene('234m789p99s [123s] [456p]; turn 8', {
    locateState: locateText('hand.win.noYaku'),
  }),
  'hand-wait-details': createHandScene(LAST_ROUND, {
    runSteps: openPlanDetails,
    locateState: locateText('plans.expectedRankPoints'),
  }),
  'hand-acceptance-details': createHandScene(`3456m2367p34599s1z; turn 9; ${TABLE}`, {
    runSteps: openPlanDetails,
    locateState: locateText('plans.expectedPoints'),
  }),
  'hand-menu': createHandScene(RIICHI_DECISION, {
    runSteps: (page, t) => tapControl(page, t('hand.menu.title')),
    locateState: locateText('hand.menu.paste'),
  }),
  'hand-discard-count': createHandScene(RIICHI_DECISION, {
    runSteps: (page, t) => tapControl(page, `${t('calculator.discards')}: 9`),
    locateState: (page) => page.getByRole('button', { name: '18', exact: true }),
  }),
  'hand-dora': createHandScene(RIICHI_DECISION, {
    runSteps: (page, t) => tapControl(page, `${t('tiles.dora')}: `),
    locateState: locateText('round.dora.prompt'),
  }),
  'hand-edit': createHandScene(RIICHI_DECISION, {
    runSteps: (page, t) => tapControl(page, t('hand.actions.edit')),
    locateState: locateText('hand.areaHints.concealedTiles'),
  }),
  'hand-edit-melds': createHandScene(CROWDED_TABLE, {
    runSteps: openEditArea('melds'),
    locateState: locateText('hand.areaHints.fullHand'),
  }),
  'hand-edit-discards': createHandScene(RIICHI_DECISION, {
    runSteps: openEditArea('discardedTiles'),
    locateState: locateText('hand.ownRiichi'),
  }),
  'hand-edit-seen': createHandScene(CROWDED_TABLE, {
    runSteps: openEditArea('seenTiles'),
    locateState: locateText('hand.areaHints.seenTiles'),
  }),
  'hand-opponent': createHandScene(RIICHI_DECISION, {
    isDense: true,
    runSteps: openLeftPanel,
    locateState: locateText('hand.opponent.liveSuji'),
  }),
  'hand-opponent-tile': createHandScene(CROWDED_TABLE, {
    async runSteps(page, t) {
      await openLeftPanel(page, t);
      await page.getByTestId('entered-tiles').getByRole('button').nth(2).click();
    },
    locateState: (page, t) => page.getByRole('button', { name: t('hand.pile.remove'), exact: true }),
  }),
  'hand-opponent-passed': createHandScene(CROWDED_TABLE, {
    async runSteps(page, t) {
      await openLeftPanel(page, t);
      await tapControl(page, t('hand.areas.passedTiles'), { role: 'radio' });
    },
    locateState: locateText('hand.areaHints.passedTiles'),
  }),
};
