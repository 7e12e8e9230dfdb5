import { createSituation, parseTable } from '../../test/support/create-situation';
import { playSampleRound } from '../../test/support/played-round';
import {
  createDraftRecord,
  createSituationRecord,
  createSituationRecords,
} from '../../test/support/stored-records';
import { fillField, swipeRowLeft, tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

const ROUND = playSampleRound(9);
const AGAINST_RIICHI = {
  discardCount: 9,
  counts: { winningTileCount: 6 },
  opponents: { left: { state: 'riichi' } },
};

const SITUATIONS = [
  {
    name: 'Riichi race in East 2',
    situation: ROUND.playedTurns[8].situation,
    history: { id: 'a', turnCount: 8 },
  },
  {
    name: 'Chasing a riichi',
    note: 'Pushed the 7p and dealt in. Was it still right?',
    situation: AGAINST_RIICHI,
  },
  {
    name: 'East 1, wide one-away',
    situation: { discardCount: 5, counts: { mode: 'iishanten', acceptanceTileCount: 16 } },
  },
  {
    name: 'Far behind the dealer',
    situation: parseTable('23578m2346p59s [777z]; turn 9; seat S; left riichi 2m8s'),
  },
  { name: 'Waiting for the dora', situation: { discardCount: 4, counts: { mode: 'target' } } },
].map((fields, index) =>
  createSituationRecord({ ...fields, id: `id-${index}`, createdAt: `2027-01-0${8 - index}T12:00:00.000Z` }),
);

const LONGEST_NAME = 'W'.repeat(40);
const LONGEST_NOTE = 'Pushed the 7p and dealt in.\n'.repeat(18).slice(0, 500);
const LONGEST_SITUATION = parseTable(`12z [1111m] [2222p] [3333s] (7777z); round S4; seat N; turn 12
  indicators 4s5s6s7s8s; seen 99m; left suspected 4z9p [555z]; across suspected 8p; right suspected 7p
  scores 22400 25700 37100 14800`);
const LONGEST_RECORDS = {
  situations: [
    createSituationRecord({ name: LONGEST_NAME, note: LONGEST_NOTE, situation: LONGEST_SITUATION }),
    { schemaVersion: 3 },
  ],
  draft: createDraftRecord(LONGEST_SITUATION, { savedSituationId: 'situation-1' }),
};

const SAVE_FORM = { path: '/save', records: { draft: createDraftRecord(AGAINST_RIICHI) } };
const SAVED_LIST = { path: '/saved', records: { situations: SITUATIONS } };

function locateButton(key) {
  return (page, t) => page.getByRole('button', { name: t(key), exact: true });
}

function locateText(key, values = {}) {
  return (page, t) => page.getByText(t(key, values));
}

export const SAVED_SCENES: Scenes = {
  save: { ...SAVE_FORM, locateState: locateText('saveForm.title') },
  'save-round': {
    path: '/save',
    records: {
      draft: createDraftRecord(ROUND.playedTurns[8].situation, {
        playedTurns: ROUND.playedTurns.slice(0, 8),
      }),
    },
    locateState: locateText('result.shortTitles.tenpai'),
  },
  'save-incomplete-hand': {
    path: '/save',
    records: {
      draft: createDraftRecord(createSituation({ hand: { concealedTiles: ['2m', '3m', '0p', '5z', '3z'] } })),
    },
    locateState: locateText('saved.incompleteHand'),
  },
  'save-update-longest': {
    path: '/save',
    records: LONGEST_RECORDS,
    locateState: locateButton('saveForm.update'),
  },
  'save-errors': {
    ...SAVE_FORM,
    async runSteps(page, t) {
      await fillField(page, t('saveForm.name'), ' ');
      await fillField(page, t('saveForm.note'), `${LONGEST_NOTE}!`);
      await tapControl(page, t('common.save'));
    },
    locateState: locateText('saveForm.emptyName'),
  },
  'save-failed': {
    ...SAVE_FORM,
    faults: { failingWriteKeys: ['situations'] },
    runSteps: (page, t) => tapControl(page, t('common.save')),
    locateState: locateText('errors.writeFailed'),
  },
  'save-full': {
    path: '/save',
    records: { situations: createSituationRecords(2000) },
    locateState: locateText('saveForm.listFull', { max: '2,000' }),
  },
  'save-leave': {
    ...SAVE_FORM,
    async runSteps(page, t) {
      await fillField(page, t('saveForm.name'), 'East 3');
      await tapControl(page, t('common.back'));
    },
    locateState: locateText('unsavedText.title'),
  },

  saved: {
    ...SAVED_LIST,
    isDense: true,
    locateState: (page) => page.getByRole('button', { name: /^Riichi race.*%/ }),
  },
  'saved-empty': { path: '/saved', locateState: locateText('saved.empty') },
  'saved-unreadable': {
    ...SAVED_LIST,
    faults: { failingReadKeys: ['situations'] },
    locateState: locateText('saved.readFailed'),
  },
  'saved-updated': {
    path: '/save',
    records: {
      situations: SITUATIONS,
      draft: createDraftRecord(AGAINST_RIICHI, { savedSituationId: 'id-1' }),
    },
    runSteps: (page, t) => tapControl(page, t('saveForm.update')),
    locateState: locateText('saveForm.updated'),
  },
  'saved-longest': {
    path: '/saved',
    records: LONGEST_RECORDS,
    locateState: locateText('saved.newerRecords', { recordCount: 1 }),
  },
  'saved-swiped': {
    ...SAVED_LIST,
    runSteps: (page) => swipeRowLeft(page, SITUATIONS[0].name),
    locateState: locateButton('common.delete'),
  },
  'saved-menu-longest': {
    path: '/saved',
    records: LONGEST_RECORDS,
    runSteps: (page, t) => tapControl(page, t('saved.menu')),
    locateState: locateButton('saved.edit'),
  },
  'saved-delete': {
    ...SAVED_LIST,
    async runSteps(page, t) {
      await tapControl(page, t('saved.menu'));
      await tapControl(page, t('common.delete'));
    },
    locateState: locateText('saved.deleteTitle'),
  },
  'saved-edit': {
    path: '/edit/id-1',
    records: { situations: SITUATIONS },
    locateState: locateText('saved.edit'),
  },
};
