import { fireEvent, screen } from '@testing-library/react-native';

import {
  getStepperValue,
  openSheet,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '@test/support/gestures';
import { renderApp, renderWithSituation, restartApp } from '@test/support/render-app';
import { createSituationRecord } from '@test/support/stored-records';

describe('fold threshold', () => {
  it('applies to Trend at once', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('Increase Fold threshold');
    await openTab('Calculator');
    await pressButton('Trend');

    expect(screen.getByText('Net is below 21% from discard 16')).toBeOnTheScreen();
  });

  it('is kept across a restart', async () => {
    const { storage } = await renderApp({ path: '/settings' });
    await pressButton('Decrease Fold threshold');

    await restartApp(storage, '/settings');

    expect(getStepperValue('Fold threshold')).toBe(19);
  });

  it('stays unchanged, with a message, when the write fails', async () => {
    const { storage } = await renderApp({ path: '/settings' });
    storage.failingKeys.add('settings');

    await pressButton('Increase Fold threshold');

    expect(getStepperValue('Fold threshold')).toBe(20);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});

describe('coefficient table', () => {
  it('applies a typed value to the calculator at once', async () => {
    await renderWithSituation({});
    await openTab('Settings');

    await selectOption('Normal, Deal-in: 1.0%');
    await typeText('Deal-in (%)', '１０，０');
    await openTab('Calculator');

    expect(screen.getByLabelText('Avg. deal-in: 27.1%')).toBeOnTheScreen();
  });

  it('applies a typed value to the Saved list at once', async () => {
    await renderApp({
      path: '/saved',
      records: { situations: [createSituationRecord({ situation: { discardCount: 10 } })] },
    });
    await openTab('Settings');

    await selectOption('Normal, Hazard: 1.0%');
    await typeText('Hazard (%)', '0');
    await openTab('Saved');

    expect(screen.getByLabelText(/^Test A, .*Net 50.6%/)).toBeOnTheScreen();
  });

  it('steps by 0.1', async () => {
    await renderApp({ path: '/settings' });

    await selectOption('Riichi, Hazard: 6.0%');
    await pressButton('Increase Hazard (%)');

    expect(screen.getByRole('radio', { name: 'Riichi, Hazard: 6.1%' })).toBeOnTheScreen();
  });

  it('keeps the earlier value, not a typed prefix, when the text becomes invalid', async () => {
    const { storage } = await renderApp({ path: '/settings' });

    await selectOption('Riichi, Hazard: 6.0%');
    await typeText('Hazard (%)', '15');
    await typeText('Hazard (%)', '150');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0 to 100.');
    expect(storage.getJson('settings').coefficients.riichi.hazard).toBe(0.06);
  });

  it('keeps the last committed value when the field is emptied', async () => {
    await renderApp({ path: '/settings' });
    await selectOption('Riichi, Hazard: 6.0%');
    await typeText('Hazard (%)', '12');
    await fireEvent(screen.getByLabelText('Hazard (%)'), 'blur');

    await typeText('Hazard (%)', '1');
    await typeText('Hazard (%)', '');

    expect(screen.getByRole('radio', { name: 'Riichi, Hazard: 12.0%' })).toBeOnTheScreen();
  });

  it('restores the defaults after confirmation', async () => {
    await renderApp({ path: '/settings' });
    await selectOption('Riichi, Hazard: 6.0%');
    await typeText('Hazard (%)', '9');

    await openSheet('Restore defaults');
    await pressButton('Restore defaults');

    expect(screen.getByRole('radio', { name: 'Riichi, Hazard: 6.0%' })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it.each([
    ['日本語', '設定'],
    ['简体中文', '设置'],
    ['繁體中文', '設定'],
    ['한국어', '설정'],
  ])('switches to %s without a restart', async (languageName, expectedTitle) => {
    await renderApp({ path: '/settings' });

    await selectOption(languageName);

    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('follows the system language by default', async () => {
    await renderApp({ path: '/settings', languageTag: 'ko-KR' });

    expect(screen.getByRole('header', { name: '설정' })).toBeOnTheScreen();
  });

  it('switches to the dark theme', async () => {
    await renderApp({ path: '/settings' });

    await selectOption('Dark');

    expect(screen.getByRole('header', { name: 'Settings' })).toHaveStyle({ color: '#EEF2EC' });
  });

  it('turns the tile labels off', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('Tile labels', 'switch');
    await openTab('Hand');

    expect(screen.queryByText('Wh', { includeHiddenElements: true })).toBeNull();
  });
});
