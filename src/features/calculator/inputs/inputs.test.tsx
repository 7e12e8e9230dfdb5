import { screen } from '@testing-library/react-native';

import { createCalls } from '@test/support/create-situation';
import { getStepperValue, openSheet, pressButton, selectOption } from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';

function listGridNumbers() {
  return screen.getAllByLabelText(/^\d+$/).map(({ props }) => Number(props.accessibilityLabel));
}

describe('tile count', () => {
  it('is separate for each mode', async () => {
    await renderWithSituation({ counts: { mode: 'iishanten' } });

    await pressButton('Increase Acceptance tiles');
    await selectOption('Tenpai');

    expect(getStepperValue('Winning tiles')).toBe(4);
  });

  it('rejects a step above the unseen tiles, with the reason', async () => {
    await renderWithSituation({ unseenOverride: 4 });

    await pressButton('Increase Winning tiles');

    expect(getStepperValue('Winning tiles')).toBe(4);
    expect(screen.getByRole('alert')).toHaveTextContent('Only 4 unseen');
  });

  it('clears the reason on the next change of any input', async () => {
    await renderWithSituation({ unseenOverride: 4 });
    await pressButton('Increase Winning tiles');

    await pressButton('Increase Unseen tiles');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers no number above the unseen tiles in its grid', async () => {
    await renderWithSituation({ unseenOverride: 4 });

    await openSheet('Winning tiles', 'adjustable');

    expect(listGridNumbers()).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('unseen tiles', () => {
  it('rejects a step below the tile count, with the reason', async () => {
    await renderWithSituation({ unseenOverride: 4 });

    await pressButton('Decrease Unseen tiles');

    expect(getStepperValue('Unseen tiles')).toBe(4);
    expect(screen.getByRole('alert')).toHaveTextContent('You’re waiting for 4');
  });

  it('offers no number below the tile count in its grid', async () => {
    await renderWithSituation({ counts: { mode: 'iishanten', acceptanceTileCount: 120 } });

    await openSheet('Unseen tiles', 'adjustable');

    expect(listGridNumbers()).toEqual([120, 121, 122, 123]);
  });

  it('moves a manual count with the discard count', async () => {
    await renderWithSituation({ discardCount: 6, unseenOverride: 97 });

    await pressButton('15 discards');

    expect(getStepperValue('Unseen tiles')).toBe(61);
  });

  it('returns to Auto through the warning about a manual count that is too high', async () => {
    await renderWithSituation({ discardCount: 15, unseenOverride: 98 });

    await pressButton(/^Manual.*Auto is 62$/);

    expect(getStepperValue('Unseen tiles')).toBe(62);
  });
});

describe('discard count', () => {
  it('passes 18 with extra turns, up to the last draw', async () => {
    await renderWithSituation({ discardCount: 18, calls: createCalls(['extraTurn', 'extraTurn']) });

    await pressButton('Increase My discards');

    expect(getStepperValue('My discards')).toBe(19);
    expect(screen.getByRole('button', { name: 'Increase My discards' })).toBeDisabled();
  });
});

describe('table', () => {
  it('gives the dealer 18 draws', async () => {
    await renderApp();

    await selectOption('Dealer');

    expect(screen.getByLabelText('Draws left: 18')).toBeOnTheScreen();
  });

  it('marks no opponent as the dealer for Non-dealer', async () => {
    await renderWithSituation({ seat: 'east' });

    await selectOption('Non-dealer');

    expect(screen.getAllByLabelText(/^(Left|Across|Right): Normal$/)).toHaveLength(3);
  });

  it('cycles an opponent through the four states', async () => {
    await renderApp();

    await pressButton('Right: Normal');
    await pressButton('Right: Riichi');
    await pressButton('Right: Suspected tenpai');
    await pressButton('Right: Folded');

    expect(screen.getByRole('button', { name: 'Right: Normal' })).toBeOnTheScreen();
  });

  it('opens the Round screen from a button that names the round', async () => {
    await renderWithSituation({ round: { wind: 'south', number: 2 } });

    await pressButton('Round: South 2');

    expect(screen.getByRole('button', { name: 'Next round' })).toBeOnTheScreen();
  });
});
