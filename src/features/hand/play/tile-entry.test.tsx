import { screen } from '@testing-library/react-native';

import { doubleTap, openSheet, pressButton, selectOption } from '@test/support/gestures';
import { getPlanCardLabel, renderHandTab } from '@test/support/hand-tab';

describe('an incomplete hand', () => {
  it('says how many tiles are missing', async () => {
    await renderHandTab();

    await pressButton('1 man');

    expect(screen.getByText('12 more tiles')).toBeOnTheScreen();
  });

  it('opens the example with its advice', async () => {
    await renderHandTab();

    await pressButton('Try an example');

    expect(getPlanCardLabel()).toMatch(/Discard 7 pin, Best.*safe against Left$/);
  });

  it('enters only the next five as a red five', async () => {
    const { getHandNotation } = await renderHandTab();

    await pressButton('Red five', 'switch');
    await pressButton('Red 5 pin');
    await pressButton('5 sou');

    expect(getHandNotation()).toBe('0p5s');
  });

  it('disables the key of a tile whose four copies are on the table', async () => {
    await renderHandTab('112m; indicators 1m; left 1m');

    expect(screen.getByRole('button', { name: '1 man' })).toBeDisabled();
  });

  it('enters a pair with a double tap on a key', async () => {
    const { getHandNotation } = await renderHandTab();

    await doubleTap(() => screen.getByRole('button', { name: 'East' }));

    expect(getHandNotation()).toBe('11z');
  });

  it('removes one tile with a double tap on an entered tile', async () => {
    const { getHandNotation } = await renderHandTab('155m');

    await doubleTap(() => screen.getAllByRole('button', { name: 'Remove 5 man' })[0]);

    expect(getHandNotation()).toBe('15m');
  });

  it('removes the last entered tile with Backspace', async () => {
    const { getHandNotation } = await renderHandTab('789p');

    await pressButton('1 man');
    await pressButton('Backspace');

    expect(getHandNotation()).toBe('789p');
  });
});

describe('a 14th tile', () => {
  it('keeps the discard count if it is typed directly after the 13th', async () => {
    await renderHandTab('234678m357p234s; turn 9');

    await pressButton('5 sou');
    await pressButton('5 sou');

    expect(screen.getByRole('button', { name: 'My discards: 9' })).toBeOnTheScreen();
  });

  it('is a draw if another change follows the 13th', async () => {
    await renderHandTab('234678m357p234s');

    await pressButton('5 sou');
    await openSheet('My discards: 0');
    await selectOption('8');
    await pressButton('5 sou');

    expect(screen.getByRole('button', { name: 'My discards: 9' })).toBeOnTheScreen();
  });
});
