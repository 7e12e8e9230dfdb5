import { createCalls, createSituation, parseTable } from '../../test/support/create-situation';
import { createDraftRecord, createSituationRecord } from '../../test/support/stored-records';
import { tapControl } from '../support/actions';
import type { Scenes } from '../support/scene';

const AGAINST_RIICHI = {
  discardCount: 9,
  counts: { winningTileCount: 6 },
  opponents: { left: { state: 'riichi' } },
};
const UNDER_THREAT = {
  seat: 'west',
  discardCount: 12,
  counts: { winningTileCount: 2 },
  opponents: { left: { state: 'folded' }, across: { state: 'riichi' }, right: { state: 'suspected' } },
  assumptions: { han: 1 },
};
const IISHANTEN = { discardCount: 5, counts: { mode: 'iishanten', acceptanceTileCount: 16 } };
const WITH_SCORES = {
  ...AGAINST_RIICHI,
  seat: 'west',
  round: { wind: 'south', number: 3, scores: { player: 22400, left: 25700, across: 37100, right: null } },
};
const KAN_KINDS = ['ownKan', 'ownKan', 'opponentKan', 'opponentKan'];
const MOST_CALLS = createCalls([...KAN_KINDS, ...Array(12).fill('extraTurn')]);
const LONGEST = createSituation({
  seat: 'west',
  discardCount: 20,
  unseenOverride: 123,
  calls: MOST_CALLS,
  counts: { winningTileCount: 34 },
  opponents: { left: { state: 'suspected' }, across: { state: 'suspected' }, right: { state: 'suspected' } },
  assumptions: { han: 13, hasYaku: false, isFuriten: true, waitKind: 'middle', discardClass: 'halfSuji456' },
  round: { wind: 'south', number: 4 },
});
const TENPAI_TABLE = parseTable(
  '234678m357p23455s; round E2; seat W; turn 9; indicators 4s; left riichi 4z9m1s6z2m9s7p1z*8s',
);
const IISHANTEN_TABLE = parseTable('3456m2367p34599s1z; turn 5');
const TWO_SHANTEN_TABLE = parseTable('2348m2567p3477s14z; turn 3');

function createScene(path, situation, locateState, otherFields = {}) {
  return { path, records: { draft: createDraftRecord(situation) }, locateState, ...otherFields };
}

/** Locates the translation of `key`, which may be part of a longer text. */
function locateText(key, values) {
  return (page, t) => page.getByText(t(key, values)).filter({ visible: true }).first();
}

function openCallsSheet(page, t) {
  return tapControl(page, `${t('calls.title')}:`);
}

/** Locates the verdict `kind` with any margin. */
function locateMargin(kind) {
  return (page, t) =>
    page.getByText(new RegExp(t(`verdictMargins.${kind}`, { margin: '\\d.*' }))).filter({ visible: true });
}

export const CALCULATOR_SCENES: Scenes = {
  'calculator-fresh': { locateState: locateText('result.prompt') },
  'calculator-push': createScene('/', AGAINST_RIICHI, locateMargin('push')),
  'calculator-fold': createScene('/', UNDER_THREAT, locateMargin('fold')),
  'calculator-iishanten': createScene('/', IISHANTEN, locateText('result.tenpaiChanceTitle')),
  'calculator-target': createScene(
    '/',
    { discardCount: 4, counts: { mode: 'target' } },
    locateText('result.targetNote'),
  ),
  'calculator-no-draws': createScene(
    '/',
    { ...AGAINST_RIICHI, discardCount: 17 },
    locateText('hints.noDraws'),
  ),
  'calculator-conflict': createScene(
    '/',
    { discardCount: 16, counts: { mode: 'iishanten', acceptanceTileCount: 70 } },
    locateText('result.conflictTitle'),
  ),
  'calculator-rejected': createScene(
    '/',
    { unseenOverride: 4 },
    locateText('calculator.tileCountRejected', { unseenTileCount: 4 }),
    {
      runSteps: (page, t) =>
        tapControl(page, t('stepper.increase', { label: t('calculator.tileCounts.tenpai') })),
    },
  ),
  'calculator-longest': {
    isDense: true,
    records: {
      situations: [createSituationRecord({ name: 'W'.repeat(40), situation: LONGEST })],
      draft: createDraftRecord(LONGEST, { savedSituationId: 'situation-1' }),
    },
    locateState: locateText('calculator.autoCount', { unseenTileCount: 34 }),
  },
  'calculator-hand': createScene('/', TENPAI_TABLE, locateMargin('push')),
  'calculator-hand-shanten': createScene('/', TWO_SHANTEN_TABLE, locateText('result.tileRisk')),
  'calculator-hand-win': createScene(
    '/',
    parseTable('234678m345p2355s4s; turn 9; indicators 4s'),
    locateText('result.openHand'),
  ),
  'calculator-hand-no-yaku': createScene(
    '/',
    parseTable('234m78p99s [123s] [456p]; turn 8; left riichi'),
    locateText('plans.tags.noYaku'),
  ),
  'calculator-hand-assumed': createScene(
    '/',
    parseTable('234m46p22s1z; turn 9'),
    locateText('plans.assumedHan', { han: 2 }),
  ),
  'calculator-hand-unlinked': createScene(
    '/',
    { ...TENPAI_TABLE, source: 'counts' },
    locateText('calculator.linkHand'),
  ),
  'calculator-opponent-sheet': createScene('/', AGAINST_RIICHI, locateText('opponents.gainedDraw'), {
    runSteps: (page, t) => tapControl(page, `${t('opponents.positions.left')}:`, { holdMs: 700 }),
  }),
  'calculator-calls-sheet': createScene(
    '/',
    { ...AGAINST_RIICHI, calls: createCalls(['skippedTurn', 'ownKan'], 8) },
    locateText('calls.replacementDrawn'),
    { runSteps: openCallsSheet },
  ),
  'calculator-calls-limit': createScene(
    '/',
    { calls: MOST_CALLS },
    locateText('calls.callLimit', { max: 16 }),
    { runSteps: openCallsSheet },
  ),

  'push-fold-push': createScene('/push-fold', AGAINST_RIICHI, locateMargin('push')),
  'push-fold-fold': createScene('/push-fold', UNDER_THREAT, locateMargin('fold')),
  'push-fold-in-riichi': createScene(
    '/push-fold',
    { ...AGAINST_RIICHI, riichi: { discardCount: null } },
    locateText('pushFold.advice.inRiichi'),
  ),
  'push-fold-iishanten': createScene(
    '/push-fold',
    {
      ...UNDER_THREAT,
      counts: { mode: 'iishanten', acceptanceTileCount: 4 },
      assumptions: { discardClass: 'safe' },
    },
    locateText('pushFold.advice.safeDiscard'),
  ),
  'push-fold-no-tiles': createScene(
    '/push-fold',
    { discardCount: 15, counts: { winningTileCount: 0 } },
    locateText('pushFold.drawPaymentNote'),
  ),
  'push-fold-details': createScene('/push-fold', WITH_SCORES, locateText('pushFold.waitKind'), {
    isDense: true,
    runSteps: (page, t) => tapControl(page, t('pushFold.details')),
  }),
  'push-fold-info': createScene('/push-fold', AGAINST_RIICHI, locateText('pushFoldInfo.intro'), {
    runSteps: (page, t) => tapControl(page, t('pushFoldInfo.title')),
  }),

  'trend-push': createScene(
    '/trend',
    { ...AGAINST_RIICHI, discardCount: 6, counts: {} },
    locateText('trend.rule'),
  ),
  'trend-fold': createScene(
    '/trend',
    { ...UNDER_THREAT, counts: { winningTileCount: 1 } },
    locateText('trend.foldNow'),
  ),
  'trend-iishanten-hand': createScene('/trend', IISHANTEN_TABLE, locateText('calculator.fromHand')),
  'trend-target': createScene(
    '/trend',
    { discardCount: 6, counts: { mode: 'target' } },
    locateText('trend.lastChance', { discardCount: 16 }),
  ),
  'trend-one-row': createScene('/trend', { discardCount: 17 }, locateText('hints.noDraws')),
  'trend-longest': createScene(
    '/trend',
    { seat: 'east', counts: { winningTileCount: 34 } },
    locateText('trend.pushToEnd'),
    { isDense: true },
  ),
};
