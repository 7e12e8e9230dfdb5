import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createCall } from '@test/support/create-inputs';
import {
  emitLayoutEvents,
  finishAnimations,
  getStepperValue,
  openSheet,
  performAccessibilityAction,
  pressButton,
  selectOption,
  setStepper,
} from '@test/support/gestures';
import { renderApp, renderWithInputs } from '@test/support/render-app';

async function openLeftOpponentSheet() {
  await fireEvent(screen.getByRole('button', { name: /^Left/ }), 'longPress');
  await finishAnimations();
  await emitLayoutEvents();
}

describe('a sheet', () => {
  it('reopens after it was closed', async () => {
    await renderApp();

    await setStepper('My discards', 5);
    await setStepper('My discards', 12);

    expect(getStepperValue('My discards')).toBe(12);
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderApp();

    await openSheet('Calls: No calls');

    expect(screen.queryByRole('button', { name: 'Calculate' })).toBeNull();
  });

  it('closes on the hardware Back button', async () => {
    await renderApp();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet('Calls: No calls');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(() => handleBackPress());
    await finishAnimations();

    expect(screen.queryByRole('header', { name: 'Calls' })).toBeNull();
  });
});

describe('Calls sheet', () => {
  it('keeps its calls when it closes', async () => {
    await renderApp();

    await openSheet('Calls: No calls');
    await pressButton('My kan');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Calls: +1 / −0 · 1 kan' })).toBeOnTheScreen();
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
    await renderWithInputs({ calls: Array(callCount).fill(kind).map(createCall) });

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

  it('gives the 18 draws of South when the left opponent is the dealer', async () => {
    await renderApp();

    await openLeftOpponentSheet();
    await pressButton('Mark as the dealer');
    await pressButton('Done');

    expect(screen.getByLabelText('Draws left: 18')).toBeOnTheScreen();
  });
});
