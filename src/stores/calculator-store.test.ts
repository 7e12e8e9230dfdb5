import { autorun } from 'mobx';

import { parseTable } from '@test/support/create-situation';
import { createManualScheduler } from '@test/support/manual-scheduler';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { createDraftRecord } from '@test/support/stored-records';

const TENPAI_TABLE = parseTable('234m406p345568s11z; turn 9; left riichi');

/** Stores whose search, if `situation` needs one, has finished. */
function createSettledStores(situation, draftOverrides) {
  const { scheduleTask, runAllTasks } = createManualScheduler();
  const storage = createMemoryStorage({ draft: createDraftRecord(situation, draftOverrides) });
  const stores = createTestStores(storage, { scheduleTask });
  autorun(() => stores.results.modelInputs);
  runAllTasks();
  return stores;
}

describe('resultKind', () => {
  it.each([
    ['234m406p345568s11z', 'tenpai'],
    ['234m406p1278s11z5z', 'iishanten'],
    ['2348m2567p3477s1z', 'shanten'],
    ['234678m345p2355s4s', 'win'],
    ['234m789p99s [123s] [456p]', 'tenpai'],
  ])('of %s is %s', (hand, expectedKind) => {
    expect(createSettledStores(parseTable(`${hand}; turn 16`)).calculator.resultKind).toBe(expectedKind);
  });
});

describe('probability', () => {
  it('is null for counts before the first Calculate', () => {
    const { calculator } = createSettledStores({}, { hasCalculated: false });

    calculator.changeTileCount(6);

    expect(calculator.probability).toBeNull();
  });

  it('is the chance of tenpai for Iishanten', () => {
    // Of the two draws left, one must remain for the win.
    const situation = { discardCount: 15, counts: { mode: 'iishanten', acceptanceTileCount: 31 } };

    expect(createSettledStores(situation).calculator.probability).toBe(31 / 62);
  });
});

describe('callSummary', () => {
  it('gains no draw from a kan of an earlier turn', () => {
    const situation = parseTable('turn 9; calls kan 5 kan extra skipped');

    expect(createSettledStores(situation).calculator.callSummary).toEqual({
      gainedDrawCount: 2,
      lostDrawCount: 1,
      kanCount: 2,
    });
  });
});

describe('hint', () => {
  it.each([
    [null, {}],
    ['noDraws', { discardCount: 17, counts: { winningTileCount: 0 } }],
    ['noAcceptanceTiles', { counts: { mode: 'iishanten', acceptanceTileCount: 0 } }],
    ['noDrawAfterTenpai', { discardCount: 16, counts: { mode: 'iishanten' } }],
    ['tooFewCopies', { counts: { mode: 'target', requiredTileCount: 3 } }],
    ['tooFewDraws', { discardCount: 16, counts: { mode: 'target', requiredTileCount: 2 } }],
    ['belowDisplayPrecision', { counts: { mode: 'target', targetTileCount: 4, requiredTileCount: 4 } }],
    ['noYaku', { assumptions: { isOpen: true, hasYaku: false } }],
  ])('is %s for the counts %j', (expectedHint, situation) => {
    expect(createSettledStores(situation).calculator.hint).toBe(expectedHint);
  });

  it.each([
    ['noYaku', '234m78p99s [123s] [456p]; turn 17'],
    ['noDrawAfterTenpai', '2348m2567p3477s1z; turn 16'],
  ])('is %s for the table %s', (expectedHint, table) => {
    expect(createSettledStores(parseTable(table)).calculator.hint).toBe(expectedHint);
  });
});

describe('tags', () => {
  it.each([
    [['noYaku'], { assumptions: { han: 0 } }],
    [['noYaku', 'furiten'], { assumptions: { hasYaku: false, isFuriten: true } }],
    [[], { assumptions: { hasYaku: false }, riichi: { discardCount: null } }],
    [[], { assumptions: { isFuriten: true }, counts: { mode: 'target' } }],
  ])('are %j for the counts %j', (expectedTags, situation) => {
    expect(createSettledStores(situation).calculator.tags).toEqual(expectedTags);
  });
});

describe('tileCountRange', () => {
  it.each([
    [34, {}],
    [39, parseTable('19m19p19s1234567z')],
  ])('ends at %i winning tiles', (expectedMax, situation) => {
    expect(createSettledStores(situation).calculator.tileCountRange.max).toBe(expectedMax);
  });
});

describe('a conflict', () => {
  const CONFLICT = { discardCount: 16, counts: { mode: 'iishanten', acceptanceTileCount: 70 } };

  it.each([
    ['hides the trend and the verdict', false, CONFLICT],
    ['ends when the unseen tiles equal the tile count', true, { ...CONFLICT, discardCount: 13 }],
  ])('%s', (_title, expected, situation) => {
    expect(createSettledStores(situation).calculator).toMatchObject({
      hasTrend: expected,
      hasCountsVerdict: expected,
    });
  });

  it('accepts a lower tile count that is still too high', () => {
    expect(createSettledStores(CONFLICT).calculator.changeTileCount(69)).toBe(true);
  });

  it('accepts a higher unseen count that is still too low', () => {
    expect(createSettledStores(CONFLICT).calculator.changeUnseenTileCount(59)).toBe(true);
  });
});

describe('a linked hand', () => {
  it('gives the tile count of the selected plan', () => {
    const selectedPlan = { action: 'dama', discardTile: '5s' };

    expect(createSettledStores({ ...TENPAI_TABLE, selectedPlan }).calculator.tileCount).toBe(4);
  });

  it('gives the win rate of pushing when Fold is selected', () => {
    const table = parseTable('234m406p12345s11z; turn 9; left riichi');
    const { calculator, results } = createSettledStores({
      ...table,
      selectedPlan: { action: 'fold', discardTile: null },
    });

    expect(results.selectedPlan.action).toBe('fold');
    expect(calculator.probability).toBeGreaterThan(0);
  });

  it('rejects fewer unseen tiles than its waits', () => {
    expect(createSettledStores(TENPAI_TABLE).calculator.changeUnseenTileCount(3)).toBe(false);
  });

  it('keeps its tiles when a change of mode unlinks it', () => {
    const { calculator, draft } = createSettledStores(TENPAI_TABLE);

    calculator.changeMode('iishanten');

    expect(draft.situation).toMatchObject({ source: 'counts', hand: TENPAI_TABLE.hand });
  });

  it.each([
    ['234678m345p2355s4s', { mode: 'tenpai', winningTileCount: 7 }],
    ['2348m2567p3477s1z', { mode: 'target', targetTileCount: 7 }],
  ])('of %s continues as %j when a tile count unlinks it', (hand, expectedCounts) => {
    const { calculator, draft } = createSettledStores(parseTable(`${hand}; turn 16`));

    calculator.changeTileCount(7);

    expect(draft.situation.counts).toMatchObject(expectedCounts);
  });

  it('needs no Calculate, also after it is unlinked', () => {
    const { calculator } = createSettledStores(TENPAI_TABLE, { hasCalculated: false });

    calculator.changeTileCount(2);

    expect(calculator.probability).toBeGreaterThan(0);
  });
});
