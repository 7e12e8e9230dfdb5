import { parseTable } from '../../test/support/create-situation';
import { createDraftRecord } from '../../test/support/stored-records';
import { fillField, tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

const SCORES = 'scores 22400 25700 38100 13800';
const LAST_ROUND = `round S4; seat W; turn 9; indicators 4s; ${SCORES}`;
const CALL_TABLE = '234678m35p23055s; round E2; seat W; turn 8; indicators 4s; left riichi 4z9m1s6z2m9s7p1z';
const PON_TABLE = '34m678p234s55s177z; seat S; turn 8';

const createTableScene = (path, text) => ({ path, records: { draft: createDraftRecord(parseTable(text)) } });
const locateText = (key) => (page, t) => page.getByText(t(key), { exact: true });
const openCalls = (page, t) => tapControl(page, t('hand.actions.call'));

export const ROUND_SCENES: Scenes = {
  'notation-empty': { path: '/hand-notation', locateState: locateText('notation.previewPrompt') },
  'notation-hand': {
    ...createTableScene('/hand-notation', '234m406p7z [345s] (1111z); seen 9m'),
    locateState: locateText('notation.clearOthers'),
  },
  'notation-table': {
    ...createTableScene('/hand-notation', CALL_TABLE),
    runSteps: (page, t) => tapControl(page, t('notation.addTable')),
    locateState: locateText('notation.scopes.table'),
  },
  'notation-error': {
    path: '/hand-notation',
    async runSteps(page, t) {
      await fillField(page, t('notation.field'), '234m406p3456777s1z\ntrun 9');
      await tapControl(page, t('notation.apply'));
    },
    locateState: (page) => page.getByRole('alert'),
  },
  'round-empty': { path: '/round', locateState: locateText('round.scores.optionalTitle') },
  'round-last': {
    ...createTableScene('/round', LAST_ROUND),
    isDense: true,
    locateState: locateText('round.placement.anyRon'),
  },
  'round-leading': {
    ...createTableScene(
      '/round',
      'round E3; seat E; turn 12; indicators 4s9m0p47z; wall 20; honba 2; scores 38100 25700 22400',
    ),
    locateState: locateText('round.placement.ranked'),
  },
  'round-out-of-reach': {
    ...createTableScene('/round', 'round S4; seat W; scores 10000 80000 5000'),
    locateState: (page, t) =>
      page.getByText(t('round.placement.outOfReach', { place: t('plans.places.first') })),
  },
  'round-outdated-scores': {
    path: '/round',
    records: { draft: createDraftRecord({ ...parseTable(LAST_ROUND), hasOutdatedScores: true }) },
    locateState: locateText('round.placement.titles.outdated'),
  },
  'round-incomplete-scores': {
    ...createTableScene('/round', 'seat S; scores 22400 - -'),
    locateState: locateText('round.placement.titles.incomplete'),
  },
  'round-wrong-total': {
    ...createTableScene('/round', `${LAST_ROUND}; sticks 2`),
    locateState: locateText('round.placement.titles.wrongTotal'),
  },
  'round-unknown-seat': {
    ...createTableScene('/round', SCORES),
    locateState: locateText('round.placement.titles.unknownSeat'),
  },
  'round-score-sheet': {
    ...createTableScene('/round', 'seat W; scores 22400 25700 38100'),
    runSteps: (page) => tapControl(page, '38,100'),
    locateState: locateText('round.scores.prompt'),
  },
  'round-dora-sheet': {
    ...createTableScene('/round', LAST_ROUND),
    runSteps: (page, t) => tapControl(page, t('round.dora.edit')),
    locateState: locateText('round.dora.prompt'),
  },
  'round-next-sheet': {
    ...createTableScene('/round', LAST_ROUND),
    runSteps: (page, t) => tapControl(page, t('round.next.title')),
    locateState: locateText('round.next.question'),
  },
  'call-list': {
    ...createTableScene('/hand', CALL_TABLE),
    isDense: true,
    async runSteps(page, t) {
      await openCalls(page, t);
      await page.getByText(t('plans.pending')).first().waitFor({ state: 'detached' });
    },
    locateState: (page) => page.getByTestId('advancing-calls'),
  },
  'call-options': {
    ...createTableScene('/hand', PON_TABLE),
    async runSteps(page, t) {
      await openCalls(page, t);
      await tapControl(page, `${t('callOrPass.kinds.pon')} ${t('tiles.suits.s', { rank: 5 })}`);
    },
    locateState: locateText('callOrPass.discarderQuestion'),
  },
  'call-none': {
    ...createTableScene('/hand', '19m19p19s1234567z; seat S; turn 5'),
    runSteps: openCalls,
    locateState: locateText('callOrPass.noCall'),
  },
  'call-kans': {
    ...createTableScene('/hand', '34m5550p234s17z [777z]; seat S; turn 8'),
    runSteps: (page, t) => tapControl(page, t('hand.actions.kan')),
    locateState: locateText('callOrPass.kinds.addedKan'),
  },
  'call-new-indicator': {
    ...createTableScene('/hand', '34m678p234s99s7777z; seat S; turn 8; indicators 4s'),
    async runSteps(page, t) {
      await tapControl(page, t('hand.actions.kan'));
      await tapControl(page, t('callOrPass.kinds.closedKan'));
    },
    locateState: locateText('callOrPass.newIndicator'),
  },
};
