import { fireEvent, screen } from '@testing-library/react-native';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { spy } from 'mobx';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  advanceTime,
  getStepperValue,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '@test/support/gestures';
import { renderApp, renderWithInputs, restartApp } from '@test/support/render-app';
import { createSettingsRecord } from '@test/support/stored-records';

describe('result card', () => {
  it('is a placeholder until the first Calculate', async () => {
    await renderApp();

    await pressButton('9 discards');

    expect(screen.getByLabelText('Net win rate: –')).toBeOnTheScreen();
  });

  it('answers 9 discards, 6 winning tiles and a left riichi in 5 taps', async () => {
    await renderApp();

    await pressButton('9 discards');
    await pressButton('Increase Winning tiles');
    await pressButton('Increase Winning tiles');
    await pressButton('Left: Normal');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Net win rate: 60.0%')).toBeOnTheScreen();
  });

  it('shows the same result after a restart', async () => {
    const { storage } = await renderApp();
    await pressButton('10 discards');
    await pressButton('Calculate');

    await restartApp(storage);

    expect(screen.getByLabelText('Net win rate: 46.9%')).toBeOnTheScreen();
  });

  it.each([
    ['No draws remaining.', { discardCount: 17, winningTileCount: 0 }],
    ['No acceptance tiles left.', { mode: 'iishanten', acceptanceTileCount: 0 }],
    ['Too few draws to reach tenpai and then win.', { mode: 'iishanten', discardCount: 16 }],
    ['Fewer copies left than you need.', { mode: 'target', requiredTileCount: 3 }],
    ['Fewer draws left than the tiles you need.', { mode: 'target', discardCount: 16, requiredTileCount: 2 }],
    ['Possible, but below 0.05%.', { mode: 'target', targetTileCount: 4, requiredTileCount: 4 }],
  ])('explains 0.0%% with "%s"', async (expectedHint, inputs) => {
    await renderWithInputs(inputs);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('announces only the settled result after several inputs', async () => {
    await renderWithInputs({});

    await pressButton('9 discards');
    await pressButton('10 discards');
    await advanceTime(1000);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [expect.stringContaining('Net win rate: 46.9%')],
    ]);
  });

  it('announces the result when Calculate is pressed again', async () => {
    await renderWithInputs({ discardCount: 10 });

    await pressButton('Calculate');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('46.9%'));
  });
});

describe('steppers', () => {
  it('repeats while held and stops on release', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'Increase My discards' });

    await fireEvent(button, 'longPress');
    await advanceTime(90);
    await advanceTime(90);
    await fireEvent(button, 'pressOut');
    await advanceTime(1000);

    expect(getStepperValue('My discards')).toBe(2);
  });

  it('steps through an accessibility action', async () => {
    await renderApp();

    await performAccessibilityAction(screen.getByRole('adjustable', { name: 'Winning tiles' }), 'decrement');

    expect(getStepperValue('Winning tiles')).toBe(3);
  });

  it('stops at 34 winning tiles', async () => {
    await renderWithInputs({ winningTileCount: 34 });

    expect(screen.getByRole('button', { name: 'Increase Winning tiles' })).toBeDisabled();
  });

  it('keeps a separate tile count for each mode', async () => {
    await renderWithInputs({ mode: 'iishanten' });

    await pressButton('Increase Acceptance tiles');
    await selectOption('Tenpai');

    expect(getStepperValue('Winning tiles')).toBe(4);
  });

  it('returns the unseen tiles to Auto through the Manual tag', async () => {
    await renderApp();

    await pressButton('Decrease Unseen tiles');
    await pressButton(/^Manual/);

    expect(getStepperValue('Unseen tiles')).toBe(122);
  });

  it('refuses a tile count above the unseen tiles, with the reason', async () => {
    await renderWithInputs({ unseenOverride: 4 });

    await pressButton('Increase Winning tiles');

    expect(getStepperValue('Winning tiles')).toBe(4);
    expect(screen.getByRole('alert')).toHaveTextContent('Can’t be more than the unseen tiles (4).');
  });

  it('refuses fewer unseen tiles than the tile count, with the reason', async () => {
    await renderWithInputs({ unseenOverride: 4 });

    await pressButton('Decrease Unseen tiles');

    expect(getStepperValue('Unseen tiles')).toBe(4);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Unseen tiles can’t be fewer/);
  });

  it('re-renders only the stepper and the result values on a tap', async () => {
    await renderWithInputs({});
    const reactionNames = new Set();
    const stopSpying = spy((event) => reactionNames.add(event.name));

    await pressButton('Increase Winning tiles');
    stopSpying();

    expect([...reactionNames].filter((name) => /^observer/.test(name)).sort()).toEqual([
      'observerResultAnnouncer',
      'observerResultBar',
      'observerResultFooter',
      'observerResultHeadline',
      'observerResultStats',
      'observerTileCountStepper',
    ]);
  });
});

describe('a discard count that leaves fewer unseen tiles than the tile count', () => {
  beforeEach(async () => {
    await renderWithInputs({ mode: 'iishanten', acceptanceTileCount: 70 });
    await pressButton('16 discards');
  });

  it('replaces the numbers with the reason', () => {
    expect(screen.getByText('You’re waiting for 70 tiles, with only 58 unseen.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tenpai chance/)).toBeNull();
  });

  it.each(['Save', 'Trend'])('disables %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('table controls', () => {
  it('gives the dealer 18 draws', async () => {
    await renderApp();

    await selectOption('Dealer');

    expect(screen.getByLabelText('Draws left: 18')).toBeOnTheScreen();
  });

  it('cycles an opponent through the four states', async () => {
    await renderApp();

    await pressButton('Right: Normal');
    await pressButton('Right: Riichi');
    await pressButton('Right: Suspected tenpai');
    await pressButton('Right: Folded');

    expect(screen.getByRole('button', { name: 'Right: Normal' })).toBeOnTheScreen();
  });
});

describe('reset', () => {
  beforeEach(async () => {
    await renderWithInputs({ discardCount: 10 });
    await pressButton('Reset');
  });

  it('shows the live result of the default inputs', () => {
    expect(screen.getByLabelText('Tsumo: 45.6%')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect(getStepperValue('My discards')).toBe(10);
  });
});

describe('haptics', () => {
  const { hapticFunction, expectedArguments } = Platform.select({
    ios: { hapticFunction: selectionAsync, expectedArguments: [] },
    android: { hapticFunction: performAndroidHapticsAsync, expectedArguments: [AndroidHaptics.Clock_Tick] },
  });

  it('uses the call that needs no permission', async () => {
    await renderApp();

    await pressButton('Calculate');

    expect(hapticFunction.mock.calls).toEqual([expectedArguments]);
  });

  it('plays nothing when the setting is off', async () => {
    await renderApp({ records: { settings: createSettingsRecord({ haptics: false }) } });

    await pressButton('Calculate');

    expect(hapticFunction).not.toHaveBeenCalled();
  });
});
