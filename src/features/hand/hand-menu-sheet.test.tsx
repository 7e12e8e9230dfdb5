import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { emitLayoutEvents, pressButton } from '@test/support/gestures';
import { renderHandTab, selectMenuItem } from '@test/support/hand-tab';

const HAND = '234678m35p23455s';

function pasteText(text) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  return selectMenuItem('Paste');
}

describe('Paste', () => {
  it('replaces the whole table with a text that has fields', async () => {
    const { draft } = await renderHandTab(`${HAND}; left riichi`);

    await pasteText('19m19p19s1234567z; turn 4');

    expect(draft.situation).toMatchObject({ discardCount: 4, opponents: { left: { state: 'normal' } } });
  });

  it('keeps the other tiles with a bare hand', async () => {
    const { draft } = await renderHandTab(`${HAND}; seen 2p`);

    await pasteText('19m19p19s1234567z');

    expect(draft.situation.hand.seenTiles).toEqual(['2p']);
  });

  it('offers to clear the other tiles after a bare hand', async () => {
    const { draft } = await renderHandTab(`${HAND}; seen 2p`);
    await pasteText('19m19p19s1234567z');
    await emitLayoutEvents();

    await pressButton(/^Clear/);

    expect(draft.situation.hand.seenTiles).toEqual([]);
  });

  it('names the cause of a rejected text and keeps the hand', async () => {
    const { getHandNotation } = await renderHandTab(HAND);

    await pasteText('11111m');

    expect(screen.getByRole('alert')).toHaveTextContent(/1 man|1m/);
    expect(getHandNotation()).toBe(HAND);
  });

  it.each([
    ['is denied', () => Promise.resolve('')],
    ['fails', () => Promise.reject(new Error('Clipboard unavailable'))],
  ])('shows a message if reading the clipboard %s', async (_title, readClipboard) => {
    await renderHandTab(HAND);
    jest.mocked(getStringAsync).mockImplementation(readClipboard);

    await selectMenuItem('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to paste/);
  });
});

it('copies the table as notation', async () => {
  await renderHandTab(`${HAND}; left riichi 1z`);
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await selectMenuItem('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^234678m35p23455s\n[^]*left riichi 1z/));
});

it('shares the table as notation', async () => {
  await renderHandTab(HAND);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await selectMenuItem('Share');

  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(HAND) });
});

it('clears every tile', async () => {
  await renderHandTab(`${HAND}; left riichi 1z`);

  await selectMenuItem('Clear all tiles');

  expect(screen.getByText('Tap your tiles')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Left: Riichi' })).toBeOnTheScreen();
});
