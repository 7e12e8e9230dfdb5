import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/support/gestures';
import { renderApp, renderWithInputs } from '@test/support/render-app';

describe('About', () => {
  it('opens from Settings and has the privacy statement', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('About');
    await pressButton('Privacy and fair play');

    expect(screen.getByText(/^The app sends nothing/)).toBeOnTheScreen();
  });

  it.each([
    ['Tenpai', '17 − 10 + (0 − 0)'],
    ['Tenpai', '1 − C(78, 7) / C(82, 7)'],
    ['Tenpai', 'min(82, 7 + round(7 × 0.9))'],
    ['Tenpai', '50.6% − 30.5%'],
    ['Tenpai', '1 − 0.99 × 0.99 × 0.99'],
    ['Iishanten', '1 − C(74, 6) / C(82, 6)'],
    ['Tile target', '1 − Σ C(2, j) × C(80, 7 − j) / C(82, 7), 0 ≤ j < 1'],
  ])('fills in the current numbers for %s: %s', async (modeName, expectedCalculation) => {
    await renderWithInputs({ discardCount: 10 }, '/about');

    await pressButton('The formulas, with your numbers');
    await selectOption(modeName);

    expect(screen.getByText(expectedCalculation)).toBeOnTheScreen();
  });
});
