import { screen } from '@testing-library/react-native';

import { emitLayoutEvents } from '@test/support/gestures';
import { renderApp, renderWithInputs } from '@test/support/render-app';
import { createSettingsRecord } from '@test/support/stored-records';

const LEFT_RIICHI = ['riichi', 'normal', 'normal'];

describe('Trend', () => {
  it.each([
    ['Below 20% from discard 16', { discardCount: 9 }],
    ['Already below 20%', { discardCount: 16 }],
    ['Last chance at discard 15', { mode: 'iishanten' }],
    ['No chance left this round', { mode: 'target', targetTileCount: 0 }],
  ])('has the headline "%s"', async (name, inputs) => {
    await renderWithInputs(inputs, '/trend');

    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
  });

  it('is never below a threshold of 0%', async () => {
    await renderApp({ path: '/trend', records: { settings: createSettingsRecord({ foldThreshold: 0 }) } });

    expect(screen.getByRole('header', { name: 'Never below 0%' })).toBeOnTheScreen();
  });

  it('draws the chart once its width is known', async () => {
    await renderWithInputs({ discardCount: 9 }, '/trend');

    await emitLayoutEvents();

    expect(screen.getByText('60%', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('has no chart for one row', async () => {
    await renderWithInputs({ discardCount: 17 }, '/trend');

    expect(screen.queryByLabelText(/^Line chart/)).toBeNull();
  });

  it('shows one chance, without the threshold, outside Tenpai', async () => {
    await renderWithInputs({ mode: 'target', discardCount: 16 }, '/trend');

    expect(screen.getByLabelText('16 discards, Draws left 1, At least 1 3.4%')).toBeOnTheScreen();
  });

  it.each([
    ['pushing stays better to the last discard.', { discardCount: 9 }],
    [
      'pushing stays better through discard 8.',
      { discardCount: 5, winningTileCount: 4, opponents: LEFT_RIICHI, pushFoldInputs: { han: 2 } },
    ],
    [
      'pushing isn’t clearly better than folding now.',
      { discardCount: 9, winningTileCount: 1, opponents: LEFT_RIICHI },
    ],
  ])('says that %s', async (expectedSentence, inputs) => {
    await renderWithInputs(inputs, '/trend');

    expect(screen.getByText(/^In points/)).toHaveTextContent(`In points: ${expectedSentence}`);
  });
});
