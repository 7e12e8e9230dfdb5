import { fillField, swipeRowLeft, tapControl } from './actions';
import { createCall } from '../../test/support/create-inputs';
import { createHand } from '../../test/support/hand-notation';
import {
  createDraftRecord,
  createEditorDraftRecord,
  createSituationRecord,
  createSituationRecords,
} from '../../test/support/stored-records';

const AGAINST_RIICHI = { discardCount: 9, winningTileCount: 6, opponents: ['riichi', 'normal', 'normal'] };
const UNDER_THREAT = {
  discardCount: 12,
  winningTileCount: 3,
  opponents: ['folded', 'riichi', 'suspected'],
  pushFoldInputs: { han: 2 },
};
const TENPAI_HAND = createHand('234m406p3456777s1z');
const LONGEST_NAME = 'W'.repeat(40);
const LONGEST_NOTE = 'Pushed the 7p and dealt in. '.repeat(18).slice(0, 500);
const KAN_CALLS = ['ownKan', 'ownKan', 'opponentKan', 'opponentKan'].map(createCall);
const MOST_CALLS = [...KAN_CALLS, ...Array(12).fill('extraTurn').map(createCall)];

const SITUATIONS = [
  {
    name: 'South 2, five-sided wait',
    inputs: { ...AGAINST_RIICHI, winningTileCount: 17, hand: TENPAI_HAND },
  },
  {
    name: 'Chasing a riichi',
    note: 'Pushed the 7p and dealt in. Was it still right?',
    inputs: AGAINST_RIICHI,
  },
  { name: 'Cheap hand, dealer riichi', inputs: UNDER_THREAT },
  { name: 'East 1, wide one-away', inputs: { mode: 'iishanten', discardCount: 5, acceptanceTileCount: 16 } },
  { name: 'Waiting for the dora', inputs: { mode: 'target', discardCount: 4 } },
].map((situation, index) =>
  createSituationRecord({
    ...situation,
    id: `id-${index}`,
    createdAt: `2027-01-0${8 - index}T12:00:00.000Z`,
  }),
);

const LONGEST_INPUTS = {
  mode: 'iishanten',
  seat: 'north',
  acceptanceTileCount: 100,
  unseenOverride: 123,
  isTsumoOnly: true,
  calls: MOST_CALLS,
  opponents: ['suspected', 'suspected', 'suspected'],
  pushFoldInputs: { han: 13 },
  hand: createHand('12z [1111m] [2222p] [3333s] (7777z)'),
};
const LONGEST_RECORDS = {
  situations: [createSituationRecord({ name: LONGEST_NAME, note: LONGEST_NOTE, inputs: LONGEST_INPUTS })],
  draft: createDraftRecord(LONGEST_INPUTS, { loadedSituationId: 'situation-1' }),
};

function createScene(path, inputs, runSteps) {
  return { path, records: { draft: createDraftRecord(inputs) }, runSteps };
}

function createHandScene(hand, runSteps) {
  return { path: '/hand', records: { draft: createEditorDraftRecord(hand, AGAINST_RIICHI) }, runSteps };
}

function createSavedScene(runSteps) {
  return { path: '/saved', records: { situations: SITUATIONS }, runSteps };
}

const ABOUT_SECTIONS = [
  'formulas',
  'roundModel',
  'surprises',
  'accuracy',
  'limits',
  'glossary',
  'privacy',
  'credits',
];

/** Every screen, sheet and state, for the layout checks and the screenshots. */
export const SCENES = {
  'calculator-fresh': {},
  'calculator-push': createScene('/', AGAINST_RIICHI),
  'calculator-fold': createScene('/', UNDER_THREAT),
  'calculator-iishanten': createScene('/', { mode: 'iishanten', discardCount: 3 }),
  'calculator-target': createScene('/', { mode: 'target', discardCount: 4 }),
  'calculator-no-tiles': createScene('/', { discardCount: 16, winningTileCount: 0 }),
  'calculator-conflict': createScene('/', { mode: 'iishanten', discardCount: 16, acceptanceTileCount: 70 }),
  'calculator-refused': createScene('/', { unseenOverride: 4 }, (page, t) =>
    tapControl(page, t('stepper.increase', { label: t('calculator.tileCounts.tenpai') })),
  ),
  'calculator-undo': createScene('/', AGAINST_RIICHI, (page, t) => tapControl(page, t('calculator.reset'))),
  'calculator-longest': { records: LONGEST_RECORDS },
  'calculator-invalid-data': { records: { draft: '{', situations: '[1]' } },
  'sheet-number-grid': createScene('/', AGAINST_RIICHI, (page, t) =>
    tapControl(page, t('calculator.tileCounts.tenpai'), { role: 'slider' }),
  ),
  'sheet-opponent': createScene('/', AGAINST_RIICHI, (page, t) =>
    tapControl(page, `${t('opponents.positions.left')}:`, { holdMs: 700 }),
  ),
  'sheet-calls-empty': createScene('/', AGAINST_RIICHI, (page, t) =>
    tapControl(page, `${t('calls.title')}:`),
  ),
  'sheet-calls': createScene(
    '/',
    { ...AGAINST_RIICHI, calls: ['skippedTurn', 'opponentKan'].map(createCall) },
    (page, t) => tapControl(page, `${t('calls.title')}:`),
  ),
  'sheet-calls-limit': createScene('/', { calls: MOST_CALLS }, (page, t) =>
    tapControl(page, `${t('calls.title')}:`),
  ),

  trend: createScene('/trend', { discardCount: 9 }),
  'trend-already-below': createScene('/trend', { ...UNDER_THREAT, winningTileCount: 1 }),
  'trend-target': createScene('/trend', { mode: 'target', discardCount: 6 }),
  'trend-one-row': createScene('/trend', { discardCount: 17 }),
  'trend-longest': createScene('/trend', { winningTileCount: 34, calls: MOST_CALLS }),

  'push-fold-push': createScene('/push-fold', AGAINST_RIICHI),
  'push-fold-fold': createScene('/push-fold', UNDER_THREAT),
  'push-fold-marginal': createScene('/push-fold', { ...AGAINST_RIICHI, pushFoldInputs: { han: 1 } }),
  'push-fold-safe': createScene('/push-fold', {
    ...UNDER_THREAT,
    mode: 'iishanten',
    pushFoldInputs: { discardClass: 'safe' },
  }),
  'push-fold-no-threat': createScene('/push-fold', {
    mode: 'iishanten',
    discardCount: 9,
    acceptanceTileCount: 2,
  }),
  'push-fold-no-draws': createScene('/push-fold', { ...AGAINST_RIICHI, discardCount: 17 }),
  'push-fold-no-tiles': createScene('/push-fold', { ...AGAINST_RIICHI, winningTileCount: 0 }),
  'push-fold-info': createScene('/push-fold', AGAINST_RIICHI, (page, t) =>
    tapControl(page, t('pushFoldInfo.title')),
  ),

  'hand-empty': { path: '/hand' },
  'hand-incomplete': createHandScene(createHand('234m40p [777z]'), (page, t) =>
    tapControl(page, t('hand.areas.melds'), { role: 'radio' }),
  ),
  'hand-tenpai': createHandScene(TENPAI_HAND),
  'hand-iishanten': createHandScene(createHand('23478m4067p3455s1z')),
  'hand-far': createHandScene(createHand('359m267p13558s456z')),
  'hand-furiten': createHandScene(
    createHand('23m456p11z [789s] (2222p)', { discarded: '9p4z1m', seen: '4444m' }),
  ),
  'hand-complete': createHandScene(createHand('123m456p789s11222z')),
  'hand-implied-melds': {
    path: '/hand',
    records: {
      draft: createDraftRecord({}, { handEditor: { hand: createHand('11223m55p'), impliedMeldCount: 2 } }),
    },
  },
  'hand-notation-error': {
    path: '/hand-notation',
    async runSteps(page, t) {
      await fillField(page, t('notation.field'), '234m r5p');
      await tapControl(page, t('notation.apply'));
    },
  },

  save: createScene('/save', AGAINST_RIICHI),
  'save-update-longest': { path: '/save', records: LONGEST_RECORDS },
  'save-errors': createScene('/save', AGAINST_RIICHI, async (page, t) => {
    await fillField(page, t('saveForm.name'), ' ');
    await fillField(page, t('saveForm.note'), `${LONGEST_NOTE}!`);
    await tapControl(page, t('common.save'));
  }),
  'save-failed': createScene('/save', AGAINST_RIICHI, async (page, t) => {
    await page.evaluate(() => delete Storage.prototype.setItem);
    await tapControl(page, t('common.save'));
  }),
  'save-full': { path: '/save', records: { situations: createSituationRecords(2000) } },
  'save-leave': createScene('/save', AGAINST_RIICHI, async (page, t) => {
    await fillField(page, t('saveForm.name'), 'East 3');
    await tapControl(page, t('common.back'));
  }),
  saved: createSavedScene(),
  'saved-empty': { path: '/saved' },
  'saved-longest': {
    path: '/saved',
    records: { situations: [...LONGEST_RECORDS.situations, { schemaVersion: 2 }] },
  },
  'saved-swiped': createSavedScene((page) => swipeRowLeft(page, SITUATIONS[0].name)),
  'saved-menu': createSavedScene((page, t) => tapControl(page, `${t('saved.menu')}: Chasing a riichi`)),
  'saved-delete': createSavedScene(async (page, t) => {
    await tapControl(page, t('saved.menu'));
    await tapControl(page, t('common.delete'));
  }),
  'saved-edit': { path: '/edit/id-1', records: { situations: SITUATIONS } },

  settings: { path: '/settings' },
  'settings-end': {
    path: '/settings',
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('about.title'), exact: true }).scrollIntoViewIfNeeded(),
  },
  'settings-coefficient-error': {
    path: '/settings',
    async runSteps(page, t) {
      await tapControl(page, `${t('opponents.states.normal')}, `, { role: 'radio' });
      await page.getByRole('textbox').fill('150');
    },
  },
  'settings-restore': {
    path: '/settings',
    records: { settings: { coefficients: { riichi: { hazard: 1 } } } },
    runSteps: (page, t) => tapControl(page, t('settings.restoreDefaults')),
  },
  about: { path: '/about' },
  ...Object.fromEntries(
    ABOUT_SECTIONS.map((name) => [
      `about-${name}`,
      createScene('/about', AGAINST_RIICHI, async (page, t) => {
        await tapControl(page, t(`about.${name}.title`));
        await page
          .getByRole('button', { name: t(`about.${name}.title`), exact: true })
          .evaluate((element) => element.scrollIntoView());
      }),
    ]),
  ),
  error: createScene('/', { mode: 'target' }, async (page, t) => {
    // Removes a method that only the Trend screen calls, to make its render throw.
    await page.evaluate(() => delete Array.prototype.findLast);
    await tapControl(page, t('trend.title'));
  }),
};
