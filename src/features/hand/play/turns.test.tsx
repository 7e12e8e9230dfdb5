import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, doubleTap, finishAnimations, openSheet, pressButton } from '@test/support/gestures';
import { getLargeTile, renderHandTab, RIICHI_DECISION } from '@test/support/hand-tab';

const ONE_SHANTEN = '234678m357p2355s; turn 8';
const IN_RIICHI = '222678m35p23455s; riichi; turn 9';

describe('a draw', () => {
  it('is preceded by the shanten and the accepted tiles', async () => {
    await renderHandTab(ONE_SHANTEN);

    expect(
      screen.getByLabelText(/^1-shanten .* Accepts: 16 tiles, 4 pin, 6 pin, 1 sou, 4 sou$/),
    ).toBeOnTheScreen();
  });

  it('advances the discard count', async () => {
    await renderHandTab(ONE_SHANTEN);

    await pressButton('East');

    expect(screen.getByRole('button', { name: 'My discards: 9' })).toBeOnTheScreen();
  });

  it('shows the tile, and no plan, before the search has run', async () => {
    await renderHandTab(ONE_SHANTEN);

    await fireEvent.press(screen.getByRole('button', { name: 'East' }));

    expect(getLargeTile('East')).toBeOnTheScreen();
    expect(screen.queryByTestId('selected-plan')).not.toBeOnTheScreen();
  });

  it('is not followed by a discard on a double tap', async () => {
    const { draft } = await renderHandTab(ONE_SHANTEN);

    await doubleTap(
      () => screen.getByRole('button', { name: 'East' }),
      () => getLargeTile('2 man'),
    );

    expect(draft.situation.hand.concealedTiles).toHaveLength(14);
  });

  it('announces the best plan to screen readers', async () => {
    await renderHandTab(ONE_SHANTEN);

    await pressButton('North');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^1-shanten, Discard North, Best/),
    );
  });
});

describe('a discard', () => {
  it('moves a pressed tile to the pile without declaring riichi', async () => {
    const { draft } = await renderHandTab(RIICHI_DECISION);

    await fireEvent.press(getLargeTile('3 pin'));

    expect(draft.situation).toMatchObject({
      hand: { discardedTiles: ['3p'] },
      riichi: null,
      discardCount: 9,
    });
  });

  it('declares riichi through the main button', async () => {
    await renderHandTab(RIICHI_DECISION);

    await pressButton('Riichi with 7 pin');

    expect(screen.getByText('In riichi: tap your draw or winning tile')).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const { getHandNotation } = await renderHandTab(RIICHI_DECISION);
    await pressButton('Riichi with 7 pin');

    await pressButton('Undo');

    expect(getHandNotation()).toBe('234678m357p23455s');
  });

  it('is counted in the Review entry', async () => {
    await renderHandTab(RIICHI_DECISION);

    await fireEvent.press(getLargeTile('5 sou'));
    await finishAnimations();

    expect(screen.getByText('0 of 1 discard was the best')).toBeOnTheScreen();
  });
});

it('keeps the discard count on the replacement draw of a kan', async () => {
  const { draft, getHandNotation } = await renderHandTab('2222m456p34799s11z; turn 6');
  await openSheet('Kan');
  await openSheet(/^Closed kan/);
  await pressButton('Skip');
  await finishAnimations();

  await pressButton('South');

  expect(getHandNotation()).toBe('456p34799s112z (2222m)');
  expect(draft.situation.discardCount).toBe(6);
});

describe('in riichi', () => {
  it('discards a drawn tile at once', async () => {
    const { draft } = await renderHandTab(IN_RIICHI);

    await pressButton('East');

    expect(draft.situation).toMatchObject({ hand: { discardedTiles: ['1z'] }, discardCount: 10 });
  });

  it('plays one turn on a double tap', async () => {
    const { draft } = await renderHandTab(IN_RIICHI);

    await doubleTap(() => screen.getByRole('button', { name: 'East' }));

    expect(draft.situation.hand.discardedTiles).toEqual(['1z']);
  });

  it('allows only the drawn tile to be discarded instead of a kan', async () => {
    await renderHandTab(IN_RIICHI);

    await pressButton('2 man');

    expect(getLargeTile('2 man')).toBeEnabled();
    expect(getLargeTile('3 pin')).toBeDisabled();
  });

  it('disables Backspace', async () => {
    await renderHandTab(IN_RIICHI);

    expect(screen.getByRole('button', { name: 'Backspace' })).toBeDisabled();
  });
});

it('offers Next round once no draw is left', async () => {
  await renderHandTab('234678m357p2355s; turn 17');

  expect(screen.getByRole('button', { name: 'Next round' })).toBeOnTheScreen();
});
