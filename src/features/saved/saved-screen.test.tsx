import { screen } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import {
  doubleTap,
  emitLayoutEvents,
  finishAnimations,
  getStepperValue,
  openSheet,
  openTab,
  performAccessibilityAction,
  pressButton,
  swipeRowLeft,
  typeText,
} from '@test/support/gestures';
import { renderApp } from '@test/support/render-app';
import { createSituationRecord, createSituationRecords } from '@test/support/stored-records';

const SITUATION = createSituationRecord({
  situation: { discardCount: 9, counts: { winningTileCount: 6 }, opponents: { left: { state: 'riichi' } } },
});
const HAND_SITUATION = createSituationRecord({
  id: 'hand',
  name: 'Test B',
  situation: parseTable('23m11z [123p] [456p] [777z]'),
});

function renderSaved(situations = [SITUATION]) {
  return renderApp({ path: '/saved', records: { situations } });
}

async function requestDeletionFromMenu() {
  await openSheet('More actions: Test A');
  await openSheet('Delete');
}

describe('Saved list', () => {
  it('shows both rates, the verdict, mode and date of a situation', async () => {
    await renderSaved();

    expect(
      screen.getByLabelText(
        /^Test A, Win rate \d\d\.\d%, Net 60.0%, Push by [\d,]+, Tenpai · Jan [89], 2027$/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows the hand of a situation', async () => {
    await renderSaved([HAND_SITUATION]);

    expect(screen.getByLabelText(/^2 man, 3 man, East, East, 1 pin/)).toBeOnTheScreen();
  });

  it.each([
    ['both payments of a winning hand', '234678m45p23455s+3p', /^Test A, Tsumo 2,700, Ron 2,000, Complete/],
    ['no ron for a furiten win', '234678m45p23455s+3p; discards 6p', /^Test A, Tsumo 2,700, Complete/],
    ['the win rate of a complete hand without a yaku', '234m789p99s [123s] [456p]', /^Test A, Win rate 0.0%/],
  ])('shows %s', async (_name, table, expectedLabel) => {
    await renderSaved([createSituationRecord({ situation: parseTable(table) })]);
    await finishAnimations();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('fills in the rates of a hand', async () => {
    await renderSaved([HAND_SITUATION]);
    await finishAnimations();

    expect(screen.getByLabelText(/^Test B, Win rate [\d.]+%, Net [\d.]+%/)).toBeOnTheScreen();
  });

  it('labels the rate of an Iishanten row as the tenpai chance', async () => {
    await renderSaved([createSituationRecord({ situation: { counts: { mode: 'iishanten' } } })]);

    expect(screen.getByText('Tenpai chance')).toBeOnTheScreen();
  });

  it('opens a hand on the Hand tab', async () => {
    await renderSaved([HAND_SITUATION]);

    await pressButton(/^Test B,/);

    expect(screen.getByTestId('tile-keyboard')).toBeOnTheScreen();
  });

  it('does not edit the loaded situation with the second tap of a double tap', async () => {
    await renderSaved();

    await doubleTap(
      () => screen.getByRole('button', { name: /^Test A,/ }),
      () => screen.getByRole('button', { name: 'Increase My discards' }),
    );

    expect(getStepperValue('My discards')).toBe(9);
  });

  it('loads a pressed row after a cancelled swipe', async () => {
    await renderSaved();

    await swipeRowLeft('situation-1', { isCancelled: true });
    await pressButton(/^Test A,/);

    expect(getStepperValue('My discards')).toBe(9);
  });

  it('renders only the first rows of a long list', async () => {
    await renderSaved(createSituationRecords(500));

    expect(screen.getAllByText(/^Situation \d+$/).length).toBeLessThan(30);
  });

  it('loads the inputs of a pressed row', async () => {
    await renderSaved();

    await pressButton(/^Test A,/);

    expect(getStepperValue('My discards')).toBe(9);
  });

  it('shows the name of a loaded situation on the calculator', async () => {
    await renderSaved();

    await pressButton(/^Test A,/);

    expect(screen.getByText('Test A')).toBeOnTheScreen();
  });

  it('offers Undo after loading', async () => {
    await renderSaved();

    await pressButton(/^Test A,/);
    await pressButton('Undo');

    expect(getStepperValue('My discards')).toBe(0);
  });

  it('ignores a press on a swiped row', async () => {
    await renderSaved();

    await swipeRowLeft('situation-1');
    await pressButton(/^Test A,/);

    expect(screen.getByRole('header', { name: 'Saved' })).toBeOnTheScreen();
  });

  it('renames from the row menu', async () => {
    await renderSaved();

    await openSheet('More actions: Test A');
    await pressButton('Edit name and note');
    await typeText('Name', 'Test B');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Test B, .*Net 60.0%/ })).toBeOnTheScreen();
  });

  it('keeps the situation when its deletion is cancelled', async () => {
    await renderSaved();

    await requestDeletionFromMenu();
    await pressButton('Cancel');

    expect(screen.getByText('Test A')).toBeOnTheScreen();
  });

  it('deletes one of two situations through an accessibility action', async () => {
    const { storage } = await renderSaved([SITUATION, HAND_SITUATION]);

    await performAccessibilityAction(screen.getByRole('button', { name: /^Test A,/ }), 'delete');
    await emitLayoutEvents();
    await pressButton('Delete');

    expect(storage.getJson('situations')).toEqual([HAND_SITUATION]);
  });

  it('detaches a deleted situation from the calculator', async () => {
    await renderSaved();
    await pressButton(/^Test A,/);
    await openTab('Saved');

    await requestDeletionFromMenu();
    await pressButton('Delete');
    await pressButton('Open calculator');

    expect(screen.queryByText('Test A')).toBeNull();
  });

  it('shows one toast for several corrupt records', async () => {
    await renderSaved([null, SITUATION, { id: 5 }]);

    expect(screen.getAllByText('Some saved situations couldn’t be read and were left out.')).toHaveLength(1);
  });

  it('lists a valid record among corrupt ones', async () => {
    await renderSaved([null, SITUATION, { id: 5 }]);

    expect(screen.getByText('Test A')).toBeOnTheScreen();
  });

  it('says that records of a newer version are kept', async () => {
    await renderSaved([{ schemaVersion: 3 }]);

    expect(screen.getByText(/newer version \(1\) are kept/)).toBeOnTheScreen();
  });
});
