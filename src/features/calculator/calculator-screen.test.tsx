import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { COLOR_SCHEMES } from '@/ui/theme/theme';
import { advanceTime, doubleTap, getStepperValue, pressButton } from '@test/support/gestures';
import { renderApp, renderWithSituation, restartApp } from '@test/support/render-app';

function getWinPercent() {
  return parseFloat(screen.getByLabelText(/^Win rate if you push:/).props.accessibilityLabel.split(': ')[1]);
}

describe('result card', () => {
  it('has placeholders until the first Calculate', async () => {
    await renderApp();

    await pressButton('9 discards');

    expect(screen.getByLabelText('Win rate if you push: –')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net: –')).toBeOnTheScreen();
  });

  it('leads with a win rate near 40%, not Net, after 5 taps for 6 tiles against a riichi', async () => {
    await renderApp();

    await pressButton('9 discards');
    await pressButton('Increase Winning tiles');
    await pressButton('Increase Winning tiles');
    await pressButton('Left: Normal');
    await pressButton('Calculate');

    expect(Math.abs(getWinPercent() - 40)).toBeLessThan(4);
    expect(screen.getByLabelText('Net: 60.0%')).toBeOnTheScreen();
  });

  it('states what its verdict assumes', async () => {
    await renderWithSituation({ discardCount: 9, counts: { winningTileCount: 6 } });

    expect(screen.getByText(/^Push by [\d,]+$/)).toBeOnTheScreen();
    expect(screen.getByText('Assumes 3,900 · no suji')).toBeOnTheScreen();
  });

  it('colors the risk of this tile red, and not the average, on the last discard', async () => {
    await renderWithSituation({ discardCount: 17 });
    const red = { color: COLOR_SCHEMES.light.resultDanger };

    expect(within(screen.getByText(/^This tile deals in/)).getByText(/^[\d.]+%$/)).toHaveStyle(red);
    expect(within(screen.getByLabelText('Avg. deal-in: 3.0%')).getByText('3.0%')).not.toHaveStyle(red);
  });

  it('says that only a ron remains after the last draw', async () => {
    await renderWithSituation({ discardCount: 17 });

    expect(screen.getByText('No draws remaining.')).toBeOnTheScreen();
    expect(screen.getByText('Ron only.')).toBeOnTheScreen();
  });

  it('shows the same result after a restart', async () => {
    const { storage } = await renderApp();
    await pressButton('10 discards');
    await pressButton('Calculate');

    await restartApp(storage);

    expect(screen.getByLabelText('Net: 46.9%')).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  const IISHANTEN = { discardCount: 3, counts: { mode: 'iishanten' } };
  const EXPECTED_CALLS = [[expect.stringContaining('Tenpai chance if the round lasts: 64.7%')]];

  it('speak only the settled result after several inputs', async () => {
    await renderWithSituation({ ...IISHANTEN, discardCount: 1 });

    await pressButton('2 discards');
    await pressButton('3 discards');
    await advanceTime(1000);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(EXPECTED_CALLS);
  });

  it('repeat the result when Calculate is pressed again', async () => {
    await renderWithSituation(IISHANTEN);

    await pressButton('Calculate');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(EXPECTED_CALLS);
  });
});

describe('a discard count that leaves fewer unseen tiles than the tile count', () => {
  beforeEach(async () => {
    await renderWithSituation({ counts: { mode: 'iishanten', acceptanceTileCount: 70 } });
    await pressButton('16 discards');
  });

  it('replaces the numbers with the reason', () => {
    expect(screen.getByText('You’re waiting for 70 tiles, with only 58 unseen.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tenpai chance/)).toBeNull();
  });

  it('disables Save and Trend', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Trend' })).toBeDisabled();
  });
});

describe('Reset', () => {
  beforeEach(() => renderWithSituation({ discardCount: 10 }));

  it('shows the result of the default inputs', async () => {
    await pressButton('Reset');

    expect(screen.getByLabelText('Tsumo: 45.6%')).toBeOnTheScreen();
  });

  it('can be undone after a double tap', async () => {
    await doubleTap(() => screen.getByRole('button', { name: 'Reset' }));

    await pressButton('Undo');

    expect(getStepperValue('My discards')).toBe(10);
  });
});
