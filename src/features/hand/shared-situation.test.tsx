import { getStringAsync } from 'expo-clipboard';

import {
  finishAnimations,
  getStepperValue,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '@test/support/gestures';
import { getPlanCardLabel, renderHandTab, selectMenuItem } from '@test/support/hand-tab';
import { renderWithSituation } from '@test/support/render-app';

/** Waits on four 4 pin. */
const TENPAI = '234678m35p23455s; turn 9; left riichi';

/** Saves from the Hand tab, resets the situation, loads the record and returns to the Hand tab. */
async function saveAndLoad() {
  await pressButton('Save');
  await typeText('Name', 'Test A');
  await pressButton('Save');
  await openTab('Calculator');
  await pressButton('Reset');
  await openTab('Saved');
  await pressButton(/^Test A,/);
  await openTab('Hand');
  await finishAnimations();
}

describe('the Calculator', () => {
  it('follows an edit on the Hand tab', async () => {
    await renderHandTab(TENPAI);

    await pressButton('Edit');
    await selectOption('Seen');
    await pressButton('4 pin');
    await openTab('Calculator');

    expect(getStepperValue('Winning tiles')).toBe(3);
  });

  it('counts the discards and the kan of a pasted table', async () => {
    await renderHandTab();
    jest
      .mocked(getStringAsync)
      .mockResolvedValue('234678m35p55s (2222s); discards 11223344z; seen 111999m111999p111999s555666z');

    await selectMenuItem('Paste');
    await openTab('Calculator');

    // 122 − 4 × 8 discards − 4 × 1 kan
    expect(getStepperValue('Unseen tiles')).toBe(86);
  });

  it('keeps the inputs of Push or fold when a hand is entered', async () => {
    const assumptions = { isFuriten: true, discardClass: 'suji19' };
    const { stores } = await renderWithSituation({ discardCount: 9, assumptions }, '/hand');
    jest.mocked(getStringAsync).mockResolvedValue('234678m357p23455s');

    await selectMenuItem('Paste');

    expect(stores.draft.situation).toMatchObject({ source: 'hand', assumptions });
  });
});

describe('a saved situation', () => {
  it('has the selected plan', async () => {
    await renderHandTab('234m406p345568s11z; turn 9; left riichi');
    await pressButton(/more plans?$/);
    await pressButton(/^Dama, Discard 5 sou/);

    await saveAndLoad();

    expect(getPlanCardLabel()).toMatch(/^Dama, Discard 5 sou/);
  });

  it('has the edited tiles', async () => {
    const { getHandNotation } = await renderHandTab(TENPAI);
    await pressButton('Remove 3 pin');
    await pressButton('6 pin');

    await saveAndLoad();

    expect(getHandNotation()).toBe('234678m56p23455s');
  });

  it('has no hand after Clear', async () => {
    const { draft } = await renderHandTab(TENPAI);
    await selectMenuItem('Clear all tiles');

    await saveAndLoad();

    expect(draft.situation).toMatchObject({
      hand: { concealedTiles: [] },
      opponents: { left: { state: 'riichi' } },
    });
  });
});
