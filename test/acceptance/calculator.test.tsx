import { screen } from '@testing-library/react-native';

import { createCalls } from '@test/support/create-situation';
import { getStepperValue, openSheet, pressButton, selectOption, setStepper } from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';

describe('acceptance checks of the calculator', () => {
  it('1: gives the hypergeometric tsumo rate after 10 discards', async () => {
    await renderApp();

    await pressButton('10 discards');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Draws left: 7')).toBeOnTheScreen();
    expect(getStepperValue('Unseen tiles')).toBe(82);
    expect(screen.getByLabelText('Tsumo: 30.5%')).toBeOnTheScreen();
  });

  it('2: gives a positive ron rate and a net rate below the raw total', async () => {
    await renderApp();

    await pressButton('10 discards');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Ron: 20.1%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Raw total: 50.6%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net: 46.9%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg. deal-in: 3.0%')).toBeOnTheScreen();
  });

  it('3: lowers net and raises deal-in for a riichi, without another Calculate', async () => {
    await renderWithSituation({ discardCount: 10 });

    await pressButton('Left: Normal');

    expect(screen.getByLabelText('Net: 45.5%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg. deal-in: 9.8%')).toBeOnTheScreen();
  });

  it('4: removes one draw for a skipped turn', async () => {
    await renderWithSituation({ discardCount: 10 });

    await openSheet('Calls: No calls');
    await pressButton('Opponent pon/kan skipped my turn');
    await pressButton('Done');

    expect(screen.getByLabelText('Draws left: 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tsumo: 26.6%')).toBeOnTheScreen();
  });

  it('5: restores the draw when the call is undone', async () => {
    await renderWithSituation({ discardCount: 10, calls: createCalls(['skippedTurn']) });

    await openSheet('Calls: +0 / −1');
    await pressButton('Undo: Opponent pon/kan skipped my turn');
    await pressButton('Done');

    expect(screen.getByLabelText('Draws left: 7')).toBeOnTheScreen();
  });

  it('6: shows five zero win rates, the hint and the unchanged deal-in risk without winning tiles', async () => {
    await renderWithSituation({ discardCount: 10 });

    await setStepper('Winning tiles', 0);

    expect(screen.getAllByLabelText(/^(Win rate if you push|Tsumo|Ron|Raw total|Net): 0\.0%$/)).toHaveLength(
      5,
    );
    expect(screen.getByText('No winning tiles left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg. deal-in: 3.0%')).toBeOnTheScreen();
  });

  it.each([
    [8, '64.7%'],
    [4, '40.0%'],
  ])('8: gives %i acceptance tiles a tenpai chance of %s', async (tileCount, expectedChance) => {
    await renderApp();

    await selectOption('Iishanten');
    await pressButton('3 discards');
    await setStepper('Acceptance tiles', tileCount);
    await pressButton('Calculate');

    expect(screen.getByLabelText(`Tenpai chance if the round lasts: ${expectedChance}`)).toBeOnTheScreen();
  });

  it.each([
    ['1', '26.0%'],
    ['2', '1.8%'],
  ])('9: gives at least %s of 2 target tiles a chance of %s', async (requiredCount, expectedChance) => {
    await renderApp();

    await selectOption('Tile target');
    await selectOption(requiredCount);
    await pressButton('Calculate');

    expect(screen.getByLabelText(`Chance of at least ${requiredCount}: ${expectedChance}`)).toBeOnTheScreen();
  });
});
