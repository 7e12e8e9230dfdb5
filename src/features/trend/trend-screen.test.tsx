import { screen } from '@testing-library/react-native';

import { COLOR_SCHEMES } from '@/ui/theme/theme';
import { parseTable } from '@test/support/create-situation';
import { emitLayoutEvents, finishAnimations, pressButton } from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';
import { createDraftRecord, createSettingsRecord } from '@test/support/stored-records';

const RIICHI = { state: 'riichi' };
const WEAK_HAND = {
  discardCount: 12,
  counts: { mode: 'iishanten', acceptanceTileCount: 1 },
  opponents: { left: RIICHI },
};

describe('verdict', () => {
  it.each([
    ['Push to the last discard', 'resultAccent', { discardCount: 9 }],
    [
      /^Push through discard \d+$/,
      'resultAccent',
      { discardCount: 5, counts: { mode: 'iishanten', acceptanceTileCount: 16 } },
    ],
    ['Folding is better now', 'resultDanger', WEAK_HAND],
    ['Pushing isn’t clearly better', 'resultMuted', { ...WEAK_HAND, assumptions: { discardClass: 'safe' } }],
    ['In riichi', 'resultMuted', { discardCount: 9, riichi: { discardCount: null } }],
  ])('has the headline %s in the color %s', async (name, expectedColor, situation) => {
    await renderWithSituation(situation, '/trend');

    expect(screen.getByRole('header', { name })).toHaveStyle({ color: COLOR_SCHEMES.light[expectedColor] });
  });
});

describe('fold threshold', () => {
  it.each([
    ['Net is below 20% from discard 16', 20, { discardCount: 9 }],
    ['Net is never below 0%', 0, { discardCount: 9 }],
    [
      'Net is already below 35%; it recovers, then stays below from discard 10',
      35,
      { discardCount: 3, counts: { winningTileCount: 3 }, opponents: { left: RIICHI, across: RIICHI } },
    ],
  ])('reads "%s"', async (expectedText, foldThreshold, situation) => {
    const records = {
      settings: createSettingsRecord({ foldThreshold }),
      draft: createDraftRecord(situation),
    };
    await renderApp({ path: '/trend', records });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is the player’s own rule in a neutral color, beside a verdict to push', async () => {
    await renderWithSituation({ discardCount: 16 }, '/trend');

    expect(screen.getByText('Net is already below 20%')).toHaveStyle({
      color: COLOR_SCHEMES.light.resultText,
    });
    expect(screen.getByText(/^Your own rule/)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('draws the win rate, Net and the threshold once its width is known', async () => {
    await renderWithSituation({ discardCount: 9 }, '/trend');

    await emitLayoutEvents();

    expect(screen.getByLabelText(/^Line chart: Win rate, Net, Your rule 20%/)).toHaveTextContent(
      /^0%20%40%60%/,
    );
  });

  it('is absent for one row', async () => {
    await renderWithSituation({ discardCount: 17 }, '/trend');

    expect(screen.queryByLabelText(/^Line chart/)).toBeNull();
  });
});

describe('Tile target', () => {
  it('has one rate in a row', async () => {
    await renderWithSituation({ discardCount: 16, counts: { mode: 'target' } }, '/trend');

    expect(screen.getByLabelText('16 discards, Draws left 1, At least 1 3.4%')).toBeOnTheScreen();
  });

  it.each([
    [2, 'Last chance at discard 16'],
    [0, 'No chance left this round'],
  ])('with %i tiles has the headline "%s"', async (targetTileCount, name) => {
    await renderWithSituation({ discardCount: 12, counts: { mode: 'target', targetTileCount } }, '/trend');

    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
  });
});

describe('a linked hand', () => {
  it('starts with the win rate of the Calculator', async () => {
    await renderWithSituation(parseTable('234m406p12345s11z; turn 9; left riichi'));
    await finishAnimations();
    const [, expectedRate] = screen
      .getByLabelText(/^Win rate if you push/)
      .props.accessibilityLabel.split(': ');

    await pressButton('Trend');

    expect(screen.getByLabelText(new RegExp(`^9 discards, .*Win rate ${expectedRate}$`))).toBeOnTheScreen();
  });

  it('has the chance to advance from two-shanten on', async () => {
    await renderWithSituation(parseTable('2348m2567p3477s1z; turn 12'), '/trend');
    await finishAnimations();

    expect(screen.getByLabelText(/^17 discards, Draws left 0, Chance to advance 0\.0%/)).toBeOnTheScreen();
  });
});
