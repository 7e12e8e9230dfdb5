import { screen } from '@testing-library/react-native';

import { createSituation, parseTable } from '@test/support/create-situation';
import { pressButton, selectOption } from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';

describe('About', () => {
  it('opens from Settings and has the privacy statement', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('About');
    await pressButton('Privacy and fair play');

    expect(screen.getByText(/^The app sends nothing/)).toBeOnTheScreen();
  });

  it('shows Net for the current situation in the section on the win rate', async () => {
    await renderWithSituation(createSituation({ discardCount: 10 }), '/about');

    await pressButton('Win rate, and why Net differs');

    expect(screen.getByText('46.9%')).toBeOnTheScreen();
  });

  it('fills in the winning tiles of an entered hand', async () => {
    await renderWithSituation(parseTable('234678m23p23455s; turn 10'), '/about');

    await pressButton('The formulas, with your numbers');

    expect(await screen.findByText('1 − C(74, 7) / C(82, 7)')).toBeOnTheScreen();
  });

  it.each([
    ['Tenpai', '1 − C(78, 7) / C(82, 7)'],
    ['Iishanten', '1 − C(74, 6) / C(82, 6)'],
    ['Tile target', '1 − Σ C(2, j) × C(80, 7 − j) / C(82, 7), 0 ≤ j < 1'],
  ])('fills in the current numbers for %s: %s', async (modeName, expectedCalculation) => {
    await renderWithSituation(createSituation({ discardCount: 10 }), '/about');

    await pressButton('The formulas, with your numbers');
    await selectOption(modeName);

    expect(screen.getByText(expectedCalculation)).toBeOnTheScreen();
  });
});
