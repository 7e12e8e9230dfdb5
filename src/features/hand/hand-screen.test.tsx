import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { getStepperValue, pressButton, selectOption, typeText } from '@test/support/gestures';
import { createHand } from '@test/support/hand-notation';
import { renderApp, renderWithInputs, restartApp } from '@test/support/render-app';
import { createEditorDraftRecord } from '@test/support/stored-records';

const TENPAI_NOTATION = '234m406p3456777s1z';

function renderHand(notation, otherAreas) {
  const draft = createEditorDraftRecord(createHand(notation, otherAreas), {
    discardCount: 9,
    opponents: ['riichi', 'normal', 'normal'],
  });
  return renderApp({ path: '/hand', records: { draft } });
}

function getNotation() {
  return screen
    .getByRole('button', { name: /^Copy hand/ })
    .props.accessibilityLabel.replace('Copy hand: ', '');
}

function pasteText(text) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  return pressButton('Paste');
}

describe('tile keyboard', () => {
  it('says how many tiles are missing', async () => {
    await renderApp({ path: '/hand' });

    await pressButton('1 man');

    expect(screen.getByText('12 more tiles')).toBeOnTheScreen();
  });

  it('disables a key once four copies are entered', async () => {
    await renderHand('111m');

    await selectOption('Seen');
    await pressButton('1 man');

    expect(screen.getByRole('button', { name: '1 man' })).toBeDisabled();
  });

  it('enters only the next five as a red five', async () => {
    await renderApp({ path: '/hand' });

    await pressButton('Red five', 'switch');
    await pressButton('Red 5 pin');
    await pressButton('5 sou');

    expect(getNotation()).toBe('0p5s');
  });

  it.each([
    ['Chi', '1z [345p]'],
    ['Pon', '1z [333p]'],
    ['Open kan', '1z [3333p]'],
    ['Closed kan', '1z (3333p)'],
  ])('enters a %s with one key', async (meldName, expectedNotation) => {
    await renderHand('1z');

    await selectOption('Meld');
    await selectOption(meldName);
    await pressButton('3 pin');

    expect(getNotation()).toBe(expectedNotation);
  });

  it('removes a tapped tile', async () => {
    await renderHand('931m');

    await pressButton('Remove 9 man');

    expect(getNotation()).toBe('13m');
  });

  it('removes the last entered tile on Backspace', async () => {
    await renderHand('931m');

    await pressButton('Backspace');

    expect(getNotation()).toBe('39m');
  });

  it('restores a cleared hand on Undo', async () => {
    await renderHand(TENPAI_NOTATION);

    await pressButton('Clear');
    await pressButton('Undo');

    expect(getNotation()).toBe(TENPAI_NOTATION);
  });

  it('keeps the tiles across a restart', async () => {
    const { storage } = await renderApp({ path: '/hand' });
    await pressButton('East');

    await restartApp(storage, '/hand');

    expect(getNotation()).toBe('1z');
  });

  it.each([
    ['en-US', 1],
    ['ja-JP', 0],
  ])('in %s, shows %i corner label for the white dragon by default', async (languageTag, expectedCount) => {
    await renderApp({ path: '/hand', languageTag });

    expect(screen.queryAllByText('Wh', { includeHiddenElements: true })).toHaveLength(expectedCount);
  });
});

describe('analysis', () => {
  it('selects the best discard', async () => {
    await renderHand(TENPAI_NOTATION);

    expect(screen.getByRole('radio', { name: /^Discard East, 87.7%, 17 tiles, 2 sou × 4/ })).toBeChecked();
  });

  it('marks a furiten wait', async () => {
    await renderHand('23m456p789s11222z', { discarded: '1m' });

    expect(screen.getByText('Furiten')).toBeOnTheScreen();
  });

  it('says that a complete hand is complete', async () => {
    await renderHand('123m456p789s11222z');

    expect(screen.getByText('This hand is already complete')).toBeOnTheScreen();
  });

  it('marks a discard from a complete hand as furiten', async () => {
    await renderHand('123m456p789s11222z');

    expect(screen.getByRole('radio', { name: /^Discard 1 man, .*7 tiles, Furiten/ })).toBeOnTheScreen();
  });
});

describe('Use', () => {
  it('copies the best row into the calculator', async () => {
    await renderHand(TENPAI_NOTATION);

    await pressButton('Use 17 winning tiles');

    expect(screen.getByLabelText('Net win rate: 87.7%')).toBeOnTheScreen();
  });

  it('copies another selected row', async () => {
    await renderHand(TENPAI_NOTATION);

    await selectOption(/^Discard 3 sou/);
    await pressButton('Use 3 winning tiles');

    expect(getStepperValue('Winning tiles')).toBe(3);
  });

  it('copies all 39 tiles of a thirteen-sided wait', async () => {
    await renderHand('19m19p19s1234567z');

    await pressButton('Use 39 winning tiles');

    expect(getStepperValue('Winning tiles')).toBe(39);
  });

  it('is not implied by Back', async () => {
    await renderHand(TENPAI_NOTATION);

    await pressButton('Back');

    expect(getStepperValue('Winning tiles')).toBe(4);
  });

  it('tags the hand once the tile count no longer matches it', async () => {
    await renderWithInputs({ winningTileCount: 17, hand: createHand(TENPAI_NOTATION) });

    await pressButton('Decrease Winning tiles');

    expect(screen.getByText('Counts edited')).toBeOnTheScreen();
  });
});

describe('notation', () => {
  it('pastes a hand', async () => {
    await renderApp({ path: '/hand' });

    await pasteText('２３４Ｍ 406p, 3456777s 東');

    expect(getNotation()).toBe(TENPAI_NOTATION);
  });

  it('says that a short pasted hand has implied melds', async () => {
    await renderApp({ path: '/hand' });

    await pasteText('11223m55p');

    expect(screen.getByText('Short hand: read as having 2 more melds.')).toBeOnTheScreen();
  });

  it('analyzes a short pasted hand', async () => {
    await renderApp({ path: '/hand' });

    await pasteText('11223m55p');

    expect(screen.getByRole('button', { name: 'Use 3 winning tiles' })).toBeEnabled();
  });

  it('names the cause and keeps the hand when pasted text is invalid', async () => {
    await renderHand(TENPAI_NOTATION);

    await pasteText('123m8z');

    expect(screen.getByRole('alert')).toHaveTextContent('There is no 8z. Honors are 1z to 7z.');
    expect(getNotation()).toBe(TENPAI_NOTATION);
  });

  it('sets a typed hand', async () => {
    await renderApp({ path: '/hand' });

    await pressButton('Type');
    await typeText('Hand notation', 'm234 p406');
    await pressButton('Set hand');

    expect(getNotation()).toBe('234m406p');
  });

  it('stays on the form when typed text is invalid', async () => {
    await renderApp({ path: '/hand-notation' });

    await typeText('Hand notation', '12x');
    await pressButton('Set hand');

    expect(screen.getByRole('alert')).toHaveTextContent('Can’t read “x” at position 3.');
  });

  it('copies the hand as mpsz', async () => {
    await renderHand('東東 321m');

    await pressButton(/^Copy hand/);

    expect(setStringAsync).toHaveBeenCalledWith('123m11z');
  });
});
