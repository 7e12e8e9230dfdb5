import { autorun } from 'mobx';

import { adviseHand } from '@/domain/advice/advise-hand';
import { setMode } from '@/domain/situation/commands/calculator';
import { selectPlan } from '@/domain/situation/commands/hand-edits';
import { addDoraIndicator } from '@/domain/situation/commands/round';
import { parseTable } from '@test/support/create-situation';
import { createManualScheduler } from '@test/support/manual-scheduler';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { createDraftRecord } from '@test/support/stored-records';

jest.mock('@/domain/advice/advise-hand', () => {
  const module = jest.requireActual('@/domain/advice/advise-hand');
  return { ...module, adviseHand: jest.fn(module.adviseHand) };
});

const SITUATION = parseTable('234m406p345568s11z; turn 9; left riichi');
const DAMA_PLAN = { action: 'dama', discardTile: '5s' };

let stores;
let runAllTasks;

beforeEach(() => {
  const scheduler = createManualScheduler();
  const storage = createMemoryStorage({ draft: createDraftRecord(SITUATION) });
  stores = createTestStores(storage, { scheduleTask: scheduler.scheduleTask });
  runAllTasks = scheduler.runAllTasks;
  const { results, review } = stores;
  autorun(() => [results.handAdvice, results.odds, review.summary]);
  runAllTasks();
  jest.mocked(adviseHand).mockClear();
});

describe('ResultsStore', () => {
  it('has no stale result between an edit and its search', () => {
    stores.draft.applyCommand(addDoraIndicator, '4s');

    const { handAdvice, selectedPlan, odds, trend } = stores.results;
    expect([handAdvice, selectedPlan, odds, trend]).toEqual([null, null, null, null]);
  });

  it('has the odds of manual counts without waiting for the search', () => {
    stores.draft.applyCommand(addDoraIndicator, '4s');
    stores.draft.applyCommand(setMode, 'target');

    expect(stores.results.odds).not.toBeNull();
  });

  it("starts the trend of an entered hand with the hand's verdict", () => {
    const { trend, handAdvice } = stores.results;

    expect(trend.rows[0].verdict).toEqual(handAdvice.verdict);
  });

  it('compares the selected plan with Fold in the verdict', () => {
    stores.draft.applyCommand(selectPlan, DAMA_PLAN);

    const { handAdvice, selectedPlan, verdict } = stores.results;
    const foldPlan = handAdvice.plans.find(({ action }) => action === 'fold');
    expect(verdict.marginPoints).toBe(selectedPlan.expectedPoints - foldPlan.expectedPoints);
  });

  it('searches once for two edits within one frame', () => {
    stores.draft.applyCommand(addDoraIndicator, '4s');
    stores.draft.applyCommand(addDoraIndicator, '1m');
    runAllTasks();

    expect(adviseHand).toHaveBeenCalledTimes(1);
  });

  it('takes the tile count from the selected plan', () => {
    stores.draft.applyCommand(selectPlan, DAMA_PLAN);

    expect(stores.results.modelInputs).toMatchObject({ mode: 'tenpai', tileCount: 4 });
  });

  it.each([
    ['selecting a plan', ({ draft }) => draft.applyCommand(selectPlan, DAMA_PLAN)],
    ['a change of mode', ({ draft }) => draft.applyCommand(setMode, 'target')],
    ['a change of theme', ({ settings }) => settings.updateSettings({ theme: 'dark' })],
    ['a change of the fold threshold', ({ settings }) => settings.updateSettings({ foldThreshold: 30 })],
  ])('does not search again after %s', (_description, applyChange) => {
    applyChange(stores);
    runAllTasks();

    expect(adviseHand).not.toHaveBeenCalled();
  });

  it('searches again after a change of a coefficient', () => {
    stores.settings.setCoefficient('riichi', 'hazard', 0.1);
    runAllTasks();

    expect(adviseHand).toHaveBeenCalledTimes(1);
  });

  it('has the previous advice immediately after an undo', () => {
    const previousAdvice = stores.results.handAdvice;
    stores.draft.playDiscard({ tile: '8s', declaresRiichi: false });
    runAllTasks();

    stores.draft.undo();

    expect(stores.results.handAdvice).toBe(previousAdvice);
  });
});

describe('ReviewStore', () => {
  it('has no summary until the played turn is reviewed', () => {
    stores.draft.playDiscard({ tile: '8s', declaresRiichi: true });

    expect(stores.review.summary).toBeNull();
  });

  it('has no summary while only the earlier of two decisions is reviewed', () => {
    stores.draft.playDiscard({ tile: '8s', declaresRiichi: false });
    runAllTasks();

    stores.draft.playDraw('7z');
    stores.draft.playDiscard({ tile: '7z', declaresRiichi: false });

    expect(stores.review.summary).toBeNull();
  });

  it('does not repeat the search that preceded the discard', () => {
    stores.draft.playDiscard({ tile: '8s', declaresRiichi: true });
    runAllTasks();

    const searchedHandSizes = jest
      .mocked(adviseHand)
      .mock.calls.map(([{ hand }]) => hand.concealedTiles.length);
    expect(searchedHandSizes).toEqual([13]);
  });

  it('does not count a forced discard in riichi as a decision', () => {
    stores.draft.playDiscard({ tile: '8s', declaresRiichi: true });
    stores.draft.playDraw('7z');
    runAllTasks();

    expect(stores.review.summary.decisionCount).toBe(1);
  });
});
