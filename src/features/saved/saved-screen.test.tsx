import { screen } from '@testing-library/react-native';

import {
  emitLayoutEvents,
  getStepperValue,
  openSheet,
  openTab,
  performAccessibilityAction,
  pressButton,
  swipeRowLeft,
  typeText,
} from '@test/support/gestures';
import { createHand } from '@test/support/hand-notation';
import { renderApp } from '@test/support/render-app';
import { createSituationRecord, createSituationRecords } from '@test/support/stored-records';

const SITUATION = createSituationRecord({
  inputs: { discardCount: 9, winningTileCount: 6, opponents: ['riichi', 'normal', 'normal'] },
});

function renderSaved(situations = [SITUATION]) {
  return renderApp({ path: '/saved', records: { situations } });
}

async function requestDeletionFromMenu() {
  await openSheet('More actions: Test A');
  await openSheet('Delete');
}

describe('Saved list', () => {
  it('shows the result, verdict, mode and date of a situation', async () => {
    await renderSaved();

    expect(
      screen.getByLabelText(/^Test A, Net 60.0%, Push \+1,800, Tenpai · Jan [89], 2027$/),
    ).toBeOnTheScreen();
  });

  it('shows the hand of a situation', async () => {
    await renderSaved([createSituationRecord({ inputs: { hand: createHand('23m11z') } })]);

    expect(screen.getByLabelText('2 man, 3 man, East, East')).toBeOnTheScreen();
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

    expect(screen.getByRole('button', { name: /^Test B, Net 60.0%/ })).toBeOnTheScreen();
  });

  it('keeps the situation when its deletion is cancelled', async () => {
    await renderSaved();

    await requestDeletionFromMenu();
    await pressButton('Cancel');

    expect(screen.getByText('Test A')).toBeOnTheScreen();
  });

  it('deletes through an accessibility action', async () => {
    const { storage } = await renderSaved();

    await performAccessibilityAction(screen.getByRole('button', { name: /^Test A,/ }), 'delete');
    await emitLayoutEvents();
    await pressButton('Delete');

    expect(storage.getJson('situations')).toEqual([]);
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
    await renderSaved([{ schemaVersion: 2 }]);

    expect(screen.getByText(/newer version \(1\) are kept/)).toBeOnTheScreen();
  });
});
