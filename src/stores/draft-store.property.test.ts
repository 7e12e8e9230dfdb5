import * as fc from 'fast-check';

import { commandSequenceArbitrary } from '@test/support/command-arbitraries';
import { startStores } from '@test/support/memory-storage';

const OPTIONS = { seed: 1, numRuns: 60 };

/** Applies `steps`, and returns the situation before each one that changed it. */
function applySteps(draft, steps) {
  return steps.flatMap((step) => {
    const { situation } = draft;
    return draft.applyCommand(...step) ? [situation] : [];
  });
}

/** Undoes every step, and returns the restored situations, oldest first. */
function undoAllSteps(draft) {
  const situations = [];
  while (draft.canUndo) {
    draft.undo();
    situations.unshift(draft.situation);
  }
  return situations;
}

describe('for any sequence of commands', () => {
  it('undo restores each previous situation', () => {
    fc.assert(
      fc.property(commandSequenceArbitrary, (steps) => {
        const { draft } = startStores();
        const previousSituations = applySteps(draft, steps);

        expect(undoAllSteps(draft)).toEqual(previousSituations);
      }),
      OPTIONS,
    );
  });

  it('a restart restores the situation and its undo history', () => {
    fc.assert(
      fc.property(commandSequenceArbitrary, (steps) => {
        const { draft, storage } = startStores();
        const expectedSituations = [...applySteps(draft, steps), draft.situation];

        const restartedDraft = startStores(storage).draft;
        const { situation } = restartedDraft;

        expect([...undoAllSteps(restartedDraft), situation]).toEqual(expectedSituations);
      }),
      { ...OPTIONS, seed: 2 },
    );
  });

  it('the saved situation is read back equal, with any note', () => {
    fc.assert(
      fc.property(commandSequenceArbitrary, fc.string({ unit: 'binary', maxLength: 500 }), (steps, note) => {
        const { draft, savedSituations, storage } = startStores();
        applySteps(draft, steps);

        savedSituations.addSituation({ name: 'Test A', note }, draft);

        const [savedSituation] = startStores(storage).savedSituations.situations;
        expect(savedSituation).toEqual(expect.objectContaining({ situation: draft.situation, note }));
      }),
      { ...OPTIONS, seed: 3 },
    );
  });
});
