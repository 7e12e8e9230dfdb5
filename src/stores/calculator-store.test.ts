import { DEFAULT_INPUTS } from '@/domain/situation/situation-inputs';
import { createMemoryStorage, createTestStores } from '@test/support/memory-storage';
import { createDraftRecord, createSituationRecord } from '@test/support/stored-records';

function createCalculator(inputOverrides) {
  return createTestStores(createMemoryStorage({ draft: createDraftRecord(inputOverrides) })).calculator;
}

describe('the draft', () => {
  it.each([
    ['truncated', '{"schemaVersion":1,'],
    ['out of range', JSON.stringify(createDraftRecord({ requiredTileCount: 5 }))],
    [
      'of a newer schemaVersion',
      JSON.stringify(createDraftRecord({ discardCount: 3 }, { schemaVersion: 2 })),
    ],
  ])('is backed up and replaced by the defaults when it is %s', (_description, text) => {
    const storage = createMemoryStorage({ draft: text });

    const { calculator, errors } = createTestStores(storage);

    expect(calculator.inputs).toEqual(DEFAULT_INPUTS);
    expect(errors.pendingCodes).toEqual(['invalidDraft']);
    expect(storage.getBackupTexts()).toEqual([text]);
  });

  it('accepts input and warns once while writes fail', () => {
    const storage = createMemoryStorage();
    const { calculator, errors } = createTestStores(storage);
    storage.failingKeys.add('draft');

    calculator.setDiscardCount(1);
    calculator.setDiscardCount(2);

    expect(calculator.inputs.discardCount).toBe(2);
    expect(errors.pendingCodes).toEqual(['draftWriteFailed']);
  });
});

describe('during a tile count conflict', () => {
  it('accepts a lower tile count', () => {
    const calculator = createCalculator({ winningTileCount: 10, unseenOverride: 5 });

    calculator.setTileCount(9);

    expect(calculator.tileCount).toBe(9);
  });

  it('accepts more unseen tiles', () => {
    const calculator = createCalculator({ winningTileCount: 10, unseenOverride: 5 });

    calculator.setUnseenTileCount(6);

    expect(calculator.unseenTileCount).toBe(6);
  });
});

describe('undo', () => {
  it('returns to the inputs from before a double reset', () => {
    const calculator = createCalculator({ discardCount: 9 });

    calculator.resetInputs();
    calculator.resetInputs();
    calculator.undoReplacement();

    expect(calculator.inputs.discardCount).toBe(9);
  });

  it('ends with the next input change', () => {
    const calculator = createCalculator({});

    calculator.loadSituation(createSituationRecord());
    calculator.setDiscardCount(1);

    expect(calculator.undoEntry).toBeNull();
  });
});
