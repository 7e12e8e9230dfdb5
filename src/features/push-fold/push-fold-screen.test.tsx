import { screen } from '@testing-library/react-native';

import { getStepperValue, openSheet, pressButton, selectOption } from '@test/support/gestures';
import { renderWithInputs } from '@test/support/render-app';

const AGAINST_RIICHI = { discardCount: 9, winningTileCount: 6, opponents: ['riichi', 'normal', 'normal'] };

function renderPushFold(inputOverrides = {}) {
  return renderWithInputs({ ...AGAINST_RIICHI, ...inputOverrides }, '/push-fold');
}

describe('Push or fold', () => {
  it('opens from the verdict footer of the result card', async () => {
    await renderWithInputs(AGAINST_RIICHI);

    await pressButton(
      'Push or fold: Push +1,800. Win 39.9% · deal in 25.5%. Riichi · 3 han · No suji 2·3·7·8',
    );

    expect(screen.getByRole('header', { name: 'Push or fold' })).toBeOnTheScreen();
  });

  it('shows the expected points of both plans', async () => {
    await renderPushFold();

    expect(screen.getByLabelText('Push: +650')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fold: −1,150')).toBeOnTheScreen();
  });

  it.each([
    ['Push', {}],
    ['Fold', { winningTileCount: 1 }],
    ['Close call', { pushFoldInputs: { han: 1 } }],
    ['Safe tile', { winningTileCount: 1, pushFoldInputs: { han: 1, discardClass: 'safe' } }],
    [
      'No threat yet',
      { mode: 'iishanten', acceptanceTileCount: 2, opponents: ['normal', 'normal', 'normal'] },
    ],
    ['Keep tenpai', { discardCount: 17 }],
  ])('gives the verdict "%s"', async (name, inputs) => {
    await renderPushFold(inputs);

    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
  });

  it.each([
    ['Worth pushing from 2 han', {}],
    ['Not worth pushing at any han', { mode: 'iishanten', acceptanceTileCount: 1, finalWaitTileCount: 1 }],
    ['No draws remaining. Staying tenpai still earns the draw payment.', { discardCount: 17 }],
    ['No winning tiles left. Staying tenpai still earns the draw payment.', { winningTileCount: 0 }],
  ])('has the footer "%s"', async (expectedText, inputs) => {
    await renderPushFold(inputs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('removes the han of riichi when switching to dama', async () => {
    await renderPushFold();

    await selectOption('Dama');

    expect(getStepperValue('Han')).toBe(2);
  });

  it('shows the points of the selected han and fu', async () => {
    await renderPushFold();

    await selectOption('40 fu');

    expect(screen.getByText('Han · 5,200 pts')).toBeOnTheScreen();
  });

  it('asks for the final wait in Iishanten', async () => {
    await renderPushFold({ mode: 'iishanten' });

    await pressButton('Increase Final wait');

    expect(getStepperValue('Final wait')).toBe(7);
  });

  it('tags the result card after Tsumo only is turned on', async () => {
    await renderPushFold();

    await pressButton('Tsumo only', 'switch');
    await pressButton('Back');

    expect(screen.getByText('Tsumo only')).toBeOnTheScreen();
  });

  it('zeroes the ron rate after Tsumo only is turned on', async () => {
    await renderPushFold();

    await pressButton('Tsumo only', 'switch');
    await pressButton('Back');

    expect(screen.getByLabelText('Ron: 0.0%')).toBeOnTheScreen();
  });

  it('applies the selected discard class', async () => {
    await renderPushFold();

    await selectOption('Suji 2·8: 5.4%');
    await pressButton('Back');

    expect(screen.getByText('Riichi · 3 han · Suji 2·8')).toBeOnTheScreen();
  });

  it('returns to the default discard class when the discard count changes', async () => {
    await renderWithInputs({ pushFoldInputs: { discardClass: 'safe' } });

    await pressButton('Increase My discards');

    expect(screen.getByText('Riichi · 3 han · No suji 2·3·7·8')).toBeOnTheScreen();
  });

  it('explains suji with tile pictures', async () => {
    await renderPushFold();

    await openSheet(/^How to read this/);

    expect(screen.getByRole('image', { name: '1 man, 7 man' })).toBeOnTheScreen();
  });

  it('redirects to the calculator in Tile target', async () => {
    await renderPushFold({ mode: 'target' });

    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });
});
