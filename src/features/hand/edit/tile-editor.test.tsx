import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openSheet, openTab, pressButton, selectOption } from '@test/support/gestures';
import { renderHandTab, RIICHI_DECISION } from '@test/support/hand-tab';

describe('Edit', () => {
  it('replaces a tile without playing a turn', async () => {
    const { draft, getHandNotation } = await renderHandTab(RIICHI_DECISION);

    await pressButton('Edit');
    await pressButton('Remove 3 pin');
    await pressButton('South');

    expect(getHandNotation()).toBe('234678m57p23455s2z');
    expect(draft.situation).toMatchObject({ discardCount: 9, hand: { discardedTiles: [] } });
  });

  it('ends when the tab is left', async () => {
    await renderHandTab(RIICHI_DECISION);
    await pressButton('Edit');

    await openTab('Settings');
    await openTab('Hand');

    expect(screen.getByText('Tap your discard')).toBeOnTheScreen();
  });

  it('ends on the Android Back button', async () => {
    await renderHandTab(RIICHI_DECISION);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Edit');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(() => handleBackPress());

    expect(screen.getByText('Tap your discard')).toBeOnTheScreen();
  });

  it('updates the result with each tile', async () => {
    await renderHandTab('234678m35p23455s; turn 9');

    await pressButton('Edit');
    await selectOption('Seen');
    await pressButton('4 pin');

    expect(screen.getByTestId('result-banner')).toHaveAccessibleName(/ 3 tiles /);
  });

  it.each([
    ['Chi', '123m [345p]'],
    ['Pon', '123m [333p]'],
    ['Open kan', '123m [3333p]'],
    ['Closed kan', '123m (3333p)'],
  ])('enters a %s with one key', async (meldName, expectedNotation) => {
    const { getHandNotation } = await renderHandTab('123m');

    await pressButton('Edit');
    await selectOption('Melds');
    await selectOption(meldName);
    await pressButton('3 pin');

    expect(getHandNotation()).toBe(expectedNotation);
  });

  it('removes one of the player’s discards', async () => {
    const { draft } = await renderHandTab('234678m35p23455s; discards 1z9p2z');

    await pressButton('Edit');
    await selectOption('My discards');
    await pressButton('2: 9 pin');
    await pressButton('Remove');

    expect(draft.situation.hand.discardedTiles).toEqual(['1z', '2z']);
  });

  it('sets the player’s own riichi', async () => {
    await renderHandTab('234678m35p23455s; turn 9');

    await pressButton('Edit');
    await selectOption('My discards');
    await pressButton('I’m in riichi', 'switch');

    expect(screen.getByText('In riichi')).toBeOnTheScreen();
  });
});

it('shows the dora of an indicator entered through the header', async () => {
  await renderHandTab('234678m35p23455s');

  await openSheet('Dora: not set');
  await pressButton('9 pin');

  expect(screen.getByRole('button', { name: 'Dora: 1 pin' })).toBeOnTheScreen();
});

describe('an opponent’s panel', () => {
  async function openLeftPanel(leftFields) {
    const { draft } = await renderHandTab(`234678m357p23455s; turn 9; left ${leftFields}`);
    await pressButton(/^Left.*: (Riichi|Normal)$/);
    return () => draft.situation.opponents.left;
  }

  it('counts the suji that a discard rules out', async () => {
    await openLeftPanel('riichi 1z');

    await pressButton('4 man');

    expect(screen.getByLabelText('Suji still live: 16 of 18')).toBeOnTheScreen();
  });

  it('puts the opponent in riichi with the marked tile', async () => {
    const getOpponent = await openLeftPanel('1z9p2z');

    await pressButton('2: 9 pin');
    await pressButton('Riichi tile');

    expect(getOpponent()).toMatchObject({ state: 'riichi', riichiDiscardIndex: 1 });
  });

  it('marks one discard as called', async () => {
    const getOpponent = await openLeftPanel('1z9p2z');

    await pressButton('2: 9 pin');
    await pressButton('Called');

    expect(getOpponent().discards.map(({ isCalled }) => isCalled)).toEqual([false, true, false]);
  });

  it('adds a passed tile', async () => {
    const getOpponent = await openLeftPanel('riichi 1z');

    await selectOption('Passed since riichi');
    await pressButton('3 pin');

    expect(getOpponent().passedTiles).toEqual(['3p']);
  });

  it('leaves the passed tiles when the opponent is no longer in riichi', async () => {
    await openLeftPanel('riichi 1z');
    await selectOption('Passed since riichi');

    await selectOption('Suspected');

    expect(screen.getByRole('radio', { name: 'Discards' })).toBeChecked();
  });

  it('adds a meld', async () => {
    const getOpponent = await openLeftPanel('1z');

    await selectOption('Melds');
    await pressButton('Red dragon');

    expect(getOpponent().melds).toEqual([{ kind: 'pon', tiles: ['7z', '7z', '7z'] }]);
  });
});
