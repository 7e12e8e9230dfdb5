import { createHand } from '@test/support/hand-notation';
import { createTestStores } from '@test/support/memory-storage';
import { createSituationRecord } from '@test/support/stored-records';

describe('HandEditorStore', () => {
  it('implies no melds for a short hand from the keyboard', () => {
    const { handEditor } = createTestStores();

    handEditor.setHand(createHand('11223m55p'));

    expect(handEditor.missingTileCount).toBe(6);
  });

  it.each([
    ['keeps', '11223m556p', 2],
    ['drops', '11223m5567p', 0],
  ])('%s the implied melds of 7 pasted tiles after an edit to %s', (_verb, notation, expectedCount) => {
    const { handEditor } = createTestStores();
    handEditor.importNotation('11223m55p');

    handEditor.setHand(createHand(notation));

    expect(handEditor.impliedMeldCount).toBe(expectedCount);
  });

  it('refuses notation that makes a fifth copy with the seen tiles', () => {
    const { handEditor } = createTestStores();
    handEditor.setHand(createHand('9s', { seen: '11m' }));

    expect(handEditor.importNotation('111m')).toEqual({ code: 'fifthCopy', tile: '1m' });
  });

  it('selects the best option again after an edit', () => {
    const { handEditor } = createTestStores();
    handEditor.importNotation('234m406p3456777s1z');
    handEditor.selectOption(handEditor.options[1]);

    handEditor.importNotation('234m406p3456777s2z');

    expect(handEditor.selectedOption.discardTile).toBe('2z');
  });

  it('holds the hand of a loaded situation', () => {
    const { calculator, handEditor } = createTestStores();
    const hand = createHand('234m406p3456777s1z');

    calculator.loadSituation(createSituationRecord({ inputs: { hand } }));

    expect(handEditor.hand).toEqual(hand);
  });

  it('cannot undo past a reset', () => {
    const { calculator, handEditor } = createTestStores();
    handEditor.importNotation('1m');
    handEditor.importNotation('2m');

    calculator.resetInputs();

    expect(handEditor.canUndo).toBe(false);
  });
});
