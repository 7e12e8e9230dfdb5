import { fireEvent, screen } from '@testing-library/react-native';

import { createCalls } from '@test/support/create-situation';
import {
  doubleTap,
  emitLayoutEvents,
  finishAnimations,
  openSheet,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';

async function openLeftOpponentSheet() {
  await fireEvent(screen.getByRole('button', { name: /^Left/ }), 'longPress');
  await finishAnimations();
  await emitLayoutEvents();
}

function listUndoButtons() {
  return screen.getAllByLabelText(/^Undo: /);
}

describe('Calls sheet', () => {
  it('keeps its calls when it closes', async () => {
    await renderApp();

    await openSheet('Calls: No calls');
    await pressButton('My kan');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Calls: +1 / −0 · 1 kan' })).toBeOnTheScreen();
  });

  it('removes one call on a double tap of its Undo', async () => {
    await renderWithSituation({ calls: createCalls(['skippedTurn', 'ownKan', 'opponentKan']) });
    await openSheet(/^Calls:/);

    await doubleTap(() => listUndoButtons()[0]);

    expect(listUndoButtons().map(({ props }) => props.accessibilityLabel)).toEqual([
      'Undo: My kan',
      'Undo: Opponent kan',
    ]);
  });

  it('gives no draw at discard 17 for a kan whose replacement was drawn at discard 8', async () => {
    await renderWithSituation({ discardCount: 8, calls: createCalls(['ownKan'], 8) });

    await pressButton('17 discards');
    await openSheet('Calls: +0 / −0 · 1 kan');

    expect(screen.getByText('Replacement drawn, −1 wall')).toBeOnTheScreen();
    expect(screen.getByText('0 draws left')).toBeOnTheScreen();
  });

  it.each([
    [4, 'opponentKan', 'My kan', 'A round has at most 4 kans.'],
    [
      16,
      'skippedTurn',
      'Call gave me an extra turn',
      'You can enter up to 16 calls. Undo one to add another.',
    ],
  ])('after %i calls of %s, disables "%s" with the reason', async (callCount, kind, name, expectedReason) => {
    await renderWithSituation({ calls: createCalls(Array(callCount).fill(kind)) });

    await openSheet(/^Calls:/);

    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('Opponent sheet', () => {
  it('opens through an accessibility action', async () => {
    await renderApp();

    await performAccessibilityAction(screen.getByRole('button', { name: 'Left: Normal' }), 'longpress');
    await emitLayoutEvents();

    expect(screen.getByRole('header', { name: 'Left opponent' })).toBeOnTheScreen();
  });

  it('shows the coefficients of the selected state', async () => {
    await renderApp();

    await openLeftOpponentSheet();
    await selectOption('Riichi');

    expect(screen.getAllByText(/%$/).map((text) => text.props.children)).toEqual(['6.0%', '50.0%', '8.0%']);
  });

  it('says that marking Left as the dealer adds a draw', async () => {
    await renderApp();
    await openLeftOpponentSheet();

    await pressButton('This player is the dealer', 'switch');

    expect(screen.getByText('That makes you South · you get one more draw')).toBeOnTheScreen();
    expect(screen.getByText('18 draws left')).toBeOnTheScreen();
  });

  it('returns to an unknown seat when the dealer mark is removed', async () => {
    await renderWithSituation({ seat: 'south' });
    await openLeftOpponentSheet();

    await pressButton('This player is the dealer', 'switch');
    await pressButton('Done');

    expect(screen.getAllByLabelText(/^(Left|Across|Right): Normal$/)).toHaveLength(3);
  });
});
